import type { Size, UnitBox } from '../../geometry';
import { toUnitBox } from '../rect';
import type { Placed } from '../scene';
import { SHAPES } from '../shapes';
import type { Grip } from './reshape';
import {
    boxOnScreen,
    distance,
    grow,
    holds,
    toScreen,
    type ScreenPoint,
    type ScreenRect,
    type Viewport,
} from './viewport';

export type Handle = { readonly at: ScreenPoint } & (
    { readonly grip: Grip } | { readonly end: number }
);

/** What is drawn around the selection, and what a finger can take hold of. */
export interface Frame {
    /** A line or an arrow has none. */
    readonly outline: ScreenRect | null;
    readonly handles: readonly Handle[];
    /** A press here moves the shape, however near a handle it is. */
    readonly core: ScreenRect | null;
}

// In points.
const HANDLE_REACH = 22;
const FRAME_GAP = 5;
const LEAST_FRAME = 40;
const LEAST_CORE = 20;
const ROOM_FOR_SIDE_HANDLE = 64;

const SIGNS = [-1, 0, 1] as const;
const GRIPS: readonly Grip[] = SIGNS.flatMap((down) => SIGNS.map((across) => ({ across, down })));

function atLeast(rect: ScreenRect, side: number): ScreenRect {
    return grow(rect, Math.max(0, side - rect.width) / 2, Math.max(0, side - rect.height) / 2);
}

function handleOn(outline: ScreenRect, grip: Grip): Handle {
    const left = outline.left + (outline.width * (grip.across + 1)) / 2;
    const top = outline.top + (outline.height * (grip.down + 1)) / 2;
    return { grip, at: { left, top } };
}

function handlesAround(outline: ScreenRect): Handle[] {
    const fits = ({ across, down }: Grip): boolean =>
        across === 0
            ? down !== 0 && outline.width >= ROOM_FOR_SIDE_HANDLE
            : down !== 0 || outline.height >= ROOM_FOR_SIDE_HANDLE;
    return GRIPS.filter(fits).map((grip) => handleOn(outline, grip));
}

export function cropFrame(crop: UnitBox, view: Viewport): Frame {
    const outline = boxOnScreen(view, crop);
    return { outline, handles: handlesAround(outline), core: null };
}

/** The handles of a small shape stand off from it, so that they don't swallow it. */
export function frameOf({ annotation, box }: Placed, picture: Size, view: Viewport): Frame {
    const kind = SHAPES[annotation.kind].handles;
    if (kind === 'ends' && 'points' in annotation) {
        const handles = annotation.points.map((point, end) => ({ end, at: toScreen(view, point) }));
        const { left, top, width, height } = boxOnScreen(view, annotation);
        const middle = { left: left + width / 2, top: top + height / 2, width: 0, height: 0 };
        const core = grow(middle, Math.hypot(width, height) / 6);
        return { outline: null, handles, core };
    }
    const body = boxOnScreen(view, toUnitBox(box, picture));
    const outline = atLeast(grow(body, FRAME_GAP), LEAST_FRAME);
    const isSmall = Math.min(body.width, body.height) < LEAST_FRAME;
    const core = isSmall ? atLeast(body, LEAST_CORE) : null;
    if (kind === 'box') return { outline, handles: handlesAround(outline), core };
    const sides = kind === 'width' ? ([-1, 1] as const) : [];
    return {
        outline,
        handles: sides.map((across) => handleOn(outline, { across, down: 0 })),
        core,
    };
}

export function handleAt({ handles, core }: Frame, point: ScreenPoint): Handle | null {
    if (core && holds(core, point)) return null;
    const [nearest] = [...handles].sort((a, b) => distance(a.at, point) - distance(b.at, point));
    return nearest && distance(nearest.at, point) <= HANDLE_REACH ? nearest : null;
}
