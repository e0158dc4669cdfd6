import { writeFileSync } from 'node:fs';
import { ffmpeg, numberedVideo } from '../tests/support/numberedVideo';
import { appCall, button, expect, openRoute, readMedia, test } from './support/app';
import {
    denyMicrophone,
    MICROPHONE_HZ,
    openOtherTab,
    paintTab,
    realCapture,
    setTabVisible,
    startRecording,
    stopRecording,
    strongestTone,
    untilRecorded,
} from './support/capture';
import { tapTimeline } from './support/takes';

test.use(realCapture());

async function openRecorder(page, choice: 'Image' | 'Video') {
    const category = await appCall(page, 'createCategory', 'Onboarding');
    const { id } = await appCall(page, 'createGuide', category.id, 'Submit expenses');
    await openRoute(page, `/guide/${id}`);
    await button(page, 'Add step').click();
    await button(page, `${choice} step from recording`).click();
    return id;
}

async function download(page, path) {
    const file = test.info().outputPath(path.split('/').pop());
    writeFileSync(file, await readMedia(page, path));
    return file;
}

/** The colour at a height of a picture, or of a video's last frame, from 0 to 1. */
function colorOf(file, y = 0.5) {
    const strip = `format=rgb24,crop=1:1:iw/2:ih*${y}`;
    const pixel = ffmpeg('-i', file, '-vf', strip, '-f', 'rawvideo', '-').subarray(-3);
    return ['red', 'lime', 'blue'].filter((_, channel) => pixel[channel] > 180).join() || 'black';
}

test('Acceptance 3: Image steps from a recording', async ({ page }) => {
    const tab = await openOtherTab(page);
    const guideId = await openRecorder(page, 'Image');
    await paintTab(tab, 'red');
    await startRecording(page);
    await untilRecorded(page, 7);
    await paintTab(tab, 'lime');
    await untilRecorded(page, 14);
    await paintTab(tab, 'blue');
    await untilRecorded(page, 20);
    await stopRecording(page);

    for (const fraction of [0.9, 0.15, 0.52]) {
        await expect(button(page, 'Mark frame')).toBeEnabled();
        await tapTimeline(page, fraction);
        await button(page, 'Mark frame').click();
    }
    await button(page, 'Add 3 steps').click();
    await expect(page).toHaveURL(/annotate/);

    const steps = await appCall(page, 'listSteps', guideId);
    const pictures = await Promise.all(steps.map(({ imageUri }) => download(page, imageUri)));
    expect(pictures.map((file) => colorOf(file))).toEqual(['red', 'lime', 'blue']);
    expect(steps.map(({ type }) => type)).toEqual(['image', 'image', 'image']);
});

test('Acceptance 10: Microphone denied', async ({ page }) => {
    await denyMicrophone(page);
    await openOtherTab(page);
    const guideId = await openRecorder(page, 'Video');
    await expect(page.getByText('Microphone access is denied')).toBeVisible();
    await startRecording(page);
    await untilRecorded(page, 3);
    await stopRecording(page);

    const mute = page.getByRole('switch', { name: 'Mute audio' });
    await expect(mute).toBeChecked();
    await expect(mute).toBeDisabled();
    await button(page, 'Save').click();
    await expect(page).toHaveURL(new RegExp(`/guide/${guideId}`));
    expect(await appCall(page, 'listSteps', guideId)).toMatchObject([{ muted: true }]);
    expect(await appCall(page, 'listRecordings', guideId)).toMatchObject([{ hasAudio: false }]);
});

test('a narrated take survives a resize of its tab, and stops on return', async ({ page }) => {
    const tab = await openOtherTab(page);
    const guideId = await openRecorder(page, 'Video');
    await button(page, 'Start recording').click();
    await button(page, 'Cancel').click();
    await startRecording(page);
    await expect(page.getByRole('meter')).toHaveAttribute('aria-valuenow', /[1-9]\d/);
    await setTabVisible(page, false);
    await untilRecorded(page, 2);
    await tab.setViewportSize({ width: 800, height: 500 });
    await paintTab(tab, 'blue');
    await untilRecorded(page, (await untilRecorded(page, 2)) + 3);
    await setTabVisible(page, true);
    await expect(page).toHaveURL(/take\/.*\/trim/);

    const [recording, ...others] = await appCall(page, 'listRecordings', guideId);
    const file = await download(page, recording.localUri);
    expect(others).toEqual([]);
    expect(strongestTone(file)).toBe(MICROPHONE_HZ);
    expect([colorOf(file, 0.1), colorOf(file), colorOf(file, 0.9)]).toEqual([
        'black',
        'blue',
        'black',
    ]);
});

test('a take cut off by a reload is offered as a recovered recording', async ({ page }) => {
    await openOtherTab(page);
    const guideId = await openRecorder(page, 'Video');
    await startRecording(page);
    await untilRecorded(page, 5);
    await page.reload();
    await expect(page.getByText('Recovered recording')).toBeVisible();
    await button(page, 'Open').click();
    await expect(page).toHaveURL(/take\/.*\/trim/);
    const [{ localUri }] = await appCall(page, 'listRecordings', guideId);
    expect(strongestTone(await download(page, localUri))).toBe(MICROPHONE_HZ);
});

test('refused capture is explained, and a video can be imported instead', async ({ page }) => {
    await page.evaluate(() => {
        navigator.mediaDevices.getDisplayMedia = () =>
            Promise.reject(new DOMException('Permission denied', 'NotAllowedError'));
    });
    const guideId = await openRecorder(page, 'Image');
    await button(page, 'Start recording').click();
    await expect(button(page, 'Try again')).toBeVisible();
    await expect(button(page, 'Open Settings')).toBeVisible();
    const choose = async (file) => {
        const chooser = page.waitForEvent('filechooser');
        await button(page, 'Import a video').click();
        await (await chooser).setFiles(file);
    };
    await choose(numberedVideo({ seconds: 0.5 }));
    await expect(page.getByRole('alert').getByText('Recording too short')).toBeVisible();
    await choose(numberedVideo());
    await expect(button(page, 'Mark frame')).toBeVisible();

    await openRoute(page, `/guide/${guideId}/recordings`);
    await button(page, /^More for \d/).click();
    await button(page, 'Delete').click();
    await page
        .getByRole('dialog', { name: 'Delete this recording?' })
        .getByRole('button', { name: 'Delete' })
        .click();
    await expect(page.getByText('No recordings yet')).toBeVisible();
});
