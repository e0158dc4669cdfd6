import type { Page } from '@playwright/test';
import { pictureNumbers } from '../../tests/support/videoForms';
import { appCall, readMedia } from './appModules';
import { spotIn } from './touch';

/** Imports a file as a recording of a guide, or of a new one. */
export async function importedTake(page: Page, file: string, guideId?: string) {
    if (!guideId) {
        const category = await appCall(page, 'createCategory', 'Onboarding');
        guideId = (await appCall(page, 'createGuide', category.id, 'Submit expenses')).id;
    }
    const input = await page.evaluateHandle(() =>
        Object.assign(document.createElement('input'), { type: 'file' }),
    );
    await input.setInputFiles(file);
    const address = await input.evaluate(({ files }) => URL.createObjectURL(files[0]));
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
