import type { Drag } from './drags';
import type { Editor } from './Editor';
import { dragFrom, isFreehand, tapAt } from './presses';
import { framingOf } from './state';
import { distance, pinned, toUnit, type ScreenPoint, type Viewport } from './viewport';

export interface Finger extends ScreenPoint {
    readonly id: number;
}

/** A press makes nothing until it is a drag or a tap, so a second finger can still call it off. */
type Phase =
    | { readonly name: 'idle' }
    | { readonly name: 'pressing'; readonly press: ScreenPoint }
    | { readonly name: 'dragging'; readonly drag: Drag }
    | { readonly name: 'pinching'; readonly view: Viewport; readonly start: Spread }
    /** The gesture is over, and the fingers that are still down do nothing. */
    | { readonly name: 'spent' };

interface Spread {
    readonly middle: ScreenPoint;
    readonly gap: number;
}

/** How far, in points, a finger moves before it drags. */
const SLOP = 6;
const PEN_SLOP = 2;

/** Turns touches and the mouse into taps, drags and pinches. */
export class Fingers {
    private readonly down = new Map<number, ScreenPoint>();
    private phase: Phase = { name: 'idle' };

    constructor(private readonly editor: Editor) {}

    press(fingers: readonly Finger[]): void {
        for (const finger of fingers) {
            this.down.set(finger.id, finger);
            if (this.down.size > 1) this.startPinch();
            else {
                this.editor.finishMotion();
                this.phase = { name: 'pressing', press: finger };
            }
        }
    }

    move(fingers: readonly Finger[]): void {
        const known = fingers.filter(({ id }) => this.down.has(id));
        for (const finger of known) this.down.set(finger.id, finger);
        const { editor } = this;
        const [finger] = known;
        if (!finger) return;
        const slop = isFreehand(editor.state.tool) ? PEN_SLOP : SLOP;
        if (this.phase.name === 'pressing' && distance(this.phase.press, finger) >= slop) {
            this.phase = { name: 'dragging', drag: dragFrom(editor, this.phase.press) };
        }
        if (this.phase.name === 'dragging') editor.show(this.phase.drag(finger));
        if (this.phase.name === 'pinching') this.pinch(this.phase.view, this.phase.start);
    }

    lift(fingers: readonly Finger[]): void {
        if (!fingers.some(({ id }) => this.down.has(id))) return;
        // A phone may report the last stretch of a quick stroke only with the lift.
        if (this.phase.name !== 'pinching') this.move(fingers);
        for (const { id } of fingers) this.down.delete(id);
        const ended = this.phase;
        this.phase = { name: this.down.size ? 'spent' : 'idle' };
        if (ended.name === 'pressing') tapAt(this.editor, ended.press);
        else if (ended.name !== 'spent') this.editor.finishMotion();
    }

    /** The system took the touches away. */
    cancel(): void {
        this.down.clear();
        this.interrupt();
    }

    /** Calls off the gesture, as any other change to the editor does. */
    interrupt(): void {
        this.phase = { name: this.down.size ? 'spent' : 'idle' };
        this.editor.show(null);
    }

    private spread(): Spread | null {
        const [one, other] = [...this.down.values()];
        if (!one || !other) return null;
        const middle = { left: (one.left + other.left) / 2, top: (one.top + other.top) / 2 };
        return { middle, gap: Math.max(1, distance(one, other)) };
    }

    private startPinch(): void {
        const start = this.spread();
        if (!start || this.phase.name === 'pinching') return;
        if (this.editor.motion?.kind === 'view') this.editor.finishMotion();
        this.editor.show(null);
        this.phase = { name: 'pinching', view: this.editor.state.view, start };
    }

    private pinch(from: Viewport, start: Spread): void {
        const { middle, gap } = this.spread() ?? start;
        const width = (from.width * gap) / start.gap;
        const view = pinned(
            framingOf(this.editor.state),
            width,
            toUnit(from, start.middle),
            middle,
        );
        this.editor.show({ kind: 'view', view });
    }
}
