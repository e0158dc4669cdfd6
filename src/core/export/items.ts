/** The three things that a page or a caption band is made of. Every format draws these. */
import type { Rect } from '../markup/rect';
import { plateColors } from '../paint/colors';
import { LINE_HEIGHT } from '../paint/typesetter';

export interface Plate extends Rect {
    readonly kind: 'plate';
    readonly radius: number;
    readonly color: string;
}

export interface PicturePlace extends Rect {
    readonly kind: 'picture';
}

export interface Lettering {
    readonly size: number;
    readonly bold: boolean;
}

export interface Wrapped {
    readonly lines: readonly string[];
    readonly rightToLeft: boolean;
}

export interface TextItem extends Rect, Lettering, Wrapped {
    readonly kind: 'text';
    /** Unwrapped, for formats whose text stays editable. */
    readonly text: string;
    readonly color: string;
    readonly align: 'left' | 'center' | 'right';
}

/** Listed back to front. */
export type Item = Plate | PicturePlace | TextItem;

/** Breaks text into lines no wider than `width`. */
export type Wrap = (text: string, lettering: Lettering, width: number) => Wrapped;

export interface TextStyle extends Lettering {
    readonly color: string;
    /** By default, the side on which the text's own script starts. */
    readonly align?: TextItem['align'];
}

// Half a capital's height, as a share of the text size.
const MIDDLE_TO_BASELINE = 0.36;

export function baselineOf({ y, size }: TextItem, line: number): number {
    return y + size * ((line + 0.5) * LINE_HEIGHT + MIDDLE_TO_BASELINE);
}

/** Where a line of this width begins, from the left. */
export function lineLeft({ x, width, align }: TextItem, lineWidth: number): number {
    return x + (width - lineWidth) * { left: 0, center: 0.5, right: 1 }[align];
}

export function setText(
    wrap: Wrap,
    text: string,
    style: TextStyle,
    { x, y, width }: Omit<Rect, 'height'>,
): TextItem {
    const wrapped = wrap(text, style, width);
    const height = wrapped.lines.length * style.size * LINE_HEIGHT;
    const align = style.align ?? (wrapped.rightToLeft ? 'right' : 'left');
    return { kind: 'text', text, ...style, ...wrapped, align, x, y, width, height };
}

/** A short label of our own, centred on a pill. */
export function pill(text: string, box: Rect, color: string): Item[] {
    const { fill, ink } = plateColors(color);
    const size = box.height * 0.56;
    const height = size * LINE_HEIGHT;
    const label = setText(
        () => ({ lines: [text], rightToLeft: false }),
        text,
        { size, bold: true, color: ink, align: 'center' },
        { x: box.x - size, y: box.y + (box.height - height) / 2, width: box.width + 2 * size },
    );
    return [{ kind: 'plate', ...box, radius: box.height / 2, color: fill }, label];
}

export function heightOf(items: readonly Rect[]): number {
    return items.reduce((lowest, { y, height }) => Math.max(lowest, y + height), 0);
}

export function moved(items: readonly Item[], right: number, down: number): Item[] {
    return items.map((item) => ({ ...item, x: item.x + right, y: item.y + down }));
}

/** The first of ever smaller settings that is no taller than `height`. Text is never cut. */
export function shrunkToFit(height: number, setAt: (scale: number) => Item[]): Item[] {
    for (let scale = 1; ;) {
        const items = setAt(scale);
        const share = height / heightOf(items);
        if (share >= 1) return items;
        // Wrapped text covers an area that falls with the square of its size.
        scale *= Math.min(0.94, Math.sqrt(share));
    }
}
