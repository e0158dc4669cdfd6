import { clamp, type Size, type UnitBox, type UnitPoint } from '../../geometry';

/** A place on the editor's canvas, in points. */
export interface ScreenPoint {
    readonly left: number;
    readonly top: number;
}

export interface ScreenRect extends ScreenPoint, Size {}

/** Where the whole picture lies on the canvas, cropped parts included. */
export type Viewport = ScreenRect;

/** What a viewport has to show, and the room that it has. */
export interface Framing {
    readonly picture: Size;
    readonly shown: UnitBox;
    readonly room: Size;
}

/** The author's zoom and pan, which outlast a change in the room. */
export interface Camera {
    readonly zoom: number;
    readonly center: UnitPoint;
}

export const WHOLE_VIEW: Camera = { zoom: 1, center: { x: 0.5, y: 0.5 } };

/** Leaves room for the handles of an object at the picture's edge. */
const MARGIN = 12;
const MOST_ZOOM = 8;

export function toScreen(view: Viewport, { x, y }: UnitPoint): ScreenPoint {
    return { left: view.left + x * view.width, top: view.top + y * view.height };
}

export function toUnit(view: Viewport, { left, top }: ScreenPoint): UnitPoint {
    return { x: (left - view.left) / view.width, y: (top - view.top) / view.height };
}

export function boxOnScreen(view: Viewport, box: UnitBox): ScreenRect {
    return { ...toScreen(view, box), width: box.w * view.width, height: box.h * view.height };
}

export function distance(a: ScreenPoint, b: ScreenPoint): number {
    return Math.hypot(a.left - b.left, a.top - b.top);
}

export function grow(rect: ScreenRect, across: number, down = across): ScreenRect {
    return {
        left: rect.left - across,
        top: rect.top - down,
        width: rect.width + 2 * across,
        height: rect.height + 2 * down,
    };
}

export function holds(rect: ScreenRect, { left, top }: ScreenPoint): boolean {
    const [across, down] = [left - rect.left, top - rect.top];
    return across >= 0 && across <= rect.width && down >= 0 && down <= rect.height;
}

function fittedWidth({ picture, shown, room }: Framing): number {
    const across = Math.max(1, room.width - 2 * MARGIN) / (shown.w * picture.width);
    const down = Math.max(1, room.height - 2 * MARGIN) / (shown.h * picture.height);
    return picture.width * Math.min(across, down);
}

/** Centres a stretch that fits its room, and otherwise lets no gap open beside it. */
function settle(start: number, length: number, room: number): number {
    if (length <= room - 2 * MARGIN) return (room - length) / 2;
    return clamp(start, room - MARGIN - length, MARGIN);
}

/** The nearest allowed viewport that is `width` wide and puts `anchor` at `place`. */
export function pinned(
    framing: Framing,
    width: number,
    anchor: UnitPoint,
    place: ScreenPoint,
): Viewport {
    const { picture, shown, room } = framing;
    const least = fittedWidth(framing);
    const wide = clamp(width, least, least * MOST_ZOOM);
    const high = (wide * picture.height) / picture.width;
    const left = settle(place.left + (shown.x - anchor.x) * wide, shown.w * wide, room.width);
    const top = settle(place.top + (shown.y - anchor.y) * high, shown.h * high, room.height);
    return { left: left - shown.x * wide, top: top - shown.y * high, width: wide, height: high };
}

const middleOf = ({ width, height }: Size): ScreenPoint => ({ left: width / 2, top: height / 2 });

export function viewFrom(framing: Framing, { zoom, center }: Camera): Viewport {
    return pinned(framing, zoom * fittedWidth(framing), center, middleOf(framing.room));
}

export function cameraFor(framing: Framing, view: Viewport): Camera {
    return {
        zoom: view.width / fittedWidth(framing),
        center: toUnit(view, middleOf(framing.room)),
    };
}

/** Brings `box` to the middle, as large as the room and `mostWidth` allow. */
export function focusedOn(framing: Framing, box: UnitBox, mostWidth: number): Viewport {
    const width = Math.min(mostWidth, fittedWidth({ ...framing, shown: box }));
    const center = { x: box.x + box.w / 2, y: box.y + box.h / 2 };
    return pinned(framing, width, center, middleOf(framing.room));
}
