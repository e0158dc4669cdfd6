import { Paths } from 'expo-file-system';
import { Linking, PermissionsAndroid, Platform } from 'react-native';
import * as native from 'react-native-nitro-screen-recorder';
import type { MediaPath } from '@/core/guide/model';
import { Problem } from '@/core/problem';
import { pause } from '@/core/work';
import { files } from '../files';
import { untilInFront } from '../presence';
import type { Capture, CaptureEvents, ScreenRecorder } from './types';

const IOS = Platform.OS === 'ios';

// The patched Android service stops by itself with 50 MB left. The iOS extension would lose its
// file on a full disk, so it needs room for five minutes.
const NEARLY_FULL_BYTES = 60e6;
const BYTES_NEEDED = IOS ? 400e6 : 100e6;

const CHECK_EVERY_MS = 50;
const CHECKS_FOR_FILE = 300;

// The patch keeps this true until the finished file is in place.
const isCapturing = (): boolean => native.getScreenRecordingSessionState() === 'recording';

function askToStop(): void {
    // Its result is whichever file is there after a fixed wait, which may be too early.
    native.stopGlobalRecording({ settledTimeMs: 1 }).catch(() => undefined);
}

async function collect(path: MediaPath): Promise<void> {
    if (isCapturing()) askToStop();
    for (let check = 0; check < CHECKS_FOR_FILE && isCapturing(); check++) {
        await pause(CHECK_EVERY_MS);
    }
    const file = native.retrieveLastGlobalRecording();
    if (!file) return;
    await files.adopt(file.path, path);
    native.clearCache();
}

async function consentToCapture(): Promise<boolean> {
    // The system's Stop button is in a notification. Refusing it still leaves ours.
    if (Platform.OS === 'android' && Platform.Version >= 33) {
        await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS);
    }
    return native.requestScreenRecordingConsent().catch(() => false);
}

function captureOf(hasMicrophone: boolean, events: CaptureEvents): Capture {
    let target: MediaPath | null = null;
    let began = false;

    const reportEnd = (): void =>
        events.ended(Paths.availableDiskSpace < NEARLY_FULL_BYTES ? 'storage' : 'system');

    // On iOS, events also come from AirPlay and are missed while suspended, so the state decides.
    function poll(): void {
        const state = native.getScreenRecordingSessionState();
        if (state === 'recording' && target && !began) {
            began = true;
            events.began();
        }
        if (state !== 'idle') return;
        if (began || !IOS || (target && native.retrieveLastGlobalRecording())) reportEnd();
    }

    const stopListening = native.addScreenRecordingListener({
        // True would swallow our own "ended".
        ignoreRecordingsInitiatedElsewhere: false,
        listener: ({ reason }) => (reason === 'ended' && began ? reportEnd() : poll()),
    });

    return {
        hasMicrophone,
        showsApp: true,
        level: null,
        poll,

        start(path) {
            // Whatever is left from before must not pass for this take.
            if (!target) native.clearCache();
            target = path;
            native.startGlobalRecording({
                options: { enableMic: hasMicrophone, usePreparedConsent: !IOS },
                onRecordingError({ name, message }) {
                    if (name === 'RecordingStopError') return reportEnd();
                    events.failed(new Problem(`The recording could not start. ${message}`));
                },
            });
        },

        async finish() {
            if (!target) throw new Error('Capture was never started.');
            await collect(target);
            // A phone may refuse to decode video for an app in the background.
            await untilInFront();
            return target;
        },

        release() {
            stopListening();
            if (isCapturing()) askToStop();
            native.releaseScreenRecordingConsent();
        },
    };
}

export const screenRecorder: ScreenRecorder = {
    platform: IOS ? 'ios' : 'android',
    available: true,
    systemCountsDown: IOS,
    bytesNeeded: BYTES_NEEDED,

    microphoneDenied: async () => native.getMicrophonePermissionStatus() === 'denied',

    async prepare(wantsMicrophone, events) {
        // The Android service takes the microphone only if it is granted by the time of consent.
        const hasMicrophone =
            wantsMicrophone && (await native.requestMicrophonePermission()).granted;
        return (await consentToCapture()) ? captureOf(hasMicrophone, events) : null;
    },

    salvage: collect,
    openSettings: () => Linking.openSettings(),
};
