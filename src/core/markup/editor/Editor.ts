import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Size, UnitBox } from '../../geometry';
import { keepVisible } from '../../text';
import type { Annotation } from '../annotation';
import { layOutScene, type Scene } from '../scene';
import { refitted } from '../shapes';
import type { MarkupStyle, ShapeStart } from '../shapes/definition';
import {
    asTooltip,
    copyOf,
    nextOrder,
    restacked,
    restyled,
    sameMarks,
    withCrop,
    withoutShape,
    withShape,
} from './edits';
import { Fingers } from './Fingers';
import { amend, record, stepBack, stepForward, type History } from './history';
import { isFreehand } from './presses';
import { movedBy } from './reshape';
import {
    areaOf,
    framingOf,
    isWorded,
    selectionOf,
    type EditorSetup,
    type EditorState,
    type Marks,
    type Motion,
    type Tool,
    type Worded,
} from './state';
import { typingView, withTyped, WORD_LIMITS } from './typing';
import { cameraFor, pinned, toUnit, viewFrom, WHOLE_VIEW, type ScreenPoint } from './viewport';

const snapOf = (motion: Motion | null): string => (motion?.kind === 'shape' && motion.snap) || '';

/** One step's markup while it is edited. It knows no screen: points go in, and state comes out. */
export class Editor {
    readonly store: StoreApi<EditorState>;
    readonly motions = createStore<Motion | null>(() => null);
    readonly fingers = new Fingers(this);

    constructor(
        readonly setup: EditorSetup,
        start: Pick<EditorState, 'history' | 'tool' | 'style'>,
    ) {
        const scene = this.layOut(start.history.present, start.tool);
        const room = { width: 0, height: 0 };
        const view = viewFrom(framingOf({ scene, room }), WHOLE_VIEW);
        const rest = { scene, room, view, camera: WHOLE_VIEW, selectedId: null, typing: null };
        this.store = createStore<EditorState>(() => ({ ...start, ...rest }));
    }

    get state(): EditorState {
        return this.store.getState();
    }

    get motion(): Motion | null {
        return this.motions.getState();
    }

    /** With whatever is being typed. */
    get markup(): Marks {
        const { history, typing, scene } = this.state;
        return typing ? withTyped(history.present, typing, scene) : history.present;
    }

    private get selected(): Annotation | undefined {
        return selectionOf(this.state)?.annotation;
    }

    seed(): Omit<ShapeStart, 'from' | 'to'> {
        return { id: this.setup.newId(), order: nextOrder(this.markup), style: this.state.style };
    }

    setRoom(room: Size): void {
        this.update({ room });
    }

    /** For when more fonts have arrived. */
    layOutAgain(): void {
        this.store.setState({ scene: this.layOut(this.state.history.present, this.state.tool) });
    }

    chooseTool(tool: Tool): void {
        this.finishTyping();
        const camera = tool === 'crop' ? WHOLE_VIEW : this.state.camera;
        this.update({ tool, camera, selectedId: tool === 'select' ? this.state.selectedId : null });
    }

    select(selectedId: string | null): void {
        this.update({ selectedId });
    }

    /** Restyles what is selected or being typed, and what is drawn next. */
    restyle(change: Partial<MarkupStyle>): void {
        const { typing, scene, style } = this.state;
        const { selected } = this;
        // A cover's colour is its own, so changing it leaves the drawing colour alone.
        const next = { style: selected?.kind === 'redact' ? style : { ...style, ...change } };
        if (typing) this.update({ ...next, typing: restyled(typing, change, scene) });
        else if (!selected) this.update(next);
        else this.commit(withShape(this.markup, restyled(selected, change, scene)), next);
    }

    /** Adds or replaces a shape. One that still needs its words waits for them. */
    place(shape: Annotation): void {
        if (isWorded(shape) && !shape.text) return this.startTyping(shape);
        const selectedId = isFreehand(this.state.tool) ? null : shape.id;
        this.commit(withShape(this.markup, shape), { selectedId });
    }

    remove(id = this.state.selectedId): void {
        if (id) this.commit(withoutShape(this.markup, id), { typing: null });
    }

