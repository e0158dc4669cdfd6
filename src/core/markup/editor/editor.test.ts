import { editorOn, inPixels } from '../../../../tests/support/editorDriver';
import { mark } from '../../../../tests/support/paintKit';
import { toUnit } from './viewport';
import { belowStatusBar } from './statusBar';

describe('drawing', () => {
    test('a drag is one action, and changes no state until the finger lifts', () => {
        const { editor, finger, shapes } = editorOn();
        editor.chooseTool('rect');
        const changed = jest.fn();
        editor.store.subscribe(changed);
        editor.fingers.press([finger([200, 300])]);
        for (let step = 1; step <= 20; step++)
            editor.fingers.move([finger([200 - 5 * step, 300 - 10 * step])]);
        expect(changed).not.toHaveBeenCalled();
        editor.fingers.lift([finger([100, 100])]);
        expect(shapes().map(inPixels)).toEqual([[100, 100, 100, 200]]);
        editor.undo();
        expect(shapes()).toEqual([]);
    });

    test('an arrow ends where the finger lifts, and snaps to 45 degrees with one tick', () => {
        const { draw, shapes, setup } = editorOn();
        draw('arrow', [200, 300], [150, 298], [100, 303]);
        expect(shapes()[0].points.map(inPixels)).toEqual([
            [200, 300, 0, 0],
            [100, 300, 0, 0],
        ]);
        expect(setup.onSnap).toHaveBeenCalledTimes(1);
    });

    test('a second finger zooms about the pinch and leaves no shape', () => {
        const { editor, finger, shapes } = editorOn();
        editor.chooseTool('pen');
        const [first, second, middle] = [
            finger([160, 400]),
            finger([200, 400], 1),
            finger([180, 400]),
        ];
        const wide = [finger([140, 400]), finger([220, 400], 1)];
        editor.fingers.press([finger([140, 380])]);
        editor.fingers.move([first]);
        editor.fingers.press([second]);
        editor.fingers.move(wide);
        editor.fingers.lift([wide[1]]);
        editor.fingers.move([finger([20, 20])]);
        editor.fingers.lift([finger([20, 20])]);
        expect(shapes()).toEqual([]);
        expect(editor.state.camera.zoom).toBeCloseTo(2);
        expect(inPixels(toUnit(editor.state.view, middle))).toEqual([180, 400, 0, 0]);
    });

    test('a cancelled gesture leaves nothing to undo or redo', () => {
        const { editor, finger } = editorOn();
        editor.chooseTool('ellipse');
        editor.fingers.press([finger([20, 20])]);
        editor.fingers.move([finger([90, 90])]);
        editor.fingers.cancel();
        expect(editor.motion).toBeNull();
        expect(editor.state.history).toEqual({
            past: [],
            future: [],
            present: { annotations: [], crop: null },
        });
    });

    test('the last 50 actions can be undone', () => {
        const { editor, draw, shapes } = editorOn();
        for (let count = 0; count < 53; count++) draw('pen', [10, 10], [40, 40]);
        for (let count = 0; count < 60; count++) editor.undo();
        expect(shapes()).toHaveLength(3);
    });

    test.each(['rect', 'spotlight', 'redact'])(
        'a tap with %s fits the button, or says that it cannot',
        (tool) => {
            const { editor, draw, shapes, setup } = editorOn();
            draw(tool, [180, 300]);
            expect(setup.onMiss).toHaveBeenCalledTimes(1);
            draw(tool, [100, 580]);
            const misses = inPixels(shapes()[0]).map((side, at) =>
                Math.abs(side - [72, 560, 216, 48][at]),
            );
            expect(Math.max(...misses)).toBeLessThan(12);
            expect(editor.state.history.past).toHaveLength(1);
        },
    );
});

