import { readFileSync } from 'node:fs';
import { livePlayers } from '../../../tests/fakes/expo-video';
import { missingCodecs, NativePicture } from '../../../tests/fakes/native/pictures';
import { frameNumbers, generatedFile, numberedVideo } from '../../../tests/support/numberedVideo';
import {
    pictureNumbers,
    reorderedVideo,
    rotatedVideoBytes,
    stillStretchVideo,
} from '../../../tests/support/videoForms';
import { files } from '../files';
import { withFrames } from './frames';
import { openPlayback } from './playback';
import { probeVideo } from './probe';
import { browseFrames } from './thumbnails';

const PATH = 'takes/take.mp4';
const store = (file, length?) => files.write(PATH, readFileSync(file).subarray(0, length));

async function savedNumbers(timesMs) {
    const wanted = timesMs.map((timeMs) => ({ timeMs, path: `frames/${timeMs}.jpg` }));
    const size = await withFrames(PATH, (frames) => frames.save(wanted));
    expect(size).toEqual({ width: 360, height: 800 });
    const saved = await Promise.all(wanted.map(({ path }) => files.read(path)));
    return pictureNumbers(saved);
}

async function until(condition) {
    while (!condition()) await new Promise((resolve) => setTimeout(resolve, 2));
}

afterEach(() => {
    missingCodecs.clear();
    expect([livePlayers.size, NativePicture.unreleased.size]).toEqual([0, 0]);
});

describe('saved frames', () => {
    test('are the last at or before each time, also in a still stretch and at the very end', async () => {
        await store(stillStretchVideo());
        expect(await savedNumbers([2900, 66, 3000, 4000])).toEqual([29, 1, 90, 119]);
    });

    test('are upright when the file is stored on its side', async () => {
        await files.write(PATH, rotatedVideoBytes());
        expect(await savedNumbers([1000])).toEqual([30]);
    });
});

test('stepping visits every frame in the order shown, though the file stores them in another', async () => {
    await store(reorderedVideo());
    await withFrames(PATH, async (frames) => {
        const visited = [];
        for (let at = 0; at !== null; at = await frames.frameAfter(at)) visited.push(at);
        expect(visited).toEqual(Array.from({ length: 120 }, (_, n) => Math.ceil((n * 100) / 3)));
        expect((await frames.packets()).map(({ timeMs }) => timeMs)).toEqual(visited);
    });
});

test('a strip tile shows its own stretch even when the file has one key frame', async () => {
    await store(stillStretchVideo());
    const frames = await browseFrames(PATH);
    const tile = (fromMs, toMs) => new Promise((receive) => frames.request(fromMs, toMs, receive));
    const addresses = await Promise.all([tile(0, 499), tile(2000, 2499), tile(3500, 3999)]);
    const numbers = pictureNumbers(addresses.map((address) => readFileSync(new URL(address))));
    frames.close();
    expect(numbers).toEqual([0, 29, 105]);
    expect(() => readFileSync(new URL(addresses[0]))).toThrow('ENOENT');
});

describe('probing', () => {
    test('gives the upright size, the length and whether there is sound', async () => {
        await files.write(PATH, rotatedVideoBytes());
        const facts = { width: 360, height: 800, durationMs: 4000, hasAudio: false };
        expect(await probeVideo(PATH)).toMatchObject(facts);
    });

    const streamable = () =>
        generatedFile('mp4', '-i', numberedVideo(), '-c', 'copy', '-movflags', 'faststart');
    test.each([
        ['a text file', () => store(__filename), 'not a video'],
        ['an empty file', () => store(__filename, 0), 'not a video'],
        ['a file that lacks its index', () => store(numberedVideo(), 20_000), 'cut off'],
        ['a file that lacks its end', () => store(streamable(), 20_000), 'cut off'],
        [
            'sound alone',
            () => store(generatedFile('mp4', '-i', numberedVideo(), '-vn', '-c', 'copy')),
            'no picture',
        ],
        ['no file', () => undefined, 'missing'],
    ])('names the cause for %s', async (_, prepare, cause) => {
        await prepare();
        await expect(probeVideo(PATH)).rejects.toThrow(cause);
    });

    test('names a codec that the phone cannot decode', async () => {
        await store(numberedVideo());
        missingCodecs.add('h264');
        await expect(probeVideo(PATH)).rejects.toThrow(/cannot decode.*H\.264/);
    });
});

describe('playback', () => {
    let playback;
    beforeEach(async () => {
        await store(stillStretchVideo());
        playback = await openPlayback(PATH);
    });
    afterEach(() => playback.close());

    test('pauses on the frame that would be saved', async () => {
        for (const [timeMs, place] of [
            [2900, 29],
            [67, 2],
            [66, 1],
            [3000, 30],
        ]) {
            playback.show(timeMs);
            await until(() => playback.player.shownFrame === place);
            expect(playback.state.getState()).toMatchObject({ timeMs, playing: false });
        }
    });

    test('from inside a still stretch shows that screen until the next one is due', async () => {
        playback.play({ startMs: 2000, endMs: 4000 });
        await until(() => playback.player.playing);
        const { held } = playback.state.getState();
        expect(held ? frameNumbers(held.picture.png)[0] : playback.player.shownFrame).toBe(29);
        await until(() => playback.player.timeUpdateEventInterval > 0);
        playback.player.advance(1.1);
        expect(playback.state.getState().held).toBeNull();
    });

    test('stops inside its window, or loops to its start', async () => {
        playback.play({ startMs: 3000, endMs: 3200 });
        await until(() => !playback.state.getState().playing);
        expect(playback.player.currentTime).toBeLessThan(3.2);
        expect(playback.player.playing).toBe(false);

        const seen = [];
        playback.state.subscribe(({ timeMs }) => seen.push(timeMs));
        playback.play({ startMs: 3000, endMs: 3200 }, true);
        await until(() => seen.some((timeMs, at) => timeMs < seen[at - 1]));
        expect(seen.filter((timeMs) => timeMs < 3000 || timeMs >= 3200)).toEqual([]);
    });
});
