import type { Page } from '@playwright/test';
import { PNG } from 'pngjs';
import { appCall, button, expect, field, openRoute, storeMedia } from './app';
import { spotIn, touchDrag } from './touch';

export const picture = (page: Page) => page.getByTestId('markup-picture');
export const radio = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });

/** The one blue button on `screenshot()`, from 0 to 1. */
export const BUTTON = { x: 0.2, y: 0.7, w: 0.6, h: 0.06 };

export function screenshot(width = 360, height = 800) {
    const png = new PNG({ width, height });
    for (let at = 0; at < width * height; at++) {
        const [x, y] = [
            (at % width) / width - BUTTON.x,
            Math.floor(at / width) / height - BUTTON.y,
        ];
        const onButton = x >= 0 && x < BUTTON.w && y >= 0 && y < BUTTON.h;
        png.data.set(onButton ? [20, 90, 220, 255] : [250, 250, 250, 255], at * 4);
    }
    return PNG.sync.write(png);
}

/** Makes a guide whose steps share one picture and have these annotations. */
export async function guideOfPictures(
    page: Page,
    annotationsOfSteps: object[][],
    bytes = screenshot(),
) {
    const category = await appCall(page, 'createCategory', 'Onboarding');
    const guide = await appCall(page, 'createGuide', category.id, 'Submit expenses');
    const { width, height } = PNG.sync.read(bytes);
    const imageUri = await storeMedia(page, bytes, 'png');
    const picture = { imageUri, width, height, sourceRecordingId: null, frameTimeMs: null };
    const steps = annotationsOfSteps.map((annotations) => ({ picture, annotations }));
    return appCall(page, 'addSteps', guide.id, steps);
}

/** Waits until the picture has its place on the screen. */
export function pictureShown(page: Page) {
    return expect
        .poll(async () => (await picture(page).boundingBox())?.height)
        .toBeGreaterThan(100);
}

export async function openAnnotate(page: Page, stepId: string) {
    await openRoute(page, `/step/${stepId}/annotate`);
    await pictureShown(page);
}

export async function chooseTool(page: Page, name: string) {
    if (!(await radio(page, name).isVisible())) await button(page, 'More tools').click();
    await radio(page, name).click();
}

/** A place on the picture, once the bars around it have stopped moving it. */
export async function spotOn(page: Page, x: number, y: number) {
    await pictureShown(page);
    await page.getByTestId('markup-canvas').click({ trial: true });
    return spotIn(picture(page), x, y);
}

export async function dragOn(page: Page, [x1, y1, x2, y2]: number[]) {
    await touchDrag(page, await spotOn(page, x1, y1), await spotOn(page, x2, y2), { steps: 4 });
}

export async function tapOn(page: Page, x: number, y: number) {
    const spot = await spotOn(page, x, y);
    await page.touchscreen.tap(spot.x, spot.y);
}

export async function addTooltip(page: Page, corners: number[], text: string, side = 'Bottom') {
    await chooseTool(page, 'Tooltip');
    await dragOn(page, corners);
    await field(page, 'Tooltip text').fill(text);
    await radio(page, side).click();
    await button(page, 'Done').click();
}
