import { network } from '@react-native-community/netinfo';
import { gallery } from 'expo-media-library';
import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { PNG } from 'pngjs';
import { files } from '@/lib/files';
import { signUp } from '@/services/account';
import { write } from '@/services/db/database';
import {
    listExports,
    queueExport,
    removeExport,
    retryExport,
    saveExportToGallery,
} from '@/services/exports';
import * as waiting from '@/services/exports/wait';
import { deleteGuide } from '@/services/guides';
import { saveMarkup } from '@/services/markup';
import { scratchFolder } from '@/services/mediaPaths';
import { addSteps, listSteps, setCaption } from '@/services/steps';
import { useExportActivity } from '@/stores/exportActivity';
import { cachePlan } from '@/stores/plans';
import { currentAuthor } from '@/stores/session';
import { areaOf } from '../support/exportedFiles';
import { frameNumbers, numberedVideo, toneAt } from '../support/numberedVideo';
import { mark } from '../support/paintKit';
import { connectToServer, line } from '../support/phoneNetwork';
import { decodedFrames, probe } from '../support/rendering';
import { ended, guideWith, onDisk, pictureOf, runQueue, stored, until } from './support';

jest.mock('@/lib/apiAddress', () => ({ apiAddress: 'http://localhost' }));
jest.mock('@/services/exports/wait', () => ({ wait: jest.fn() }));

const ONE_SECOND = { secondsPerSlide: 1, includeCaptions: false };
const queue = runQueue();
connectToServer();

beforeEach(async () => {
    const { wait } = jest.requireActual('@/services/exports/wait');
    waiting.wait.mockReset().mockImplementation((ms, signal) => wait(Math.min(ms, 20), signal));
    await signUp({ email: `${randomUUID()}@example.test`, password: 'correct horse' });
    cachePlan(currentAuthor().id, { plan: 'subscriber', planExpiresAt: null });
    useExportActivity.setState({ offline: false });
    queue.start();
});

const slides = async (...colors) =>
    guideWith(
        await Promise.all(
            colors.map(async (color) => ({ picture: await pictureOf(color, 90, 200) })),
        ),
    );
const count = (name) => line.requests.filter((request) => request === name).length;
const filesOnServer = () =>
    readdirSync(line.dataDir, { recursive: true }).filter((path) =>
        path.includes(`${currentAuthor().id}/`),
    );
const serverIsClean = () => until(() => filesOnServer().length === 0);
const coverAll = (step) =>
    saveMarkup(step.id, {
        annotations: [mark('redact', [0, 0, 1, 1], { color: '#000000' })],
        crop: null,
        caption: '',
    });

/** The colour of each slide of a finished GIF, as three bits. */
async function colorsOf(job) {
    const { error, fileUri } = await ended(job);
    expect(error).toBeNull();
    return decodedFrames(await onDisk(fileUri)).map(({ at }) =>
        at(200, 400)
            .map((level) => Math.round(level / 255))
            .join(''),
    );
}

async function queueOffline(guide) {
    network.set(false);
    const job = await queueExport(guide.id, 'gif', ONE_SECOND);
    await until(() => useExportActivity.getState().offline);
    return job;
}

test('a video has each trim exact to a frame, its sound, and its covers on every frame', async () => {
    const videoUri = await stored(numberedVideo());
    const picture = await pictureOf('white');
    const annotations = [mark('redact', [0, 0.5, 1, 0.5], { color: '#FF0000' })];
    const { guide } = await guideWith([
        {
            picture,
            clip: { videoUri, trimStartMs: 1900, trimEndMs: 3400, muted: false },
            annotations,
        },
        { picture, clip: { videoUri, trimStartMs: 0, trimEndMs: 1000, muted: true } },
    ]);
    const job = await ended(await queueExport(guide.id, 'video', ONE_SECOND));
    expect(job.error).toBeNull();

    const file = await onDisk(job.fileUri);
    expect(probe(file).streams.map(({ codec_name }) => codec_name)).toEqual(['h264', 'aac']);
    expect(frameNumbers(file)).toEqual(
        [...Array(45).keys()].map((n) => 57 + n).concat([...Array(30).keys()]),
    );
    expect([0.3, 1.15, 1.8].map((seconds) => toneAt(file, seconds))).toEqual([500, 600, 0]);
    const covered = decodedFrames(file).map(({ at }) => at(200, 800)[0] > 200);
    expect(covered).toEqual([...Array(45).fill(true), ...Array(30).fill(false)]);
    // Three stills, two cuts of the picture and, since one clip is muted, one of the sound.
    expect(line.uploads).toHaveLength(6);
    expect(await files.list(scratchFolder(currentAuthor().id))).toEqual([]);
    await serverIsClean();
});

