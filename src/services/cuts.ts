import type { Size } from '@/core/geometry';
import type { MediaPath, Picture } from '@/core/guide/model';
import { isClip, startOf, type TakePick } from '@/core/guide/picks';
import { checkedCaption } from '@/core/guide/titles';
import { trimFault } from '@/core/guide/trim';
import { Problem } from '@/core/problem';
import { stopIfCancelled, type WorkOptions } from '@/core/work';
import { FRAME_EXTENSION, withFrames, type Frames } from '@/lib/video/frames';
import type { Cutting } from './cutting';
import { holdMedia } from './media';
import { newMediaPath } from './mediaPaths';

/** A pick with its picture on disk. */
export interface Cut {
    readonly pick: TakePick;
    readonly picture: Picture;
    /** The first and last moments of the take that show the same frames as the pick. */
    readonly shownFromMs: number;
    readonly shownToMs: number;
}

function checkPick({ take }: Cutting, pick: TakePick): void {
    if (isClip(pick)) {
        const fault = trimFault(pick, take.durationMs);
        if (fault) throw new Problem(fault);
        checkedCaption(pick.caption);
    } else if (!(pick.timeMs >= 0 && pick.timeMs <= take.durationMs)) {
        throw new Problem('That frame lies outside the recording.');
    }
}

async function cutOf(
    { take, recording }: Cutting,
    frames: Frames,
    pick: TakePick,
    file: Size & { imageUri: MediaPath },
): Promise<Cut> {
    const nextMs = await frames.frameAfter(isClip(pick) ? pick.endMs - 1 : pick.timeMs);
    return {
        pick,
        picture: { ...file, sourceRecordingId: recording?.id ?? null, frameTimeMs: startOf(pick) },
        shownFromMs: Math.min(await frames.frameAt(startOf(pick)), startOf(pick)),
        shownToMs: nextMs === null ? take.durationMs : nextMs - 1,
    };
}

/** Writes each pick's picture and runs `store`. Pictures that no row then names are deleted. */
export async function withCuts<Result>(
    cutting: Cutting,
    picks: readonly TakePick[],
    options: WorkOptions,
    store: (cuts: Cut[]) => Promise<Result>,
): Promise<Result> {
    picks.forEach((pick) => checkPick(cutting, pick));
    const wanted = picks.map((pick) => ({
        pick,
        timeMs: startOf(pick),
        path: newMediaPath(FRAME_EXTENSION),
    }));
    const letGo = holdMedia([cutting.take.localUri, ...wanted.map(({ path }) => path)]);
    try {
        const cuts = await withFrames(cutting.take.localUri, async (frames) => {
            const { width, height } = await frames.save(wanted, options);
            return Promise.all(
                wanted.map(({ pick, path }) =>
                    cutOf(cutting, frames, pick, { imageUri: path, width, height }),
                ),
            );
        });
        stopIfCancelled(options.signal);
        return await store(cuts);
    } finally {
        await letGo();
    }
}
