import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { ROOT } from './shell.mjs';

function filesBelow(path) {
    if (!existsSync(path)) return [];
    if (statSync(path).isFile()) return /\.test\.tsx?$/.test(path) ? [] : [path];
    return readdirSync(path).flatMap((name) => filesBelow(join(path, name)));
}

/** Runs `work` unless `stamp` shows that it last succeeded on the same inputs and settings. */
export async function whenChanged({ stamp, inputs, settings = '' }, work) {
    const hash = createHash('sha1').update(settings);
    for (const file of inputs.flatMap((input) => filesBelow(join(ROOT, input)))) {
        hash.update(relative(ROOT, file)).update(readFileSync(file));
    }
    const current = hash.digest('hex');
    const stampFile = join(ROOT, stamp);
    if (existsSync(stampFile) && readFileSync(stampFile, 'utf8') === current) return;
    await work();
    writeFileSync(stampFile, current);
}
