import { printer } from 'expo-print';
import { sharedFiles } from 'expo-sharing';
import { writeFileSync } from 'node:fs';
import { basename } from 'node:path';
import { NeedsSubscription } from '@/core/guide/limits';
import { files } from '@/lib/files';
import {
    listExports,
    queueExport,
    removeExport,
    retryExport,
    shareExport,
} from '@/services/exports';
import { standInUploads } from '@/services/exports/standInMedia';
import { mediaFolder } from '@/services/mediaPaths';
import { device } from '../fakes/native/device';
import { signInAs } from '../support/account';
import { areaOf, deckSlides, pdfPages, pdfPixels } from '../support/exportedFiles';
import { ffmpeg } from '../support/numberedVideo';
import { mark } from '../support/paintKit';
import { ended, guideWith, pictureOf, runQueue, until } from './support';

const AWKWARD = `<b>"A" & 'B'</b> %{n} \\ :`;
const queue = runQueue();

beforeEach(() => {
    signInAs('trainer', 'subscriber');
    queue.start();
});

async function exported(guide, format, options?) {
    const job = await ended(await queueExport(guide.id, format, options));
    expect(job.error).toBeNull();
    return job;
}

test('a free author gets a PDF with one page for each step in the share sheet', async () => {
    signInAs('trainer', 'free');
    printer.addsBlankPage = true;
    const picture = await pictureOf('0x2060C0');
    const clip = { videoUri: picture.imageUri, trimStartMs: 0, trimEndMs: 1000, muted: false };
    const { guide } = await guideWith(
        [
            {
                picture,
                caption: `${AWKWARD}\u0007`,
                annotations: [mark('redact', [0, 0.5, 1, 0.5], { color: '#12A150' })],
            },
            { picture: await pictureOf('0x2060C0', 800, 450), caption: 'Wide' },
            { picture, clip },
            ...Array(8).fill({ picture }),
        ],
        'Expenses: <i>how</i>',
    );
    await shareExport(await exported(guide, 'pdf'));

    const { path, mimeType } = sharedFiles.at(-1);
    expect([basename(path), mimeType]).toEqual(['Expenses i how i.pdf', 'application/pdf']);
    const pages = pdfPages(path);
    expect(pages.map((page) => /Step (\d+) of 11/.exec(page)[1])).toEqual(
        '1 2 3 4 5 6 7 8 9 10 11'.split(' '),
    );
    expect(pages[0]).toContain(AWKWARD);
    expect(pages[0]).toContain('Expenses: <i>how</i>');
    expect(pages.flatMap((page, index) => (page.includes('video') ? index + 1 : []))).toEqual([3]);
    const [shown, covered] = ['#2060C0', '#12A150'].map((color) =>
        areaOf(pdfPixels(path, 1), color),
    );
    expect(shown.width / (shown.height + covered.height)).toBeCloseTo(360 / 800, 1);
    expect(covered.top).toBeGreaterThan(shown.top);
    const wide = areaOf(pdfPixels(path, 2), '#2060C0');
    expect(wide.width / wide.height).toBeCloseTo(800 / 450, 1);
});

test('a deck is valid XML with each step’s own picture and its caption as text', async () => {
    const { guide } = await guideWith(
        [
            { picture: await pictureOf('red'), caption: `${AWKWARD}\u0007\nاضغط 提交 👩🏽‍💻` },
            { picture: await pictureOf('blue', 800, 450), caption: 'Wide' },
        ],
        AWKWARD,
    );
    const slides = await deckSlides(await files.read((await exported(guide, 'ppt')).fileUri));
    expect(slides.map(({ texts }) => texts)).toEqual([
        ['Step 1 of 2', AWKWARD, 'اضغط 提交 👩🏽‍💻', AWKWARD],
        ['Step 2 of 2', 'Wide', AWKWARD],
    ]);
    const colors = slides.map(({ picture }) => {
        const file = `${device.cache}/picture.jpg`;
        writeFileSync(file, picture);
        return [...ffmpeg('-i', file, '-s', '1x1', '-pix_fmt', 'rgb24', '-f', 'rawvideo', '-')].map(
            (level) => Math.round(level / 255),
        );
    });
    expect(colors).toEqual([
        [1, 0, 0],
        [0, 0, 1],
    ]);
});

test('without captions, tooltips that cannot fit as bubbles are still listed', async () => {
    const annotations = Array.from({ length: 30 }, (_, index) =>
        mark('tooltip', [0.1, index / 32, 0.3, 0.02], {
            text: `Tip ${index + 1} ${'and more words '.repeat(8)}`.trim(),
        }),
    );
    const { guide } = await guideWith([
        { picture: await pictureOf('white'), caption: 'Private', annotations },
    ]);
    const job = await exported(guide, 'ppt', { secondsPerSlide: 3, includeCaptions: false });
    const [{ texts }] = await deckSlides(await files.read(job.fileUri));
    expect(texts).toEqual(expect.arrayContaining(annotations.map(({ text }) => text)));
    expect(texts).not.toContain('Private');
});

test('refuses an empty guide, bad options and a format beyond the plan', async () => {
    const empty = await guideWith([]);
    await expect(queueExport(empty.guide.id, 'pdf')).rejects.toThrow(
        'A guide with 0 steps cannot be exported',
    );
    const { guide } = await guideWith([{ picture: await pictureOf('red') }]);
    await expect(queueExport(guide.id, 'gif', { secondsPerSlide: 11 })).rejects.toThrow(
        'from 1 to 10',
    );
    signInAs('trainer', 'free');
    for (const format of ['ppt', 'gif', 'video']) {
        await expect(queueExport(guide.id, format)).rejects.toThrow(NeedsSubscription);
    }
    expect(await listExports(guide.id)).toEqual([]);
});

test('missing media fails the job and names the step, and a retry can succeed', async () => {
    const lost = await pictureOf('blue');
    const { guide } = await guideWith([{ picture: await pictureOf('red') }, { picture: lost }]);
    const bytes = await files.read(lost.imageUri);
    await files.remove(lost.imageUri);
    const job = await ended(await queueExport(guide.id, 'ppt'));
    expect(job).toMatchObject({ status: 'failed', error: 'Step 2: Media unavailable' });
    await files.write(lost.imageUri, bytes);
    await retryExport(job.id);
    expect((await ended(job)).status).toBe('done');
});

test('a full disk fails the job and leaves no half of a file', async () => {
    const { guide } = await guideWith([{ picture: await pictureOf('red') }]);
    device.beforeWrite = (what) => {
        if (what.endsWith('.pptx')) throw new Error('ENOSPC');
    };
    expect((await ended(await queueExport(guide.id, 'ppt'))).error).toMatch('out of storage');
    await until(async () => (await files.list(mediaFolder())).length === 1);
});

test('deleting an export deletes its file', async () => {
    const { guide } = await guideWith([{ picture: await pictureOf('red') }]);
    const job = await exported(guide, 'ppt');
    await removeExport(job.id);
    await until(async () => (await files.size(job.fileUri)) === null);
    await expect(shareExport(job)).rejects.toThrow('no longer on the device');
});

test('with no API address, uploads stay in memory and the job says what is needed', async () => {
    const keep = jest.spyOn(standInUploads, 'set');
    const { guide } = await guideWith([{ picture: await pictureOf('red') }]);
    expect((await ended(await queueExport(guide.id, 'gif'))).error).toMatch('EXPO_PUBLIC_API_URL');
    expect(keep.mock.calls.map(([address]) => address)).toEqual([
        expect.stringMatching(/^file:\/\//),
    ]);
    await until(() => standInUploads.size === 0);
});
