import { files } from '@/lib/files';
import { device } from '../../tests/fakes/native/device';
import { signInAs } from '../../tests/support/account';
import { mark } from '../../tests/support/paintKit';
import { colorAt, decoded, differingShare, pictureOf } from '../../tests/support/pixels';
import { SHAPES } from '@/core/markup/shapes';
import { createCategory } from './categories';
import { closeDatabase, read, write } from './db/database';
import { insertRecording } from './db/recordings';
import { createGuide } from './guides';
import {
    applyToFollowingSteps,
    discardDraft,
    getDraft,
    getMarkedStep,
    listMarkedSteps,
    saveDraft,
    saveMarkup,
    stageReplacement,
} from './markup';
import { newMediaPath } from './mediaPaths';
import { inheritedRedactions } from './redactions';
import { addSteps, getStep } from './steps';
import { ensureThumbnail } from './thumbnails';

const SIZE = { width: 90, height: 200 };
const SECRET = [0.1, 0.4, 0.5, 0.2];
const TOP_HALF = { x: 0, y: 0, w: 1, h: 0.5 };
let guideId: string;
let takeFile: string;

async function guideWithTake(categoryId: string, id: string) {
    const guide = await createGuide(categoryId, id);
    await write((db) =>
        insertRecording(db, { id, guideId: guide.id, localUri: takeFile, status: 'ready' }),
    );
    return guide.id;
}

beforeEach(async () => {
    signInAs();
    takeFile = newMediaPath('mp4');
    await files.write(takeFile, new Uint8Array([1]));
    guideId = await guideWithTake((await createCategory('Onboarding')).id, 'take');
});

async function picture(
    frameTimeMs = 0,
    colorOf = (x: number, y: number) => [255, 255, 255],
    take = 'take',
) {
    const imageUri = newMediaPath('png');
    await files.write(imageUri, pictureOf(SIZE, colorOf).encodeToBytes());
    return { ...SIZE, imageUri, sourceRecordingId: take, frameTimeMs };
}

const window = (trimStartMs: number, trimEndMs: number) => ({
    videoUri: takeFile,
    trimStartMs,
    trimEndMs,
    muted: false,
});
const frame = async (atMs = 0, colorOf?) =>
    (await addSteps(guideId, [{ picture: await picture(atMs, colorOf) }]))[0].id;
const clip = async (fromMs: number, toMs: number) =>
    (await addSteps(guideId, [{ picture: await picture(fromMs), clip: window(fromMs, toMs) }]))[0]
        .id;
const markup = (annotations, more = {}) => ({ annotations, crop: null, caption: '', ...more });
const kindsOn = async (id: string) => (await getMarkedStep(id)).annotations.map(({ kind }) => kind);
const thumbnailOf = async (id: string) => ensureThumbnail(await getStep(id));

describe('saving', () => {
    it('gives back every kind exactly, in its stacking order, after a restart', async () => {
        const id = await frame();
        const annotations = Object.keys(SHAPES)
            .map((kind) =>
                mark(
                    kind,
                    [1 / 3, 0.7, 0.1 + 0.2, -1 / 7],
                    kind === 'text' || kind === 'tooltip'
                        ? { text: `<b>"A" & 'B'</b> %{n} \\ : 👩🏽‍💻` }
                        : {},
                ),
            )
            .reverse();
        const saved = markup(annotations, { crop: TOP_HALF, caption: 'Open the claim' });
        await saveMarkup(id, saved);
        await closeDatabase();
        expect(await getMarkedStep(id)).toMatchObject(saved);
        expect((await listMarkedSteps(guideId))[0].annotations).toEqual(annotations);
    });

    it('takes a tooltip of 200 visible characters, and refuses one more or none', async () => {
        const id = await frame();
        const save = (text: string) => saveMarkup(id, markup([mark('tooltip', SECRET, { text })]));
        await save(` ${'👩🏽‍💻'.repeat(200)}\u0007`);
        for (const text of [' ', 'a'.repeat(201)])
            await expect(save(text)).rejects.toThrow('1 to 200 characters');
        expect((await getMarkedStep(id)).annotations).toMatchObject([{ text: '👩🏽‍💻'.repeat(200) }]);
    });

    it('is all or nothing, and keeps the draft, wherever it is interrupted', async () => {
        const [id, clipId] = [await frame(1500), await clip(1000, 3000)];
        const unsaved = markup([mark('redact', SECRET)]);
        await saveDraft(id, unsaved);
        const before = await listMarkedSteps(guideId);
        let interruptions = 0;
        for (; ; interruptions++) {
            let writes = 0;
            device.beforeWrite = () => {
                if (writes++ === interruptions) throw new Error('Interrupted');
            };
            const saved = await saveMarkup(id, unsaved).catch(() => null);
            device.beforeWrite = null;
            if (saved) break;
            expect([await listMarkedSteps(guideId), await getDraft(id)]).toEqual([before, unsaved]);
        }
        expect(interruptions).toBeGreaterThan(5);
        expect([await kindsOn(clipId), await getDraft(id)]).toEqual([['redact'], null]);
    });
});

