import { clamp } from '../geometry';
import { plateColors } from '../paint/colors';
import { LINE_HEIGHT, type TextBlock } from '../paint/typesetter';
import type { Tooltip, TooltipPlacement } from './annotation';
import {
    between,
    bottomOf,
    encloses,
    grown,
    overlaps,
    rightOf,
    shared,
    type Point,
    type Rect,
} from './rect';
import type { Ground } from './shapes/definition';

/** In units. */
export const BUBBLE = {
    textSize: 16,
    paddingX: 12,
    paddingY: 9,
    corner: 11,
    tail: 7,
    disc: 10.5,
    discGap: 8,
    /** From the area to the bubble, with the tail between. */
    gap: 12,
    /** From the picture's edge, and from other bubbles. */
    clearance: 6,
    widest: 290,
    narrowest: 96,
} as const;

export interface Bubble {
    readonly rect: Rect;
    readonly side: TooltipPlacement;
    /** Where the tail leaves the bubble, and the place that it points at. */
    readonly root: Point;
    readonly target: Point;
    /** Too far from its area for the tail alone, so a line joins them. */
    readonly distant: boolean;
    readonly block: TextBlock;
    readonly textAt: Point;
    /** The middle of its number. A step's only tooltip has none. */
    readonly disc: Point | null;
}

export interface Surroundings {
    readonly numbered: boolean;
    /** Those of earlier tooltips. */
    readonly bubbles: readonly Bubble[];
    /** Other tooltips' areas, which must stay mostly in sight. */
    readonly areas: readonly Rect[];
    /** Text, badges and lenses, which are covered only when there is no other way. */
    readonly labels: readonly Rect[];
}

const SIDES_TO_TRY: Record<TooltipPlacement, readonly TooltipPlacement[]> = {
    top: ['top', 'bottom', 'right', 'left'],
    bottom: ['bottom', 'top', 'right', 'left'],
    left: ['left', 'right', 'top', 'bottom'],
    right: ['right', 'left', 'bottom', 'top'],
};

/** Extra distances from the area, in units. */
const STEPS_AWAY = [0, 16, 32, 52, 76, 104, 140, 180];
const WIDTH_SHARES = [1, 0.62];
const MOST_OF_AREA_HIDDEN = 0.2;
// A bubble beside its area may be narrow, but not a tower of single words.
const MOST_HEIGHT_PER_WIDTH = 1.3;

const flipped = ({ x, y, width, height }: Rect): Rect => ({
    x: y,
    y: x,
    width: height,
    height: width,
});

const leaderOf = ({ root, target }: Pick<Bubble, 'root' | 'target'>): Rect =>
    between(
        Math.min(root.x, target.x),
        Math.min(root.y, target.y),
        Math.max(root.x, target.x),
        Math.max(root.y, target.y),
    );

function hidesArea(rect: Rect, area: Rect): boolean {
    if (!overlaps(rect, area)) return false;
    const { width, height } = shared(rect, area);
    return width * height > MOST_OF_AREA_HIDDEN * area.width * area.height;
}

type Spot = Pick<Bubble, 'rect' | 'root' | 'target'>;

/** Places above or below `area` from which a tail meets it, the centred one first. */
function spotsAcross(
    size: Rect,
    area: Rect,
    room: Rect,
    above: boolean,
    gap: number,
    unit: number,
): Spot[] {
    const y = above ? area.y - gap - size.height : bottomOf(area) + gap;
    if (y < room.y || y + size.height > bottomOf(room) || size.width > room.width) return [];
    const shoulder = Math.min((BUBBLE.corner + BUBBLE.tail) * unit, size.width / 2);
    const middle = area.x + area.width / 2;
    const inset = Math.min(area.width / 2, BUBBLE.corner * unit);
    const lefts = [
        middle - size.width / 2,
        middle - shoulder,
        middle + shoulder - size.width,
        rightOf(area) - inset - shoulder,
        area.x + inset + shoulder - size.width,
    ].map((left) => clamp(left, room.x, rightOf(room) - size.width));
    return [...new Set(lefts)].map((x) => {
        const rootX = clamp(middle, x + shoulder, x + size.width - shoulder);
        return {
            rect: { ...size, x, y },
            root: { x: rootX, y: above ? y + size.height : y },
            target: { x: clamp(rootX, area.x, rightOf(area)), y: above ? area.y : bottomOf(area) },
        };
    });
}

