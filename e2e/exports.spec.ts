import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { areaOf, deckSlides, pdfPages, pdfPixels } from '../tests/support/exportedFiles';
import { frameNumbers, generatedFile, numberedVideo, toneAt } from '../tests/support/numberedVideo';
import { decodedFrames, plainPicture, probe } from '../tests/support/rendering';
import { button, expect, subscribe, test } from './support/app';
import { downloadAfter, exportAs, openExportOf, startExport } from './support/exporting';

const AWKWARD = `<b>"A" & 'B'</b> %{n} \\ :`;
const upright = (color = '0x2060C0') => ({ file: plainPicture(color), size: [180, 400] });
const wide = (color = '0x2060C0') => ({ file: plainPicture(color, '400x180'), size: [400, 180] });
const cover = {
    id: 'cover',
    kind: 'redact',
    x: 0,
    y: 0.5,
    w: 1,
    h: 0.5,
    color: '#12A150',
    strokeWidth: 4,
    order: 0,
};
const range = (from, count) => Array.from({ length: count }, (_, index) => from + index);

test('Acceptance 8: Free PDF export', async ({ page }) => {
    const captions = ['Open Expenses', AWKWARD, 'اضغط Submit 25', '提交费用', '₪ 👩🏽‍💻'];
    await openExportOf(page, 'Submit expenses', [
        { ...upright(), caption: captions[0], annotations: [cover] },
        { ...wide(), caption: `${AWKWARD}\u0007` },
        { ...upright(), caption: captions[2], video: numberedVideo(), trim: [0, 1000] },
        ...captions.slice(3).map((caption) => ({ ...upright(), caption })),
    ]);
    const { name, path } = await exportAs(page, 'PDF');

    expect(name).toBe('Submit expenses.pdf');
    const pages = pdfPages(path);
    expect(pages).toHaveLength(5);
    for (const [index, caption] of captions.entries()) {
        for (const words of [`Step ${index + 1} of 5`, ...caption.split(' ')])
            expect(pages[index]).toContain(words);
    }
    expect(pages.map((text) => text.includes('video'))).toEqual([false, false, true, false, false]);
    const [shown, covered] = ['#2060C0', '#12A150'].map((color) =>
        areaOf(pdfPixels(path, 1), color),
    );
    expect(shown.width / (shown.height + covered.height)).toBeCloseTo(180 / 400, 1);
    const landscape = areaOf(pdfPixels(path, 2), '#2060C0');
    expect(landscape.width / landscape.height).toBeCloseTo(400 / 180, 1);
    // Four Chinese characters are drawn, each a square of the type size.
    expect(areaOf(pdfPixels(path, 4), '#111827').width / 26).toBeCloseTo(4, 0);

    await page.reload();
    const again = await downloadAfter(page, () => button(page, 'Download PDF').click());
    expect(readFileSync(again.path).equals(readFileSync(path))).toBe(true);
});

test('Acceptance 9: Offline GIF export', async ({ page, context }) => {
    await subscribe(page);
    await openExportOf(page, 'Offline', [
        upright('red'),
        { ...upright(), video: numberedVideo(), trim: [0, 1000] },
        { ...wide('blue'), caption: 'Then turn the phone' },
        upright('red'),
    ]);
    await page.getByRole('radio', { name: 'GIF' }).click();
    await expect(page.getByText('1 video step is left out.')).toBeVisible();
    await button(page, 'Fewer seconds').click();
    await context.setOffline(true);
    await button(page, 'Export GIF').click();
    await expect(page.getByRole('listitem')).toContainText('Queued');
    await expect(page.getByRole('listitem')).toContainText('Will export when online');

    const { name, path } = await downloadAfter(page, () => context.setOffline(false));
    expect(name).toBe('Offline.gif');
    const { format, streams } = probe(path);
    expect(Number(format.duration)).toBe(6);
    const [first, second] = decodedFrames(path);
    const middle = streams[0].width / 2;
    const hue = (frame, y) => frame.at(middle, y).map((level) => Math.round(level / 255));
    expect([hue(first, 10), hue(second, 10), hue(second, 480)]).toEqual([
        [1, 0, 0],
        [0, 0, 0],
        [0, 0, 1],
    ]);
    const foot = (frame) => frame.rgb.subarray(-middle * 6 * 40).some((level) => level > 200);
    expect([foot(first), foot(second)]).toEqual([false, true]);
});

