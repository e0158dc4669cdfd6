import { PNG } from 'pngjs';
import { appCall, button, expect, field, openRoute, test } from './support/app';
import { DESKTOP, SMALL_PHONE } from './support/browser';
import {
    addTooltip,
    BUTTON,
    chooseTool,
    dragOn,
    guideOfPictures,
    openAnnotate,
    picture,
    pictureShown,
    radio,
    spotOn,
    tapOn,
} from './support/markup';
import { fingers } from './support/touch';

const saved = (page, step) => appCall(page, 'getMarkedStep', step.id);
const holds = (page, objects) =>
    expect(picture(page)).toHaveAccessibleName(`Picture with ${objects}`);
const near = (box) =>
    Object.fromEntries(
        Object.entries(box).map(([side, value]) => [side, expect.closeTo(value, 1)]),
    );

async function pixelsShown(page) {
    return PNG.sync.read(await page.screenshot({ clip: await picture(page).boundingBox() }));
}

async function isRedAt(page, x, y) {
    const { data, width, height } = await pixelsShown(page);
    const at = (Math.floor(y * height) * width + Math.floor(x * width)) * 4;
    return data[at] > 200 && data[at + 1] < 110;
}

test('Acceptance 4: Tooltip and shape annotation', async ({ page }) => {
    const [step] = await guideOfPictures(page, [[]]);
    await openRoute(page, `/guide/${step.guideId}`);
    await button(page, 'Edit step 1').click();
    await addTooltip(page, [0.1, 0.1, 0.5, 0.16], 'Open the menu');
    await addTooltip(page, [0.2, 0.7, 0.8, 0.76], 'Tap Submit', 'Top');
    await chooseTool(page, 'Rectangle');
    await button(page, 'Colour').click();
    await radio(page, 'Red').click();
    await dragOn(page, [0.3, 0.35, 0.7, 0.5]);
    await button(page, 'Save').click();
    await button(page, 'Edit step 1').waitFor();
    const { annotations } = await saved(page, step);
    expect(annotations).toMatchObject([
        { kind: 'tooltip', text: 'Open the menu', ...near({ x: 0.1, y: 0.1, w: 0.4 }) },
        { kind: 'tooltip', text: 'Tap Submit', tooltipPlacement: 'top', ...near(BUTTON) },
        { kind: 'rect', color: '#E5222E', ...near({ x: 0.3, y: 0.35, w: 0.4, h: 0.15 }) },
    ]);

    await page.reload();
    await button(page, 'Edit step 1').click();
    await pictureShown(page);
    for (const { x, y, h } of annotations)
        await expect.poll(() => isRedAt(page, x, y + h / 2)).toBe(true);
    await dragOn(page, [0.3, 0.42, 0.4, 0.42]);
    await tapOn(page, 0.3, 0.13);
    await button(page, 'Edit text').click();
    await field(page, 'Tooltip text').fill('Open Reports');
    await button(page, 'Done').click();
    await button(page, 'Objects').click();
    await button(page, 'Delete Tooltip 2: Tap Submit').click();
    await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
    await button(page, 'Save').click();
    await expect
        .poll(async () => (await saved(page, step)).annotations)
        .toMatchObject([{ ...annotations[0], text: 'Open Reports' }, near({ x: 0.4, y: 0.35 })]);
});

