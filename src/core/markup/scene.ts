import type { Size, UnitBox } from '../geometry';
import { SHADOW_REACH } from '../paint/brush';
import type { Typesetter } from '../paint/typesetter';
import type { Annotation, Tooltip } from './annotation';
import { PACKINGS, placeBubble, ROOMY, type Bubble, type Packing } from './bubbles';
import { MARKER_RADIUS, markerSeating } from './markers';
import {
    around,
    distanceToRect,
    grown,
    joined,
    overlaps,
    pixelsKept,
    shared,
    toRect,
    type Point,
    type Rect,
} from './rect';
import { boxOf, SHAPES } from './shapes';
import type { Ground } from './shapes/definition';
import { layOutText } from './shapes/text';
import { unitOf } from './sizes';

/** A picture's size and what is marked on it. A `MarkedStep` is one. */
export interface MarkedPicture extends Size {
    readonly crop: UnitBox | null;
    readonly annotations: readonly Annotation[];
}

/** An annotation as it is painted, in the picture's pixels. */
export interface Placed<Shape extends Annotation = Annotation> {
    readonly annotation: Shape;
    readonly box: Rect;
    /** Holds all of its paint, but for the shade around a spotlight. */
    readonly bounds: Rect;
    /** From 1 for tooltips and for badges. It is 0 for other kinds and for what is cropped away. */
    readonly number: number;
    readonly bubble: Bubble | null;
    /** The middle of the disc that stands in for a bubble. */
    readonly marker: Point | null;
}

export interface Scene extends Ground {
    /** Back to front. */
    readonly items: readonly Placed[];
    /** Those in view, by number. */
    readonly tooltips: readonly Placed<Tooltip>[];
    /** The bubbles cannot all fit, so each tooltip has a marker and its text goes elsewhere. */
    readonly crowded: boolean;
    readonly packing: Packing;
}

/** A crowded step's tooltip, for a list beside the picture. */
export interface Note {
    readonly number: number;
    readonly text: string;
    readonly color: string;
}

export function groundOf(type: Typesetter, picture: Size, crop: UnitBox | null): Ground {
    const size = { width: picture.width, height: picture.height };
    return { picture: size, view: pixelsKept(crop, size), unit: unitOf(size), type };
}

const isTooltip = (item: Placed): item is Placed<Tooltip> => item.annotation.kind === 'tooltip';

function placeBare(annotation: Annotation, ground: Ground): Placed {
    const box = boxOf(annotation, ground);
    const bounds = grown(box, SHAPES[annotation.kind].reach(annotation) * ground.unit);
    return { annotation, box, bounds, number: 0, bubble: null, marker: null };
}

function withBubble<Item extends Placed>(item: Item, bubble: Bubble, unit: number): Item {
    return {
        ...item,
        bubble,
        bounds: joined(item.bounds, grown(bubble.rect, SHADOW_REACH * unit)),
    };
}

function withMarker<Item extends Placed>(item: Item, marker: Point, unit: number): Item {
    const disc = around(marker, (MARKER_RADIUS + SHADOW_REACH) * unit);
    return { ...item, marker, bounds: joined(item.bounds, disc) };
}

function numbered(items: readonly Placed[], kind: 'tooltip' | 'badge', view: Rect): Placed[] {
    return items
        .filter(({ annotation, box }) => annotation.kind === kind && overlaps(box, view))
        .sort((one, other) => one.annotation.order - other.annotation.order)
        .map((item, index) => ({ ...item, number: index + 1 }));
}

function labelsAmong(items: readonly Placed[], ground: Ground): Rect[] {
    return items.flatMap(({ annotation, box }) => {
        if (annotation.kind === 'text') return [layOutText(annotation, ground).plate];
        return annotation.kind === 'badge' || annotation.kind === 'magnifier' ? [box] : [];
    });
}

/** Earlier tooltips choose first, so a new one's bubble never pushes theirs about. */
function withBubbles(
    tooltips: readonly Placed<Tooltip>[],
    labels: readonly Rect[],
    ground: Ground,
    packing: Packing,
): Placed<Tooltip>[] | null {
    const bubbles: Bubble[] = [];
    const placed: Placed<Tooltip>[] = [];
    for (const item of tooltips) {
        if (!item.annotation.text) {
            placed.push(item);
            continue;
        }
        const areas = tooltips.filter((other) => other !== item).map(({ box }) => box);
        const surroundings = { packing, numbered: tooltips.length > 1, bubbles, areas, labels };
        const bubble = placeBubble(item.annotation, item.box, ground, surroundings);
        if (!bubble) return null;
        bubbles.push(bubble);
        placed.push(withBubble(item, bubble, ground.unit));
    }
    return placed;
}

