/** Readers that share no code with the writers: poppler, JSZip and an XML parser. */
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { execFileSync } from 'node:child_process';
import { PNG } from 'pngjs';

const run = (program: string, ...args: (string | number)[]) =>
    execFileSync(program, args.map(String), { maxBuffer: 1e9 });

/** The text of each page, with single spaces and without direction marks. */
export function pdfPages(path: string): string[] {
    return String(run('pdftotext', path, '-'))
        .replace(/[\u202A-\u202E]/g, '')
        .split('\f')
        .slice(0, -1)
        .map((page) => page.replace(/\s+/g, ' ').trim());
}

/** A page, from 1, at one pixel a point. */
export function pdfPixels(path: string, page: number): PNG {
    return PNG.sync.read(run('pdftoppm', '-png', '-r', 72, '-f', page, '-l', page, path));
}

/** The box around the pixels near a colour, or null where there are none. */
export function areaOf({ width, data }: PNG, hex: string) {
    const wanted = Buffer.from(hex.slice(1), 'hex');
    let [left, top, right, bottom] = [Infinity, Infinity, -1, -1];
    for (let at = 0; at < data.length; at += 4) {
        if (wanted.some((channel, index) => Math.abs(channel - data[at + index]) > 12)) continue;
        const [x, y] = [(at / 4) % width, Math.floor(at / 4 / width)];
        [left, top, right, bottom] = [Math.min(left, x), Math.min(top, y), Math.max(right, x), y];
    }
    return right < 0 ? null : { left, top, width: right - left + 1, height: bottom - top + 1 };
}

function textsIn(node): string[] {
    return Object.entries(node ?? {}).flatMap(([name, child]) => {
        if (name === 'a:t') return [String(child)];
        return typeof child === 'object' ? textsIn(child) : [];
    });
}

/** Each slide's texts and picture. It throws on bad XML and on a part that is named but absent. */
export async function deckSlides(bytes: Uint8Array) {
    const archive = await require('jszip').loadAsync(bytes, { checkCRC32: true });
    const xml = new Map<string, string>();
    for (const part of archive.file(/\.(xml|rels)$/)) {
        xml.set(part.name, await part.async('string'));
        const verdict = XMLValidator.validate(xml.get(part.name));
        if (verdict !== true || /[\0-\x08\x0B\x0C\x0E-\x1F]/.test(xml.get(part.name))) {
            throw new Error(`${part.name} is not XML: ${verdict.err?.msg}`);
        }
    }
    for (const [, name] of xml.get('[Content_Types].xml').matchAll(/PartName="\/([^"]+)"/g)) {
        if (!archive.file(name)) throw new Error(`${name} is declared but absent`);
    }
    const parser = new XMLParser({ parseTagValue: false });
    const slides = [];
    for (let number = 1; xml.has(`ppt/slides/slide${number}.xml`); number++) {
        const [picture] = /media\/[^"]+/.exec(xml.get(`ppt/slides/_rels/slide${number}.xml.rels`));
        slides.push({
            texts: textsIn(parser.parse(xml.get(`ppt/slides/slide${number}.xml`))),
            picture: await archive.file(`ppt/${picture}`).async('nodebuffer'),
        });
    }
    return slides;
}
