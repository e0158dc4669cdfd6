import type { Locator, Page } from '@playwright/test';
import { writeFileSync } from 'node:fs';
import { PNG } from 'pngjs';
import { areaOf, pdfPages, pdfPixels } from '../tests/support/exportedFiles';
import { button, expect, field, signUp, visitorTest as test } from './support/app';
import {
    MICROPHONE_HZ,
    realCapture,
    startRecording,
    stopRecording,
    strongestTone,
    untilRecorded,
} from './support/capture';
import { openExpensesApp, PLACES, screenIn, showScreen, type Screen } from './support/expensesApp';
import { exportAs } from './support/exporting';
import { addTooltip, chooseTool, dragOn, picture, radio, tapOn } from './support/markup';
import { slider, tapTimeline } from './support/takes';

test.use(realCapture());

const [RED, ORANGE, BLUE] = ['#E5222E', '#FF8A00', '#0A66E8'];
const STEPS = [
    { screen: 'list', inks: [RED], caption: 'Start a new expense' },
    { screen: 'form', inks: [ORANGE], caption: 'Fill in the details and attach the receipt' },
    { screen: 'review', inks: [BLUE], caption: 'Check the approver, then submit' },
    { screen: 'sent', inks: [], caption: 'Note the reference for your records' },
];
const TIPS = ['Your total so far', 'Tap here to add an expense'];

const pixelsOf = async (locator: Locator) => PNG.sync.read(await locator.screenshot());

/** Which screen a picture shows, and which markup colours are on it. */
const lookOf = (pixels: PNG) => ({
    screen: screenIn(pixels),
    inks: [RED, ORANGE, BLUE].filter((ink) => areaOf(pixels, ink)),
});
const LOOKS = STEPS.map(({ screen, inks }) => ({ screen, inks }));

/** Records the screens in turn, and gives the second in the middle of each. */
async function record(page: Page, tab: Page, kind: 'Image' | 'Video', screens: Screen[]) {
    await button(page, 'Add step').click();
    await button(page, `${kind} step from recording`).click();
    await page.getByRole('switch', { name: 'Microphone' }).check();
    await showScreen(tab, screens[0]);
    await startRecording(page);
    const middles = [];
    for (const screen of screens) {
        await showScreen(tab, screen);
        // Counted from the timer, so a slow machine lengthens the take and loses no screen.
        const from = await untilRecorded(page, 0);
        const to = await untilRecorded(page, from + 5);
        middles.push((from + 1 + to) / 2);
    }
    await stopRecording(page);
    return middles;
}

const valueOf = async (page: Page, name: string, attribute = 'aria-valuenow') =>
    Number(await slider(page, name).getAttribute(attribute));

async function goTo(page: Page, second: number, screen: string) {
    await expect(button(page, 'Mark frame')).toBeEnabled();
    await tapTimeline(page, (second * 1000) / (await valueOf(page, 'Position', 'aria-valuemax')));
    const preview = page.getByRole('img', { name: 'Preview' });
    await expect.poll(async () => screenIn(await pixelsOf(preview))).toBe(screen);
}

async function chooseInk(page: Page, tool: string, color: string) {
    await chooseTool(page, tool);
    await button(page, 'Colour').click();
    await radio(page, color).click();
}

async function create(page: Page, what: string, label: string, text: string) {
    await button(page, `New ${what}`).click();
    await field(page, label).fill(text);
    await button(page, 'Create').click();
}

