import { writeFileSync } from 'node:fs';
import { NeedsSubscription } from '@/core/guide/limits';
import { files } from '@/lib/files';
import { NativePicture, newCacheFile } from '../../tests/fakes/native/pictures';
import { signInAs } from '../../tests/support/account';
import {
    addCaptioned,
    addRecorded,
    allRows,
    captionsOf,
    guideWith,
    namedFiles,
    pickedCopy,
    storedFiles,
    tooltip,
} from '../../tests/support/library';
import { plainPicture } from '../../tests/support/rendering';
import { copySteps, deleteSteps, duplicateStep, moveStep, moveStepsToGuide } from './arranging';
import { createCategory, deleteCategory, listCategories, moveCategory } from './categories';
import { changeGuide, createGuide, deleteGuide, duplicateGuide, getGuide } from './guides';
import { getDraft, getMarkedStep, saveMarkup } from './markup';
import { holdMedia, releaseMedia, sweepMedia } from './media';
import { newMediaPath, newScratchPath } from './mediaPaths';
import { deleteRecording, getRecording, listRecordings } from './recordings';
import { addScreenshots, stageScreenshot } from './screenshots';
import { search } from './search';
import { getStep, listStepOutlines, listSteps, setCaption } from './steps';

const numbers = (count) => Array.from({ length: count }, (_, index) => `${index + 1}`);
const idsOf = (rows) => rows.map(({ id }) => id);

beforeEach(() => void signInAs());

describe('organising', () => {
    test('categories keep their order and count their guides', async () => {
        await guideWith([]);
        const sales = await createCategory('onboarding');
        await moveCategory(sales.id, 0);
        expect(await listCategories()).toMatchObject([
            { name: 'onboarding (2)', guideCount: 0 },
            { name: 'Onboarding', guideCount: 1 },
        ]);
    });

    test('create, rename, duplicate and move each take the next free title', async () => {
        signInAs('trainer', 'subscriber');
        const { id, categoryId } = await guideWith([], 'Setup');
        const other = await guideWith([], 'SETUP');
        const made = await createGuide(categoryId, 'setup');
        expect(made.title).toBe('setup (2)');
        expect((await duplicateGuide(id)).title).toBe('Setup (3)');
        expect((await changeGuide(other.id, { categoryId })).title).toBe('SETUP (4)');
        expect((await changeGuide(made.id, { title: 'Setup (3)' })).title).toBe('Setup (5)');
        expect((await changeGuide(id, { title: 'SETup' })).title).toBe('SETup');
    });

    test('text is stored and found as typed, less control characters', async () => {
        const typed = `<b>"A" & 'B'</b> %{n} \\ :`;
        const { id, steps } = await guideWith(['', 'plain'], `${typed}\u0007`);
        await setCaption(steps[0].id, ` ${typed}\u0000 `);
        expect((await getGuide(id)).title).toBe(typed);
        expect(await captionsOf(id)).toEqual([typed, 'plain']);
        expect(idsOf((await search("'b'</b> %")).steps)).toEqual([steps[0].id]);
        expect(await search('_')).toMatchObject({ guides: [], steps: [] });
    });

    test('search finds titles, descriptions, captions and markup, and follows edits', async () => {
        const { id, steps } = await guideWith(['Open the Café menu', 'Done']);
        await changeGuide(id, { description: 'Für Reisekosten' });
        await saveMarkup(steps[1].id, {
            annotations: [tooltip('提交费用 Reçu')],
            crop: null,
            caption: 'Done',
        });
        const found = async (query) => {
            const results = await search(query);
            return [
                ...results.guides.map(({ title }) => title),
                ...results.steps.map(({ order }) => order),
            ];
        };
        expect(await found('EXPENSES fur')).toEqual(['Submit expenses']);
        expect(await found('menu cafe')).toEqual([0]);
        expect(await found('费用')).toEqual([1]);
        expect(await found('expenses recu')).toEqual([1]);
        await setCaption(steps[0].id, 'Gone');
        expect(await found('cafe')).toEqual([]);
        expect(await listStepOutlines(id)).toMatchObject([
            { tooltipCount: 0 },
            { tooltipCount: 1 },
        ]);
    });
});

