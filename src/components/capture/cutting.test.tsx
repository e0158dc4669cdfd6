import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot, router, Stack } from 'expo-router';
import { inMemoryContext } from 'expo-router/build/testing-library/context-stubs';
import { Text } from 'react-native';
import StepTrimRoute from '@/app/(signed-in)/step/[id]/trim';
import FramesRoute from '@/app/(signed-in)/take/[id]/frames';
import NewClipRoute from '@/app/(signed-in)/take/[id]/trim';
import { Prompts } from '@/components/ui/Prompts';
import { queryCache } from '@/hooks/useStored';
import { getDraft } from '@/services/markup';
import { listSteps } from '@/services/steps';
import { livePlayers } from '../../../tests/fakes/expo-video';
import { signInAs } from '../../../tests/support/account';
import { numberedVideo } from '../../../tests/support/numberedVideo';
import { numberedSteps, takeInNewGuide } from '../../../tests/support/takes';
import { stillStretchVideo } from '../../../tests/support/videoForms';

jest.mock('react-native-reanimated', () => ({ useReducedMotion: () => true }));

const PATIENT = { timeout: 30_000 };
const STRIP_WIDTH = 100;

async function openApp(file) {
    signInAs();
    const take = await takeInNewGuide(file);
    const routes = inMemoryContext({
        _layout: () => (
            <QueryClientProvider client={queryCache}>
                <Stack />
                <Prompts />
            </QueryClientProvider>
        ),
        index: () => <Text>Editor</Text>,
        'take/[id]/frames': FramesRoute,
        'take/[id]/trim': NewClipRoute,
        'step/[id]/trim': StepTrimRoute,
        'step/[id]/annotate': () => <Text>Annotate</Text>,
    });
    render(<ExpoRoot context={routes} location="/" />);
    await see('Editor');
    return take;
}

async function open(href) {
    act(() => router.push(href));
    const timeline = await screen.findByTestId('timeline', {}, PATIENT);
    fireEvent(timeline, 'layout', { nativeEvent: { layout: { width: STRIP_WIDTH } } });
}

const find = (role, name) => screen.findByRole(role, { name }, PATIENT);
const see = (text) => screen.findByText(text, {}, PATIENT);
const press = async (name) => fireEvent.press(await find('button', name));
const player = () => screen.getByTestId('video').props.player;

async function scrubTo(fraction) {
    const strip = await find('slider', 'Position');
    const finger = {
        nativeEvent: { pageX: fraction * STRIP_WIDTH, locationX: fraction * STRIP_WIDTH },
    };
    fireEvent(strip, 'responderGrant', finger);
    fireEvent(strip, 'responderRelease', finger);
}

const dropHandle = (name, fraction) =>
    fireEvent(
        screen.getByTestId(name, { includeHiddenElements: true }),
        'slidingComplete',
        fraction,
    );

test('frames are marked, saved as shown, and one is replaced', async () => {
    const take = await openApp(stillStretchVideo());
    await open(`/take/${take.id}/frames`);
    await scrubTo(0.7);
    await waitFor(() => expect(player().shownFrame).toBe(29), PATIENT);
    await press('Mark frame');
    await find('button', 'Add 1 step');
    await press('Next frame');
    await see('0:03.00');
    await press('Mark frame');
    await press('Add 2 steps');
    await see('Annotate');
    expect(await numberedSteps(take.guideId)).toEqual(['image 29', 'image 90']);

    const [step] = await listSteps(take.guideId);
    await open(`/take/${take.id}/frames?replace=${step.id}&timeMs=510`);
    await press('Use this frame');
    await see('Annotate');
    expect((await getDraft(step.id)).picture.frameTimeMs).toBe(500);
    await waitFor(() => expect(livePlayers.size).toBe(0), PATIENT);
    screen.unmount();
});

test('a silent clip is trimmed with mute locked on, and a later change can be discarded', async () => {
    const take = await openApp(numberedVideo({ audio: false }));
    await open(`/take/${take.id}/trim`);
    const mute = await find('switch', 'Mute audio');
    expect(mute).toBeChecked();
    expect(mute).toBeDisabled();

    dropHandle('Trim start', 0.5);
    dropHandle('Trim end', 0.625);
    await see('Minimum 1 second');
    expect(await find('button', 'Save')).toBeDisabled();
    dropHandle('Trim end', 0.75);
    fireEvent.changeText(screen.getByLabelText('Caption'), 'Tap Submit');
    await press('Save');
    await see('Editor');
    const saved = { trimStartMs: 2000, trimEndMs: 3000, muted: true, caption: 'Tap Submit' };
    const [step] = await listSteps(take.guideId);
    expect(step).toMatchObject(saved);
    expect(await numberedSteps(take.guideId)).toEqual(['video 60']);

    await open(`/step/${step.id}/trim`);
    await press('End one frame later');
    await see('Length 0:01.03');
    await press('Close');
    await press('Discard');
    await see('Editor');
    await open(`/step/${step.id}/trim`);
    await see('Length 0:01.00');
    screen.unmount();
});
