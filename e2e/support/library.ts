import type { Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { generatedFile } from '../../tests/support/numberedVideo';
import { appCall, storeMedia } from './appModules';

export async function storePicture(page: Page, width = 180, height = 400) {
    const file = generatedFile(
        'jpg',
        '-f',
        'lavfi',
        '-i',
        `testsrc=s=${width}x${height}`,
        '-frames:v',
        1,
    );
    const imageUri = await storeMedia(page, readFileSync(file), 'jpg');
    return { imageUri, width, height, sourceRecordingId: null, frameTimeMs: null };
}

/** A guide of image steps captioned "S1", "S2" and so on. */
export async function seedGuide(page: Page, categoryId: string, title: string, stepCount = 0) {
    const { id } = await appCall(page, 'createGuide', categoryId, title);
    if (stepCount === 0) return id;
    const picture = await storePicture(page);
    const steps = Array.from({ length: stepCount }, (_, index) => ({
        picture,
        caption: `S${index + 1}`,
    }));
    await appCall(page, 'addSteps', id, steps);
    return id;
}

export const seedCategory = async (page: Page, name = 'Onboarding') =>
    (await appCall(page, 'createCategory', name)).id;

export const storedCaptions = async (page: Page, guideId: string) =>
    (await appCall(page, 'listSteps', guideId)).map(({ caption }) => caption);

export const countMedia = (page: Page) =>
    page.evaluate(
        async () =>
            (await window.appExport('files').list(window.appExport('mediaFolder')())).length,
    );
