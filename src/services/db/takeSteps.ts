import type { Step } from '@/core/guide/model';
import type { Db } from './database';
import { selectColumn } from './rows';

/** A stretch of one take. Both ends count. */
export interface TakeSpan {
    readonly recordingId: string | null;
    /** A clip still names the take's file after the take has left the list of recordings. */
    readonly videoUri?: string;
    readonly fromMs: number;
    readonly toMs: number;
}

export function spanOf(step: Step): TakeSpan | null {
    const recordingId = step.sourceRecordingId;
    if (step.type === 'video') {
        const { videoUri, trimStartMs, trimEndMs } = step;
        return { recordingId, videoUri, fromMs: trimStartMs, toMs: trimEndMs };
    }
    if (step.frameTimeMs === null) return null;
    return { recordingId, fromMs: step.frameTimeMs, toMs: step.frameTimeMs };
}

export type TakeStep = Pick<Step, 'id' | 'guideId' | 'type'>;

/** The frames and clips, in any guide, that show part of `span`. Copies of a take share its file. */
export async function selectStepsShowing(db: Db, span: TakeSpan): Promise<TakeStep[]> {
    const [file = span.videoUri] = await selectColumn(
        db,
        'SELECT localUri FROM recordings WHERE id = ?',
        span.recordingId ?? '',
    );
    if (file === undefined) return [];
    return db.getAllAsync<TakeStep>(
        `SELECT id, guideId, type FROM steps
         WHERE (sourceRecordingId IN (SELECT id FROM recordings WHERE localUri = $file)
                OR videoUri = $file)
           AND coalesce(trimStartMs, frameTimeMs) <= $toMs
           AND coalesce(trimEndMs, frameTimeMs) >= $fromMs
         ORDER BY guideId, "order"`,
        { $file: file, $fromMs: span.fromMs, $toMs: span.toMs },
    );
}