test('an offline job outlasts a restart, holds the guide as it was, and ends by itself', async () => {
    const { guide, steps } = await slides('red', 'blue');
    network.set(false);
    const job = await queueExport(guide.id, 'gif', { secondsPerSlide: 2, includeCaptions: true });
    await until(() => useExportActivity.getState().offline);
    expect((await queueExport(guide.id, 'gif', job.options)).id).toBe(job.id);
    await addSteps(guide.id, [{ picture: await pictureOf('white') }], 0);
    await setCaption(steps[0].id, 'Typed later');
    expect((await ended(await queueExport(guide.id, 'ppt'))).status).toBe('done');
    queue.start();
    expect((await listExports(guide.id))[1].status).toBe('queued');

    network.set(true);
    expect(await colorsOf(job)).toEqual(['100', '001']);
    expect(count('POST /media')).toBe(2);
    expect(network.pingsElsewhere()).toBe(false);

    const done = await ended(job);
    expect(Number(probe(await onDisk(done.fileUri)).format.duration)).toBe(4);
    await saveExportToGallery(done);
    expect(gallery).toMatchObject({ askedToRead: false, items: [{ name: 'Submit expenses.gif' }] });
    gallery.allows = false;
    await expect(saveExportToGallery(done)).rejects.toThrow('Settings');
});

test('what is covered or deleted while a job waits is never sent', async () => {
    const { guide, steps } = await slides('red', 'lime', 'blue');
    const job = await queueOffline(guide);
    await coverAll(steps[0]);
    await write((db) => db.runAsync('DELETE FROM steps WHERE id = ?', steps[1].id));
    network.set(true);
    expect(await colorsOf(job)).toEqual(['000', '001']);
    const sent = line.uploads.map((bytes) => PNG.sync.read(bytes));
    expect(sent.flatMap((png) => [areaOf(png, '#FF0000'), areaOf(png, '#00FF00')])).toEqual(
        Array(4).fill(null),
    );
});

test('covering a step that is already uploaded takes it back and builds again', async () => {
    const { guide, steps } = await slides('red', 'blue');
    line.before = async (name) => {
        if (name === 'POST /media' && count(name) === 1) await coverAll(steps[0]);
    };
    expect(await colorsOf(await queueExport(guide.id, 'gif', ONE_SECOND))).toEqual(['000', '001']);
    expect(count('POST /exports')).toBe(1);
    expect(line.requests).toContainEqual(expect.stringMatching('DELETE /media/'));
});

test('an upload is retried after 2, 4 and 8 seconds, then fails until the author retries', async () => {
    const { guide } = await slides('red', 'blue');
    line.before = (name) => name === 'POST /media' && count(name) > 0 && 503;
    const job = await ended(await queueExport(guide.id, 'gif', ONE_SECOND));
    expect(job.error).toMatch('Step 2 could not be uploaded');
    expect(waiting.wait.mock.calls.map(([ms]) => ms).filter(Boolean)).toEqual([2000, 4000, 8000]);
    expect(await listSteps(guide.id)).toMatchObject([
        { uploadState: 'uploaded', remoteUrl: expect.stringMatching('/media/') },
        { uploadState: 'failed', remoteUrl: null },
    ]);

    line.before = null;
    await retryExport(job.id);
    expect(await colorsOf(job)).toEqual(['100', '001']);
    expect(line.uploads).toHaveLength(2);
});

test('losing the network before the file is down leaves the job queued, and nothing is sent twice', async () => {
    const { guide } = await slides('red');
    line.before = (name) => /^GET \/exports\/.+\//.test(name) && network.set(false);
    const job = await queueExport(guide.id, 'gif', ONE_SECOND);
    await until(
        async () => !network.connected && (await listExports(guide.id))[0].status === 'queued',
    );
    line.before = null;
    queue.start();
    network.set(true);
    expect(await colorsOf(job)).toEqual(['100']);
    expect(line.uploads).toHaveLength(1);
});

test.each([
    ['cancelling', (job) => removeExport(job.id)],
    ['deleting the guide', (job) => deleteGuide(job.guideId)],
])('%s midway stops the job and takes its uploads off the server', async (_, stop) => {
    const { guide } = await slides('red', 'lime', 'blue');
    line.before = async (name) => {
        if (name === 'POST /media' && count(name) === 1)
            await stop((await listExports(guide.id))[0]);
    };
    await queueExport(guide.id, 'gif', ONE_SECOND);
    await until(() => line.requests.some((name) => name.startsWith('DELETE')));
    await serverIsClean();
    expect([count('POST /media'), count('POST /exports')]).toEqual([2, 0]);
    expect(await listExports(guide.id)).toEqual([]);
});
