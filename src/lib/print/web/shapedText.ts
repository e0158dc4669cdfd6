import {
    beginText,
    endText,
    PDFHexString,
    setFontAndSize,
    setTextMatrix,
    showText,
    type PDFContext,
    type PDFPage,
    type PDFRef,
} from '@cantoo/pdf-lib';
import { baselineOf, type TextItem } from '@/core/export/items';
import { PAGE } from '@/core/export/pageLayout';
import type { ShapedText } from '../types';

type Character = ShapedText['characters'][number];

const EM = 1000;
const CODES_IN_A_FONT = 100;

const hexCode = (code: number): string => code.toString(16).padStart(2, '0');

// PDFHexString puts a byte order mark in front.
const utf16 = (text: string): string => PDFHexString.fromText(text).asString().slice(4);

/** A font that draws nothing, in which code n stands for the nth character and is as wide. */
function blankFont(context: PDFContext, characters: readonly Character[], size: number): PDFRef {
    const widths = characters.map(({ width }) => Math.round((width / size) * EM));
    const names = characters.map((_, code) => `c${code}`);
    const glyphs = widths.map((width) => context.register(context.stream(`${width} 0 d0`)));
    const meanings = characters.map(({ text }, code) => `<${hexCode(code)}> <${utf16(text)}>`);
    const toUnicode = `/CIDInit /ProcSet findresource begin 12 dict begin begincmap
/CMapName /Adobe-Identity-UCS def /CMapType 2 def
1 begincodespacerange <00> <ff> endcodespacerange
${meanings.length} beginbfchar ${meanings.join('\n')} endbfchar
endcmap CMapName currentdict /CMap defineresource pop end end`;
    return context.register(
        context.obj({
            Type: 'Font',
            Subtype: 'Type3',
            FontBBox: [0, -250, EM, 900],
            FontMatrix: [1 / EM, 0, 0, 1 / EM, 0, 0],
            FirstChar: 0,
            LastChar: characters.length - 1,
            Widths: widths,
            Encoding: { Type: 'Encoding', Differences: [0, ...names] },
            CharProcs: Object.fromEntries(names.map((name, code) => [name, glyphs[code]])),
            ToUnicode: context.register(context.flateStream(toUnicode)),
        }),
    );
}

function writeCharacters(
    sheet: PDFPage,
    characters: readonly Character[],
    size: number,
    y: number,
): void {
    const font = sheet.node.newFontDictionary(
        'Shaped',
        blankFont(sheet.doc.context, characters, size),
    );
    sheet.pushOperators(
        beginText(),
        setFontAndSize(font, size),
        setTextMatrix(1, 0, 0, 1, characters[0]!.x, y),
        showText(PDFHexString.of(characters.map((_, code) => hexCode(code)).join(''))),
        endText(),
    );
}

/**
 * Draws text that pdf-lib cannot set, such as Arabic or emoji, as the app shapes it. Its
 * characters lie over the drawing as text, so it can be selected, searched and read aloud.
 */
export async function drawShapedText(
    sheet: PDFPage,
    item: TextItem,
    shaped: ShapedText,
): Promise<void> {
    const { x, y, width, height } = shaped.place;
    const drawing = await sheet.doc.embedPng(shaped.png);
    await drawing.embed();
    sheet.drawImage(drawing, { x, y: PAGE.height - y - height, width, height });

    const lineHeight = item.height / item.lines.length;
    for (const line of item.lines.keys()) {
        // Readers expect text from left to right, and reorder right-to-left words themselves.
        const characters = shaped.characters
            .filter((box) => Math.floor((box.y + box.height / 2 - item.y) / lineHeight) === line)
            .sort((a, b) => a.x - b.x);
        const baseline = PAGE.height - baselineOf(item, line);
        while (characters.length > 0) {
            writeCharacters(sheet, characters.splice(0, CODES_IN_A_FONT), item.size, baseline);
        }
    }
}