test('a new user records, marks up, plays and exports a guide', async ({ page }, info) => {
    test.setTimeout(360_000);
    const tab = await openExpensesApp(page);
    let trim: number[];

    await test.step('sign up and start a guide', async () => {
        await signUp(page);
        await create(page, 'category', 'Name', 'Onboarding');
        await create(page, 'guide', 'Title', 'Submit expenses');
    });

    await test.step('make three image steps', async () => {
        const middles = await record(page, tab, 'Image', ['list', 'form', 'review']);
        for (const [index, second] of middles.entries()) {
            await goTo(page, second, STEPS[index].screen);
            await button(page, 'Mark frame').click();
        }
        await button(page, 'Add 3 steps').click();
    });

    await test.step('add two tooltips, a shape and text', async () => {
        await addTooltip(page, PLACES.heading, TIPS[0]);
        await addTooltip(page, PLACES.action, TIPS[1], 'Top');
        await field(page, 'Caption').fill(STEPS[0].caption);
        await button(page, 'Save and next').click();

        await expect(button(page, 'Step 2 of 3')).toBeVisible();
        await chooseInk(page, 'Rectangle', 'Orange');
        await dragOn(page, PLACES.rows);
        await field(page, 'Caption').fill(STEPS[1].caption);
        await button(page, 'Save and next').click();

        await expect(button(page, 'Step 3 of 3')).toBeVisible();
        await chooseInk(page, 'Text', 'Blue');
        await tapOn(page, 0.1, 0.7);
        await field(page, 'Text').fill('Paid within a week');
        await button(page, 'Done').click();
        await field(page, 'Caption').fill(STEPS[2].caption);
        await button(page, 'Save').click();
    });

    await test.step('make a trimmed video step', async () => {
        const [, middle] = await record(page, tab, 'Video', ['review', 'sent']);
        await goTo(page, middle - 0.5, 'sent');
        await button(page, 'Start here').click();
        await expect.poll(() => valueOf(page, 'Trim start')).toBeGreaterThan(4000);
        await field(page, 'Caption').fill(STEPS[3].caption);
        trim = [await valueOf(page, 'Trim start'), await valueOf(page, 'Trim end')];
        await button(page, 'Save').click();
        await expect(page.getByRole('heading', { name: '4 steps' })).toBeVisible();
        await tab.close();
    });

    await test.step('reload and find it all', async () => {
        await page.reload();
        for (const [index, { caption }] of STEPS.entries())
            await expect(field(page, `Caption of step ${index + 1}`)).toHaveValue(caption);
        await button(page, 'Edit step 1').click();
        await expect(picture(page)).toHaveAccessibleName('Picture with 2 objects');
        await button(page, 'Close').click();
        await button(page, 'Edit step 4').click();
        expect([await valueOf(page, 'Trim start'), await valueOf(page, 'Trim end')]).toEqual(trim);
        await button(page, 'Close').click();
    });

    await test.step('play it', async () => {
        await expect(button(page, 'Add step')).toBeVisible();
        await button(page, 'Play').click();
        await expect(page.getByRole('listitem', { name: `Tip 1: ${TIPS[0]}` })).toBeAttached();
        await button(page, 'Next tip').click();
        await expect(page.getByRole('listitem', { name: `Tip 2: ${TIPS[1]}` })).toBeAttached();
        for (const [index, look] of LOOKS.slice(0, 3).entries()) {
            const shown = page.getByRole('img', { name: `Picture of step ${index + 1}` });
            await expect.poll(async () => lookOf(await pixelsOf(shown))).toEqual(look);
            await button(page, 'Next').click();
        }

        const video = page.locator('video');
        const playedFromMs = () =>
            video.evaluate(({ played }) => played.length && played.start(0) * 1000);
        await expect.poll(playedFromMs).toBeGreaterThan(trim[0] - 100);
        expect(screenIn(await pixelsOf(video))).toBe('sent');
        await expect(video).toHaveJSProperty('muted', false);
        const played = await video.evaluate(async ({ currentSrc }) =>
            new Uint8Array(await (await fetch(currentSrc)).arrayBuffer()).toBase64(),
        );
        writeFileSync(info.outputPath('clip'), played, 'base64');
        expect(strongestTone(info.outputPath('clip'))).toBe(MICROPHONE_HZ);
        await button(page, 'Finish').click();
    });

    await test.step('export a PDF', async () => {
        await button(page, 'Export').click();
        const { name, path } = await exportAs(page, 'PDF');
        expect(name).toBe('Submit expenses.pdf');
        const pages = pdfPages(path);
        expect(pages).toEqual(STEPS.map(({ caption }) => expect.stringContaining(caption)));
        expect(pages.map((_, index) => lookOf(pdfPixels(path, index + 1)))).toEqual(LOOKS);
    });
});