test.describe('on a small phone', () => {
    test.use(SMALL_PHONE);

    test('an author goes from step to step, and loses neither history nor unsaved work', async ({
        page,
    }) => {
        const steps = await guideOfPictures(page, [[], [], []]);
        await openAnnotate(page, steps[0].id);
        await chooseTool(page, 'Redact');
        await tapOn(page, 0.3, 0.73);
        await button(page, 'More for this object').click();
        await button(page, 'Apply to following steps').click();
        await button(page, 'Apply').click();
        await expect(page.getByText('Applied to 2 steps')).toBeVisible();
        await chooseTool(page, 'Text');
        await tapOn(page, 0.1, 0.2);
        await field(page, 'Text').fill('Start here');
        await button(page, 'Done').click();
        await field(page, 'Caption').fill('Open the app');
        await button(page, 'Save and next').click();

        await button(page, 'Step 2 of 3').click();
        await expect(page).toHaveURL(new RegExp(`/step/${steps[1].id}/annotate$`));
        await button(page, 'Go to step 1').click();
        await holds(page, '2 objects');
        await button(page, 'Undo').click();
        await holds(page, '1 object');
        await expect.poll(() => appCall(page, 'getDraft', steps[0].id)).not.toBeNull();

        await page.reload();
        await expect(page.getByText('Your unsaved markup is back.')).toBeVisible();
        await holds(page, '1 object');
        await button(page, 'Close').click();
        await button(page, 'Keep editing').click();
        await button(page, 'Close').click();
        await button(page, 'Discard').click();
        await button(page, 'Edit step 1').waitFor();
        expect(await appCall(page, 'getDraft', steps[0].id)).toBeNull();
        expect(await saved(page, steps[0])).toMatchObject({
            caption: 'Open the app',
            annotations: [{ kind: 'redact', ...near(BUTTON) }, { text: 'Start here' }],
        });
    });

    test('a pinch zooms and draws nothing, and the next drag lands where it is aimed', async ({
        page,
    }) => {
        const [step] = await guideOfPictures(page, [[]]);
        await openAnnotate(page, step.id);
        await chooseTool(page, 'Rectangle');
        await button(page, 'Stroke width').click();
        await radio(page, 'Heavy').click();
        const { width } = await picture(page).boundingBox();
        const at = (y) => spotOn(page, 0.5, y);
        const hand = await fingers(page);
        const [first, close, wide] = [
            await at(0.4),
            [await at(0.45), await at(0.55)],
            [await at(0.4), await at(0.6)],
        ];
        await hand.down(first);
        await hand.moveTo([close[0]], 2);
        await hand.down(...close);
        await hand.moveTo(wide, 3);
        await hand.up();
        await expect
            .poll(async () => (await picture(page).boundingBox()).width / width)
            .toBeCloseTo(2, 1);
        await holds(page, '0 objects');
        await dragOn(page, [0.3, 0.4, 0.7, 0.6]);
        await button(page, 'Show the whole picture').click();
        await expect.poll(() => isRedAt(page, 0.3, 0.45)).toBe(true);
    });
});

test.describe('on a desktop', () => {
    test.use(DESKTOP);

    test('the mouse, the wheel and the usual keys work', async ({ page }) => {
        const [step] = await guideOfPictures(page, [[]]);
        await openRoute(page, `/guide/${step.guideId}`);
        await button(page, 'Edit step 1').click();
        await chooseTool(page, 'Rectangle');
        const [from, to] = [await spotOn(page, 0.2, 0.2), await spotOn(page, 0.6, 0.3)];
        await page.mouse.move(from.x, from.y);
        await page.mouse.down();
        await page.mouse.move(to.x, to.y, { steps: 3 });
        await page.mouse.up();
        const { width } = await picture(page).boundingBox();
        for (const [key, objects] of [
            ['Shift+ArrowRight', '1 object'],
            ['Shift+ArrowRight', '1 object'],
            ['Control+d', '2 objects'],
            ['Delete', '1 object'],
            ['Control+z', '2 objects'],
            ['Control+Shift+z', '1 object'],
        ]) {
            await page.keyboard.press(key);
            await holds(page, objects);
        }
        await page.keyboard.press('Escape');
        await expect(radio(page, 'Select')).toBeChecked();
        await page.mouse.wheel(0, -400);
        await expect(button(page, 'Show the whole picture')).toBeVisible();

        await page.goBack();
        await button(page, 'Save changes').click();
        await button(page, 'Edit step 1').waitFor();
        await expect(page).toHaveURL(new RegExp(`/guide/${step.guideId}$`));
        await expect
            .poll(async () => (await saved(page, step)).annotations[0]?.x)
            .toBeCloseTo(0.2 + 20 / width, 2);
    });
});
