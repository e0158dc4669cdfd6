import type { Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { appCall, button, openRoute, storeMedia } from './app';

export interface SeedStep {
    file: string;
    size: [number, number];
    video?: string;
    trim?: [number, number];
    muted?: boolean;
    caption?: string;
    crop?: object;
    annotations?: object[];
}

/** Makes a guide from files on disk and opens its Export screen. */
export async function openExportOf(page: Page, title: string, seeds: SeedStep[]) {
    const stored = new Map<string, string>();
    async function store(file: string) {
        if (!stored.has(file))
            stored.set(file, await storeMedia(page, readFileSync(file), file.split('.').pop()));
        return stored.get(file);
    }
    const steps = [];
    for (const { file, size, video, trim, muted = false, ...rest } of seeds) {
        const [width, height] = size;
        steps.push({
            ...rest,
            picture: {
                imageUri: await store(file),
                width,
                height,
                sourceRecordingId: null,
                frameTimeMs: null,
            },
            clip: video && {
                videoUri: await store(video),
                trimStartMs: trim[0],
                trimEndMs: trim[1],
                muted,
            },
        });
    }
    const category = await appCall(page, 'createCategory', `Category ${Math.random()}`);
    const guide = await appCall(page, 'createGuide', category.id, title);
    const added = await appCall(page, 'addSteps', guide.id, steps);
    await openRoute(page, `/guide/${guide.id}/export`);
    return { guide, steps: added };
}

export async function startExport(page: Page, format: string) {
    await page.getByRole('radio', { name: format }).click();
    await button(page, `Export ${format}`).click();
}

/** Waits for the download that `cause` brings about. */
export async function downloadAfter(page: Page, cause: () => Promise<unknown>) {
    const [download] = await Promise.all([
        page.waitForEvent('download', { timeout: 110_000 }),
        cause(),
    ]);
    return { name: download.suggestedFilename(), path: await download.path() };
}

export const exportAs = (page: Page, format: string) =>
    downloadAfter(page, () => startExport(page, format));
