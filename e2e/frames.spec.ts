import { writeFileSync } from 'node:fs';
import { frameNumbers, numberedVideo, toneAt } from '../tests/support/numberedVideo';
import {
    narratedScreensVideo,
    reorderedVideo,
    stillStretchVideo,
} from '../tests/support/videoForms';
import { appCall, button, expect, field, openRoute, readMedia, test } from './support/app';
import { SMALL_PHONE } from './support/browser';
import { importedTake, numberedSteps, slider, tapTimeline } from './support/takes';
import { fingers, spotIn, touchDrag } from './support/touch';

test.use(SMALL_PHONE);

const clip = (startMs, endMs) => ({ id: 0, startMs, endMs, caption: '', muted: false });

async function addSteps(page, take, timesMs, clips = []) {
    const cutting = await appCall(page, 'getTakeCutting', take.id, 'image');
    const frames = timesMs.map((timeMs) => ({ timeMs, tapArea: null }));
    return appCall(page, 'addPicks', cutting, { frames, clips });
}

/** Reads the number off the screen itself. */
function expectPreview(page, number: number) {
    const shown = async () =>
        frameNumbers(await page.getByRole('img', { name: 'Preview' }).screenshot())[0];
    return expect.poll(shown).toBe(number);
}

// Chromium takes a touch just after a flick for stopping it, so tests follow a drag with a click.
async function dragHandle(page, name: string, from: number, to: number) {
    const handle = slider(page, name);
    await expect(handle).toBeVisible();
    await touchDrag(page, await spotIn(handle, from), await spotIn(handle, to));
}

test('the frames saved are the frames shown, in a variable-rate file with one key frame', async ({
    page,
}) => {
    const take = await importedTake(page, stillStretchVideo());
    await openRoute(page, `/take/${take.id}/frames`);
    await expectPreview(page, 0);

    const strip = slider(page, 'Position');
    const hand = await fingers(page);
    await hand.down(await spotIn(strip, 0.1));
    await hand.moveTo([await spotIn(strip, 0.88)]);
    await expectPreview(page, 105);
    await hand.moveTo([await spotIn(strip, 0.7)]);
    await hand.up();
    await expectPreview(page, 29);
    await button(page, 'Mark frame').click();

    await button(page, 'Next frame').tap();
    await expectPreview(page, 90);
    await button(page, 'Mark frame').tap();
    await button(page, 'Move mark later').tap();
    await expectPreview(page, 91);

    await tapTimeline(page, 0.13);
    await button(page, 'Previous frame').tap();
    await expectPreview(page, 14);
    await button(page, 'Mark frame').tap();
    await strip.press('ArrowLeft');
    await button(page, 'Mark frame').tap();
    await expect(button(page, 'Add 4 steps')).toBeVisible();
    const kept = async () => (await appCall(page, 'getTakeCutting', take.id, 'image')).keptPicks;
    await expect.poll(async () => (await kept()).frames.length).toBe(4);

    await page.reload();
    await button(page, /^Step 1, frame/).tap();
    await expectPreview(page, 13);
    await page.setViewportSize({ width: 640, height: 360 });
    await expect.poll(async () => (await strip.boundingBox())?.x).toBeGreaterThan(320);
    await expectPreview(page, 13);
    await button(page, 'Remove step 1').tap();
    await button(page, 'Add 3 steps').tap();

    await expect(page).toHaveURL(/annotate$/);
    expect(await numberedSteps(page, take.guideId)).toEqual(['image 14', 'image 29', 'image 91']);
    const [first] = await appCall(page, 'listSteps', take.guideId);
    expect(first).toMatchObject({ width: 360, height: 800 });
    expect(page.url()).toContain(first.id);
});

