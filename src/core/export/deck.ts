import { strFromU8, strToU8, unzipSync, Zip, ZipDeflate } from 'fflate';
import PptxGenJS from 'pptxgenjs';
import type { Rect } from '../markup/rect';
import { LINE_HEIGHT } from '../paint/typesetter';
import { type Item } from './items';
import type { Page } from './pageLayout';

const POINTS_PER_INCH = 72;
const CONTENT_TYPES = '[Content_Types].xml';
const PICTURE_PART = /^ppt\/media\/image-(\d+)-1\.jpeg$/;

// pptxgenjs declares one master for each slide, but writes only the first.
const ABSENT_MASTERS = /<Override PartName="\/ppt\/slideMasters\/slideMaster(?!1\.)[^>]*>/g;

const inches = ({ x, y, width, height }: Rect): PptxGenJS.PositionProps => ({
    x: x / POINTS_PER_INCH,
    y: y / POINTS_PER_INCH,
    w: width / POINTS_PER_INCH,
    h: height / POINTS_PER_INCH,
});

function addItem(slide: PptxGenJS.Slide, item: Item, page: Page): void {
    if (item.kind === 'picture') {
        slide.addImage({
            ...inches(item),
            data: 'image/jpeg;base64,AAAA',
            altText: page.description,
        });
    } else if (item.kind === 'plate') {
        slide.addShape(item.radius > 0 ? 'roundRect' : 'rect', {
            ...inches(item),
            fill: { color: item.color.slice(1) },
            rectRadius: item.radius / POINTS_PER_INCH,
        });
    } else {
        const paragraphs = item.text.split('\n').map((text) => ({
            text,
            options: { breakLine: true, rtlMode: item.rightToLeft },
        }));
        slide.addText(paragraphs, {
            ...inches(item),
            fontSize: Math.max(1, item.size),
            lineSpacing: item.size * LINE_HEIGHT,
            bold: item.bold,
            color: item.color.slice(1),
            align: item.align,
            valign: 'top',
            margin: 0,
        });
    }
}

/** The deck's files, with a few stray bytes in place of each picture. */
async function deckParts(
    title: string,
    pages: readonly Page[],
): Promise<Record<string, Uint8Array>> {
    const deck = new PptxGenJS();
    deck.layout = 'LAYOUT_WIDE';
    // Arial is on every computer, and narrower than the face that the text was measured in. Set on
    // a text box instead, it would also be forced on Chinese, which LibreOffice then leaves out.
    deck.theme = { headFontFace: 'Arial', bodyFontFace: 'Arial' };
    Object.assign(deck, { title, subject: '', author: '', company: '' });
    for (const page of pages) {
        const slide = deck.addSlide();
        for (const item of page.items) addItem(slide, item, page);
    }
    return unzipSync((await deck.write({ outputType: 'uint8array' })) as Uint8Array);
}

/**
 * Writes a .pptx piece by piece. pptxgenjs would hold every picture as base64 and decode them all
 * in one go, so it builds the deck without them and they go into the archive one at a time.
 */
export async function writeDeck(
    title: string,
    pages: readonly Page[],
    write: (bytes: Uint8Array<ArrayBuffer>) => Promise<void>,
): Promise<void> {
    const { [CONTENT_TYPES]: types, ...parts } = await deckParts(title, pages);
    const ready: Uint8Array<ArrayBuffer>[] = [];
    const archive = new Zip((error, bytes) => {
        if (error) throw error;
        ready.push(bytes as Uint8Array<ArrayBuffer>);
    });
    const add = (name: string, bytes: Uint8Array, level: 0 | 1): void => {
        const entry = new ZipDeflate(name, { level });
        archive.add(entry);
        entry.push(bytes, true);
    };
    const flush = async (): Promise<void> => {
        for (const bytes of ready.splice(0)) await write(bytes);
    };

    add(CONTENT_TYPES, strToU8(strFromU8(types!).replace(ABSENT_MASTERS, '')), 1);
    for (const [name, bytes] of Object.entries(parts)) {
        if (name.endsWith('/')) continue;
        const page = pages[Number(PICTURE_PART.exec(name)?.[1]) - 1];
        if (page) add(name, await page.paint(), 0);
        else add(name, bytes, 1);
        await flush();
    }
    archive.end();
    await flush();
}
