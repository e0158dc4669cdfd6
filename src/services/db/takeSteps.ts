import type { Step } from '@/core/guide/model';
import type { Db } from './database';

/** A stretch of one take. Both ends count. */
export interface TakeSpan {
    readonly recordingId: string | null;
    readonly fromMs: number;
    readonly toMs: number;
}

/** A video step's picture is the frame at the start of its clip. */
export function spanOf(step: Step): TakeSpan {
    const fromMs = step.frameTimeMs ?? 0;
    const toMs = step.type === 'video' ? step.trimEndMs : fromMs;
    return { recordingId: step.sourceRecordingId, fromMs, toMs };
}

export type TakeStep = Pick<Step, 'id' | 'guideId' | 'type'>;

/** The frames and clips, in any guide, that show part of `span`. Copies of a take share its file. */
export function selectStepsShowing(db: Db, span: TakeSpan): Promise<TakeStep[]> {
    return db.getAllAsync<TakeStep>(
        `SELECT id, guideId, type FROM steps
         WHERE sourceRecordingId IN (
                   SELECT id FROM recordings
                   WHERE localUri = (SELECT localUri FROM recordings WHERE id = ?))
           AND frameTimeMs <= ? AND coalesce(trimEndMs, frameTimeMs) >= ?
         ORDER BY guideId, "order"`,
        [span.recordingId, span.toMs, span.fromMs],
    );
}
