import type { Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { PNG } from 'pngjs';
import { frameNumbers, generatedFile, numberedVideo } from '../tests/support/numberedVideo';
import { colorAt, differingShare } from '../tests/support/pixelMath';
import { appCall, button, expect, openRoute, storeMedia, test } from './support/app';
import { DESKTOP } from './support/browser';
import { spotIn, touchDrag } from './support/touch';

const SIZE = { width: 360, height: 800 };
const RED = [229, 34, 46, 255];
const COMMON = { color: '#E5222E', strokeWidth: 4 };

const tip = (order: number, text: string, y: number) => ({
    ...{ ...COMMON, id: `tip-${order}`, order, kind: 'tooltip', text, tooltipPlacement: 'bottom' },
    ...{ x: 0.4, y, w: 0.2, h: 0.05 },
});
const COVER = { ...COMMON, id: 'cover', order: 9, kind: 'redact', x: 0.1, y: 0.6, w: 0.4, h: 0.1 };

async function seedGuide(page: Page, steps: object[]) {
    const file = generatedFile(
        'png',
        '-f',
        'lavfi',
        '-i',
        'color=0xE0E8F0:s=360x800,format=rgb24',
        '-frames:v',
        1,
    );
    const picture = {
        ...SIZE,
        imageUri: await storeMedia(page, readFileSync(file), 'png'),
        sourceRecordingId: null,
        frameTimeMs: null,
    };
    const category = await appCall(page, 'createCategory', 'Onboarding');
    const guide = await appCall(page, 'createGuide', category.id, 'Submit expenses');
    const added = await appCall(
        page,
        'addSteps',
        guide.id,
        steps.map((step) => ({ ...step, picture: { ...picture, ...step.picture } })),
    );
    return { guideId: guide.id, steps: added };
}

async function play(page: Page, steps: object[]) {
    const seeded = await seedGuide(page, steps);
    await openRoute(page, `/guide/${seeded.guideId}/play`);
    await expect(counter(page)).toHaveText(`1 / ${steps.length}`);
    return seeded;
}

const counter = (page: Page) => page.getByText(/^\d+ \/ \d+$/);
const picture = (page: Page) => page.getByRole('img', { name: /^Picture of step/ });

function pixelsOf(png: Buffer) {
    const { width, height, data } = PNG.sync.read(png);
    return { width, height, rgba: data };
}

/** The part of the screen that the step's picture fills. */
async function shown(page: Page) {
    const room = await picture(page).boundingBox();
    const width = (room.height * SIZE.width) / SIZE.height;
    const clip = { ...room, x: room.x + (room.width - width) / 2, width };
    return pixelsOf(await page.screenshot({ clip }));
}

test('Acceptance 6: Player navigation', async ({ page }) => {
    const withTips = { annotations: [tip(0, 'First', 0.2), tip(1, 'Second', 0.6)] };
    await play(page, [withTips, { caption: 'Fill in the amount' }, {}, {}]);
    await expect(button(page, 'Previous')).toBeDisabled();
    for (let taps = 0; taps < 3; taps++) await button(page, 'Next').tap();
    await expect(counter(page)).toHaveText('4 / 4');
    await expect(button(page, 'Next')).toBeHidden();
    await button(page, 'Finish').tap();
    await expect(page.getByRole('heading', { name: 'Library' })).toBeVisible();
});

test('a swipe turns the step, also past missing media, and a reload stays on it', async ({
    page,
}) => {
    const { guideId } = await play(page, [
        {},
        { picture: { imageUri: 'gone.png' } },
        { caption: 'Last' },
    ]);
    const [right, left] = [await spotIn(picture(page), 0.8), await spotIn(picture(page), 0.2)];
    await touchDrag(page, right, left);
    await expect(page.getByText('Media unavailable')).toBeVisible();
    await touchDrag(page, right, left);
    await expect(page.getByText('Last')).toBeVisible();
    await page.reload();
    await expect(counter(page)).toHaveText('3 / 3');
    await picture(page).waitFor();
    await touchDrag(page, left, right);
    await expect(counter(page)).toHaveText('2 / 3');

    await appCall(page, 'deleteGuide', guideId);
    await expect(page.getByText('This guide is no longer here')).toBeVisible();
});

test('tooltips appear one by one in the order of their making, or all at once', async ({
    page,
}) => {
    await play(page, [
        { annotations: [tip(2, 'Third', 0.8), tip(0, 'First', 0.1), tip(1, 'Second', 0.45)] },
        {},
    ]);
    const bubbles = async () => {
        const pixels = await shown(page);
        return [0.1, 0.45, 0.8].map((y) => `${colorAt(pixels, 0.5, y + 0.07)}` === `${RED}`);
    };
    await expect.poll(bubbles).toEqual([true, false, false]);
    await picture(page).tap();
    await expect(page.getByRole('listitem', { name: 'Tip 2: Second' })).toBeVisible();
    await expect.poll(bubbles).toEqual([true, true, false]);
    await button(page, 'Next tip').tap();
    await expect.poll(bubbles).toEqual([true, true, true]);

    await button(page, 'Next').tap();
    await button(page, 'Previous').tap();
    await expect.poll(bubbles).toEqual([true, false, false]);
    await page.evaluate(() =>
        window.appExport('usePreferences').setState({ showAllTooltips: true }),
    );
    await expect(page.getByRole('listitem')).toHaveCount(3);
    await expect.poll(bubbles).toEqual([true, true, true]);
});

test('a clip plays its window by itself, covered and muted, and stops on leaving', async ({
    page,
}) => {
    const videoUri = await storeMedia(page, readFileSync(numberedVideo()), 'mp4');
    const clip = { videoUri, trimStartMs: 1000, trimEndMs: 2000, muted: true };
    await play(page, [{ clip, annotations: [COVER] }, { clip: { ...clip, videoUri: 'gone.mp4' } }]);
    const video = page.locator('video');
    await expect(button(page, 'Replay')).toBeVisible();
    expect(
        await video.evaluate((element: HTMLVideoElement) => [
            element.muted,
            Math.round(element.played.start(0)),
        ]),
    ).toEqual([true, 1]);
    await expect.poll(async () => frameNumbers(await video.screenshot())).toEqual([59]);
    expect(colorAt(pixelsOf(await video.screenshot()), 0.3, 0.65)).toEqual(RED);

    await button(page, 'Replay').tap();
    await button(page, 'Next').tap();
    await expect(page.getByText('Media unavailable')).toBeVisible();
    await expect(video).toHaveCount(0);
});

test.describe('on a desktop', () => {
    // The picture has exactly its own size here.
    test.use({ ...DESKTOP, viewport: { width: 1280, height: 868 } });

    test('keys turn steps, which look as they are exported, in any script', async ({ page }) => {
        const fonts: string[] = [];
        page.on('request', (request) =>
            fonts.push(...(request.url().match(/noto-[a-z-]+(?=\/)/) ?? [])),
        );
        const text = {
            ...COMMON,
            id: 'text',
            order: 1,
            kind: 'text',
            x: 0.1,
            y: 0.4,
            w: 0.8,
            h: 0.1,
            textSize: 28,
            plate: true,
        };
        const lens = {
            ...COMMON,
            id: 'lens',
            order: 2,
            kind: 'magnifier',
            x: 0.3,
            y: 0.62,
            w: 0.5,
            h: 0.2,
        };
        const annotations = [
            tip(0, 'اضغط Submit 25', 0.1),
            { ...text, text: '提交费用 ₪ 👩🏽‍💻' },
            COVER,
            lens,
        ];
        const { steps } = await play(page, [
            { annotations: [tip(0, 'Größe → Ελληνικά', 0.1)] },
            {},
            { annotations },
        ]);
        await picture(page).waitFor();
        expect(fonts).toEqual([]);

        for (const key of ['ArrowRight', 'ArrowLeft', 'ArrowRight', 'ArrowRight', 'ArrowRight'])
            await page.keyboard.press(key);
        await expect(counter(page)).toHaveText('3 / 3');
        const painted = await page.evaluate(async (id) => {
            const step = await window.appExport('getMarkedStep')(id);
            return (await window.appExport('paintStep')(step, { format: 'png' })).bytes.toBase64();
        }, steps[2].id);
        const exported = pixelsOf(Buffer.from(painted, 'base64'));
        await expect
            .poll(async () => differingShare(await shown(page), exported, 48))
            .toBeLessThan(0.005);
        expect(fonts.sort()).toEqual(['noto-color-emoji', 'noto-sans-arabic', 'noto-sans-sc']);
    });
});