describe('editing', () => {
    test('a box 20 pixels high moves, and its handles still resize it', () => {
        const { tap, drag, shapes } = editorOn([mark('rect', [0.25, 0.25, 0.25, 0.025])]);
        tap([135, 210]);
        drag([135, 203], [155, 303]);
        drag([113, 303], [123, 313]);
        expect(inPixels(shapes()[0])).toEqual([120, 310, 90, 20]);
        drag([215, 340], [245, 370]);
        expect(inPixels(shapes()[0])).toEqual([120, 310, 120, 50]);
    });

    test('a hollow shape is picked by its outline, and lets a tap through to what is behind', () => {
        const [cover, hollow] = [
            mark('redact', [0.4, 0.4, 0.1, 0.05]),
            mark('rect', [0.1, 0.1, 0.8, 0.8]),
        ];
        const { tap, selected } = editorOn([cover, hollow]);
        tap([160, 340]);
        expect(selected()).toBe(cover);
        tap([46, 200]);
        expect(selected()).toBe(hollow);
        tap([180, 600]);
        expect(selected()).toBeUndefined();
    });

    test('a moved box snaps to the edge of another, and stops at the edge of the picture', () => {
        const boxes = [mark('redact', [0.5, 0.1, 0.2, 0.1]), mark('redact', [0, 0.5, 0.25, 0.1])];
        const { drag, shapes, setup } = editorOn(boxes);
        drag([45, 440], [222, 440]);
        expect(shapes()[1].x).toBeCloseTo(0.5, 9);
        expect(setup.onSnap).toHaveBeenCalledTimes(1);
        drag([225, 440], [900, 2000]);
        expect(inPixels(shapes()[1])).toEqual([270, 720, 90, 80]);
    });

    test('an end of a line is dragged alone', () => {
        const { draw, drag, shapes } = editorOn();
        draw('line', [50, 50], [250, 120]);
        drag([52, 48], [102, 398]);
        expect(shapes()[0].points.map(inPixels)).toEqual([
            [100, 400, 0, 0],
            [250, 120, 0, 0],
        ]);
    });

    test('a text of 200 characters grows taller when its width is halved', () => {
        const { draw, write, drag, shapes } = editorOn();
        draw('text', [20, 20]);
        write('word '.repeat(40));
        const [x, y, w, h] = inPixels(shapes()[0]);
        drag([x + w + 5, y + h / 2], [x + w / 2 + 5, y + h / 2]);
        expect(inPixels(shapes()[0])[2]).toBe(w / 2);
        expect(inPixels(shapes()[0])[3]).toBeGreaterThan(1.8 * h);
    });

    test('what is typed stays in sight when the keyboard takes the room', () => {
        const { editor, draw, finger } = editorOn();
        draw('text', [20, 740]);
        editor.setRoom({ width: 384, height: 240 });
        editor.type('Two lines of words, or perhaps three');
        const [x, y, w, h] = inPixels(editor.state.typing);
        expect(finger([x, y]).top).toBeGreaterThanOrEqual(0);
        expect(finger([x + w, y + h]).top).toBeLessThanOrEqual(240);
    });

    test('a tooltip keeps 200 characters as a reader counts them, and never none', () => {
        const { editor, draw, write, shapes } = editorOn();
        draw('tooltip', [20, 20], [120, 60]);
        write('  ');
        expect(shapes()).toEqual([]);
        draw('tooltip', [20, 20], [120, 60]);
        write('👩🏽‍💻'.repeat(201));
        editor.startTyping(shapes()[0]);
        write('');
        expect(shapes()[0].text).toBe('👩🏽‍💻'.repeat(200));
    });

    test('a rectangle becomes a tooltip in one action, and stays if no words come', () => {
        const rect = mark('rect', [0.2, 0.7, 0.6, 0.06]);
        const { editor, write, shapes } = editorOn([rect]);
        editor.turnIntoTooltip(rect);
        write('');
        expect(shapes()).toEqual([rect]);
        editor.turnIntoTooltip(rect);
        write('Tap Submit');
        expect(shapes()).toMatchObject([
            { kind: 'tooltip', text: 'Tap Submit', x: rect.x, h: rect.h },
        ]);
        editor.undo();
        expect(shapes()).toEqual([rect]);
    });

    test('restacking keeps the numbers, and deleting closes the gap', () => {
        const { editor, draw } = editorOn();
        for (const x of [50, 150, 250]) draw('badge', [x, 100]);
        const numbers = () =>
            editor.state.scene.items.map(({ annotation, number }) => `${annotation.id}=${number}`);
        editor.restack('back');
        expect(numbers()).toEqual(['new-3=3', 'new-1=1', 'new-2=2']);
        editor.remove('new-1');
        expect(numbers()).toEqual(['new-3=2', 'new-2=1']);
    });

    test('a crop hides the status bar, is dragged by its corner, and bounds new shapes', () => {
        const { editor, draw, setup, shapes } = editorOn();
        editor.crop(belowStatusBar(null, setup.pixels()));
        expect(inPixels(editor.markup.crop)).toEqual([0, 40, 360, 760]);
        draw('crop', [360, 800], [300, 600]);
        draw('rect', [100, 100], [400, 900]);
        expect(inPixels(editor.markup.crop)).toEqual([0, 40, 300, 560]);
        expect(inPixels(shapes()[0])).toEqual([100, 100, 200, 500]);
    });
});
