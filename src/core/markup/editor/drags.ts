import { WHOLE_PICTURE, type UnitBox, type UnitPoint } from '../../geometry';
import type { Annotation, AnnotationKind, Stroke } from '../annotation';
import { refitted, SHAPES } from '../shapes';
import type { ShapeStart } from '../shapes/definition';
import {
    gripPoint,
    inBox,
    movedBy,
    pointWithin,
    shifted,
    shiftWithin,
    stretched,
    withPoints,
    type Grip,
} from './reshape';
import { edgeSnapper, snapAngle, type EdgeSnapper, type Guides } from './snapping';
import { areaOf, framingOf, type EditorState, type Motion, type ShapeMotion } from './state';
import { distance, pinned, toScreen, toUnit, type ScreenPoint } from './viewport';

/** Gives what to show for the finger's place, working from things as the drag found them. */
export type Drag = (finger: ScreenPoint) => Motion;

// In points.
const LEAST_SIDE = 6;
const LEAST_CROP = 48;
const PEN_STEP = 2;
/** Bounds what one stroke costs to draw and to store. */
const MOST_PEN_POINTS = 2000;
/** Snapping to every box of a crowded picture would leave no place free. */
const MOST_NEIGHBOURS = 10;

const plus = (a: UnitPoint, b: UnitPoint): UnitPoint => ({ x: a.x + b.x, y: a.y + b.y });

function travel({ view }: EditorState, from: ScreenPoint, to: ScreenPoint): UnitPoint {
    return { x: (to.left - from.left) / view.width, y: (to.top - from.top) / view.height };
}

function inUnits({ view }: EditorState, points: number): UnitPoint {
    return { x: points / view.width, y: points / view.height };
}

function snapperFor(
    { history, view }: EditorState,
    press: ScreenPoint,
    moving: string,
): EdgeSnapper {
    const away = (box: UnitBox): number =>
        distance(press, toScreen(view, gripPoint(box, { across: 0, down: 0 })));
    const boxes = history.present.annotations
        .filter((other) => other.id !== moving && !('points' in other))
        .sort((one, other) => away(one) - away(other));
    return edgeSnapper(boxes.slice(0, MOST_NEIGHBOURS), view);
}

function held(guides: Guides): Pick<ShapeMotion, 'guides' | 'snap'> {
    const free = guides.x === null && guides.y === null;
    return { guides, snap: free ? '' : `${guides.x} ${guides.y}` };
}

export function panning(state: EditorState, press: ScreenPoint): Drag {
    const { view } = state;
    const anchor = toUnit(view, press);
    return (finger) => ({
        kind: 'view',
        view: pinned(framingOf(state), view.width, anchor, finger),
    });
}

export function moving(state: EditorState, press: ScreenPoint, shape: Annotation): Drag {
    const snapper = snapperFor(state, press, shape.id);
    const area = areaOf(state.scene);
    return (finger) => {
        const free = shiftWithin(area, shape, travel(state, press, finger));
        const { x, y, w, h } = shifted(shape, free);
        const { shift, guides } =
            'points' in shape ? snapper([], []) : snapper([x, x + w], [y, y + h]);
        const moved = movedBy(shape, plus(free, shift), area);
        return { kind: 'shape', shape: moved, slides: true, ...held(guides) };
    };
}

export function resizing(
    state: EditorState,
    press: ScreenPoint,
    shape: Annotation,
    grip: Grip,
): Drag {
    const snapper = snapperFor(state, press, shape.id);
    const area = areaOf(state.scene);
    return (finger) => {
        const free = plus(gripPoint(shape, grip), travel(state, press, finger));
        const { shift, guides } = snapper(grip.across ? [free.x] : [], grip.down ? [free.y] : []);
        const to = pointWithin(area, plus(free, shift));
        const box = stretched(shape, grip, to, inUnits(state, LEAST_SIDE));
        const resized = refitted(inBox(shape, box), state.scene);
        return { kind: 'shape', shape: resized, focus: gripPoint(resized, grip), ...held(guides) };
    };
}

export function draggingEnd(
    state: EditorState,
    press: ScreenPoint,
    line: Stroke,
    end: number,
): Drag {
    const area = areaOf(state.scene);
    const [start = line, fixed = line] = [line.points[end], line.points[1 - end]];
    return (finger) => {
        const free = pointWithin(area, plus(start, travel(state, press, finger)));
        const snapped = snapAngle(fixed, free, state.view);
        const to = pointWithin(area, snapped ?? free);
        const shape = withPoints(line, end === 0 ? [to, fixed] : [fixed, to]);
        return { kind: 'shape', shape, focus: to, snap: snapped ? 'angle' : '' };
    };
}

function sketching(state: EditorState, stroke: Stroke, from: UnitPoint): Drag {
    const area = areaOf(state.scene);
    let points = [from];
    return (finger) => {
        const to = pointWithin(area, toUnit(state.view, finger));
        const last = toScreen(state.view, points.at(-1) ?? from);
        const shape = withPoints(stroke, [...points, to]);
        if (distance(last, toScreen(state.view, to)) >= PEN_STEP) points.push(to);
        if (points.length === MOST_PEN_POINTS) points = points.filter((_, at) => at % 2 === 0);
        return { kind: 'shape', shape };
    };
}

export function drawing(
    state: EditorState,
    press: ScreenPoint,
    kind: AnnotationKind,
    seed: Omit<ShapeStart, 'from' | 'to'>,
): Drag {
    const { scene, view } = state;
    const area = areaOf(scene);
    const create = (from: UnitPoint, to: UnitPoint): Annotation =>
        SHAPES[kind].create({ ...seed, from, to }, scene);
    const pressed = pointWithin(area, toUnit(view, press));
    const first = create(pressed, pressed);
    if ('points' in first) {
        return SHAPES[kind].handles === 'ends'
            ? draggingEnd(state, toScreen(view, pressed), first, 1)
            : sketching(state, first, pressed);
    }
    const snapper = snapperFor(state, press, seed.id);
    const from = pointWithin(area, plus(pressed, snapper([pressed.x], [pressed.y]).shift));
    return (finger) => {
        const free = toUnit(view, finger);
        const { shift, guides } = snapper([free.x], [free.y]);
        const shape = create(from, pointWithin(area, plus(free, shift)));
        if (SHAPES[kind].handles !== 'box') return { kind: 'shape', shape };
        // A drag along a line of text still makes a box that can be seen and picked.
        const least = inUnits(state, LEAST_SIDE);
        const [w, h] = [Math.max(shape.w, least.x), Math.max(shape.h, least.y)];
        const box = { x: Math.min(shape.x, 1 - w), y: Math.min(shape.y, 1 - h), w, h };
        return { kind: 'shape', shape: inBox(shape, box), ...held(guides) };
    };
}

/** With no grip, the whole crop slides. */
export function cropping(state: EditorState, press: ScreenPoint, crop: UnitBox, grip?: Grip): Drag {
    return (finger) => {
        const by = travel(state, press, finger);
        if (!grip)
            return { kind: 'crop', crop: shifted(crop, shiftWithin(WHOLE_PICTURE, crop, by)) };
        const to = plus(gripPoint(crop, grip), by);
        const resized = stretched(crop, grip, to, inUnits(state, LEAST_CROP));
        return { kind: 'crop', crop: resized, focus: gripPoint(resized, grip) };
    };
}