describe('limits', () => {
    test('taps that race cannot pass the guide limit, by either road', async () => {
        const { id, categoryId } = await guideWith([]);
        const tries = await Promise.allSettled(
            [1, 2].flatMap(() => [createGuide(categoryId, 'New'), duplicateGuide(id)]),
        );
        expect(tries.map(({ reason }) => reason instanceof NeedsSubscription)).toEqual([
            false,
            false,
            true,
            true,
        ]);
    });

    test('every road that adds a step meets the limit, and changes nothing', async () => {
        const full = await guideWith(numbers(15));
        const other = await guideWith(['a']);
        const before = await allRows();
        for (const road of [
            () => addCaptioned(full.id, ['x']),
            () => duplicateStep(full.steps[0].id),
            () => copySteps(other.id, idsOf(other.steps), full.id),
            () => moveStepsToGuide(other.id, idsOf(other.steps), full.id),
            () =>
                addScreenshots(full.id, [
                    pickedCopy(plainPicture('red'), { width: 180, height: 400 }),
                ]),
        ]) {
            await expect(road()).rejects.toThrow(NeedsSubscription);
        }
        expect(await allRows()).toEqual(before);
    });

    test('a subscriber at 200 steps gets a message; after a lapse only additions are blocked', async () => {
        signInAs('trainer', 'subscriber');
        const { id, steps } = await guideWith(numbers(200));
        const refusal = await duplicateStep(steps[0].id).catch((error) => error);
        expect(refusal.message).toBe('A guide holds at most 200 steps.');
        expect(refusal).not.toBeInstanceOf(NeedsSubscription);

        signInAs('trainer', 'free');
        await (await deleteSteps(id, [steps[7].id])).undo();
        await moveStep(steps[0].id, 1);
        expect(await captionsOf(id)).toEqual(['2', '1', ...numbers(200).slice(2)]);
        await expect(duplicateGuide(id)).rejects.toThrow(NeedsSubscription);
    });
});

describe('copies and undo', () => {
    test.each([
        ['duplicated guide', async (from) => (await duplicateGuide(from)).id],
        ['copied steps', async (from, ids, to) => (await copySteps(from, ids, to)) && to],
        ['moved steps', async (from, ids, to) => (await moveStepsToGuide(from, ids, to)) && to],
    ])('%s: markup, files and recording outlive the original', async (_, copy) => {
        const [original, target] = [await guideWith([]), await guideWith([])];
        const { recording, frame, video } = await addRecorded(original.id);
        const media = await storedFiles();
        const copyId = await copy(original.id, [video.id, frame.id], target.id);
        await deleteGuide(original.id);

        expect(await storedFiles()).toEqual(media);
        expect(await captionsOf(copyId)).toEqual(['frame', 'clip']);
        expect(await listRecordings(copyId)).toHaveLength(1);
        const steps = await listSteps(copyId);
        expect((await getMarkedStep(steps[0].id)).annotations).toEqual([tooltip('Tap')]);
        for (const { sourceRecordingId } of steps) {
            expect(await getRecording(sourceRecordingId)).toMatchObject({
                guideId: copyId,
                localUri: recording.localUri,
            });
        }
        await deleteCategory((await getGuide(copyId)).categoryId);
        expect(await storedFiles()).toEqual([]);
    });

    test('undo puts scattered steps back as they were; forgetting frees their files', async () => {
        const { id, steps } = await guideWith(numbers(4));
        const { frame } = await addRecorded(id);
        const before = await allRows();
        const deletion = await deleteSteps(id, [frame.id, steps[0].id, steps[2].id]);
        expect(await captionsOf(id)).toEqual(['2', '4', 'clip']);
        await sweepMedia(Infinity);
        await deletion.undo();
        expect({ ...(await allRows()), guides: [] }).toEqual({ ...before, guides: [] });
        expect(await storedFiles()).toEqual(namedFiles(before));

        await (await deleteSteps(id, [steps[0].id])).forget();
        expect(await storedFiles()).toEqual(
            namedFiles(before).filter((path) => path !== steps[0].imageUri),
        );
    });

    test('a clip that is undeleted gets back a recording deleted meanwhile', async () => {
        const { id } = await guideWith([]);
        const { recording, video } = await addRecorded(id);
        const deletion = await deleteSteps(id, [video.id]);
        await deleteRecording(recording.id);
        await deletion.undo();
        const restored = await getRecording((await getStep(video.id)).sourceRecordingId);
        expect(await files.size(restored.localUri)).toBe(1);
    });
});

