import { NeedsSubscription } from '@/core/guide/limits';
import { Cancelled } from '@/core/work';
import { files } from '@/lib/files';
import { usePreferences } from '@/stores/preferences';
import { device } from '../../tests/fakes/native/device';
import { signInAs } from '../../tests/support/account';
import { numberedVideo } from '../../tests/support/numberedVideo';
import { importCopy, numberedSteps, takeInNewGuide } from '../../tests/support/takes';
import { stillStretchVideo } from '../../tests/support/videoForms';
import { addPicks, replaceWithPick, retrimStep } from './cutSteps';
import { getClipCutting, getTakeCutting, keepPicks } from './cutting';
import { write } from './db/database';
import { getDraft, listMarkedSteps, saveMarkup } from './markup';
import { mediaFolder } from './mediaPaths';
import { listSteps } from './steps';

const BOX = { x: 0.25, y: 0.5, w: 0.5, h: 0.125 };
const COVER = { ...BOX, id: 'c', kind: 'redact', color: '#111111', strokeWidth: 4, order: 0 };
const COVERED = [expect.objectContaining({ ...BOX, kind: 'redact' })];

const frame = (timeMs, tapArea = null) => ({ timeMs, tapArea });
const clip = (startMs, endMs, more = {}) => ({
    id: startMs,
    startMs,
    endMs,
    caption: '',
    muted: false,
    ...more,
});
const picks = (frames, clips = []) => ({ frames, clips });
const cover = (stepId, crop = null) =>
    saveMarkup(stepId, { annotations: [COVER], crop, caption: '' });
const storedFiles = async () => (await files.list(mediaFolder())).length;

async function cuttingOf(file = numberedVideo()) {
    signInAs();
    return getTakeCutting((await takeInNewGuide(file)).id, 'image');
}
const annotationsIn = async ({ guideId }) =>
    (await listMarkedSteps(guideId)).map(({ annotations }) => annotations);

test('frames and clips of one take become steps in time order, at the place asked for', async () => {
    const cutting = await cuttingOf();
    await addPicks(cutting, picks([frame(3900)]));
    const chosen = picks([frame(2000), frame(100)], [clip(2500, 4000, { caption: ' Pay ' })]);
    await keepPicks(cutting, chosen);
    expect((await getTakeCutting(cutting.recording.id, 'video')).keptPicks).toEqual(chosen);

    const added = await addPicks(cutting, chosen, { at: 0 });

    expect(await numberedSteps(cutting.guideId)).toEqual([
        'image 3',
        'image 60',
        'video 75',
        'image 117',
    ]);
    expect(added[2]).toMatchObject({
        videoUri: cutting.take.localUri,
        trimEndMs: 4000,
        caption: 'Pay',
    });
    expect((await getTakeCutting(cutting.recording.id, 'image')).keptPicks).toBeNull();
});

test('a refusal, a cancel or a full disk adds nothing, leaves no file and keeps the picks', async () => {
    const cutting = await cuttingOf();
    const two = picks([frame(0), frame(1000)]);
    await keepPicks(cutting, two);

    const sixteen = picks(Array.from({ length: 16 }, (_, at) => frame(at * 100)));
    await expect(addPicks(cutting, sixteen)).rejects.toThrow(NeedsSubscription);
    await expect(addPicks(cutting, picks([], [clip(0, 999)]))).rejects.toThrow('Minimum 1 second');

    const job = new AbortController();
    const cancelling = { signal: job.signal, onProgress: () => job.abort() };
    await expect(addPicks(cutting, two, cancelling)).rejects.toThrow(Cancelled);

    const filling = { onProgress: (done) => (device.storageFull = done === 1) };
    await expect(addPicks(cutting, two, filling)).rejects.toThrow(/full/);
    device.storageFull = false;

    expect([await listSteps(cutting.guideId), await storedFiles()]).toEqual([[], 1]);
    expect((await getTakeCutting(cutting.recording.id, 'image')).keptPicks).toEqual(two);
});

