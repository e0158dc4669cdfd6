import * as fontkit from '@cantoo/fontkit';
import { colorString, PDFDocument, type PDFFont, type PDFPage } from '@cantoo/pdf-lib';
import { baselineOf, lineLeft, type Plate, type TextItem } from '@/core/export/items';
import { PAGE } from '@/core/export/pageLayout';
import type { Rect } from '@/core/markup/rect';
import type { MakePdf, TextShaper } from '../types';
import { drawShapedText } from './shapedText';

interface Face {
    readonly font: PDFFont;
    readonly has: ReadonlySet<number>;
}

// pdf-lib sets glyphs side by side, which is wrong for accents and for marks that steer the order.
const NEEDS_SHAPING = /[\p{Mark}\p{Format}\p{Emoji_Presentation}]/u;

/** A PDF's origin is at the bottom left. */
const upright = ({ x, y, width, height }: Rect): Rect => ({
    x,
    y: PAGE.height - y - height,
    width,
    height,
});

async function embedFace(pdf: PDFDocument, file: Uint8Array): Promise<Face> {
    const features = { calt: false };
    const font = await pdf.embedFont(file, { subset: true, features });
    return { font, has: new Set(font.getCharacterSet()) };
}

function drawPlate(sheet: PDFPage, plate: Plate): void {
    const color = colorString(plate.color).rgb;
    sheet.drawRectangle({ ...upright(plate), rx: plate.radius, ry: plate.radius, color });
}

async function drawText(
    sheet: PDFPage,
    item: TextItem,
    { font, has }: Face,
    shaper: TextShaper,
): Promise<void> {
    const { text, size } = item;
    const inFont = [...text].every(
        (character) => character === '\n' || has.has(character.codePointAt(0)!),
    );
    if (!inFont || NEEDS_SHAPING.test(text)) return drawShapedText(sheet, item, shaper.shape(item));
    const color = colorString(item.color).rgb;
    for (const [index, line] of item.lines.entries()) {
        const x = lineLeft(item, font.widthOfTextAtSize(line, size));
        sheet.drawText(line, { x, y: PAGE.height - baselineOf(item, index), font, size, color });
    }
}

export const drawPdf: MakePdf = async (title, pages, shaper) => {
    const pdf = await PDFDocument.create();
    pdf.setTitle(title);
    pdf.registerFontkit(fontkit);
    const regular = await embedFace(pdf, await shaper.fontFile(false));
    const bold = await embedFace(pdf, await shaper.fontFile(true));
    for (const page of pages) {
        const sheet = pdf.addPage([PAGE.width, PAGE.height]);
        for (const item of page.items) {
            if (item.kind === 'plate') drawPlate(sheet, item);
            else if (item.kind === 'text')
                await drawText(sheet, item, item.bold ? bold : regular, shaper);
            else sheet.drawImage(await pdf.embedJpg(await page.paint()), upright(item));
        }
    }
    return pdf.save();
};
