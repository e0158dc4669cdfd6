import pLimit from 'p-limit';
import type { MediaPath, Step } from '@/core/guide/model';
import { pause, stopIfCancelled } from '@/core/work';
import { files } from '@/lib/files';
import { write } from './db/database';
import { setThumbnail } from './db/thumbnails';
import { getMarkedStep } from './markup';
import { holdMedia } from './media';
import { newMediaPath } from './mediaPaths';
import { paintStep } from './painting';

export type ThumbnailSource = Pick<Step, 'id' | 'thumbnailUri' | 'revision'>;

// Sharp in a row 112 points high, at three pixels a point.
const LONG_SIDE = 360;

// Each painting holds a full frame in memory.
const oneAtATime = pLimit(1);

const isThere = async (path: MediaPath | null): Promise<boolean> =>
    path !== null && Boolean(await files.size(path));

async function paintThumbnail(stepId: string, signal?: AbortSignal): Promise<MediaPath | null> {
    // Lets touches and scrolling through between two paintings.
    await pause(0);
    stopIfCancelled(signal);
    const step = await getMarkedStep(stepId);
    if (!step) return null;
    if (await isThere(step.thumbnailUri)) return step.thumbnailUri;
    const { bytes } = await paintStep(step, { longSide: LONG_SIDE, format: 'jpeg' });
    const path = newMediaPath('jpg');
    const release = holdMedia([path]);
    try {
        await files.write(path, bytes);
        if (await write((db) => setThumbnail(db, step, path))) return path;
    } finally {
        await release();
    }
    return paintThumbnail(stepId, signal);
}

/** A step's thumbnail, painted now if it has none. Null when the step is gone. */
export async function ensureThumbnail(
    { id, thumbnailUri }: ThumbnailSource,
    signal?: AbortSignal,
): Promise<MediaPath | null> {
    if (await isThere(thumbnailUri)) return thumbnailUri;
    return oneAtATime(paintThumbnail, id, signal);
}
