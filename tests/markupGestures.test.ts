import fc from 'fast-check';
import { MARKUP_COLORS } from '@/core/markup/palette';
import { SHAPES } from '@/core/markup/shapes';
import { createCategory } from '@/services/categories';
import { createGuide } from '@/services/guides';
import { getMarkedStep, saveMarkup } from '@/services/markup';
import { addSteps } from '@/services/steps';
import { signInAs } from './support/account';
import { editorOn } from './support/editorDriver';
import { mark, PHONE } from './support/paintKit';

// Places fall on a coarse grid that runs past the picture, so gestures often meet what is there.
const place = fc
    .tuple(fc.integer({ min: -1, max: 10 }), fc.integer({ min: -1, max: 11 }))
    .map(([x, y]) => [x * 39.7, y * 79.3]);
const path = fc.array(place, { minLength: 1, maxLength: 4 });
const tool = fc.constantFrom('select', 'crop', ...Object.keys(SHAPES));
const words = fc.constantFrom('', ' ', 'Tap here', 'word '.repeat(60), '<b>"A"</b>\u0007\n提交 👩🏽‍💻');
const style = fc.record(
    {
        color: fc.constantFrom(...MARKUP_COLORS.map(({ hex }) => hex)),
        strokeWidth: fc.constantFrom(2, 11),
        textSize: fc.constantFrom(14, 40),
        filled: fc.boolean(),
        tooltipPlacement: fc.constantFrom('top', 'left'),
    },
    { requiredKeys: [] },
);

const action = fc.oneof(
    { weight: 4, arbitrary: fc.tuple(fc.constant('draw'), tool, path, words) },
    { weight: 3, arbitrary: fc.tuple(fc.constant('drag'), path) },
    { weight: 2, arbitrary: fc.tuple(fc.constant('grab'), fc.constantFrom(0, 0.5, 1), place) },
    fc.tuple(fc.constant('pinch'), place, place, place),
    fc.tuple(fc.constant('restyle'), style),
    fc.tuple(fc.constant('restack'), fc.constantFrom('forward', 'back')),
    fc.tuple(fc.constant('nudge'), fc.constantFrom({ left: -300, top: 1 }, { left: 10, top: 900 })),
    { weight: 3, arbitrary: fc.tuple(fc.constantFrom('undo', 'redo', 'duplicate', 'remove')) },
);
const actions = fc.array(action, { minLength: 8, maxLength: 24 });

const START = [
    mark('rect', [0.1, 0.1, 0.5, 0.2]),
    mark('tooltip', [0.3, 0.5, 0.4, 0.1], { text: 'Hi' }),
];

function perform({ editor, draw, drag, write, finger, selected, shapes }, [name, ...args]) {
    if (name === 'draw') {
        draw(args[0], ...args[1]);
        write(args[2]);
    } else if (name === 'drag') drag(...args[0]);
    else if (name === 'grab') {
        const { x = 0, y = 0, w = 0, h = 0 } = selected() ?? {};
        drag([(x + w * args[0]) * PHONE.width, (y + h * args[0]) * PHONE.height], args[1]);
    } else if (name === 'pinch') {
        const before = shapes();
        const [first, second, moved] = [finger(args[0]), finger(args[1], 1), finger(args[2])];
        editor.fingers.press([first]);
        editor.fingers.move([moved]);
        editor.fingers.press([second]);
        editor.fingers.move([first]);
        editor.fingers.lift([second]);
        editor.fingers.lift([moved]);
        expect(shapes()).toBe(before);
    } else editor[name](...args);
}

function play(script, afterEach = (_marks) => undefined) {
    const driver = editorOn(START);
    for (const step of script) {
        perform(driver, step);
        afterEach(driver.editor.markup);
    }
    driver.editor.finishTyping();
    return driver.editor;
}

test('any gestures keep every coordinate in range and every id unique', () => {
    const check = ({ annotations, crop }) => {
        const places = [
            ...annotations,
            ...annotations.flatMap(({ points }) => points ?? []),
            crop ?? [],
        ].flat();
        const numbers = places.flatMap(({ x, y, w = 0, h = 0 }) => [
            x,
            y,
            w,
            h,
            x + w - 1e-9,
            y + h - 1e-9,
        ]);
        expect(numbers.filter((value) => !(value >= -1e-9 && value <= 1))).toEqual([]);
        expect(new Set(annotations.map(({ id }) => id)).size).toBe(annotations.length);
    };
    fc.assert(
        fc.property(actions, (script) => void play(script, check)),
        { seed: 4, numRuns: 80 },
    );
});

test('undoing everything restores the start, and redoing it all the end', () => {
    const property = fc.property(actions, (script) => {
        const editor = play(script);
        const { present, past } = editor.state.history;
        past.forEach(() => editor.undo());
        expect(editor.markup).toEqual({ annotations: START, crop: null });
        past.forEach(() => editor.redo());
        expect(editor.markup).toBe(present);
    });
    fc.assert(property, { seed: 5, numRuns: 40 });
});

test('saving and reopening changes nothing', async () => {
    signInAs();
    const guide = await createGuide((await createCategory('Onboarding')).id, 'Expenses');
    const picture = { ...PHONE, imageUri: 'frame.png', sourceRecordingId: null, frameTimeMs: null };
    const [{ id }] = await addSteps(guide.id, [{ picture }]);
    const property = fc.asyncProperty(actions, async (script) => {
        const { markup } = play(script);
        await saveMarkup(id, { ...markup, caption: '' });
        const { annotations, crop } = await getMarkedStep(id);
        expect({ annotations, crop }).toEqual(markup);
    });
    await fc.assert(property, { seed: 6, numRuns: 25 });
});
