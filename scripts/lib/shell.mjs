import { spawnSync } from 'node:child_process';
import { delimiter, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

export const ENV = {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    PATH: [join(ROOT, 'node_modules/.bin'), process.env.PATH].join(delimiter),
};

export function fail(message) {
    console.error(message);
    process.exit(1);
}

/** Runs a command in the project's folder and says whether it succeeded. */
export function succeeds(command, args, env = {}) {
    const options = { cwd: ROOT, env: { ...ENV, ...env }, stdio: 'inherit' };
    // On Windows, npm's commands are batch files, which only a shell can start.
    return (
        spawnSync(command, args, { ...options, shell: process.platform === 'win32' }).status === 0
    );
}

export function run(command, args, env) {
    if (!succeeds(command, args, env)) fail(`Failed: ${command} ${args.join(' ')}`);
}