    duplicate(): void {
        const { id, order } = this.seed();
        if (this.selected) this.place(copyOf(this.selected, id, order, this.state.scene));
    }

    restack(way: 'forward' | 'back'): void {
        const { scene, selectedId, history } = this.state;
        if (selectedId) this.commit(restacked(history.present, scene, selectedId, way));
    }

    /** Moves the selection by points on screen. `again` joins the move to the last one. */
    nudge({ left, top }: ScreenPoint, again = false): void {
        const { scene, view, history } = this.state;
        if (!this.selected) return;
        const shift = { x: left / view.width, y: top / view.height };
        const markup = withShape(this.markup, movedBy(this.selected, shift, areaOf(scene)));
        if (again && history.past.length) this.update({ history: amend(history, markup) });
        else this.commit(markup);
    }

    crop(crop: UnitBox | null): void {
        this.commit(withCrop(this.markup, crop));
    }

    undo(): void {
        this.travel(stepBack);
    }

    redo(): void {
        this.travel(stepForward);
    }

    turnIntoTooltip(rect: Annotation): void {
        const { order, style } = this.seed();
        this.startTyping(asTooltip(rect, order, style.tooltipPlacement));
    }

    startTyping(typing: Worded): void {
        this.update({ typing, selectedId: null });
    }

    type(words: string): void {
        const { typing, scene } = this.state;
        if (!typing) return;
        const text = keepVisible(words, WORD_LIMITS[typing.kind]);
        this.update({ typing: refitted({ ...typing, text }, scene) });
    }

    finishTyping(): void {
        const { typing } = this.state;
        if (typing) this.commit(this.markup, { typing: null, selectedId: typing.id });
    }

    /** Zooms about a point and then pans, as a wheel does. `finishMotion` keeps the result. */
    zoomAt(at: ScreenPoint, factor: number, pan: ScreenPoint = { left: 0, top: 0 }): void {
        const { motion, state } = this;
        if (motion && motion.kind !== 'view') return;
        const from = motion?.view ?? state.view;
        const to = { left: at.left + pan.left, top: at.top + pan.top };
        const view = pinned(framingOf(state), from.width * factor, toUnit(from, at), to);
        this.show({ kind: 'view', view });
    }

    showWhole(): void {
        this.update({ camera: WHOLE_VIEW });
    }

    show(motion: Motion | null): void {
        if (snapOf(motion) && snapOf(motion) !== snapOf(this.motion)) this.setup.onSnap();
        this.motions.setState(motion, true);
    }

    /** Makes what a gesture shows the state, as one action. */
    finishMotion(): void {
        const { motion } = this;
        if (motion?.kind === 'shape') this.place(motion.shape);
        if (motion?.kind === 'crop') this.crop(motion.crop);
        if (motion?.kind === 'view') {
            const { view } = motion;
            this.store.setState({ view, camera: cameraFor(framingOf(this.state), view) });
            this.show(null);
        }
    }

    private travel(step: (history: History<Marks>) => History<Marks>): void {
        this.finishTyping();
        this.update({ history: step(this.state.history) });
    }

    private commit(markup: Marks, rest: Partial<EditorState> = {}): void {
        const { history } = this.state;
        const changed = !sameMarks(markup, history.present);
        this.update({ ...rest, history: changed ? record(history, markup) : history });
    }

    private layOut({ annotations, crop }: Marks, tool: Tool): Scene {
        const marked = { ...this.setup.picture, annotations, crop: tool === 'crop' ? null : crop };
        return layOutScene(this.setup.type, marked);
    }

    /** Works out what follows from a change, and calls off a gesture that began before it. */
    private update(change: Partial<EditorState>): void {
        const before = this.state;
        const next = { ...before, ...change };
        const sameScene =
            next.history.present === before.history.present &&
            (next.tool === 'crop') === (before.tool === 'crop');
        const scene = sameScene ? before.scene : this.layOut(next.history.present, next.tool);
        const laid = { ...next, scene };
        this.store.setState({
            ...laid,
            view: laid.typing
                ? typingView(laid, laid.typing)
                : viewFrom(framingOf(laid), laid.camera),
            selectedId: selectionOf(laid)?.annotation.id ?? null,
        });
        this.fingers.interrupt();
    }
}
