import { Editor } from '@/core/markup/editor/Editor';
import { startHistory } from '@/core/markup/editor/history';
import { selectionOf } from '@/core/markup/editor/state';
import { toScreen } from '@/core/markup/editor/viewport';
import { kit, PHONE, STYLE } from './paintKit';

/** White, with a clock in rows 14 to 25 and a blue button at 0.2, 0.7 that is 0.6 by 0.06. */
function screenPixels() {
    const rgba = new Uint8Array(PHONE.width * PHONE.height * 4).fill(255);
    const fill = (left, top, width, height, color) => {
        for (let y = top; y < top + height; y++) {
            for (let x = left; x < left + width; x++) rgba.set(color, (y * PHONE.width + x) * 4);
        }
    };
    fill(30, 14, 30, 12, [0, 0, 0]);
    fill(72, 560, 216, 48, [20, 90, 220]);
    return { ...PHONE, rgba };
}

const PIXELS = screenPixels();

/** Works a real editor with fingers. Places are pixels of a picture that starts at actual size. */
export function editorOn(annotations = []) {
    let ids = 0;
    const setup = {
        picture: PHONE,
        type: kit.type,
        newId: () => `new-${++ids}`,
        pixels: () => PIXELS,
        onSnap: jest.fn(),
        onMiss: jest.fn(),
    };
    const editor = new Editor(setup, {
        history: startHistory({ annotations, crop: null }),
        tool: 'select',
        style: STYLE,
    });
    editor.setRoom({ width: PHONE.width + 24, height: PHONE.height + 24 });
    const finger = ([x, y], id = 0) => ({
        id,
        ...toScreen(editor.state.view, { x: x / PHONE.width, y: y / PHONE.height }),
    });

    function drag(from, ...path) {
        const fingers = [from, ...path].map((place) => finger(place));
        editor.fingers.press([fingers[0]]);
        for (const each of fingers) editor.fingers.move([each]);
        editor.fingers.lift([fingers.at(-1)]);
    }

    function draw(tool, from, ...path) {
        editor.chooseTool(tool);
        drag(from, ...path);
    }

    function write(text) {
        editor.type(text);
        editor.finishTyping();
    }

    const shapes = () => editor.state.history.present.annotations;
    const selected = () => selectionOf(editor.state)?.annotation;
    return {
        editor,
        setup,
        finger,
        drag,
        tap: (place) => drag(place),
        draw,
        write,
        shapes,
        selected,
    };
}

export const inPixels = ({ x, y, w = 0, h = 0 }) =>
    [x * PHONE.width, y * PHONE.height, w * PHONE.width, h * PHONE.height].map((n) =>
        Math.round(n),
    );