test('a tap area arrives as a rectangle in the author’s colour, unless highlights are off', async () => {
    const cutting = await cuttingOf();
    usePreferences.setState({ markupColor: '#0A66E8' });
    await addPicks(cutting, picks([frame(0, BOX)]));
    usePreferences.setState({ highlightTaps: false });
    await addPicks(cutting, picks([frame(0, BOX)]));
    expect(await annotationsIn(cutting)).toEqual([
        [expect.objectContaining({ ...BOX, kind: 'rect', color: '#0A66E8' })],
        [],
    ]);
});

test('what is covered on a frame is covered on every later step that shows that frame', async () => {
    const cutting = await cuttingOf(stillStretchVideo());
    const [secret] = await addPicks(cutting, picks([frame(1200)]));
    await cover(secret.id);
    await addPicks(cutting, picks([frame(2000), frame(3000)], [clip(2500, 4000)]));
    expect(await annotationsIn(cutting)).toEqual([COVERED, COVERED, COVERED, []]);
});

test('splitting a step, and taking a frame from it, keeps its covers and crop on every piece', async () => {
    const cutting = await cuttingOf();
    const [step] = await addPicks(cutting, picks([frame(3900)], [clip(1000, 3500)]));
    await cover(step.id, BOX);
    // A clip can outlive its recording's row, as when its step moves between guides.
    await write((db) => db.runAsync('DELETE FROM recordings'));

    const pieces = picks([frame(1000)], [clip(2000, 3500), clip(1000, 2000, { muted: true })]);
    await retrimStep(await getClipCutting(step.id), step.id, pieces);

    const steps = await listSteps(cutting.guideId);
    expect(await numberedSteps(cutting.guideId)).toEqual([
        'image 30',
        'video 30',
        'video 60',
        'image 117',
    ]);
    expect(steps[1]).toMatchObject({ id: step.id, trimEndMs: 2000, muted: true });
    expect(steps.map(({ crop }) => crop)).toEqual([BOX, BOX, BOX, null]);
    expect(await annotationsIn(cutting)).toEqual([COVERED, COVERED, COVERED, []]);
    expect(await storedFiles()).toBe(5);
});

test('a frame that is picked from a cropped clip and added below it keeps the crop', async () => {
    const cutting = await cuttingOf();
    const [step] = await addPicks(cutting, picks([], [clip(1000, 3000)]));
    await cover(step.id, BOX);
    const frames = [frame(500), frame(1000), frame(2999), frame(3000)];
    const added = await addPicks(cutting, picks(frames), { at: step.order + 1 });
    expect(added.map(({ crop }) => crop)).toEqual([null, BOX, BOX, null]);
});

test('a clip that is widened over a covered frame gains its cover', async () => {
    const cutting = await cuttingOf();
    const [step, secret] = await addPicks(cutting, picks([frame(3000)], [clip(0, 1000)]));
    await cover(secret.id);
    await retrimStep(await getClipCutting(step.id), step.id, picks([], [clip(0, 3500)]));
    expect(await annotationsIn(cutting)).toEqual([COVERED, COVERED]);
});

test('a new clip replaces a plain one at once, but waits for a check of a covered one', async () => {
    const cutting = await cuttingOf();
    const [step] = await addPicks(cutting, picks([], [clip(0, 1000)]));
    const silent = await importCopy(cutting.guideId, numberedVideo({ audio: false }));
    const replacing = await getTakeCutting(silent.id, 'video', step.id);

    expect(await replaceWithPick(replacing, step.id, clip(1000, 2000))).toBe(false);
    expect(await listSteps(cutting.guideId)).toMatchObject([
        { videoUri: silent.localUri, muted: true },
    ]);

    await cover(step.id);
    expect(await replaceWithPick(replacing, step.id, clip(3000, 4000))).toBe(true);
    expect(await numberedSteps(cutting.guideId)).toEqual(['video 30']);
    await saveMarkup(step.id, await getDraft(step.id));
    expect(await numberedSteps(cutting.guideId)).toEqual(['video 90']);
    expect(await annotationsIn(cutting)).toEqual([COVERED]);
    await expect(getTakeCutting(silent.id, 'image', step.id)).rejects.toThrow('only image steps');
});
