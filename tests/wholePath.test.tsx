import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import requireContext from 'expo-router/build/testing-library/require-context-ponyfill';
import { sharedFiles } from 'expo-sharing';
import { join } from 'node:path';
import { Platform, StyleSheet } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { FIRST_MARKUP_COLOR } from '@/core/markup/palette';
import { queryCache } from '@/hooks/useStored';
import { closeDatabase } from '@/services/db/database';
import { listLatestGuides } from '@/services/guides';
import { listMarkedSteps } from '@/services/markup';
import { phone, resetRecordingPhone } from './fakes/native/screenRecorder';
import { areaOf, pdfPages, pdfPixels } from './support/exportedFiles';
import { numberedSteps } from './support/takes';

const PATIENT = { timeout: 20_000 };
const ROOM = { width: 204, height: 424 };
const routes = requireContext(join(__dirname, '../src/app'));
// Compiling the routes is slow on a cold cache, so it must not count against a wait.
routes.keys().forEach(routes);

const find = (role, name) => screen.findByRole(role, { name }, PATIENT);
const see = (text) => screen.findByText(text, {}, PATIENT);
const field = (label) => screen.findByLabelText(label, {}, PATIENT);
const type = async (label, text) => fireEvent.changeText(await field(label), text);
const player = () => screen.getByTestId('video').props.player;
const launch = () => render(<ExpoRoot context={routes} location="/" />);

async function press(name, role = 'button') {
    fireEvent.press(await screen.findByRole(role, { name, disabled: false, busy: false }, PATIENT));
}

async function layOut(testId) {
    const view = await screen.findByTestId(testId, {}, PATIENT);
    fireEvent(view, 'layout', { nativeEvent: { layout: ROOM } });
}

async function signUpAndCreateGuide() {
    await press('Create account');
    await type('Email', 'trainer@example.test');
    await type('Password', 'a long password');
    await press('Continue');
    await press('New category');
    await type('Name', 'Onboarding');
    await press('Create');
    await press('New guide');
    await type('Title', 'Submit expenses');
    await press('Create');
}

/** The phone's recorder yields four seconds of numbered frames, 30 to a second. */
async function record(choice) {
    await press('Add step');
    await press(choice);
    await press('Start recording');
    if (Platform.OS === 'ios') {
        await waitFor(() => expect(phone.sheetOpen).toBe(true), PATIENT);
        act(() => phone.startBroadcast());
    }
    await press('Stop recording');
    await layOut('timeline');
}

async function markFrame(number) {
    const x = ((number + 0.5) / 120) * ROOM.width;
    const strip = await find('slider', 'Position');
    fireEvent(strip, 'responderGrant', { nativeEvent: { pageX: x, locationX: x } });
    fireEvent(strip, 'responderRelease', { nativeEvent: { pageX: x, locationX: x } });
    await waitFor(() => expect(player().shownFrame).toBe(number), PATIENT);
    await press('Mark frame');
}

async function makeImageSteps() {
    await record('Image step from recording');
    await markFrame(15);
    await find('button', 'Add 1 step');
    await markFrame(45);
    await find('button', 'Add 2 steps');
    await markFrame(105);
    await press('Add 3 steps');
}

function touch(phase, [x, y]) {
    const { style } = screen.getByTestId('markup-picture').props;
    const { left, top, width, height } = StyleSheet.flatten(style);
    const event = { changedTouches: [{ id: 0, x: left + x * width, y: top + y * height }] };
    act(() => getByGestureTestId('markup').handlers[`onTouches${phase}`](event));
}

async function draw(tool, from, to = from) {
    await press(tool, 'radio');
    touch('Down', from);
    touch('Up', to);
}

async function addTooltip(text, top) {
    await draw('Tooltip', [0.3, top], [0.7, top + 0.1]);
    await type('Tooltip text', text);
    await press('Done');
}

async function annotateFirstStep() {
    await layOut('markup-canvas');
    await draw('Rectangle', [0.1, 0.05], [0.9, 0.15]);
    await draw('Text', [0.2, 0.3]);
    // The tool has the same name as its field.
    const [input] = screen.getAllByLabelText('Text').filter((view) => view.type === 'TextInput');
    fireEvent.changeText(input, 'Start');
    await press('Done');
    await addTooltip('Open the menu', 0.45);
    await addTooltip('Choose Expenses', 0.75);
    await press('Save');
    await see('3 steps');
}

async function makeVideoStep() {
    await record('Video step from recording');
    const handle = (name) => screen.getByTestId(name, { includeHiddenElements: true });
    fireEvent(handle('Trim start'), 'slidingComplete', 0.5);
    fireEvent(handle('Trim end'), 'slidingComplete', 0.75);
    await type('Caption', 'Tap Submit');
    await press('Save');
    await see('4 steps');
}

async function relaunchAndFindItAll() {
    screen.unmount();
    queryCache.clear();
    await closeDatabase();
    launch();
    await press('Onboarding');
    await press('Submit expenses');
    await see('4 steps');
    expect(await field('Caption of step 4')).toHaveDisplayValue('Tap Submit');

    const [{ id }] = await listLatestGuides(1);
    expect(await numberedSteps(id)).toEqual(['image 15', 'image 45', 'image 105', 'video 60']);
    const [first, , , clip] = await listMarkedSteps(id);
    expect(first.annotations).toMatchObject([
        { kind: 'rect' },
        { kind: 'text', text: 'Start' },
        { kind: 'tooltip', text: 'Open the menu' },
        { kind: 'tooltip', text: 'Choose Expenses' },
    ]);
    expect(clip).toMatchObject({ trimStartMs: 2000, trimEndMs: 3000, muted: false });
}

async function play() {
    await press('Play');
    await layOut('measured');
    await field('Tip 1: Open the menu');
    await press('Next tip');
    await field('Tip 2: Choose Expenses');
    for (const number of [2, 3, 4]) {
        await press('Next');
        await see(`${number} / 4`);
    }
    await find('button', 'Replay');
    expect(player().shownFrame).toBe(89);
    await press('Finish');
}

async function exportPdf() {
    await press('Export');
    await press('Export PDF');
    await find('button', 'Share PDF');
    await waitFor(() => expect(sharedFiles).toHaveLength(1), PATIENT);
    const [{ path }] = sharedFiles;
    expect(pdfPages(path)).toEqual([
        expect.stringMatching(/Step 1 of 4/),
        expect.stringMatching(/Step 2 of 4/),
        expect.stringMatching(/Step 3 of 4/),
        expect.stringMatching(/Step 4 of 4.*Tap Submit/),
    ]);
    const markupOn = (page) => areaOf(pdfPixels(path, page), FIRST_MARKUP_COLOR);
    expect(markupOn(1).height).toBeGreaterThan(200);
    expect(markupOn(2)).toBeNull();
}

test('a new author records a guide, marks it up, finds it again, plays it and gets a PDF', async () => {
    resetRecordingPhone();
    launch();
    await signUpAndCreateGuide();
    await makeImageSteps();
    await annotateFirstStep();
    await makeVideoStep();
    await relaunchAndFindItAll();
    await play();
    await exportPdf();
    screen.unmount();
}, 240_000);
