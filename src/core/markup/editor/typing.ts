import { TEXT_LIMITS } from '../../guide/model';
import { tidyText } from '../../text';
import { toUnitBox } from '../rect';
import { placeOne, type Scene } from '../scene';
import { refitted } from '../shapes';
import { withoutShape, withShape } from './edits';
import { framingOf, type EditorState, type Marks, type Worded } from './state';
import { focusedOn, type Viewport } from './viewport';

export const WORD_LIMITS = { tooltip: TEXT_LIMITS.tooltip, text: 500 } as const;

/** Text is typed at no less than this size in points, where its box then still fits. */
const READABLE_SIZE = 17;

/** The markup once `typed` is done. Emptied text is deleted, and an emptied tooltip left as it was. */
export function withTyped(markup: Marks, typed: Worded, scene: Scene): Marks {
    const text = tidyText(typed.text);
    if (text) return withShape(markup, refitted({ ...typed, text }, scene));
    return typed.kind === 'text' ? withoutShape(markup, typed.id) : markup;
}

/** Keeps what is being typed in sight, at the present size or larger, however small the room. */
export function typingView(state: EditorState, typing: Worded): Viewport {
    const { scene, view } = state;
    const readable =
        typing.kind === 'text'
            ? (READABLE_SIZE * scene.picture.width) / (typing.textSize * scene.unit)
            : 0;
    const bounds = toUnitBox(placeOne(scene, typing).bounds, scene.picture);
    return focusedOn(framingOf(state), bounds, Math.max(view.width, readable));
}
