import { clamp } from '../geometry';

/** Where a viewer is in a guide. */
export interface PlayerPlace {
    readonly index: number;
    /** How many of the step's tooltips have been revealed. */
    readonly revealed: number;
}

/** A step opens with its first tooltip. */
export const placeAt = (index: number, stepCount: number): PlayerPlace => ({
    index: clamp(index, 0, Math.max(0, stepCount - 1)),
    revealed: 1,
});

/** Goes `by` steps forward or back, however many tooltips are still hidden. */
export function turned(place: PlayerPlace, by: number, stepCount: number): PlayerPlace {
    const next = placeAt(place.index + by, stepCount);
    return next.index === place.index ? place : next;
}

export function withNextTip(place: PlayerPlace, tipCount: number): PlayerPlace {
    return place.revealed < tipCount ? { ...place, revealed: place.revealed + 1 } : place;
}
