import { fromByteArray as toBase64 } from 'base64-js';
import { escape } from 'html-escaper';
import type { Rect } from '../markup/rect';
import { baselineOf, lineLeft, type Item, type TextItem } from './items';
import { PAGE, type Page } from './pageLayout';

// iOS and Android print CSS lengths at different scales, so each page is an SVG that takes the
// paper's width. It stops just short, since a rounding overflow would add a blank page.
const STYLE = `
@page { margin: 0; }
body { margin: 0; font-family: -apple-system, Roboto, Arial, sans-serif; }
svg { display: block; width: 99.8%; height: auto; page-break-inside: avoid; }
svg + svg { page-break-before: always; }
text { white-space: pre; }`;

const placeOf = ({ x, y, width, height }: Rect): string =>
    `x="${x}" y="${y}" width="${width}" height="${height}"`;

function textLines(block: TextItem): string[] {
    const { align, rightToLeft, size, bold, color } = block;
    const anchor =
        align === 'center' ? 'middle' : (align === 'right') === rightToLeft ? 'start' : 'end';
    const look = `font-size="${size}" font-weight="${bold ? 600 : 400}" fill="${color}"`;
    const flow = `text-anchor="${anchor}" direction="${rightToLeft ? 'rtl' : 'ltr'}"`;
    return block.lines.map(
        (line, index) =>
            `<text x="${lineLeft(block, 0)}" y="${baselineOf(block, index)}" ${look} ${flow}>${escape(line)}</text>`,
    );
}

function element(item: Item, jpeg: Uint8Array): string {
    switch (item.kind) {
        case 'plate':
            return `<rect ${placeOf(item)} rx="${item.radius}" fill="${item.color}"/>`;
        case 'picture':
            return `<image ${placeOf(item)} preserveAspectRatio="none" href="data:image/jpeg;base64,${toBase64(jpeg)}"/>`;
        case 'text':
            return textLines(item).join('');
    }
}

/** Pages as a phone's print engine takes them. */
export async function printHtml(pages: readonly Page[]): Promise<string> {
    let body = '';
    for (const page of pages) {
        const jpeg = await page.paint();
        const elements = page.items.map((item) => element(item, jpeg));
        body += `<svg viewBox="0 0 ${PAGE.width} ${PAGE.height}">${elements.join('')}</svg>`;
    }
    return `<!DOCTYPE html><html><head><meta charset="utf-8"><style>${STYLE}</style></head><body>${body}</body></html>`;
}
