import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { buildWhatIsStale } from './lib/bundles.mjs';
import { installPackages, installTestPrograms } from './lib/install.mjs';
import { fail, ROOT, succeeds } from './lib/shell.mjs';

const serverTests = readdirSync(join(ROOT, 'server'), { recursive: true })
    .filter((file) => file.endsWith('.test.ts'))
    .map((file) => join('server', file));

const STAGES = {
    format: ['prettier', '--check', '.'],
    lint: ['eslint', '--max-warnings', '0', '.'],
    types: ['tsc', '--noEmit'],
    jest: ['npm', 'run', '--silent', 'jest', '--', '--maxWorkers=100%'],
    server: ['node', '--import', 'tsx', '--test', '--test-reporter=spec', ...serverTests],
    browser: ['playwright', 'test'],
    phones: ['node', 'scripts/checkPhones.mjs'],
};

const NEED_BUILD = ['jest', 'server', 'browser'];

const chosen = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(STAGES);
if (!chosen.every((name) => name in STAGES))
    fail(`The stages are: ${Object.keys(STAGES).join(', ')}.`);

await installPackages();
installTestPrograms();

const results = [];
for (const name of chosen) {
    console.log(`\n== ${name}`);
    const started = Date.now();
    if (NEED_BUILD.includes(name)) await buildWhatIsStale();
    const [command, ...args] = STAGES[name];
    const passed = succeeds(command, args);
    results.push({ stage: name, passed, seconds: Math.round((Date.now() - started) / 1000) });
}
console.table(results);
process.exitCode = results.every(({ passed }) => passed) ? 0 : 1;
