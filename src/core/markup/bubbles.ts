import { plateColors } from '../paint/colors';
import { LINE_HEIGHT, type TextBlock } from '../paint/typesetter';
import type { Tooltip, TooltipPlacement } from './annotation';
import { spotsOn, type Spot } from './bubbleSpots';
import {
    bottomOf,
    encloses,
    grown,
    joined,
    overlaps,
    rightOf,
    shared,
    around,
    type Point,
    type Rect,
} from './rect';
import type { Ground } from './shapes/definition';

/** In a bubble's own units. */
export const BUBBLE = {
    textSize: 16,
    paddingX: 12,
    paddingY: 9,
    corner: 11,
    tail: 7,
    disc: 10.5,
    /** From the edge of the bubble to the middle of its number. */
    discInset: 20.5,
    /** What the number takes of the bubble's width. */
    indent: 27,
    /** From the area to the bubble, with the tail between. */
    gap: 12,
    /** From the picture's edge, and from other bubbles. */
    clearance: 6,
    narrowest: 96,
} as const;

export interface Bubble extends Spot {
    readonly side: TooltipPlacement;
    readonly unit: number;
    /** Too far from its area for the tail alone, so a line joins them. */
    readonly distant: boolean;
    readonly block: TextBlock;
    readonly textAt: Point;
    /** The middle of its number. A step's only tooltip has none. */
    readonly disc: Point | null;
}

/** How tightly all the bubbles of a step are set. */
export interface Packing {
    readonly scale: number;
    readonly widths: readonly number[];
    /** The share of another tooltip's area that a bubble may hide. */
    readonly mayHide: number;
    readonly atEnd: boolean;
}

export const ROOMY: Packing = { scale: 1, widths: [290, 180], mayHide: 0.2, atEnd: false };

/** Tried in turn. The last lets the rows of a form, which touch each other, all have bubbles. */
export const PACKINGS: readonly Packing[] = [
    ROOMY,
    { scale: 0.85, widths: [340, 210], mayHide: 0.2, atEnd: false },
    { scale: 0.85, widths: [225], mayHide: 0.55, atEnd: true },
];

export interface Surroundings {
    readonly packing: Packing;
    readonly numbered: boolean;
    /** Those of earlier tooltips. */
    readonly bubbles: readonly Bubble[];
    /** Other tooltips' areas. */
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

/** Extra distances from the area. */
const STEPS_AWAY = [0, 16, 32, 52, 76, 104, 140];
// A bubble beside its area may be narrow, but not a tower of single words.
const MOST_HEIGHT_PER_WIDTH = 1.3;
// An area this many times as high as its bubble can hold it. In a row it would hide the label.
const SPACIOUS = 2.5;

const leaderOf = ({ root, target }: Spot): Rect => joined(around(root, 0), around(target, 0));

function hiddenShare(area: Rect, rect: Rect): number {
    if (!overlaps(rect, area)) return 0;
    const { width, height } = shared(rect, area);
    return (width * height) / (area.width * area.height);
}

/** The number leads the text, on the side that its script is read from. */
function contentsOf(
    rect: Rect,
    block: TextBlock,
    unit: number,
    numbered: boolean,
): Pick<Bubble, 'block' | 'textAt' | 'disc'> {
    const top = rect.y + BUBBLE.paddingY * unit;
    const inset = BUBBLE.discInset * unit;
    const indent = numbered && !block.rightToLeft ? BUBBLE.indent : 0;
    const disc = {
        x: block.rightToLeft ? rightOf(rect) - inset : rect.x + inset,
        y: top + (block.size * LINE_HEIGHT) / 2,
    };
    const textAt = { x: rect.x + (BUBBLE.paddingX + indent) * unit, y: top };
    return { block, textAt, disc: numbered ? disc : null };
}

/** Every place for a bubble that is whole inside the picture, the best first. */
function* candidates(
    tip: Tooltip,
    area: Rect,
    ground: Ground,
    { packing, numbered }: Surroundings,
): Generator<Bubble> {
    const unit = ground.unit * packing.scale;
    const room = grown(ground.view, -BUBBLE.clearance * unit);
    const margins = (2 * BUBBLE.paddingX + (numbered ? BUBBLE.indent : 0)) * unit;
    const words = {
        text: tip.text,
        size: BUBBLE.textSize * unit,
        color: plateColors(tip.color).ink,
    };
    const shoulder = (BUBBLE.corner + BUBBLE.tail) * unit;

    function* beside(side: TooltipPlacement, anchor: Rect, away: number): Generator<Bubble> {
        const gap = (BUBBLE.gap + away) * unit;
        const free = {
            top: room.width,
            bottom: room.width,
            left: anchor.x - gap - room.x,
            right: rightOf(room) - rightOf(anchor) - gap,
        }[side];
        if (free < BUBBLE.narrowest * unit) return;
        for (const width of new Set(packing.widths.map((most) => Math.min(free, most * unit)))) {
            const block = ground.type.measure({ ...words, maxWidth: width - margins - unit });
            const size = {
                width: block.width + margins,
                height: block.height + 2 * BUBBLE.paddingY * unit,
            };
            if (free < room.width && size.height > MOST_HEIGHT_PER_WIDTH * size.width) return;
            const search = { size, area: anchor, room, gap, shoulder, atEnd: packing.atEnd };
            for (const spot of spotsOn(side, search)) {
                const contents = contentsOf(spot.rect, block, unit, numbered);
                yield { ...spot, ...contents, side, unit, distant: away > 0 };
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
            const isSpacious = area.height > SPACIOUS * bubble.rect.height;
            if (isSpacious && encloses(area, bubble.rect)) yield bubble;
        }
    }
}

/** The best place for a tooltip's bubble, or null when there is no room for it. */
export function placeBubble(
    tip: Tooltip,
    box: Rect,
    ground: Ground,
    surroundings: Surroundings,
): Bubble | null {
    const { packing, bubbles, areas, labels } = surroundings;
    const clearance = BUBBLE.clearance * ground.unit * packing.scale;
    const taken = bubbles.map(({ rect }) => grown(rect, clearance));
    const leaders = bubbles.map((bubble) => grown(leaderOf(bubble), clearance / 2));
    let overLabel: Bubble | null = null;
    for (const bubble of candidates(tip, shared(box, ground.view), ground, surroundings)) {
        const { rect } = bubble;
        const leader = leaderOf(bubble);
        const isBlocked =
            taken.some((other) => overlaps(rect, other)) ||
            bubbles.some((other) => overlaps(leader, other.rect)) ||
            leaders.some((other) => overlaps(rect, other)) ||
            areas.some((area) => hiddenShare(area, rect) > packing.mayHide) ||
            // A line across another area would seem to point at that one.
            (bubble.distant &&
                areas.some((area) => overlaps(leader, area) && !encloses(area, box)));
        if (isBlocked) continue;
        if (!labels.some((label) => overlaps(rect, label))) return bubble;
        overLabel ??= bubble;
    }
    return overLabel;
}