describe('a replacement', () => {
    it('changes nothing until it is saved, and then keeps the markup and frees the old picture', async () => {
        const id = await frame();
        await saveMarkup(id, markup([mark('rect', SECRET)], { caption: 'Tap Send' }));
        const before = await getMarkedStep(id);
        const next = await picture(9000);
        await stageReplacement(id, next);
        expect(await getMarkedStep(id)).toEqual(before);
        await saveMarkup(id, await getDraft(id));
        expect(await getMarkedStep(id)).toMatchObject({
            ...next,
            caption: 'Tap Send',
            annotations: before.annotations,
        });
        expect(await files.size(before.imageUri)).toBeNull();
    });

    it('keeps its file while the draft is rewritten, and frees it when discarded', async () => {
        const id = await frame();
        const next = await picture(9000);
        await stageReplacement(id, next);
        await saveDraft(id, { ...(await getDraft(id)), caption: 'New' });
        expect(await files.size(next.imageUri)).toBeGreaterThan(0);
        await discardDraft(id);
        expect(await files.size(next.imageUri)).toBeNull();
    });

    it('of a clip inherits what its frames hide, without spreading that to other frames', async () => {
        const [id, redacted, other] = [await clip(0, 1000), await frame(5000), await frame(6000)];
        await saveMarkup(redacted, markup([mark('redact', SECRET)]));
        await stageReplacement(id, { ...(await picture(4000)), clip: window(4000, 7000) });
        await saveMarkup(id, await getDraft(id));
        expect(await getMarkedStep(id)).toMatchObject({
            trimEndMs: 7000,
            annotations: [{ kind: 'redact' }],
        });
        expect(await kindsOn(other)).toEqual([]);
    });
});

describe('redactions on one take', () => {
    it('go from a frame to the clips that hold it, and to no other step', async () => {
        const ids = [
            await frame(1500),
            await clip(1000, 3000),
            await clip(2000, 4000),
            await frame(2500),
        ];
        const cover = mark('redact', SECRET);
        expect(await saveMarkup(ids[0], markup([cover, mark('rect', SECRET)]))).toEqual({
            clips: 1,
            frames: 0,
        });
        expect(await Promise.all(ids.slice(1).map(kindsOn))).toEqual([['redact'], [], []]);
        expect((await getMarkedStep(ids[1])).annotations).toMatchObject([
            { x: cover.x, y: cover.y, w: cover.w, h: cover.h },
        ]);
    });

    it('go from a clip to the frames inside it', async () => {
        const [inside, outside, clipId] = [
            await frame(1500),
            await frame(3500),
            await clip(1000, 3000),
        ];
        expect(await saveMarkup(clipId, markup([mark('redact', SECRET)]))).toEqual({
            clips: 0,
            frames: 1,
        });
        expect([await kindsOn(inside), await kindsOn(outside)]).toEqual([['redact'], []]);
    });

    it('are inherited, once each, by steps that are cut later', async () => {
        const [id] = [await frame(1500), await clip(1000, 3000)];
        await saveMarkup(id, markup([mark('redact', SECRET)]));
        const inherited = async (fromMs, toMs) =>
            (await read((db) => inheritedRedactions(db, 'take', fromMs, toMs))).length;
        expect([
            await inherited(0, 9000),
            await inherited(2500, 2500),
            await inherited(3001, 9000),
        ]).toEqual([1, 1, 0]);
    });

    it('are carried again only when they hide more', async () => {
        const [id, clipId] = [await frame(1500), await clip(1000, 3000)];
        const cover = mark('redact', SECRET);
        await saveMarkup(id, markup([cover]));
        await saveMarkup(clipId, markup([]));
        expect((await saveMarkup(id, markup([cover], { caption: 'Edited' }))).clips).toBe(0);
        expect((await saveMarkup(id, markup([{ ...cover, w: 0.6 }]))).clips).toBe(1);
    });

    it("survive the restoring of a clip's older draft", async () => {
        const [id, clipId] = [await frame(1500), await clip(1000, 3000)];
        await saveDraft(clipId, markup([], { caption: 'Unsaved' }));
        await saveMarkup(id, markup([mark('redact', SECRET)]));
        await saveMarkup(clipId, await getDraft(clipId));
        expect(await kindsOn(clipId)).toEqual(['redact']);
    });

    it("leave another guide's steps alone, though new cuts of its copy of the take inherit them", async () => {
        const copyId = await guideWithTake((await createCategory('Copies')).id, 'copy');
        const [copied] = await addSteps(copyId, [
            { picture: await picture(1000, undefined, 'copy'), clip: window(1000, 3000) },
        ]);
        await saveMarkup(await frame(1500), markup([mark('redact', SECRET)]));
        expect(await kindsOn(copied.id)).toEqual([]);
        expect(await read((db) => inheritedRedactions(db, 'copy', 0, 2000))).toHaveLength(1);
    });
});