test('Acceptance 5: Trim validation', async ({ page }) => {
    const take = await importedTake(page, numberedVideo({ seconds: 30, width: 144, height: 320 }));
    const [step] = await addSteps(page, take, [], [clip(0, 30_000)]);
    await openRoute(page, `/step/${step.id}/trim`);

    await dragHandle(page, 'Trim start', 0, 5 / 30);
    await dragHandle(page, 'Trim end', 1, 5.5 / 30);
    await expect(slider(page, 'Trim start')).toHaveAttribute('aria-valuenow', '5000');
    await expect(slider(page, 'Trim end')).toHaveAttribute('aria-valuenow', '5500');
    await expect(page.getByText('Minimum 1 second')).toBeVisible();
    await expect(button(page, 'Save')).toBeDisabled();
    expect(await appCall(page, 'listSteps', take.guideId)).toMatchObject([{ trimEndMs: 30_000 }]);

    await button(page, 'Zoom in').click();
    await dragHandle(page, 'Trim end', 0.5, 0.7);
    await expect(page.getByText('Length 0:01.50')).toBeVisible();
    await button(page, 'Save').click();
    await expect(page).not.toHaveURL(/trim/);
    expect(await appCall(page, 'listSteps', take.guideId)).toMatchObject([
        { trimStartMs: 5000, trimEndMs: 6500, videoUri: take.localUri },
    ]);
});

test('one take gives clips and a frame in time order, each with its own picture and tone', async ({
    page,
}, info) => {
    const take = await importedTake(page, reorderedVideo());
    await openRoute(page, `/take/${take.id}/trim`);
    await expect(page.getByRole('img', { name: 'Sound waveform' })).toBeVisible();

    await tapTimeline(page, 0.25);
    await button(page, 'Start here').tap();
    await button(page, 'Start one frame later').tap();
    await expectPreview(page, 31);
    await field(page, 'Caption').fill('Open the form');
    await tapTimeline(page, 0.5);
    await button(page, 'Mark frame').tap();
    await tapTimeline(page, 0.75);
    await button(page, 'Split here').tap();
    await expect(field(page, 'Caption')).toHaveValue('');
    await page.getByRole('switch', { name: 'Mute audio' }).tap();

    await button(page, /^Step 1, clip/).tap();
    await tapTimeline(page, 0.7);
    const looped = page.locator('video').evaluate(
        (video) =>
            new Promise((resolve) => {
                const backAtStart = () =>
                    video.currentTime < 2 && resolve([video.currentTime, video.muted]);
                video.addEventListener('seeking', backAtStart);
            }),
    );
    await button(page, 'Play').tap();
    expect(await looped).toEqual([expect.closeTo(1.034, 2), false]);
    await button(page, 'Save').tap();

    await expect(page).not.toHaveURL(/trim/);
    expect(await numberedSteps(page, take.guideId)).toEqual(['video 31', 'image 60', 'video 90']);
    const [first, , second] = await appCall(page, 'listSteps', take.guideId);
    expect(first).toMatchObject({ trimEndMs: 3000, caption: 'Open the form', muted: false });
    expect(second).toMatchObject({ trimEndMs: 4000, caption: '', muted: true });
    const stored = info.outputPath('stored.mp4');
    writeFileSync(stored, await readMedia(page, first.videoUri));
    expect([first, second].map(({ trimStartMs }) => toneAt(stored, trimStartMs / 1000))).toEqual([
        400, 600,
    ]);
});

test('picks beyond the free plan’s room are kept across the Paywall', async ({ page }) => {
    const take = await importedTake(page, numberedVideo());
    await addSteps(page, take, Array(14).fill(0));
    await openRoute(page, `/take/${take.id}/frames?at=1`);
    await expect(page.getByText('Room for 1 more step on the free plan')).toBeVisible();
    for (const fraction of [0.5, 0.25]) {
        await tapTimeline(page, fraction);
        await button(page, 'Mark frame').tap();
    }
    await expect(page.getByText('Remove 1 or subscribe')).toBeVisible();

    await button(page, 'Add 2 steps').tap();
    await expect(button(page, 'Buy')).toBeVisible();
    await button(page, 'Close').tap();
    await button(page, 'Add 2 steps').tap();
    await button(page, 'Buy').tap();
    await button(page, 'Subscribe').tap();

    await expect(page).toHaveURL(/annotate$/);
    const steps = await numberedSteps(page, take.guideId);
    expect([steps.length, ...steps.slice(0, 4)]).toEqual([
        16,
        'image 0',
        'image 30',
        'image 60',
        'image 0',
    ]);
});

