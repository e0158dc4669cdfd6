import fc from 'fast-check';
import { withInserted, withMoved } from '@/core/guide/order';
import { explain, Problem, StorageFull } from '@/core/problem';
import { device } from '../../tests/fakes/native/device';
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
} from '../../tests/support/library';
import { plainPicture } from '../../tests/support/rendering';
import { copySteps, deleteSteps, duplicateStep, moveStep, moveStepsToGuide } from './arranging';
import {
    createCategory,
    deleteCategory,
    listCategories,
    moveCategory,
    renameCategory,
} from './categories';
import { closeDatabase } from './db/database';
import { changeGuide, createGuide, deleteGuide, duplicateGuide, listLatestGuides } from './guides';
import { sweepMedia } from './media';
import { addScreenshots, stageScreenshot } from './screenshots';
import { listSteps, setCaption } from './steps';

async function expectSound(userId: string) {
    const tables = await allRows();
    expect(tables.categories.filter((category) => category.userId !== userId)).toEqual([]);
    const titles = tables.guides.map(({ categoryId, title }) => categoryId + title.toLowerCase());
    expect(new Set(titles).size).toBe(titles.length);
    for (const guide of tables.guides) {
        const steps = tables.steps.filter(({ guideId }) => guideId === guide.id);
        expect(steps.map(({ order }) => order).sort((a, b) => a - b)).toEqual([
            ...Array(guide.stepCount).keys(),
        ]);
        for (const step of steps.filter(({ type }) => type === 'video')) {
            const own = { id: step.sourceRecordingId, guideId: guide.id, localUri: step.videoUri };
            expect(tables.recordings).toContainEqual(expect.objectContaining(own));
        }
    }
    expect(tables.step_words.map(({ guideId, stepId }) => guideId + stepId).sort()).toEqual(
        tables.steps
            .filter(({ caption }) => caption)
            .map(({ guideId, id }) => guideId + id)
            .sort(),
    );
    expect(await storedFiles()).toEqual(namedFiles(tables));
    return tables;
}

const screenshot = () => pickedCopy(plainPicture('red', '8x8'), { width: 8, height: 8 });

// Each gives the work to interrupt, after whatever must come before it.
const USE_CASES = {
    createCategory: () => () => createCategory('New'),
    renameCategory:
        ({ guide }) =>
        () =>
            renameCategory(guide.categoryId, 'New'),
    moveCategory:
        ({ guide }) =>
        () =>
            moveCategory(guide.categoryId, 1),
    deleteCategory:
        ({ guide }) =>
        () =>
            deleteCategory(guide.categoryId),
    createGuide:
        ({ guide }) =>
        () =>
            createGuide(guide.categoryId, 'New'),
    changeGuide:
        ({ guide, other }) =>
        () =>
            changeGuide(guide.id, { categoryId: other.categoryId }),
    duplicateGuide:
        ({ guide }) =>
        () =>
            duplicateGuide(guide.id),
    deleteGuide:
        ({ guide }) =>
        () =>
            deleteGuide(guide.id),
    addSteps:
        ({ guide }) =>
        () =>
            addCaptioned(guide.id, ['x', 'y'], { at: 1 }),
    addScreenshots:
        ({ guide }) =>
        () =>
            addScreenshots(guide.id, [screenshot()]),
    stageScreenshot:
        ({ ids }) =>
        () =>
            stageScreenshot(ids[0], screenshot()),
    setCaption:
        ({ ids }) =>
        () =>
            setCaption(ids[0], 'New'),
    moveStep:
        ({ ids }) =>
        () =>
            moveStep(ids[1], 0),
    duplicateStep:
        ({ ids }) =>
        () =>
            duplicateStep(ids[0]),
    copySteps:
        ({ guide, ids, other }) =>
        () =>
            copySteps(guide.id, ids, other.id),
    moveStepsToGuide:
        ({ guide, ids, other }) =>
        () =>
            moveStepsToGuide(guide.id, ids, other.id),
    deleteSteps:
        ({ guide, ids }) =>
        async () =>
            (await deleteSteps(guide.id, ids)).forget(),
    undo: async ({ guide, ids }) => (await deleteSteps(guide.id, ids)).undo,
};

