import { execFileSync } from 'node:child_process';
import { appCall, button, expect, openRoute, readMedia, test } from './support/app';
import { openOtherTab, realCapture, startRecording, stopRecording } from './support/capture';

test.use(realCapture());

const SCREENS = 10;
const SHADE_STEP = 20;
const rowTappedOn = (screen: number) => (screen * 3) % 7;

// The grey of the header says which screen is shown.
const APP = `<style>
    body { margin: 0; font: 16px sans-serif; background: #fff }
    h1 { margin: 0; height: 16vh; line-height: 20vh; padding-left: 16px; color: #fff }
    button { display: block; width: 100%; height: 9vh; padding: 0 16px; text-align: left;
        font: inherit; background: #fff; border: 0; border-bottom: 1px solid #bbb; outline: 0 }
    button:active { background: #d4d4d4 }
</style><main></main><script>
    const WORDS = ['Claims', 'Receipts to file', 'Mileage', 'Approvers and limits', 'Cards', 'Trips abroad', 'Budget'];
    function show(screen) {
        const shade = screen * ${SHADE_STEP};
        const rows = WORDS.map((word, row) => WORDS[(row + screen * screen) % 7] + ' ' + WORDS[(row * screen) % 7]);
        document.querySelector('main').innerHTML =
            '<h1 style="background: rgb(' + [shade, shade, shade] + ')">Step ' + screen + '</h1>' +
            rows.map((row) => '<button onclick="show(' + (screen + 1) + ')">' + row + '</button>').join('');
    }
    show(0);
</script>`;

function screenIn(picture: Buffer) {
    const corner = ['-vf', 'crop=8:8:iw*0.9:ih*0.1', '-pix_fmt', 'gray', '-f', 'rawvideo', '-'];
    const [shade] = execFileSync('ffmpeg', ['-v', 'error', '-i', '-', ...corner], {
        input: picture,
    });
    return Math.round(shade / SHADE_STEP);
}

test('a ten-screen flow recorded in another tab becomes those ten steps', async ({ page }) => {
    test.slow();
    const tab = await openOtherTab(page, APP);
    const category = await appCall(page, 'createCategory', 'Onboarding');
    const guide = await appCall(page, 'createGuide', category.id, 'Submit expenses');
    await openRoute(page, `/guide/${guide.id}/record?kind=image`);
    await startRecording(page);
    for (let screen = 0; screen < SCREENS; screen++) {
        // Resting on a screen is what is being recorded.
        await tab.waitForTimeout(1500);
        if (screen === SCREENS - 1) break;
        await tab.getByRole('button').nth(rowTappedOn(screen)).click({ delay: 220 });
    }
    await stopRecording(page);

    await button(page, 'Use 10 suggestions').click();
    await button(page, 'Add 10 steps').click();
    const listSteps = () => appCall(page, 'listMarkedSteps', guide.id);
    await expect.poll(listSteps, { timeout: 60_000 }).toHaveLength(SCREENS);

    const steps = await listSteps();
    const pictures = await Promise.all(steps.map(({ imageUri }) => readMedia(page, imageUri)));
    expect(pictures.map(screenIn)).toEqual([...Array(SCREENS).keys()]);

    // A busy machine can drop a pressed frame, so a highlight may be missing but never wrong.
    const highlights = steps.flatMap(({ annotations }, screen) =>
        annotations.map(({ y, h }) => ({ screen, row: Math.floor((y + h / 2 - 0.16) / 0.09) })),
    );
    expect(highlights.length).toBeGreaterThan(0);
    for (const { screen, row } of highlights) expect(row).toBe(rowTappedOn(screen));
});
