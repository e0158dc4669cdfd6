import { PDFDocument } from '@cantoo/pdf-lib';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { PAGE, type Page } from '@/core/export/pageLayout';
import { printHtml } from '@/core/export/printHtml';
import { Problem } from '@/core/problem';
import type { MakePdf } from './types';

// The print engine takes its pictures inline and holds them all, so a long guide goes in parts.
const PAGES_AT_ONCE = 10;

async function print(pages: readonly Page[]): Promise<Uint8Array> {
    const printed = new File(
        (await printToFileAsync({ html: await printHtml(pages), ...PAGE })).uri,
    );
    try {
        return await printed.bytes();
    } finally {
        printed.delete();
    }
}

export const printPdf: MakePdf = async (title, pages) => {
    const whole = await PDFDocument.create();
    whole.setTitle(title);
    for (let first = 0; first < pages.length; first += PAGES_AT_ONCE) {
        const part = pages.slice(first, first + PAGES_AT_ONCE);
        const printed = await PDFDocument.load(await print(part));
        if (printed.getPageCount() < part.length) {
            throw new Problem('This device did not print every page. Try again.');
        }
        // Taking only the pages asked for drops the blank one that print engines can add.
        for (const page of await whole.copyPages(printed, [...part.keys()])) whole.addPage(page);
    }
    return whole.save();
};
