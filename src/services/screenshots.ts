import type { MediaPath, Picture, Step } from '@/core/guide/model';
import { refusal, SCREENSHOT_LIMITS, UNREADABLE } from '@/core/guide/screenshots';
import { isStorageFull, Problem } from '@/core/problem';
import { stopIfCancelled, type WorkOptions } from '@/core/work';
import { pictures } from '@/lib/pictures';
import type { PickedPicture } from '@/lib/pictures/types';
import { read } from './db/database';
import { checkStepLimit } from './db/stepOrder';
import { stageReplacement } from './markup';
import { holdMedia } from './media';
import { newMediaPath } from './mediaPaths';
import { addSteps } from './steps';

class RefusedPicture extends Problem {
    constructor(picked: PickedPicture, reason: string) {
        super(`“${picked.name}” ${reason}.`);
    }
}

export interface AddedScreenshots {
    readonly steps: readonly Step[];
    /** A sentence for each picture that was left out. */
    readonly refusals: readonly string[];
}

// Photos stay JPEG. The rest become PNG, which keeps small text sharp and transparency intact.
const isPhoto = ({ mimeType }: PickedPicture): boolean => /jpe?g|hei[cf]/.test(mimeType);

const newPathFor = (picked: PickedPicture): MediaPath =>
    newMediaPath(isPhoto(picked) ? 'jpg' : 'png');

async function storePicture(picked: PickedPicture, imageUri: MediaPath): Promise<Picture> {
    const reason = refusal(picked);
    if (reason) throw new RefusedPicture(picked, reason);
    try {
        const size = await pictures.saveUpright(picked, imageUri, {
            format: isPhoto(picked) ? 'jpeg' : 'png',
            longSide: SCREENSHOT_LIMITS.longSide,
        });
        return { ...size, imageUri, sourceRecordingId: null, frameTimeMs: null };
    } catch (error) {
        throw isStorageFull(error) ? error : new RefusedPicture(picked, UNREADABLE);
    }
}

/** How many of the picks look readable, and so need room in the guide. */
export function countUsable(picks: readonly PickedPicture[]): number {
    return picks.filter((picked) => refusal(picked) === null).length;
}

/** Adds an image step for each readable picture, in the order picked, up to `most` of them. */
export async function addScreenshots(
    guideId: string,
    picks: readonly PickedPicture[],
    { at, most = Infinity, signal, onProgress }: WorkOptions & { at?: number; most?: number } = {},
): Promise<AddedScreenshots> {
    await read((db) => checkStepLimit(db, guideId, Math.min(countUsable(picks), most)));
    const planned = picks.map((picked) => ({ picked, path: newPathFor(picked) }));
    const letGo = holdMedia(planned.map(({ path }) => path));
    try {
        const stored: { picture: Picture }[] = [];
        const refusals: string[] = [];
        for (const [index, { picked, path }] of planned.entries()) {
            if (stored.length === most) break;
            try {
                stored.push({ picture: await storePicture(picked, path) });
            } catch (error) {
                if (!(error instanceof RefusedPicture)) throw error;
                refusals.push(error.message);
            }
            stopIfCancelled(signal);
            onProgress?.((index + 1) / planned.length);
        }
        return { steps: stored.length > 0 ? await addSteps(guideId, stored, at) : [], refusals };
    } finally {
        await letGo();
    }
}

/** The step keeps its old picture until the author has checked the markup and saved in Annotate. */
export async function stageScreenshot(stepId: string, picked: PickedPicture): Promise<void> {
    const path = newPathFor(picked);
    const letGo = holdMedia([path]);
    try {
        await stageReplacement(stepId, await storePicture(picked, path));
    } finally {
        await letGo();
    }
}
