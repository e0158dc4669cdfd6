import { clamp } from '../geometry';

/** `added` goes in before the item at `at`, or at the nearest end when `at` is out of range. */
export function withInserted<Item>(
    items: readonly Item[],
    added: readonly Item[],
    at: number = items.length,
): Item[] {
    const place = clamp(at, 0, items.length);
    return [...items.slice(0, place), ...added, ...items.slice(place)];
}

export function withMoved<Item>(items: readonly Item[], moved: Item, to: number): Item[] {
    if (!items.includes(moved)) return [...items];
    const others = items.filter((item) => item !== moved);
    return withInserted(others, [moved], to);
}
