import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { findChromium } from '../../scripts/lib/programs.cjs';
import { device } from './native/device';

export const printer = { addsBlankPage: false };

/** Prints with Chromium, which is Android's print engine. */
export async function printToFileAsync({ html, width = 612, height = 792 }) {
    const work = join(device.root, randomUUID());
    const pdf = join(device.cache, 'Print', `${randomUUID()}.pdf`);
    const paper = `<style>@page { size: ${width}pt ${height}pt }</style>`;
    const blank = printer.addsBlankPage ? '<p style="break-before: page">&nbsp;</p>' : '';
    device.aboutToWrite(pdf, 'No space left on device');
    mkdirSync(work);
    mkdirSync(join(pdf, '..'), { recursive: true });
    writeFileSync(join(work, 'page.html'), html + paper + blank);
    await promisify(execFile)(findChromium(), [
        ...['--headless', '--no-sandbox', '--disable-gpu', '--no-first-run'],
        ...[
            '--disable-background-networking',
            '--disable-component-update',
            '--host-resolver-rules=MAP * ~NOTFOUND',
        ],
        ...[`--user-data-dir=${work}`, '--no-pdf-header-footer', `--print-to-pdf=${pdf}`],
        pathToFileURL(join(work, 'page.html')).href,
    ]);
    rmSync(work, { recursive: true, force: true, maxRetries: 5 });
    return { uri: pathToFileURL(pdf).href };
}
