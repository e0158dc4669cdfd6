import type { Size, UnitBox } from '../geometry';
import type { Annotation } from '../markup/annotation';

/** A file's place below the app's own folder, which moves when iOS updates the app. */
export type MediaPath = string;

/** Milliseconds since 1970. */
export type Instant = number;

export const TEXT_LIMITS = {
    categoryName: 60,
    title: 100,
    description: 500,
    caption: 300,
    tooltip: 200,
} as const;

export interface Category {
    readonly id: string;
    readonly userId: string;
    readonly name: string;
    readonly sortIndex: number;
    readonly createdAt: Instant;
    readonly updatedAt: Instant;
}

export interface Guide {
    readonly id: string;
    readonly categoryId: string;
    readonly title: string;
    readonly description: string;
    /** The first step's thumbnail. */
    readonly thumbnailUri: MediaPath | null;
    readonly stepCount: number;
    readonly createdAt: Instant;
    readonly updatedAt: Instant;
}

export interface Recording extends Size {
    readonly id: string;
    readonly guideId: string;
    readonly localUri: MediaPath;
    /** At most five minutes, even where an imported file runs on. */
    readonly durationMs: number;
    readonly hasAudio: boolean;
    readonly createdAt: Instant;
    readonly status: 'recording' | 'ready' | 'failed';
    /** When the author left this app, which is in the picture until then. */
    readonly awayFromMs: number | null;
    /** When they were back in it. */
    readonly awayToMs: number | null;
}

/** An upright picture file and, for a frame, where it was taken from. */
export interface Picture extends Size {
    readonly imageUri: MediaPath;
    readonly sourceRecordingId: string | null;
    readonly frameTimeMs: number | null;
}

/** A window on a recording's file. */
export interface Clip {
    readonly videoUri: MediaPath;
    readonly trimStartMs: number;
    readonly trimEndMs: number;
    readonly muted: boolean;
}

export type UploadState = 'local' | 'uploading' | 'uploaded' | 'failed';

interface StepBase extends Picture {
    readonly id: string;
    readonly guideId: string;
    /** From 0, without gaps. */
    readonly order: number;
    readonly caption: string;
    readonly crop: UnitBox | null;
    /** Painted on demand, and null whenever the picture or its markup has changed since. */
    readonly thumbnailUri: MediaPath | null;
    /** Rises with each change to the picture, markup, crop, trim or mute. */
    readonly revision: number;
    readonly remoteUrl: string | null;
    readonly uploadState: UploadState;
}

export interface ImageStep extends StepBase {
    readonly type: 'image';
}

/** Its picture is the frame at `trimStartMs`. */
export interface VideoStep extends StepBase, Clip {
    readonly type: 'video';
}

export type Step = ImageStep | VideoStep;

/** A step with all that the painter needs. */
export type MarkedStep = Step & { readonly annotations: readonly Annotation[] };

/** What is needed to add a step. A clip makes it a video step. */
export interface NewStep {
    readonly picture: Picture;
    readonly clip?: Clip;
    readonly caption?: string;
    readonly crop?: UnitBox | null;
    readonly annotations?: readonly Annotation[];
}
