import { randomUUID } from 'node:crypto';
import * as fs from 'node:fs';
import { basename, join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { AppState, DeviceEventEmitter, PermissionsAndroid, Platform } from 'react-native';
import { numberedVideo } from '../../support/numberedVideo';
import { device } from './device';

// The native half of react-native-nitro-screen-recorder, as its patched Swift and Kotlin behave.
// The package's own JavaScript runs on top of it.

const ios = () => Platform.OS === 'ios';
const soon = (work) => void setImmediate(work);

function folder(...path) {
    fs.mkdirSync(join(...path), { recursive: true });
    return join(...path);
}
/** The app group on iOS, and the external cache on Android. */
const ownFolder = () => folder(device.root, 'recorder');
const ownFiles = () => fs.readdirSync(ownFolder()).map((name) => join(ownFolder(), name));

class RecordingPhone {
    allowsMicrophone = true;
    allowsCapture = true;
    /** What the screen will turn out to have shown. */
    footage = (audio: boolean) => numberedVideo({ audio });
    /** Holds the file back after a stop, until `finishWriting`. */
    slowToWrite = false;
    state = 'idle';
    sheetOpen = false;
    microphoneOn = false;
    microphoneStatus = 'undetermined';
    listeners = new Map();
    onError = null;

    emit(reason) {
        // iOS suspends the app, which then hears nothing.
        if (ios() && AppState.currentState === 'background') return;
        this.listeners.forEach((listener) => soon(() => listener({ type: 'global', reason })));
    }

    begin(microphoneOn) {
        Object.assign(this, { state: 'recording', microphoneOn });
        this.emit('began');
    }

    /** The iOS sheet's button. Its microphone switch is the author's, whatever the app asked. */
    startBroadcast({ microphone = this.allowsMicrophone } = {}) {
        if (!this.sheetOpen) throw new Error('The broadcast sheet is not open.');
        this.sheetOpen = false;
        ownFiles().forEach((file) => fs.rmSync(file));
        this.begin(microphone);
    }

    /** The system's own Stop control, or the native time limit. */
    stop() {
        if (this.state !== 'recording') return;
        // iOS reports the end before the file is in place, and Android after.
        if (ios()) this.emit('ended');
        if (!this.slowToWrite) this.finishWriting();
    }

    finishWriting() {
        const file = join(ownFolder(), `${randomUUID()}.mp4`);
        const footage = this.footage(this.microphoneOn);
        this.state = 'idle';
        if (footage) fs.copyFileSync(footage, file);
        if (ios()) return;
        if (footage) return this.emit('ended');
        fs.writeFileSync(file, '');
        soon(() => this.onError?.({ name: 'RecordingStopError', message: 'stop failed.' }));
    }

    leaveFile(source) {
        fs.copyFileSync(source, join(ownFolder(), 'earlier.mp4'));
    }

    /** The iOS extension carries on. The Android service dies, and its file has no index. */
    killApp() {
        this.listeners.clear();
        this.onError = null;
        if (ios() || this.state !== 'recording') return;
        this.state = 'idle';
        const bytes = fs.readFileSync(this.footage(this.microphoneOn));
        fs.writeFileSync(
            join(ownFolder(), 'cut.mp4'),
            bytes.subarray(0, bytes.indexOf('moov') - 4),
        );
    }

    setAppState(state) {
        AppState.currentState = state;
        DeviceEventEmitter.emit('fakeAppState', state);
    }

    /** On Android a dialog is another activity, so the app goes to the background and back. */
    async showDialog() {
        this.setAppState(ios() ? 'inactive' : 'background');
        await new Promise(soon);
        this.setAppState('active');
    }

    get filesLeft() {
        return ownFiles().length;
    }
}

export const phone = new RecordingPhone();

/** Call before each test that records. */
export function resetRecordingPhone() {
    Object.assign(phone, new RecordingPhone());
    AppState.currentState = 'active';
    AppState.addEventListener = (_, listener) =>
        DeviceEventEmitter.addListener('fakeAppState', listener);
    PermissionsAndroid.request = async () => 'granted';
}

let nextListenerId = 0;

export const nativeRecorder = {
    // Android never says "denied" without being asked.
    getMicrophonePermissionStatus: () =>
        !ios() && phone.microphoneStatus === 'denied' ? 'undetermined' : phone.microphoneStatus,

    async requestMicrophonePermission() {
        if (phone.microphoneStatus === 'undetermined') await phone.showDialog();
        phone.microphoneStatus = phone.allowsMicrophone ? 'granted' : 'denied';
        return { granted: phone.allowsMicrophone, status: phone.microphoneStatus };
    },

    async requestScreenRecordingConsent() {
        if (phone.state !== 'idle') return true;
        await phone.showDialog();
        if (!phone.allowsCapture) throw new Error('Global recording permission denied');
        phone.state = 'prepared';
        return true;
    },

    releaseScreenRecordingConsent() {
        if (phone.state === 'prepared') phone.state = 'idle';
    },

    getScreenRecordingSessionState: () => phone.state,

    startGlobalRecording(enableMic, usePreparedConsent, onError) {
        phone.onError = onError;
        if (ios()) phone.sheetOpen = true;
        else if (usePreparedConsent && phone.state === 'prepared')
            soon(() => phone.begin(enableMic));
        else onError({ name: 'PreparedConsentNotAvailable', message: 'No consent.' });
    },

    async stopGlobalRecording() {
        soon(() => phone.stop());
    },

    retrieveLastGlobalRecording() {
        let [file] = ownFiles();
        if (!file || (!ios() && phone.state !== 'idle')) return undefined;
        if (ios()) {
            const copy = join(folder(device.cache, 'ScreenRecordings'), basename(file));
            fs.copyFileSync(file, copy);
            file = copy;
        }
        return { path: pathToFileURL(file).href, name: basename(file), enabledMicrophone: true };
    },

    clearRecordingCache: () => ownFiles().forEach((file) => fs.rmSync(file)),

    addScreenRecordingListener(_, listener) {
        phone.listeners.set(nextListenerId, listener);
        return nextListenerId++;
    },

    removeScreenRecordingListener: (id) => void phone.listeners.delete(id),
};