function withCallouts(
    bare: readonly Placed[],
    ground: Ground,
): Pick<Scene, 'tooltips' | 'crowded' | 'packing'> {
    const inView = numbered(bare, 'tooltip', ground.view).filter(isTooltip);
    const labels = labelsAmong(bare, ground);
    for (const packing of PACKINGS) {
        const tooltips = withBubbles(inView, labels, ground, packing);
        if (tooltips) return { tooltips, crowded: false, packing };
    }
    const seat = markerSeating(ground);
    const tooltips = inView.map((item) =>
        withMarker(item, seat(shared(item.box, ground.view)), ground.unit),
    );
    return { tooltips, crowded: true, packing: ROOMY };
}

export function layOutScene(type: Typesetter, marked: MarkedPicture): Scene {
    const ground = groundOf(type, marked, marked.crop);
    const bare = marked.annotations.map((annotation) => placeBare(annotation, ground));
    const callouts = withCallouts(bare, ground);
    const finished = new Map(
        [...callouts.tooltips, ...numbered(bare, 'badge', ground.view)].map((item) => [
            item.annotation,
            item,
        ]),
    );
    const items = bare.map((item) => finished.get(item.annotation) ?? item);
    return { ...ground, ...callouts, items };
}

/**
 * Places one new or changed annotation while the rest stay put, cheaply enough for each pointer
 * move. A tooltip gets its bubble even in a crowded scene, where it lies over the others.
 */
export function placeOne(scene: Scene, annotation: Annotation): Placed {
    const bare = placeBare(annotation, scene);
    if (annotation.kind !== 'tooltip' && annotation.kind !== 'badge') return bare;
    const peers = scene.items.filter(
        ({ number, annotation: { kind, id } }) =>
            number > 0 && kind === annotation.kind && id !== annotation.id,
    );
    const earlier = peers.filter((peer) => peer.annotation.order < annotation.order);
    const item = { ...bare, number: earlier.length + 1 };
    if (annotation.kind !== 'tooltip' || !annotation.text || !overlaps(item.box, scene.view)) {
        return item;
    }
    const alone = {
        packing: scene.packing,
        numbered: peers.length > 0,
        bubbles: [],
        areas: [],
        labels: [],
    };
    const among = (): Bubble | null =>
        placeBubble(annotation, item.box, scene, {
            ...alone,
            bubbles: earlier.flatMap(({ bubble }) => bubble ?? []),
            areas: peers.map(({ box }) => box),
            labels: labelsAmong(scene.items, scene),
        });
    const bubble =
        (scene.crowded ? null : among()) ?? placeBubble(annotation, item.box, scene, alone);
    return bubble
        ? withBubble(item, bubble, scene.unit)
        : withMarker(item, markerSeating(scene)(item.box), scene.unit);
}

/** The tooltips that a viewer is shown, in the order in which they are revealed. */
export function tooltipsInView({ annotations, crop, ...picture }: MarkedPicture): Tooltip[] {
    const view = pixelsKept(crop, picture);
    return annotations
        .filter((annotation) => annotation.kind === 'tooltip')
        .filter((tooltip) => overlaps(toRect(tooltip, picture), view))
        .sort((one, other) => one.order - other.order);
}

export function notesOf({ crowded, tooltips }: Scene): Note[] {
    if (!crowded) return [];
    return tooltips.map(({ number, annotation: { text, color } }) => ({ number, text, color }));
}

function isOnCallout({ bubble, marker }: Placed, point: Point, unit: number): boolean {
    const callout = bubble?.rect ?? (marker && around(marker, MARKER_RADIUS * unit));
    return callout !== null && distanceToRect(point, callout) <= 0;
}

/** Whether a finger at `point` is on the annotation, or on its bubble or marker. */
export function touches(scene: Scene, item: Placed, point: Point, tolerance: number): boolean {
    const { annotation, box, bounds } = item;
    if (distanceToRect(point, bounds) > tolerance) return false;
    return (
        isOnCallout(item, point, scene.unit) ||
        SHAPES[annotation.kind].distance(annotation, point, box, scene) <= tolerance
    );
}

/** The topmost annotation under a finger. One that is hit squarely beats one that is only near. */
export function itemAt(scene: Scene, point: Point, tolerance: number): Placed | null {
    const frontFirst = [...scene.items].reverse();
    const near = frontFirst.filter((item) => touches(scene, item, point, tolerance));
    const isSquarely = (item: Placed): boolean => touches(scene, item, point, 0);
    const [top] = near;
    // A thin line on a solid shape could hardly be picked if only a square hit counted.
    const topIsThin = top && ('points' in top.annotation || 'filled' in top.annotation);
    return (
        near.find((item) => isOnCallout(item, point, scene.unit)) ??
        (topIsThin ? top : near.find(isSquarely)) ??
        top ??
        null
    );
}