function spotsOn(
    side: TooltipPlacement,
    size: Rect,
    area: Rect,
    room: Rect,
    gap: number,
    unit: number,
): Spot[] {
    if (side === 'top' || side === 'bottom') {
        return spotsAcross(size, area, room, side === 'top', gap, unit);
    }
    return spotsAcross(flipped(size), flipped(area), flipped(room), side === 'left', gap, unit).map(
        ({ rect, root, target }) => ({
            rect: flipped(rect),
            root: { x: root.y, y: root.x },
            target: { x: target.y, y: target.x },
        }),
    );
}

/** Every place for a bubble that is whole inside the picture, the best first. */
function* candidates(
    tip: Tooltip,
    box: Rect,
    ground: Ground,
    numbered: boolean,
): Generator<Bubble> {
    const { unit, type, view } = ground;
    const room = grown(view, -BUBBLE.clearance * unit);
    const area = shared(box, view);
    const paddingX = BUBBLE.paddingX * unit;
    const paddingY = BUBBLE.paddingY * unit;
    const indent = numbered ? (2 * BUBBLE.disc + BUBBLE.discGap - 2) * unit : 0;
    const size = BUBBLE.textSize * unit;
    const color = plateColors(tip.color).ink;

    function* beside(side: TooltipPlacement, anchor: Rect, away: number): Generator<Bubble> {
        const gap = (BUBBLE.gap + away) * unit;
        const free = {
            top: room.width,
            bottom: room.width,
            left: anchor.x - gap - room.x,
            right: rightOf(room) - rightOf(anchor) - gap,
        }[side];
        for (const share of WIDTH_SHARES) {
            const widest = Math.min(free, BUBBLE.widest * share * unit);
            if (widest < BUBBLE.narrowest * unit) return;
            const maxWidth = widest - 2 * paddingX - indent - unit;
            const block = type.measure({ text: tip.text, size, maxWidth, color });
            const width = block.width + 2 * paddingX + indent;
            const height = block.height + 2 * paddingY;
            if (widest === free && free < room.width && height > MOST_HEIGHT_PER_WIDTH * width)
                return;
            for (const spot of spotsOn(
                side,
                { x: 0, y: 0, width, height },
                anchor,
                room,
                gap,
                unit,
            )) {
                const { x, y } = spot.rect;
                const discInset = paddingX + (BUBBLE.disc - 2) * unit;
                const disc = {
                    x: block.rightToLeft ? x + width - discInset : x + discInset,
                    y: y + paddingY + (size * LINE_HEIGHT) / 2,
                };
                const textAt = {
                    x: x + paddingX + (block.rightToLeft ? 0 : indent),
                    y: y + paddingY,
                };
                yield {
                    ...spot,
                    side,
                    distant: away > 0,
                    block,
                    textAt,
                    disc: numbered ? disc : null,
                };
            }
        }
    }

    const sides = SIDES_TO_TRY[tip.tooltipPlacement];
    for (const away of STEPS_AWAY) for (const side of sides) yield* beside(side, area, away);

    // An area that leaves no room around it holds its bubble, which points at the chosen edge.
    const edges: Record<TooltipPlacement, [TooltipPlacement, Rect]> = {
        top: ['bottom', { ...area, height: 0 }],
        bottom: ['top', { ...area, y: bottomOf(area), height: 0 }],
        left: ['right', { ...area, width: 0 }],
        right: ['left', { ...area, x: rightOf(area), width: 0 }],
    };
    for (const side of sides) {
        for (const bubble of beside(...edges[side], 0)) {
            if (!hidesArea(bubble.rect, area) || encloses(area, bubble.rect)) yield bubble;
        }
    }
}

/** The best place for a tooltip's bubble, or null when there is no room for it. */
export function placeBubble(
    tip: Tooltip,
    box: Rect,
    ground: Ground,
    { numbered, bubbles, areas, labels }: Surroundings,
): Bubble | null {
    const clearance = BUBBLE.clearance * ground.unit;
    const taken = bubbles.map(({ rect }) => grown(rect, clearance));
    const leaders = bubbles.map((bubble) => grown(leaderOf(bubble), clearance / 2));
    let overLabel: Bubble | null = null;
    for (const bubble of candidates(tip, box, ground, numbered)) {
        const { rect } = bubble;
        const leader = leaderOf(bubble);
        if (
            taken.some((other) => overlaps(rect, other) || overlaps(leader, other)) ||
            leaders.some((other) => overlaps(rect, other)) ||
            areas.some((area) => hidesArea(rect, area))
        ) {
            continue;
        }
        if (!labels.some((label) => overlaps(rect, label))) return bubble;
        overLabel ??= bubble;
    }
    return overLabel;
}