test('a queued job outlasts a reload, and another can be cancelled', async ({ page }) => {
    await subscribe(page);
    await page.route('**/health', (route) => route.abort());
    await openExportOf(page, 'Later', [upright()]);
    await startExport(page, 'Video');
    await expect(page.getByText('Will export when online')).toHaveCount(1);
    await startExport(page, 'GIF');
    await expect(page.getByText('Will export when online')).toHaveCount(2);
    await page.reload();
    await button(page, 'Cancel Video export').click();
    await expect(page.getByText('Will export when online')).toHaveCount(1);
    expect((await downloadAfter(page, () => page.unrouteAll())).name).toBe('Later.gif');
});

test('PPT opens the Paywall, and is exported after the purchase', async ({ page }) => {
    await openExportOf(page, AWKWARD, [{ ...upright(), caption: AWKWARD }, wide()]);
    await startExport(page, 'PPT');
    await button(page, 'Buy').click();
    const { path } = await downloadAfter(page, () => button(page, 'Subscribe').click());
    const slides = await deckSlides(readFileSync(path));
    expect(slides.map(({ texts }) => texts)).toEqual([
        ['Step 1 of 2', AWKWARD, AWKWARD],
        ['Step 2 of 2', AWKWARD],
    ]);
});

test('says why a guide cannot be exported', async ({ page }) => {
    await openExportOf(page, 'Empty', []);
    await expect(page.getByText('A guide with 0 steps cannot be exported.')).toBeVisible();
    await expect(button(page, 'Export PDF')).toBeDisabled();
    await openExportOf(page, 'Clips', [{ ...upright(), video: numberedVideo(), trim: [0, 1000] }]);
    await expect(
        page.getByText('A GIF uses only image steps, and this guide has none.'),
    ).toBeVisible();
    await expect(page.getByRole('radio', { name: 'GIF' })).toBeDisabled();
});

test('a video is exact to a frame, and no upload holds anything outside a trim window', async ({
    page,
}) => {
    await subscribe(page);
    const oneKeyFrame = numberedVideo({ keyFrameEvery: 99 });
    const stillFromOneSecond = generatedFile(
        'mp4',
        '-i',
        numberedVideo(),
        '-vf',
        'select=not(between(n\\,30\\,104))',
        '-vsync',
        'vfr',
    );
    const poster = { file: plainPicture('white', '360x800'), size: [360, 800] };
    await openExportOf(page, 'Clips', [
        { ...poster, video: oneKeyFrame, trim: [1500, 3000], annotations: [cover] },
        { ...poster, video: stillFromOneSecond, trim: [2000, 3000], muted: true },
    ]);

    const uploads = [];
    await page.route('**/exports', async (route) => {
        const stored = readdirSync(process.env.APP_DATA_DIR, { recursive: true });
        const fileOf = ({ media }) =>
            join(
                process.env.APP_DATA_DIR,
                stored.find((path) => path.includes(media)),
            );
        for (const { video, sound } of route.request().postDataJSON().guide.steps) {
            uploads.push({
                frames: frameNumbers(fileOf(video), ['-ignore_editlist', '1']),
                tracks: probe(fileOf(video)).streams.length,
                soundFits:
                    sound &&
                    probe(fileOf(sound), '-ignore_editlist', '1').streams[0].duration <= 1.5,
            });
        }
        await route.continue();
    });
    const { path } = await exportAs(page, 'Video');

    expect(uploads).toEqual([
        { frames: range(45, 45), tracks: 1, soundFits: true },
        { frames: [29], tracks: 1, soundFits: null },
    ]);
    expect(probe(path).streams.map(({ codec_name }) => codec_name)).toEqual(['h264', 'aac']);
    expect(frameNumbers(path)).toEqual([...range(45, 45), ...Array(30).fill(29)]);
    expect([0.23, 0.52, 1.8].map((seconds) => toneAt(path, seconds))).toEqual([400, 500, 0]);
    const isCovered = decodedFrames(path).map(({ at }) => at(200, 800)[1] > 120);
    expect(isCovered).toEqual([...Array(45).fill(true), ...Array(30).fill(false)]);
});
