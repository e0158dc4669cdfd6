import type { Size } from '@/core/geometry';
import type { MarkedStep, MediaPath, Recording, Step } from '@/core/guide/model';
import type { ClipPick, Picks } from '@/core/guide/picks';
import { Problem } from '@/core/problem';
import { usableLength } from '@/core/recording/rules';
import { probeVideo } from '@/lib/video/probe';
import { read } from './db/database';
import { requireGuide } from './db/guides';
import { deletePicks, selectPicks, storePicks } from './db/picks';
import { getMarkedStep } from './markup';
import { getRecording } from './recordings';

export interface Take extends Size {
    readonly localUri: MediaPath;
    readonly durationMs: number;
    readonly hasAudio: boolean;
}

/** A take that is being cut into steps, and what those steps are for. */
export interface Cutting {
    readonly purpose: 'add' | 'replace' | 'retrim';
    readonly take: Take;
    /** Null for a clip that has outlived its recording's row. */
    readonly recording: Recording | null;
    /** The step that is being replaced or trimmed again. */
    readonly step: MarkedStep | null;
    readonly guideId: string;
    readonly stepCount: number;
    /** Picks that an earlier visit left. */
    readonly keptPicks: Picks | null;
}

type Parts = Omit<Cutting, 'stepCount' | 'keptPicks'>;

function completed(parts: Parts): Promise<Cutting> {
    return read(async (db) => ({
        ...parts,
        stepCount: (await requireGuide(db, parts.guideId)).stepCount,
        keptPicks: await selectPicks(db, parts),
    }));
}

/** Null when the recording is gone. */
export async function getTakeCutting(
    recordingId: string,
    kind: Step['type'],
    replacedStepId?: string,
): Promise<Cutting | null> {
    const recording = await getRecording(recordingId);
    if (!recording) return null;
    const parts = { take: recording, recording, guideId: recording.guideId };
    if (!replacedStepId) return completed({ ...parts, purpose: 'add', step: null });
    const step = await getMarkedStep(replacedStepId);
    if (!step) throw new Problem('The step that it was to replace has been deleted.');
    if (step.type !== kind || step.guideId !== recording.guideId) {
        throw new Problem(`It can replace only ${kind} steps of its own guide.`);
    }
    return completed({ ...parts, purpose: 'replace', step });
}

async function takeIn(localUri: MediaPath): Promise<Take> {
    const facts = await probeVideo(localUri);
    return { ...facts, localUri, durationMs: usableLength(facts.durationMs) };
}

/** Null when there is no such video step. */
export async function getClipCutting(stepId: string): Promise<Cutting | null> {
    const step = await getMarkedStep(stepId);
    if (step?.type !== 'video') return null;
    const recording = step.sourceRecordingId ? await getRecording(step.sourceRecordingId) : null;
    const take = recording ?? (await takeIn(step.videoUri));
    return completed({ purpose: 'retrim', take, recording, step, guideId: step.guideId });
}

/** The clip that Video Trim opens with: the step's own if it is of this take, or else all of it. */
export function openingClip({ take, step }: Cutting): ClipPick {
    const own = step?.type === 'video' && step.videoUri === take.localUri ? step : null;
    return {
        id: 0,
        startMs: own?.trimStartMs ?? 0,
        endMs: own?.trimEndMs ?? take.durationMs,
        caption: step?.caption ?? '',
        muted: !take.hasAudio || Boolean(own?.muted),
    };
}

// These two are single statements that no other screen shows, so they skip `write` and its refresh.
export function keepPicks(cutting: Cutting, picks: Picks): Promise<void> {
    return read((db) => storePicks(db, cutting, picks));
}

export function discardPicks(cutting: Cutting): Promise<void> {
    return read((db) => deletePicks(db, cutting));
}