describe('media', () => {
    test('the sweep takes only old files that nothing names or holds', async () => {
        const { steps } = await guideWith(['a']);
        const [stray, held, scratch] = [
            newMediaPath('png'),
            newMediaPath('png'),
            newScratchPath('png'),
        ];
        for (const path of [stray, held, scratch]) await files.write(path, Uint8Array.of(1));
        const letGo = holdMedia([held]);
        await sweepMedia();
        expect(await storedFiles()).toHaveLength(3);
        await sweepMedia(Infinity);
        expect(await storedFiles()).toEqual([steps[0].imageUri, held].sort());
        expect(await files.size(scratch)).toBeNull();
        await letGo();
        expect(await storedFiles()).toEqual([steps[0].imageUri]);
    });

    test('a release that arrives after a change of account deletes nothing', async () => {
        const [{ imageUri }] = (await guideWith(['a'])).steps;
        signInAs('colleague');
        await releaseMedia([imageUri]);
        expect(await files.size(imageUri)).toBe(1);
    });
});

describe('screenshots', () => {
    const picture = (size, extension) => {
        const [width, height] = size.split('x').map(Number);
        return pickedCopy(plainPicture('red', size, extension), { width, height });
    };

    test('good pictures are added in order, and each bad one is named', async () => {
        const { id } = await guideWith(['first', 'last']);
        const damaged = newCacheFile('source', 'png');
        writeFileSync(damaged, 'not a picture');
        const { refusals } = await addScreenshots(
            id,
            [
                picture('40x80', 'png'),
                pickedCopy(damaged, { width: 40, height: 80 }, 'cut.png'),
                { ...picture('40x80', 'png'), name: 'wall.png', width: 9000, height: 9000 },
                { ...picture('40x80', 'png'), name: 'heavy.png', bytes: 51e6 },
                picture('64x8192', 'jpg'),
            ],
            { at: 1 },
        );
        expect(refusals).toEqual([
            '“cut.png” is damaged, or in a format that this device cannot read.',
            '“wall.png” is over 50 megapixels.',
            '“heavy.png” is over 50 MB.',
        ]);
        expect(await listSteps(id)).toMatchObject([
            { caption: 'first' },
            { width: 40, height: 80, imageUri: expect.stringMatching(/png$/) },
            { width: 32, height: 4096, imageUri: expect.stringMatching(/jpg$/) },
            { caption: 'last' },
        ]);
        expect(await storedFiles()).toEqual(namedFiles(await allRows()));
        expect(NativePicture.unreleased.size).toBe(0);
    });

    test('a replacement waits for Save, then keeps caption, markup and position', async () => {
        const { id } = await guideWith(['first']);
        const { frame } = await addRecorded(id);
        await stageScreenshot(frame.id, picture('40x80', 'png'));
        expect((await getStep(frame.id)).imageUri).toBe(frame.imageUri);
        await saveMarkup(frame.id, await getDraft(frame.id));
        expect(await getMarkedStep(frame.id)).toMatchObject({
            order: 1,
            caption: 'frame',
            width: 40,
            annotations: [{ text: 'Tap' }],
        });
        expect(await files.size(frame.imageUri)).toBeNull();
    });
});
