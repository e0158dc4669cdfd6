import { joined, type PixelBox, type Shades } from '../shades';

/** A patch in which two pictures differ. */
export interface Patch extends PixelBox {
    /** How many of its pixels differ. */
    readonly count: number;
}

type Cell = { -readonly [Key in keyof Patch]: number };

/** Changed pixels are gathered in square cells, and cells that touch make one patch. */
const CELL_BITS = 2;
/** Fewer pixels than this are compression noise. */
const SMALLEST_PATCH = 3;

/** The patches inside `area` in which shades differ by more than `threshold`. */
export function findPatches(a: Shades, b: Shades, threshold: number, area?: PixelBox): Patch[] {
    const { width, height, values: before } = a;
    const after = b.values;
    const { left, top, right, bottom } = area ?? { left: 0, top: 0, right: width, bottom: height };
    // A spare column keeps the end of one row of cells from touching the start of the next.
    const columns = (width >> CELL_BITS) + 3;
    const cells = new Map<number, Cell>();
    // Neighbouring pixels mostly share a cell, and a lookup is slow without a JIT.
    let cell: Cell | undefined;
    let cellKey = -1;
    for (let y = top; y < bottom; y++) {
        const row = y * width;
        for (let at = row + left, end = row + right; at < end; at++) {
            const step = before[at]! - after[at]!;
            if (step <= threshold && step >= -threshold) continue;
            const x = at - row;
            const key = (y >> CELL_BITS) * columns + (x >> CELL_BITS);
            if (key !== cellKey) cell = cells.get(key);
            cellKey = key;
            if (!cell) {
                cell = { left: x, top: y, right: x + 1, bottom: y + 1, count: 1 };
                cells.set(key, cell);
                continue;
            }
            if (x < cell.left) cell.left = x;
            if (x >= cell.right) cell.right = x + 1;
            cell.bottom = y + 1;
            cell.count++;
        }
    }
    return gather(cells, columns).filter(({ count }) => count >= SMALLEST_PATCH);
}

function gather(cells: Map<number, Patch>, columns: number): Patch[] {
    // Two cells sideways bridges the space between words.
    const neighbours = [-2, -1, 1, 2, ...[-1, 0, 1].flatMap((x) => [x - columns, x + columns])];
    const patches: Patch[] = [];
    for (const [start, first] of cells) {
        let box: PixelBox = first;
        let count = first.count;
        cells.delete(start);
        const pending = [start];
        for (let key = pending.pop(); key !== undefined; key = pending.pop()) {
            for (const offset of neighbours) {
                const cell = cells.get(key + offset);
                if (!cell) continue;
                cells.delete(key + offset);
                pending.push(key + offset);
                box = joined(box, cell);
                count += cell.count;
            }
        }
        patches.push({ ...box, count });
    }
    return patches;
}

export function boundsOf(boxes: readonly PixelBox[]): PixelBox | null {
    return boxes.length > 0 ? boxes.reduce(joined) : null;
}

export function touches(a: PixelBox, b: PixelBox, margin: number): boolean {
    return (
        a.left < b.right + margin &&
        b.left < a.right + margin &&
        a.top < b.bottom + margin &&
        b.top < a.bottom + margin
    );
}
