import type { Pixels, Size, UnitBox, UnitPoint } from '../../geometry';
import type { Typesetter } from '../../paint/typesetter';
import type { Annotation, AnnotationKind, TextBox, Tooltip } from '../annotation';
import { toUnitBox } from '../rect';
import type { Placed, Scene } from '../scene';
import type { MarkupStyle } from '../shapes/definition';
import type { History } from './history';
import type { Guides } from './snapping';
import type { Camera, Framing, Viewport } from './viewport';

export type Tool = 'select' | 'crop' | AnnotationKind;

/** What undo and redo move through. */
export interface Marks {
    readonly annotations: readonly Annotation[];
    readonly crop: UnitBox | null;
}

export type Worded = TextBox | Tooltip;

/** What the editor needs from outside. */
export interface EditorSetup {
    readonly picture: Size;
    readonly type: Typesetter;
    newId(): string;
    /** The picture, scaled down for tap to fit. */
    pixels(): Pixels;
    /** A gesture has just snapped to something. */
    onSnap(): void;
    /** Tap to fit found no control. */
    onMiss(): void;
}

/** Changes only between gestures, so the screen may render from it. */
export interface EditorState {
    readonly history: History<Marks>;
    /** The present markup, laid out. The crop tool sees it uncropped. */
    readonly scene: Scene;
    readonly tool: Tool;
    readonly style: MarkupStyle;
    readonly selectedId: string | null;
    /** Joins the markup only when the typing ends. */
    readonly typing: Worded | null;
    readonly room: Size;
    readonly camera: Camera;
    readonly view: Viewport;
}

/** What a gesture shows while it lasts. The markup changes only when the finger lifts. */
export type Motion =
    | { readonly kind: 'view'; readonly view: Viewport }
    | { readonly kind: 'crop'; readonly crop: UnitBox; readonly focus?: UnitPoint }
    | ShapeMotion;

export interface ShapeMotion {
    readonly kind: 'shape';
    readonly shape: Annotation;
    /** It has only changed place since the gesture began. */
    readonly slides?: boolean;
    readonly guides?: Guides;
    /** The place that the finger hides. */
    readonly focus?: UnitPoint;
    /** Tells one snap from another, and is empty while nothing snaps. */
    readonly snap?: string;
}

export function isWorded(shape: Annotation): shape is Worded {
    return 'text' in shape;
}

export function selectionOf({ scene, selectedId }: EditorState): Placed | null {
    return scene.items.find(({ annotation }) => annotation.id === selectedId) ?? null;
}

/** The part of the picture that can be marked. */
export function areaOf({ view, picture }: Scene): UnitBox {
    return toUnitBox(view, picture);
}

export function framingOf({ scene, room }: Pick<EditorState, 'scene' | 'room'>): Framing {
    return { picture: scene.picture, shown: areaOf(scene), room };
}
