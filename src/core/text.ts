import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

// Control characters other than tab and line feed, and the non-characters that XML forbids.
const UNPRINTABLE = /[\u0000-\u0008\u000B-\u001F\u007F-\u009F\uFFFE\uFFFF]/g;
const LONE_SURROGATE = /([\uD800-\uDBFF][\uDC00-\uDFFF])|[\uD800-\uDFFF]/g;

/** Typed text as it is stored: trimmed, with plain line feeds and nothing unprintable. */
export function tidyText(text: string): string {
    return text
        .replace(/\r\n?/g, '\n')
        .replace(/\t/g, ' ')
        .replace(UNPRINTABLE, '')
        .replace(LONE_SURROGATE, '$1')
        .trim();
}

export function tidyLine(text: string): string {
    return tidyText(text).replace(/\s*\n\s*/g, ' ');
}

/** The number of characters that a reader sees, so 👩🏽‍💻 is one. */
export function visibleLength(text: string): number {
    return countGraphemes(text);
}

export function keepVisible(text: string, most: number): string {
    if (text.length <= most) return text;
    let kept = '';
    let count = 0;
    for (const character of splitGraphemes(text)) {
        if (count++ === most) break;
        kept += character;
    }
    return kept;
}

export function counted(count: number, noun: string, plural = `${noun}s`): string {
    return `${count} ${count === 1 ? noun : plural}`;
}

/** 83_400 is "1:23", or "1:23.4" with one decimal. */
export function clockText(ms: number, decimals = 0): string {
    const perSecond = 10 ** decimals;
    const ticks = Math.floor((Math.max(0, ms) * perSecond) / 1000);
    const minutes = Math.floor(ticks / (60 * perSecond));
    const seconds = ((ticks % (60 * perSecond)) / perSecond).toFixed(decimals);
    return `${minutes}:${seconds.padStart(decimals ? decimals + 3 : 2, '0')}`;
}

export function sizeText(bytes: number): string {
    if (bytes >= 1e9) return `${Number((bytes / 1e9).toFixed(1))} GB`;
    if (bytes >= 1e6) return `${Number((bytes / 1e6).toFixed(1))} MB`;
    return `${Math.ceil(bytes / 1e3)} KB`;
}
