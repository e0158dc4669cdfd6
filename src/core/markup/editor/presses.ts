import { WHOLE_PICTURE, type UnitBox } from '../../geometry';
import type { Annotation, AnnotationKind } from '../annotation';
import { fitControl } from '../fit/fitControl';
import { toPoint, type Point } from '../rect';
import { itemAt, touches, type Placed } from '../scene';
import { SHAPES } from '../shapes';
import { cropping, draggingEnd, drawing, moving, panning, resizing, type Drag } from './drags';
import type { Editor } from './Editor';
import { cropFrame, frameOf, handleAt } from './handles';
import { pointWithin } from './reshape';
import { areaOf, isWorded, selectionOf, type EditorState, type Tool } from './state';
import { boxOnScreen, holds, toUnit, type ScreenPoint } from './viewport';

/** How far, in points, a finger may miss an outline. */
const FINGER_REACH = 14;
/** The radius of a magnifier that is placed by a tap, in units. */
const LENS_RADIUS = 56;

const FITTING_TOOLS: readonly Tool[] = ['tooltip', 'rect', 'spotlight', 'redact'];

export const isFreehand = (tool: Tool): boolean => tool === 'pen' || tool === 'highlighter';

/** The place under a finger and its reach, in the picture's pixels. */
function aim({ scene, view }: EditorState, at: ScreenPoint): [Point, number] {
    const reach = (FINGER_REACH * scene.picture.width) / view.width;
    return [toPoint(toUnit(view, at), scene.picture), reach];
}

function dragOfSelection(state: EditorState, press: ScreenPoint, selected: Placed): Drag | null {
    const { annotation } = selected;
    const frame = frameOf(selected, state.scene.picture, state.view);
    const handle = handleAt(frame, press);
    if (handle && 'grip' in handle) return resizing(state, press, annotation, handle.grip);
    if (handle && 'points' in annotation) return draggingEnd(state, press, annotation, handle.end);
    // With a drawing tool, the inside of a large hollow shape stays free to draw in.
    const inside = state.tool === 'select' ? frame.outline : frame.core;
    const grabbed =
        (inside && holds(inside, press)) || touches(state.scene, selected, ...aim(state, press));
    return grabbed ? moving(state, press, annotation) : null;
}

/** What a press becomes once the finger moves. */
export function dragFrom(editor: Editor, press: ScreenPoint): Drag {
    const { state } = editor;
    const { tool } = state;
    if (state.typing) return panning(state, press);
    if (tool === 'crop') {
        const crop = editor.markup.crop ?? WHOLE_PICTURE;
        const handle = handleAt(cropFrame(crop, state.view), press);
        return cropping(state, press, crop, handle && 'grip' in handle ? handle.grip : undefined);
    }
    const selected = selectionOf(state);
    const drag = selected && !isFreehand(tool) && dragOfSelection(state, press, selected);
    if (drag) return drag;
    if (tool !== 'select') return drawing(state, press, tool, editor.seed());
    const hit = itemAt(state.scene, ...aim(state, press));
    return hit ? moving(state, press, hit.annotation) : panning(state, press);
}

/** The box that a tap makes with this tool, or null when it makes none. */
function boxFromTap(editor: Editor, kind: AnnotationKind, at: ScreenPoint): UnitBox | null {
    const { scene, view } = editor.state;
    if (!holds(boxOnScreen(view, areaOf(scene)), at)) return null;
    const tap = toUnit(view, at);
    if (FITTING_TOOLS.includes(kind)) {
        return fitControl(editor.setup.pixels(), tap, kind === 'redact' ? 'text' : 'control');
    }
    if (kind === 'magnifier') {
        const w = (2 * LENS_RADIUS * scene.unit) / scene.picture.width;
        const h = (2 * LENS_RADIUS * scene.unit) / scene.picture.height;
        const centers = { x: w / 2, y: h / 2, w: 1 - w, h: 1 - h };
        const { x, y } = pointWithin(centers, tap);
        return { x: x - w / 2, y: y - h / 2, w, h };
    }
    return kind === 'text' || kind === 'badge' || isFreehand(kind) ? { ...tap, w: 0, h: 0 } : null;
}

function shapeFromTap(editor: Editor, kind: AnnotationKind, at: ScreenPoint): Annotation | null {
    const box = boxFromTap(editor, kind, at);
    if (!box) return null;
    const { scene } = editor.state;
    const from = pointWithin(areaOf(scene), box);
    const to = pointWithin(areaOf(scene), { x: box.x + box.w, y: box.y + box.h });
    return SHAPES[kind].create({ ...editor.seed(), from, to }, scene);
}

/** What a press does when the finger lifts without moving. */
export function tapAt(editor: Editor, at: ScreenPoint): void {
    const { state } = editor;
    const { tool, selectedId } = state;
    if (state.typing) return editor.finishTyping();
    if (tool === 'crop') return;
    const hit = isFreehand(tool) ? null : itemAt(state.scene, ...aim(state, at))?.annotation;
    if (hit?.kind === 'rect' && tool === 'tooltip') return editor.turnIntoTooltip(hit);
    if (tool !== 'select' && hit?.kind !== tool) {
        const shape = shapeFromTap(editor, tool, at);
        if (shape) return editor.place(shape);
        if (!hit && !selectedId && FITTING_TOOLS.includes(tool)) editor.setup.onMiss();
    }
    if (hit && hit.id === selectedId && isWorded(hit)) editor.startTyping(hit);
    else editor.select(hit?.id ?? null);
}