describe('applying to the following steps', () => {
    it('gives frames everything and clips what hides, and does nothing the second time', async () => {
        const ids = [await frame(0), await frame(100), await frame(200), await clip(5000, 7000)];
        const applied = {
            annotations: [mark('arrow', SECRET), mark('redact', SECRET)],
            crop: TOP_HALF,
        };
        expect(await applyToFollowingSteps(ids[1], applied)).toBe(2);
        expect(await Promise.all(ids.map(kindsOn))).toEqual([
            [],
            [],
            ['arrow', 'redact'],
            ['redact'],
        ]);
        expect((await listMarkedSteps(guideId)).map(({ crop }) => crop)).toEqual([
            null,
            null,
            TOP_HALF,
            TOP_HALF,
        ]);
        expect(await applyToFollowingSteps(ids[1], applied)).toBe(0);
    });

    it('reaches drafts, and an earlier clip that shows a following frame', async () => {
        const [clipId, id, following] = [await clip(1000, 3000), await frame(0), await frame(1500)];
        await saveDraft(following, markup([]));
        await applyToFollowingSteps(id, { annotations: [mark('redact', SECRET)], crop: TOP_HALF });
        expect(await getDraft(following)).toMatchObject({
            crop: TOP_HALF,
            annotations: [{ kind: 'redact' }],
        });
        expect(await kindsOn(clipId)).toEqual(['redact']);
    });
});

describe('thumbnails', () => {
    it('are painted once, and replaced when a redaction arrives from another step', async () => {
        const [id, clipId] = [await frame(1500), await clip(1000, 3000)];
        const plain = await thumbnailOf(clipId);
        expect(await thumbnailOf(clipId)).toBe(plain);
        await saveMarkup(id, markup([mark('redact', SECRET, { color: '#000000' })]));
        expect(await files.size(plain)).toBeNull();
        expect(colorAt(decoded(await files.read(await thumbnailOf(clipId))), 0.3, 0.5)).toEqual([
            0, 0, 0, 255,
        ]);
    });

    it('are identical for two secrets under the same redaction and crop', async () => {
        const pixels = [];
        for (const secret of [0, 200]) {
            const id = await frame(secret, (x, y) =>
                y >= 100 || (y >= 80 && x >= 9 && x < 54) ? [secret, 0, 0] : [x, y, 90],
            );
            await saveMarkup(id, markup([mark('redact', SECRET)], { crop: TOP_HALF }));
            pixels.push(decoded(await files.read(await thumbnailOf(id))));
        }
        expect(pixels[0].height).toBe(100);
        expect(differingShare(pixels[0], pixels[1])).toBe(0);
    });

    it('never keep a painting that a redaction overtook', async () => {
        const id = await frame();
        const writeFile = files.write;
        jest.spyOn(files, 'write').mockImplementationOnce(async (path, bytes) => {
            await saveMarkup(id, markup([mark('redact', SECRET, { color: '#000000' })]));
            await writeFile(path, bytes);
        });
        const path = await thumbnailOf(id);
        expect((await getStep(id)).thumbnailUri).toBe(path);
        expect(colorAt(decoded(await files.read(path)), 0.3, 0.5)).toEqual([0, 0, 0, 255]);
    });

    it('are painted again when their file is lost, and say so when the picture is', async () => {
        const id = await frame();
        await files.remove(await thumbnailOf(id));
        const again = await thumbnailOf(id);
        expect(await files.size(again)).toBeGreaterThan(0);
        await files.remove(again);
        await files.write((await getStep(id)).imageUri, new Uint8Array([1, 2, 3]));
        await expect(thumbnailOf(id)).rejects.toThrow('Media unavailable');
    });
});
