import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot, router, Stack } from 'expo-router';
import { inMemoryContext } from 'expo-router/build/testing-library/context-stubs';
import { readFileSync } from 'node:fs';
import { StyleSheet, Text } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import AnnotateRoute from '@/app/(signed-in)/step/[id]/annotate';
import { Prompts } from '@/components/ui/Prompts';
import { COVER_COLOR } from '@/core/markup/shapes/redact';
import { queryCache } from '@/hooks/useStored';
import { files } from '@/lib/files';
import { createCategory } from '@/services/categories';
import { createGuide } from '@/services/guides';
import { getMarkedStep, stageReplacement } from '@/services/markup';
import { newMediaPath } from '@/services/mediaPaths';
import { addSteps } from '@/services/steps';
import { drawView } from '../../../tests/fakes/native/skiaViews';
import { signInAs } from '../../../tests/support/account';
import { generatedFile } from '../../../tests/support/numberedVideo';
import { drawn } from '../../../tests/support/pixels';

jest.mock('react-native-reanimated', () => ({
    __esModule: true,
    default: { View: require('react-native').View, createAnimatedComponent: (view) => view },
    useEvent: () => null,
    useReducedMotion: () => true,
    useAnimatedStyle: (style) => style(),
    useSharedValue: (value) => require('react').useState({ get: () => value, set() {} })[0],
}));

const COVER = [...Buffer.from(COVER_COLOR.slice(1), 'hex')];
const PATIENT = { timeout: 30_000 };
const ROOM = { width: 204, height: 424 };
const press = async (name, role = 'button') =>
    fireEvent.press(await screen.findByRole(role, { name }, PATIENT));

async function storedPicture(color) {
    const imageUri = newMediaPath('png');
    const file = generatedFile(
        'png',
        '-f',
        'lavfi',
        '-i',
        `color=${color}:s=180x400,format=rgb24`,
        '-frames:v',
        1,
    );
    await files.write(imageUri, new Uint8Array(readFileSync(file)));
    return { imageUri, width: 180, height: 400, sourceRecordingId: null, frameTimeMs: null };
}

async function newStep(more = {}) {
    signInAs();
    const guide = await createGuide((await createCategory('Onboarding')).id, 'Expenses');
    return (await addSteps(guide.id, [{ picture: await storedPicture('white'), ...more }]))[0];
}

async function annotate(step) {
    const routes = inMemoryContext({
        _layout: () => (
            <GestureHandlerRootView>
                <QueryClientProvider client={queryCache}>
                    <Stack />
                    <Prompts />
                </QueryClientProvider>
            </GestureHandlerRootView>
        ),
        index: () => <Text>Editor</Text>,
        'step/[id]/annotate': AnnotateRoute,
    });
    render(<ExpoRoot context={routes} location="/" />);
    await screen.findByText('Editor', {}, PATIENT);
    act(() => router.push(`/step/${step.id}/annotate`));
    const canvas = await screen.findByTestId('markup-canvas', {}, PATIENT);
    fireEvent(canvas, 'layout', { nativeEvent: { layout: ROOM } });
}

function onCanvas(x, y) {
    const { left, top, width, height } = StyleSheet.flatten(
        screen.getByTestId('markup-picture').props.style,
    );
    return { x: Math.round(left + x * width), y: Math.round(top + y * height) };
}

function touch(phase, x, y) {
    const event = { changedTouches: [{ id: 0, ...onCanvas(x, y) }] };
    act(() => getByGestureTestId('markup').handlers[`onTouches${phase}`](event));
}

function shownAt(x, y) {
    const [still, live] = screen.getAllByTestId('skia view');
    const { rgba } = drawn(ROOM, (canvas) =>
        [still, live].forEach((view) => drawView(view, canvas)),
    );
    const at = (onCanvas(x, y).y * ROOM.width + onCanvas(x, y).x) * 4;
    return [...rgba.slice(at, at + 3)];
}

async function save() {
    await press('Save');
    await waitFor(() => expect(screen.queryByTestId('markup-canvas')).toBeNull(), PATIENT);
}

test('a clip takes only redactions, which follow the finger', async () => {
    const step = await newStep({
        clip: { videoUri: 'take.mp4', trimStartMs: 0, trimEndMs: 2000, muted: false },
    });
    await annotate(step);
    expect(screen.getAllByRole('radio')).toHaveLength(2);
    touch('Down', 0.1, 0.1);
    touch('Up', 0.7, 0.3);
    expect(shownAt(0.4, 0.2)).toEqual(COVER);
    touch('Down', 0.4, 0.2);
    touch('Move', 0.4, 0.3);
    touch('Move', 0.4, 0.7);
    expect([shownAt(0.4, 0.2), shownAt(0.4, 0.7)]).toEqual([[255, 255, 255], COVER]);
    touch('Up', 0.4, 0.7);
    await save();
    expect((await getMarkedStep(step.id)).annotations).toMatchObject([
        { kind: 'redact', y: expect.closeTo(0.6) },
    ]);
});

test('a replacement picture is shown first, and takes its place on Save', async () => {
    const step = await newStep();
    const picture = await storedPicture('blue');
    await stageReplacement(step.id, picture);
    await annotate(step);
    expect(shownAt(0.5, 0.5)[0]).toBe(0);
    await press('Tooltip', 'radio');
    touch('Down', 0.1, 0.1);
    touch('Up', 0.7, 0.3);
    await press('Done');
    expect(screen.getByText('A tooltip needs 1 to 200 characters of text.')).toBeTruthy();
    fireEvent.changeText(screen.getByLabelText('Tooltip text'), 'Tap here');
    expect((await getMarkedStep(step.id)).imageUri).toBe(step.imageUri);
    await save();
    expect(await getMarkedStep(step.id)).toMatchObject({
        imageUri: picture.imageUri,
        annotations: [{ text: 'Tap here' }],
    });
});
