import { copyFileSync, statSync } from 'node:fs';
import { basename, extname } from 'node:path';
import { pathToFileURL } from 'node:url';
import { files } from '@/lib/files';
import { newId } from '@/lib/ids';
import { createCategory } from '@/services/categories';
import { read, write } from '@/services/db/database';
import { insertRecording } from '@/services/db/recordings';
import { createGuide } from '@/services/guides';
import { holdMedia } from '@/services/media';
import { mediaFolder, newMediaPath } from '@/services/mediaPaths';
import { addSteps, listSteps } from '@/services/steps';
import { newCacheFile } from '../fakes/native/pictures';

export function tooltip(text: string, order = 1) {
    const look = { color: '#D02647', strokeWidth: 4, tooltipPlacement: 'top' };
    return {
        id: `tip-${order}`,
        kind: 'tooltip',
        x: 0.1,
        y: 0.2,
        w: 0.3,
        h: 0.1,
        order,
        text,
        ...look,
    };
}

/** Image steps with these captions, each over a small file of its own that nothing decodes. */
export async function addCaptioned(
    guideId: string,
    captions: string[],
    { at, source, ...more } = {},
) {
    const paths = captions.map(() => newMediaPath('png'));
    const letGo = holdMedia(paths);
    try {
        for (const path of paths) await files.write(path, Uint8Array.of(1));
        const steps = captions.map((caption, index) => ({
            caption,
            picture: {
                imageUri: paths[index],
                width: 9,
                height: 20,
                sourceRecordingId: source ?? null,
                frameTimeMs: null,
            },
            ...more,
        }));
        return await addSteps(guideId, steps, at);
    } finally {
        await letGo();
    }
}

/** A recording, with an image step and a video step cut from it. */
export async function addRecorded(guideId: string) {
    const recording = { id: newId(), guideId, localUri: newMediaPath('mp4'), status: 'ready' };
    await files.write(recording.localUri, Uint8Array.of(1));
    await write((db) => insertRecording(db, recording));
    const clip = { videoUri: recording.localUri, trimStartMs: 0, trimEndMs: 1000, muted: false };
    const [frame] = await addCaptioned(guideId, ['frame'], {
        source: recording.id,
        annotations: [tooltip('Tap')],
    });
    const [video] = await addCaptioned(guideId, ['clip'], { source: recording.id, clip });
    return { recording, frame, video };
}

export async function guideWith(captions: string[], title = 'Submit expenses') {
    const guide = await createGuide((await createCategory('Onboarding')).id, title);
    return { ...guide, steps: await addCaptioned(guide.id, captions) };
}

export const captionsOf = async (guideId: string) =>
    (await listSteps(guideId)).map(({ caption }) => caption);

export const storedFiles = async () =>
    (await files.list(mediaFolder())).map(({ path }) => path).sort();

/** Every row of every table. */
export function allRows() {
    return read(async (db) => {
        const tables = {};
        for (const { name } of await db.getAllAsync(
            "SELECT name FROM sqlite_master WHERE type = 'table'",
        )) {
            tables[name] = await db.getAllAsync(`SELECT * FROM ${name} ORDER BY 1, 2`);
        }
        return tables;
    });
}

/** Found by looking at every cell, so it does not share the app's list of columns. */
export function namedFiles(tables): string[] {
    const cells = Object.values(tables).flat().flatMap(Object.values);
    return [...new Set(cells.filter((cell) => String(cell).startsWith('accounts/')))].sort();
}

/** What the photo picker hands over for a file: a copy in the cache. */
export function pickedCopy(file: string, { width, height }, name = basename(file)) {
    const extension = extname(file).slice(1);
    const copy = newCacheFile('ImagePicker', extension);
    copyFileSync(file, copy);
    const mimeType = `image/${extension === 'jpg' ? 'jpeg' : extension}`;
    return {
        uri: pathToFileURL(copy).href,
        name,
        width,
        height,
        bytes: statSync(copy).size,
        mimeType,
    };
}