test('suggestions join the author’s own mark, and bring their tap area as a rectangle', async ({
    page,
}) => {
    const take = await importedTake(page, narratedScreensVideo());
    await openRoute(page, `/take/${take.id}/frames`);
    await tapTimeline(page, 0.5);
    await button(page, 'Mark frame').tap();
    await expect(page.getByText('Finding steps')).toBeHidden();
    await expect(page.getByTestId('suggestion')).toHaveCount(2);

    await button(page, 'Use 2 suggestions').tap();
    await expect(page.getByTestId('tap-highlight')).toBeVisible();
    const highlights = page.getByRole('switch', { name: 'Highlights' });
    await highlights.tap();
    await expect(page.getByTestId('tap-highlight')).toBeHidden();
    await highlights.tap();
    await button(page, 'Clear all').tap();
    await expect(button(page, 'Add 0 steps')).toBeDisabled();
    await button(page, 'Undo').tap();
    await button(page, 'Add 3 steps').tap();

    await expect(page).toHaveURL(/annotate$/);
    const steps = await appCall(page, 'listMarkedSteps', take.guideId);
    expect(steps.map(({ frameTimeMs }) => Math.floor(frameTimeMs / 3000))).toEqual([0, 1, 2]);
    expect(steps[1]).toMatchObject({ frameTimeMs: 4500, annotations: [] });
    expect(steps[0].annotations).toMatchObject([
        { kind: 'rect', x: expect.closeTo(0.25, 1), y: expect.closeTo(0.7, 1) },
    ]);
});

test('a narrated take is split into clips in the pauses nearest its changes of screen', async ({
    page,
}) => {
    const take = await importedTake(page, narratedScreensVideo());
    await openRoute(page, `/take/${take.id}/trim`);
    await button(page, 'Split into clips').tap();
    await expect(button(page, /^Step 3, clip/)).toBeVisible();
    await button(page, 'Save').tap();

    await expect(page).not.toHaveURL(/trim/);
    const steps = await appCall(page, 'listSteps', take.guideId);
    const cuts = [...steps.map(({ trimStartMs }) => trimStartMs), 9000];
    expect(cuts).toEqual([0, ...steps.map(({ trimEndMs }) => trimEndMs)]);
    expect(Math.abs(cuts[1] - 3700)).toBeLessThan(300);
    expect(Math.abs(cuts[2] - 5500)).toBeLessThan(300);
});

test('a covered step gets its new clip only once Annotate has saved it', async ({ page }) => {
    const take = await importedTake(page, numberedVideo());
    const [step] = await addSteps(page, take, [], [clip(0, 1000)]);
    const cover = { id: 'c', kind: 'redact', color: '#111111', strokeWidth: 4, order: 0 };
    const annotations = [{ ...cover, x: 0.1, y: 0.5, w: 0.5, h: 0.1 }];
    await appCall(page, 'saveMarkup', step.id, { annotations, crop: null, caption: '' });

    await openRoute(page, `/take/${take.id}/trim?replace=${step.id}`);
    await tapTimeline(page, 0.5);
    await button(page, 'Start here').tap();
    await field(page, 'Caption').fill('Pay');
    await button(page, 'Save').tap();
    await expect(page).toHaveURL(/annotate$/);
    await expect(slider(page, 'Position')).toBeHidden();
    expect(await numberedSteps(page, take.guideId)).toEqual(['video 0']);

    await button(page, 'Save').tap();
    await expect(page).not.toHaveURL(/annotate/);
    expect(await numberedSteps(page, take.guideId)).toEqual(['video 60']);
    expect(await appCall(page, 'getMarkedStep', step.id)).toMatchObject({
        trimStartMs: 2000,
        trimEndMs: 4000,
        caption: 'Pay',
        annotations,
    });
});

test('a take whose file is gone, or that is deleted, says so', async ({ page }) => {
    const take = await importedTake(page, numberedVideo());
    await page.evaluate((path) => window.appExport('files').remove(path), take.localUri);
    await openRoute(page, `/take/${take.id}/frames`);
    await expect(page.getByText('Media unavailable')).toBeVisible();
    await appCall(page, 'deleteRecording', take.id);
    await expect(page.getByText('This recording is no longer here')).toBeVisible();
});
