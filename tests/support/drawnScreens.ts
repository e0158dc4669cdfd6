import type { Pixels } from '@/core/geometry';

/** Left, top, width, height and shade. */
export type Block = readonly [number, number, number, number, number];

export function drawn(blocks: readonly Block[], width = 144, height = 320): Pixels {
    const rgba = new Uint8Array(width * height * 4).fill(250);
    for (const [left, top, across, down, shade] of blocks) {
        for (let y = Math.max(0, top); y < Math.min(height, top + down); y++) {
            rgba.fill(shade, (y * width + left) * 4, (y * width + left + across) * 4);
        }
    }
    return { width, height, rgba };
}

/** Strokes that stand for a line of text. */
export function letters(left: number, top: number, count: number, size = 6, stroke = 3): Block[] {
    return Array.from({ length: count }, (_, at) => [left + at * 4, top, stroke, size, 30]);
}
