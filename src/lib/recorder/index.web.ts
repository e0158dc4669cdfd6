import type { MediaPath } from '@/core/guide/model';
import { isStorageFull } from '@/core/problem';
import type { Capture, CaptureEvents, ScreenRecorder } from './types';
import { atFixedSize } from './web/fixedSize';
import { openNarration, type Narration } from './web/narration';
import { writeTake } from './web/takeWriter';

declare const CaptureController: new () => { setFocusBehavior(behavior: string): void };

const NARRATED_FORMATS = ['video/mp4;codecs=avc1,opus', 'video/mp4', 'video/webm'];
const SILENT_FORMATS = ['video/mp4;codecs=avc1', 'video/mp4', 'video/webm'];

// Chromium hands over an MP4 fragment at each key frame, so this bounds what a closed tab loses.
const CHUNK_MS = 500;
const KEY_FRAME_EVERY_MS = 1000;
const LARGEST_SIDE = 3840;

async function askForScreen(audio: boolean): Promise<MediaStream | null> {
    // Left alone, the browser jumps to the chosen tab and hides the countdown.
    const controller = 'CaptureController' in window ? new CaptureController() : undefined;
    controller?.setFocusBehavior('no-focus-change');
    const options = { video: { frameRate: 30 }, audio, systemAudio: 'exclude', controller };
    try {
        return await navigator.mediaDevices.getDisplayMedia(options);
    } catch (error) {
        if (error instanceof DOMException && error.name === 'NotAllowedError') return null;
        throw error;
    }
}

/** Keeps frames coming from a still screen, and their size within what H.264 encoders take. */
async function tune(picture: MediaStreamTrack): Promise<void> {
    const { width = 0, height = 0 } = picture.getSettings();
    const most = { max: LARGEST_SIDE };
    await picture
        .applyConstraints({
            frameRate: { min: 10, ideal: 30, max: 30 },
            ...(Math.max(width, height) > LARGEST_SIDE && { width: most, height: most }),
        })
        .catch(() => undefined);
}

function record(
    tracks: MediaStreamTrack[],
    [path, sparePath]: [MediaPath, MediaPath],
    events: CaptureEvents,
): () => Promise<MediaPath> {
    const formats = tracks.length > 1 ? NARRATED_FORMATS : SILENT_FORMATS;
    const options = {
        mimeType: formats.find((format) => MediaRecorder.isTypeSupported(format)),
        videoBitsPerSecond: 8e6,
        videoKeyFrameIntervalDuration: KEY_FRAME_EVERY_MS,
    };
    const recorder = new MediaRecorder(new MediaStream(tracks), options);
    recorder.start(CHUNK_MS);
    const writer = writeTake(path, options.mimeType?.includes('mp4') ? sparePath : null, (error) =>
        events.ended(isStorageFull(error) ? 'storage' : 'system'),
    );
    recorder.ondataavailable = ({ data }) => writer.add(data);
    // "stop" follows the last chunk, also after an error.
    const stored = new Promise((resolve) => (recorder.onstop = resolve)).then(() => {
        events.ended('system');
        return writer.close();
    });
    return () => {
        if (recorder.state !== 'inactive') recorder.stop();
        return stored;
    };
}

function captureOf(
    shared: MediaStream,
    picture: MediaStreamTrack,
    narration: Narration | null,
    events: CaptureEvents,
): Capture {
    let stop: (() => Promise<MediaPath>) | undefined;
    const poll = (): void => void (picture.readyState === 'ended' && events.ended('system'));
    picture.onended = poll;

    return {
        hasMicrophone: narration !== null,
        showsApp: picture.getSettings().displaySurface === 'monitor',
        level: narration?.level ?? null,
        poll,
        start(...paths) {
            stop = record([atFixedSize(picture), ...(narration?.tracks ?? [])], paths, events);
            events.began();
        },
        finish: () => stop?.() ?? Promise.reject(new Error('Capture was never started.')),
        release() {
            stop?.().catch(() => undefined);
            shared.getTracks().forEach((track) => track.stop());
            narration?.close();
        },
    };
}

export const screenRecorder: ScreenRecorder = {
    platform: 'browser',
    // Browsers on phones have no screen capture.
    available: navigator.mediaDevices?.getDisplayMedia !== undefined,
    systemCountsDown: false,
    bytesNeeded: 5e6,

    microphoneDenied: () =>
        navigator.permissions.query({ name: 'microphone' }).then(
            ({ state }) => state === 'denied',
            () => false,
        ),

    // The screen comes first, because it can be asked for only just after a press.
    async prepare(wantsMicrophone, events) {
        const shared = await askForScreen(wantsMicrophone);
        const picture = shared?.getVideoTracks()[0];
        if (!shared || !picture) return null;
        await tune(picture);
        const narration = wantsMicrophone ? await openNarration(shared) : null;
        return captureOf(shared, picture, narration, events);
    },

    // Capture ends with its tab, and the journal is already in place.
    salvage: async () => undefined,
    openSettings: null,
};
