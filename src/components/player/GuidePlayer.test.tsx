import { QueryClientProvider } from '@tanstack/react-query';
import { router, Stack } from 'expo-router';
import { act, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { readFileSync } from 'node:fs';
import { Text } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import PlayRoute from '@/app/(signed-in)/guide/[id]/play';
import { queryCache } from '@/hooks/useStored';
import { files } from '@/lib/files';
import { createCategory } from '@/services/categories';
import { createGuide } from '@/services/guides';
import { newMediaPath } from '@/services/mediaPaths';
import { addSteps } from '@/services/steps';
import { livePlayers } from '../../../tests/fakes/expo-video';
import { drawView } from '../../../tests/fakes/native/skiaViews';
import { signInAs } from '../../../tests/support/account';
import { numberedVideo } from '../../../tests/support/numberedVideo';
import { mark } from '../../../tests/support/paintKit';
import { colorAt, drawn, pictureOf } from '../../../tests/support/pixels';

const PATIENT = { timeout: 30_000 };
const SIZE = { width: 180, height: 400 };
const [RED, GREY] = [
    [229, 34, 46, 255],
    [200, 200, 200, 255],
];

async function stored(extension: string, bytes: Uint8Array) {
    const path = newMediaPath(extension);
    await files.write(path, bytes);
    return path;
}

async function play(steps: object[]) {
    const imageUri = await stored('png', pictureOf(SIZE, () => GREY).encodeToBytes());
    const picture = { ...SIZE, imageUri, sourceRecordingId: null, frameTimeMs: null };
    const guide = await createGuide((await createCategory('Onboarding')).id, 'Submit expenses');
    await addSteps(
        guide.id,
        steps.map((step) => ({ ...step, picture: { ...picture, ...step.picture } })),
    );
    renderRouter({
        _layout: () => (
            <GestureHandlerRootView>
                <QueryClientProvider client={queryCache}>
                    <Stack />
                </QueryClientProvider>
            </GestureHandlerRootView>
        ),
        index: () => <Text>Library</Text>,
        'guide/[id]/play': PlayRoute,
    });
    jest.useRealTimers();
    act(() => router.push(`/guide/${guide.id}/play`));
    fireEvent(await screen.findByTestId('measured', {}, PATIENT), 'layout', {
        nativeEvent: { layout: SIZE },
    });
}

const press = async (name: string) =>
    fireEvent.press(await screen.findByRole('button', { name }, PATIENT));
const see = (text: string) => screen.findByText(text, {}, PATIENT);
const shownAt = (x: number, y: number) =>
    colorAt(
        drawn(SIZE, (canvas) => drawView(screen.getByTestId('skia view'), canvas)),
        x,
        y,
    );

beforeEach(() => void signInAs());

it('reveals tooltips in turn, has the next step ready, and goes on past missing media', async () => {
    const annotations = [0.1, 0.6].map((y) =>
        mark('tooltip', [0.4, y, 0.2, 0.05], { text: `At ${y}` }),
    );
    await play([
        { annotations },
        { annotations: [mark('redact', [0, 0, 1, 0.5], { color: '#E5222E' })] },
        { picture: { imageUri: 'gone.png' } },
    ]);
    await waitFor(
        () =>
            expect(
                screen.getAllByTestId('skia view', { includeHiddenElements: true }),
            ).toHaveLength(2),
        PATIENT,
    );
    expect([shownAt(0.5, 0.17), shownAt(0.5, 0.67)]).toEqual([RED, GREY]);
    await press('Next tip');
    expect(shownAt(0.5, 0.67)).toEqual(RED);

    await press('Next');
    expect([shownAt(0.1, 0.4), shownAt(0.5, 0.67)]).toEqual([RED, GREY]);
    act(() =>
        fireGestureHandler(getByGestureTestId('swipe'), [{ translationX: -120, velocityX: 0 }]),
    );
    await see('3 / 3');
    await see('Media unavailable');
    await press('Finish');
    await see('Library');
});

it('plays a clip within its window, cropped and covered, and lets go of it on leaving', async () => {
    const videoUri = await stored('mp4', readFileSync(numberedVideo()));
    const clip = { videoUri, trimStartMs: 1000, trimEndMs: 2000, muted: true };
    const crop = { x: 0, y: 0.5, w: 1, h: 0.5 };
    await play([{ clip, crop, annotations: [mark('redact', [0.5, 0.75, 0.25, 0.125])] }, {}]);
    const { player } = (await screen.findByTestId('video', {}, PATIENT)).props;
    expect(screen.getByTestId('cover')).toHaveStyle({ left: 89, top: 99, width: 47, height: 52 });
    await screen.findByRole('button', { name: 'Replay' }, PATIENT);
    expect([player.muted, player.playing, player.shownFrame]).toEqual([true, false, 59]);

    await press('Replay');
    await press('Next');
    await waitFor(() => expect(livePlayers.size).toBe(0), PATIENT);
});
