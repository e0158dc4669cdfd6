import type { Size } from '@/core/geometry';
import type { Clip, MediaPath, NewStep, Picture, Step } from '@/core/guide/model';
import {
    inTimeOrder,
    isClip,
    startOf,
    type ClipPick,
    type Picks,
    type TakePick,
} from '@/core/guide/picks';
import { checkedCaption } from '@/core/guide/titles';
import { trimFault } from '@/core/guide/trim';
import { Problem } from '@/core/problem';
import { stopIfCancelled, type WorkOptions } from '@/core/work';
import { FRAME_EXTENSION, withFrames, type Frames } from '@/lib/video/frames';
import { markupFor } from './cutMarkup';
import { discardPicks, type Cutting } from './cutting';
import { replaceAnnotations, selectAnnotations } from './db/annotations';
import { read, write, type Db } from './db/database';
import { deletePicks } from './db/picks';
import { checkStepLimit } from './db/stepOrder';
import { changeStep, insertSteps, requireStep } from './db/steps';
import { stageReplacement } from './markup';
import { holdMedia, releaseMedia } from './media';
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

/** Writes each pick's picture and hands them to `use`. Those that it stores no row for are deleted. */
async function withCuts<Result>(
    cutting: Cutting,
    picks: readonly TakePick[],
    options: WorkOptions,
    use: (cuts: Cut[]) => Promise<Result>,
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
        return await use(cuts);
    } finally {
        await letGo();
    }
}

function clipOf({ take }: Cutting, { startMs, endMs, muted }: ClipPick): Clip {
    return {
        videoUri: take.localUri,
        trimStartMs: startMs,
        trimEndMs: endMs,
        muted: muted || !take.hasAudio,
    };
}

async function newSteps(db: Db, cutting: Cutting, cuts: readonly Cut[]): Promise<NewStep[]> {
    const steps: NewStep[] = [];
    for (const cut of cuts) {
        const { pick, picture } = cut;
        steps.push({
            picture,
            ...(isClip(pick) && { clip: clipOf(cutting, pick), caption: pick.caption }),
            ...(await markupFor(db, cutting, cut)),
        });
    }
    return steps;
}

/** Makes a step of every pick, in time order, before the step at index `at`. It is all or none. */
export async function addPicks(
    cutting: Cutting,
    picks: Picks,
    { at, ...options }: WorkOptions & { at?: number } = {},
): Promise<Step[]> {
    const ordered = inTimeOrder(picks);
    await read((db) => checkStepLimit(db, cutting.guideId, ordered.length));
    return withCuts(cutting, ordered, options, (cuts) =>
        write(async (db) => {
            await deletePicks(db, cutting);
            return insertSteps(db, cutting.guideId, await newSteps(db, cutting, cuts), at);
        }),
    );
}

/** Gives a video step the earliest of the clips. The other picks become steps around it. */
export async function retrimStep(
    cutting: Cutting,
    stepId: string,
    picks: Picks,
    options: WorkOptions = {},
): Promise<void> {
    const { guideId } = cutting;
    const ordered = inTimeOrder(picks);
    const own = ordered.findIndex(isClip);
    if (own === -1) throw new Problem('A video step needs a clip.');
    await read((db) => checkStepLimit(db, guideId, ordered.length - 1));
    const outdated = await withCuts(cutting, ordered, options, (cuts) =>
        write(async (db) => {
            const { order } = await requireStep(db, stepId);
            const steps = await newSteps(db, cutting, cuts);
            const { annotations = [], ...changes } = steps[own] as NewStep;
            const unhiding = (await selectAnnotations(db, stepId)).filter(
                ({ kind }) => kind !== 'redact',
            );
            await deletePicks(db, cutting);
            await insertSteps(db, guideId, steps.slice(own + 1), order + 1);
            await insertSteps(db, guideId, steps.slice(0, own), order);
            await replaceAnnotations(db, stepId, [...annotations, ...unhiding]);
            return changeStep(db, stepId, changes);
        }),
    );
    await releaseMedia(outdated);
}

/**
 * Gives a step a new frame or clip. Markup that was placed on the old one may now be misplaced,
 * so the change waits as a draft until Annotate saves it. Resolves to whether it waits.
 */
export async function replaceWithPick(
    cutting: Cutting,
    stepId: string,
    pick: TakePick,
    options: WorkOptions = {},
): Promise<boolean> {
    return withCuts(cutting, [pick], options, async (cuts) => {
        const [{ picture, clip, caption, annotations = [] }] = (await read((db) =>
            newSteps(db, cutting, cuts),
        )) as [NewStep];
        const waits = !clip || annotations.length > 0 || isMarkedUp(cutting);
        if (waits) await stageReplacement(stepId, { ...picture, clip }, { caption, annotations });
        else await releaseMedia(await write((db) => changeStep(db, stepId, { picture, clip, caption })));
        await discardPicks(cutting);
        return waits;
    });
}

const isMarkedUp = ({ step }: Cutting): boolean => Boolean(step?.crop || step?.annotations.length);
