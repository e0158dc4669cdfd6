import { Platform } from 'react-native';
import { files } from '@/lib/files';
import { usePrompts } from '@/stores/prompts';
import { useCurrentTake } from '@/stores/take';
import { device } from '../../../tests/fakes/native/device';
import { phone, resetRecordingPhone } from '../../../tests/fakes/native/screenRecorder';
import { signInAs } from '../../../tests/support/account';
import { numberedVideo, toneAt } from '../../../tests/support/numberedVideo';
import { createCategory } from '../categories';
import { read } from '../db/database';
import { selectUnfinishedRecordings } from '../db/recordings';
import { createGuide } from '../guides';
import { mediaFolder } from '../mediaPaths';
import { acknowledgeRecording, getRecording, listInterrupted, listRecordings } from '../recordings';
import { beginTake, cancelTake, reopenSystemSheet, startTakes, stopTake } from './recording';
import { recoverTakes } from './recovery';

const IOS = Platform.OS === 'ios';
const onIos = IOS ? describe : () => undefined;
const onAndroid = IOS ? () => undefined : describe;

let guideId, stopTakes;
const take = () => useCurrentTake.getState().take;
const toast = () => usePrompts.getState().toast?.message;

/** The take once it is in a phase. Seconds pass only on the fake interval. */
async function reach(phase) {
    for (let look = 0; look < 4000 && take().phase !== phase; look++) {
        if (take().phase === 'countdown') jest.advanceTimersByTime(1000);
        await new Promise((resolve) => setTimeout(resolve, 5));
    }
    expect(take()).toMatchObject({ phase });
    return take();
}

async function openSheet(microphone = true) {
    beginTake({ guideId, kind: 'video' }, microphone);
    while (!phone.sheetOpen) await new Promise(setImmediate);
}

async function record(microphone = true) {
    if (IOS) {
        await openSheet(microphone);
        phone.startBroadcast();
    } else {
        beginTake({ guideId, kind: 'video' }, microphone);
    }
    return reach('recording');
}

const saved = async () => getRecording((await reach('ready')).recordingId);

/** Forgets the take with no chance to tidy up. */
async function relaunch(whileDead = () => undefined) {
    phone.killApp();
    jest.clearAllTimers();
    whileDead();
    await recoverTakes();
    return listInterrupted();
}

beforeEach(async () => {
    jest.useFakeTimers({
        doNotFake: ['setTimeout', 'clearTimeout', 'setImmediate', 'nextTick', 'queueMicrotask'],
    });
    resetRecordingPhone();
    signInAs();
    guideId = (await createGuide((await createCategory('Onboarding')).id, 'Expenses')).id;
    stopTakes = startTakes();
});

afterEach(() => {
    stopTakes();
    jest.useRealTimers();
});

test('returning stops the take, and dialogs before it do not', async () => {
    await record();
    expect(await read(selectUnfinishedRecordings)).toHaveLength(1);
    phone.setAppState('inactive');
    phone.setAppState('active');
    jest.advanceTimersByTime(1000);
    phone.setAppState('background');
    expect(take().phase).toBe('recording');
    phone.setAppState('active');

    const recording = await saved();
    expect(recording).toMatchObject({ hasAudio: true, awayFromMs: 1000, awayToMs: 4000 });
    expect(toneAt(await files.uri(recording.localUri), 2.3)).toBe(500);
    expect(phone.filesLeft).toBe(0);
});

test('a stop from the system control, in another app, is ready on return', async () => {
    await record();
    phone.setAppState('background');
    phone.stop();
    await new Promise(setImmediate);
    phone.setAppState('active');
    expect(await saved()).toMatchObject({ durationMs: 4000, awayToMs: null });
});

test('a late file is waited for, and an earlier one is never taken for it', async () => {
    phone.leaveFile(numberedVideo({ seconds: 2 }));
    phone.slowToWrite = true;
    await record();
    stopTake();
    setTimeout(() => phone.finishWriting(), 150);
    expect(await saved()).toMatchObject({ durationMs: 4000 });
});

