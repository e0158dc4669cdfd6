import { numberedVideo } from '../tests/support/numberedVideo';
import { appCall, button, expect, openRoute, test } from './support/app';
import { importedTake, numberedSteps, slider, tapTimeline } from './support/takes';

async function fromStepMenu(page, step: number, ...choices: string[]) {
    await button(page, `More for step ${step}`).click();
    for (const choice of choices) await button(page, choice).click();
}

test('the step menu replaces a picture and a clip, takes a frame, and plays from a step', async ({
    page,
}) => {
    const take = await importedTake(page, numberedVideo());
    const cutting = await appCall(page, 'getTakeCutting', take.id, 'image');
    await appCall(page, 'addPicks', cutting, {
        frames: [{ timeMs: 0, tapArea: null }],
        clips: [{ id: 0, startMs: 1000, endMs: 4000, caption: '', muted: false }],
    });
    const expectSteps = (steps) =>
        expect.poll(() => numberedSteps(page, take.guideId)).toEqual(steps);
    await openRoute(page, `/guide/${take.guideId}`);

    await fromStepMenu(page, 1, 'Replace picture', 'Another frame of its recording');
    await button(page, 'Next frame').click();
    await button(page, 'Use this frame').click();
    await expect(page).toHaveURL(/annotate$/);
    await expectSteps(['image 0', 'video 30']);
    await button(page, 'Save').click();
    await expectSteps(['image 1', 'video 30']);

    await fromStepMenu(page, 2, 'Replace clip', 'Another part of its recording');
    await expect(slider(page, 'Position')).toBeVisible();
    await tapTimeline(page, 0.5);
    await button(page, 'Start here').click();
    await button(page, 'Save').click();
    await expectSteps(['image 1', 'video 60']);

    await fromStepMenu(page, 2, 'Make an image step from a frame');
    await button(page, 'Mark frame').click();
    await button(page, 'Add 1 step').click();
    await expect(page).toHaveURL(/annotate$/);
    await expectSteps(['image 1', 'video 60', 'image 60']);
    await button(page, 'Close').click();

    await fromStepMenu(page, 3, 'Play from here');
    await expect(page.getByText('3 / 3')).toBeVisible();
    await expect(button(page, 'Finish')).toBeVisible();
});