test.each(Object.keys(USE_CASES))('%s is all or nothing, whichever write fails', async (name) => {
    signInAs();
    const [guide, other] = [await guideWith(['a']), await guideWith(['b'])];
    const { frame, video } = await addRecorded(guide.id);
    const work = await USE_CASES[name]({ guide, other, ids: [frame.id, video.id] });
    const [rows, media] = [await allRows(), await storedFiles()];

    async function expectUntouchedAfterRelaunch() {
        device.beforeWrite = null;
        device.storageFull = false;
        await closeDatabase();
        await sweepMedia(Infinity);
        expect(await allRows()).toEqual(rows);
        expect(await storedFiles()).toEqual(media);
    }

    device.storageFull = true;
    expect(await work().catch(explain)).toBe(new StorageFull().message);
    await expectUntouchedAfterRelaunch();

    let allowed = 0;
    for (let done = false; !done; allowed++) {
        let writes = 0;
        device.beforeWrite = () => {
            if (writes++ >= allowed) throw new Error('ENOSPC');
        };
        done = await work().then(
            () => true,
            () => false,
        );
        if (!done) await expectUntouchedAfterRelaunch();
    }
    device.beforeWrite = null;
    expect(allowed).toBeGreaterThan(2);
    await sweepMedia(Infinity);
    expect(await expectSound('trainer')).not.toEqual(rows);
});

test('random work in two accounts keeps counts, order, titles and files true', async () => {
    const TITLES = ['Setup', 'setup', 'Setup (2)', 'x'.repeat(100)];
    const pick = (items, number) => items[number % items.length];
    // What each guide's captions should be, in order.
    const expected = new Map<string, string[]>();
    let run = 0;
    let made = 0;

    async function act([kind, a, b, c]) {
        const category = pick(await listCategories(), a) ?? (await createCategory('First'));
        const guides = await listLatestGuides(99);
        const guide = pick(
            guides.toSorted((x, y) => x.title.localeCompare(y.title)),
            a,
        );
        if (kind === 'category') return createCategory(pick(TITLES, b).slice(0, 60));
        if (kind === 'guide' || !guide) return createGuide(category.id, pick(TITLES, b));
        const captions = expected.get(guide.id) ?? [];
        const steps = await listSteps(guide.id);
        const isChosen = (_, index) => (b >> (index % 8)) % 2 === 1;
        const ids = steps.filter(isChosen).map(({ id }) => id);
        const rest = captions.filter((caption, index) => !isChosen(caption, index));
        const target = pick(guides, c);
        const gain = () =>
            expected.set(target.id, [
                ...(expected.get(target.id) ?? []),
                ...captions.filter(isChosen),
            ]);
        const step = pick(steps, b);
        const place = c % (steps.length + 1);

        if (kind === 'add' || !step) {
            const added = Array.from({ length: 1 + (b % 6) }, () => `step ${made++}`);
            await addCaptioned(guide.id, added, { at: place });
            expected.set(guide.id, withInserted(captions, added, place));
        } else if (kind === 'record' && steps.length < 14) {
            await addRecorded(guide.id);
            expected.set(guide.id, [...captions, 'frame', 'clip']);
        } else if (kind === 'reorder') {
            const move = await moveStep(step.id, place);
            if (a % 2) await move.undo();
            else
                expected.set(
                    guide.id,
                    withMoved(steps, step, place).map(({ caption }) => caption),
                );
        } else if (kind === 'remove') {
            const deletion = await deleteSteps(guide.id, ids);
            await (c % 2 ? deletion.undo() : deletion.forget());
            if (c % 2 === 0) expected.set(guide.id, rest);
        } else if (kind === 'copy') {
            await copySteps(guide.id, ids, target.id);
            gain();
        } else if (kind === 'send') {
            await moveStepsToGuide(guide.id, ids, target.id);
            expected.set(guide.id, rest);
            gain();
        } else if (kind === 'duplicate')
            expected.set((await duplicateGuide(guide.id)).id, captions);
        else if (kind === 'refile')
            await changeGuide(guide.id, { categoryId: category.id, title: pick(TITLES, c) });
        else if (kind === 'delete')
            await (c % 3 ? deleteGuide(guide.id) : deleteCategory(category.id));
    }

    const kinds =
        'category guide add record reorder remove copy send duplicate refile delete'.split(' ');
    const operation = fc.tuple(fc.constantFrom(...kinds), fc.nat(255), fc.nat(255), fc.nat(255));
    const session = fc.array(fc.tuple(fc.constantFrom('free', 'subscriber'), operation), {
        minLength: 40,
        maxLength: 40,
    });
    await fc.assert(
        fc.asyncProperty(session, async (operations) => {
            run++;
            for (const [plan, operation] of operations) {
                const { id } = signInAs(`${plan}-${run}`, plan);
                await act(operation).catch((error) => expect(error).toBeInstanceOf(Problem));
                const { guides } = await expectSound(id);
                expect(guides.length).toBeLessThanOrEqual(plan === 'free' ? 3 : Infinity);
                for (const guide of guides) {
                    expect(guide.stepCount).toBeLessThanOrEqual(plan === 'free' ? 15 : 200);
                    expect(await captionsOf(guide.id)).toEqual(expected.get(guide.id) ?? []);
                }
            }
        }),
        { seed: 11, numRuns: 6, endOnFailure: true },
    );
});
