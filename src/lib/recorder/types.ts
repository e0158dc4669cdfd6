import type { MediaPath } from '@/core/guide/model';

export interface CaptureEvents {
    began(): void;
    /** Capture, or the permission for it, ended without being asked to. */
    ended(cause: 'system' | 'storage'): void;
    failed(error: unknown): void;
}

/** Permission for one take. */
export interface Capture {
    readonly hasMicrophone: boolean;
    /** Whether this app's own screen is in the picture while it is in front. */
    readonly showsApp: boolean;
    /** `path` receives the take, and `sparePath` may receive a better copy of it. */
    start(path: MediaPath, sparePath: MediaPath): void;
    /** Reports anything that happened while the app was not listening. */
    poll(): void;
    /** Stops if need be, and resolves to whichever path is best. The file may be missing. */
    finish(): Promise<MediaPath>;
    /** Gives the permission back, and stops any capture without collecting it. */
    release(): void;
    /** The microphone's loudness now, from 0 to 1, where it can be known. */
    readonly level: (() => number) | null;
}

export interface ScreenRecorder {
    readonly platform: 'ios' | 'android' | 'browser';
    readonly available: boolean;
    /** Whether `start` opens a system sheet that has its own countdown. */
    readonly systemCountsDown: boolean;
    /** Free space below which a take could be lost. */
    readonly bytesNeeded: number;
    /** Whether the microphone is known to be refused, found without asking. */
    microphoneDenied(): Promise<boolean>;
    /** Asks for permission. Null when screen capture is refused. */
    prepare(wantsMicrophone: boolean, events: CaptureEvents): Promise<Capture | null>;
    /** Stops a take that an earlier run of the app began, and brings what it left to `path`. */
    salvage(path: MediaPath): Promise<void>;
    /** Null where the app cannot open the system's settings. */
    readonly openSettings: (() => Promise<void>) | null;
}
