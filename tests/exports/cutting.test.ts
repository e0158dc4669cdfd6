import { compressor } from 'react-native-compressor';
import { cutPicture } from '@/lib/cut';
import { cutSound } from '@/lib/cut/packets';
import { newScratchPath } from '@/services/mediaPaths';
import { signInAs } from '../support/account';
import { frameNumbers, generatedFile, numberedVideo, toneAt } from '../support/numberedVideo';
import { probe } from '../support/rendering';
import { onDisk, stored } from './support';

const options = { newPath: newScratchPath };
const range = (from, to) => Array.from({ length: to - from + 1 }, (_, index) => from + index);

beforeEach(() => {
    signInAs();
    Object.assign(compressor, { calls: 0, fails: false });
});

/** The numbers of the frames that the stills show, and of every frame hidden or shown in the video. */
async function cut(file, startMs, endMs) {
    const { video, stillTimes } = await cutPicture(await stored(file), { startMs, endMs }, options);
    const copied = video ? frameNumbers(await onDisk(video.media), ['-ignore_editlist', '1']) : [];
    if (video) expect(video.atMs).toBeCloseTo(copied[0] / 0.03 - startMs, 0);
    const stills = stillTimes.map((timeMs) => Math.floor(timeMs * 0.03 + 0.001));
    return { copied, all: [...stills, ...copied].sort((a, b) => a - b) };
}

test('copies from the first key frame inside the window, with stills before it', async () => {
    expect(await cut(numberedVideo(), 700, 3200)).toEqual({
        copied: range(30, 95),
        all: range(21, 95),
    });
    expect(compressor.calls).toBe(0);
});

test('frames that lean on one after the window become stills', async () => {
    const reordered = generatedFile(
        'mp4',
        '-i',
        numberedVideo(),
        '-an',
        '-g',
        30,
        '-x264-params',
        'bframes=3:b-adapt=0:scenecut=0',
    );
    const { copied, all } = await cut(reordered, 1000, 2233);
    expect(all).toEqual(range(30, 66));
    expect(copied).toEqual(range(30, 64));
});

test('a file with a single key frame is compressed first', async () => {
    const { copied, all } = await cut(numberedVideo({ keyFrameEvery: 99 }), 700, 3200);
    expect(compressor.calls).toBe(1);
    expect(all).toEqual(range(21, 95));
    expect(copied.length).toBeGreaterThan(60);
});

test('when the compressor fails, its input is never sent', async () => {
    compressor.fails = true;
    const sent = await cut(numberedVideo({ keyFrameEvery: 99 }), 700, 3200).catch(
        (error) => error.message,
    );
    expect([{ copied: [], all: range(21, 95) }, 'Compression failed']).toContainEqual(sent);
});

test('copies only the sound inside the window', async () => {
    const { media, atMs } = await cutSound(
        await stored(numberedVideo()),
        { startMs: 1000, endMs: 3000 },
        options,
    );
    const file = await onDisk(media);
    const { streams } = probe(file, '-ignore_editlist', '1');
    expect(streams.map(({ codec_type }) => codec_type)).toEqual(['audio']);
    expect(atMs).toBeGreaterThanOrEqual(0);
    expect(atMs + streams[0].duration * 1000).toBeLessThanOrEqual(2000);
    expect([0.02, 1.7].map((seconds) => toneAt(file, seconds))).toEqual([400, 500]);
});

test('a silent recording has no sound to send', async () => {
    const source = await stored(numberedVideo({ audio: false }));
    expect(await cutSound(source, { startMs: 0, endMs: 2000 }, options)).toBeNull();
});
