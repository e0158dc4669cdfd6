import type { Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { pictureNumbers } from '../../tests/support/videoForms';
import { appCall, readMedia } from './appModules';
import { spotIn } from './touch';

/** Imports a file as a recording of a guide, or of a new one. */
export async function importedTake(page: Page, file: string, guideId?: string) {
    if (!guideId) {
        const category = await appCall(page, 'createCategory', 'Onboarding');
        guideId = (await appCall(page, 'createGuide', category.id, 'Submit expenses')).id;
    }
    const address = await page.evaluate(
        (base64) => URL.createObjectURL(new Blob([Uint8Array.fromBase64(base64)])),
        readFileSync(file, 'base64'),
    );
    return appCall(page, 'importTake', guideId, address);
}

export const slider = (page: Page, name: string) => page.getByRole('slider', { name, exact: true });

/** Taps the filmstrip, from 0 to 1 along it. */
export async function tapTimeline(page: Page, fraction: number) {
    const { x, y } = await spotIn(slider(page, 'Position'), fraction);
    await page.touchscreen.tap(x, y);
}

/** Each step's kind and the number on its stored picture, such as "image 30". */
export async function numberedSteps(page: Page, guideId: string) {
    const steps = await appCall(page, 'listSteps', guideId);
    const pictures = await Promise.all(steps.map(({ imageUri }) => readMedia(page, imageUri)));
    return pictureNumbers(pictures).map((number, at) => `${steps[at].type} ${number}`);
}