test('at five minutes it stops and is kept', async () => {
    await record();
    jest.advanceTimersByTime(300_000);
    expect(await saved()).not.toBeNull();
    expect(toast()).toMatch(/five-minute limit/);
});

test.each([
    ['half a second', () => numberedVideo({ seconds: 0.5 })],
    ['no frame at all', () => null],
])('a take of %s is discarded', async (_, footage) => {
    phone.footage = footage;
    await record();
    stopTake();
    expect(await reach('failed')).toMatchObject({ message: 'Recording too short' });
    expect(await read(selectUnfinishedRecordings)).toEqual([]);
    expect(await files.list(mediaFolder())).toEqual([]);
});

test('with the microphone denied it records silently', async () => {
    phone.allowsMicrophone = false;
    expect(await record()).toMatchObject({ sound: 'denied' });
    stopTake();
    expect(await saved()).toMatchObject({ hasAudio: false });
});

test('it does not start on a disk where the take could be lost', async () => {
    device.freeBytes = 20e6;
    beginTake({ guideId, kind: 'image' }, false);
    expect((await reach('failed')).message).toMatch(/out of storage/);
});

test('a take that could not be saved on a full disk is recovered once there is room', async () => {
    await record();
    device.storageFull = true;
    stopTake();
    expect((await reach('failed')).message).toMatch(/out of storage/);
    device.storageFull = false;
    phone.setAppState('active');
    await recoverTakes();
    expect(await listInterrupted()).toMatchObject([{ status: 'ready', durationMs: 4000 }]);
});

test('a take that ended before the app was killed is recovered', async () => {
    await record();
    phone.listeners.clear();
    phone.stop();
    const [recovered] = await relaunch();
    expect(recovered).toMatchObject({ status: 'ready', guideTitle: 'Expenses', kind: 'video' });
    await acknowledgeRecording(recovered);
    expect(await listInterrupted()).toEqual([]);
    expect(await listRecordings(guideId)).toHaveLength(1);
});

onIos('on iOS', () => {
    test('a relaunch in mid-take stops the broadcast and recovers it', async () => {
        await record();
        expect(await relaunch()).toMatchObject([{ status: 'ready', hasAudio: true }]);
        expect(phone.state).toBe('idle');
    });

    test('a closed sheet can be shown again or called off, and AirPlay starts nothing', async () => {
        await openSheet();
        phone.sheetOpen = false;
        phone.emit('began');
        phone.emit('ended');
        await new Promise(setImmediate);
        reopenSystemSheet();
        expect([take().phase, phone.sheetOpen]).toEqual(['starting', true]);
        cancelTake();
        expect(take().phase).toBe('idle');
        expect(await read(selectUnfinishedRecordings)).toEqual([]);
    });

    test('a take that began and ended while the app was suspended is kept', async () => {
        await openSheet();
        phone.setAppState('background');
        phone.startBroadcast();
        phone.stop();
        phone.setAppState('active');
        expect(await saved()).toMatchObject({ durationMs: 4000 });
    });

    test('sound that the sheet recorded against our switch is dropped', async () => {
        await record(false);
        stopTake();
        const { hasAudio, localUri } = await saved();
        expect(hasAudio).toBe(false);
        expect(Buffer.from(await files.read(localUri)).includes('mp4a')).toBe(false);
    });
});

onAndroid('on Android', () => {
    test('refused capture is explained, and can be asked for again', async () => {
        phone.allowsCapture = false;
        beginTake({ guideId, kind: 'image' }, false);
        await reach('denied');
        phone.allowsCapture = true;
        await record();
        stopTake();
        expect(await saved()).not.toBeNull();
    });

    test('cancelling the countdown gives the consent back', async () => {
        beginTake({ guideId, kind: 'image' }, false);
        await reach('countdown');
        cancelTake();
        expect([take().phase, phone.state]).toEqual(['idle', 'idle']);
    });

    test('a kill in mid-take leaves nothing playable, and the author is told', async () => {
        await record();
        const [lost] = await relaunch();
        expect(lost.status).toBe('failed');
        await acknowledgeRecording(lost);
        expect(await files.list(mediaFolder())).toEqual([]);
    });
});
