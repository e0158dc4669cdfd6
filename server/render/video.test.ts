import assert from 'node:assert/strict';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { after, test } from 'node:test';
import {
    ffmpeg,
    frameNumbers,
    generatedFile,
    numberedVideo,
} from '../../tests/support/numberedVideo';
import {
    decodedFrames,
    imageStep,
    openStudio,
    plainPicture,
    probe,
    videoStep,
} from '../../tests/support/rendering';

const studio = openStudio();
after(studio.close);
const { upload, render } = studio;

const numbered = (options = {}) =>
    numberedVideo({ seconds: 2, width: 180, height: 400, audio: false, ...options });
const only = (frames, source = numbered()) => [
    '-i',
    source,
    '-vf',
    `select='${frames}'`,
    '-vsync',
    'passthrough',
    '-preset',
    'ultrafast',
];
const count = (from, length, step = 1) => Array.from({ length }, (_, index) => from + index * step);
const times = (length, value) => Array(length).fill(value);

function assertColor(actual, expected) {
    assert.ok(
        expected.every((level, index) => Math.abs(level - actual[index]) <= 6),
        `${actual} is not ${expected}`,
    );
}

test('a video is H.264 and AAC in a streamable MP4, with each step for its time', async () => {
    const progress = [];
    const result = await render(
        [
            imageStep(upload(plainPicture('0xD02647'))),
            videoStep(upload(numbered()), 1500),
            imageStep(upload(plainPicture('0x20A040', '180x400', 'jpg'))),
        ],
        { secondsPerSlide: 2, onProgress: (fraction) => progress.push(fraction) },
    );
    const { streams, packets } = probe(result, '-show_packets');
    assert.deepEqual(
        streams.map((stream) => [
            stream.codec_name,
            stream.pix_fmt,
            Number(stream.start_time),
            Number(stream.duration).toFixed(1),
        ]),
        [
            ['h264', 'yuv420p', 0, '5.5'],
            ['aac', undefined, 0, '5.5'],
        ],
    );
    const bytes = readFileSync(result);
    assert.ok(bytes.indexOf('moov') < bytes.indexOf('mdat'));

    const pictures = packets.filter((packet) => packet.codec_type === 'video');
    const ticks = pictures.map((packet) => Math.round(packet.pts_time * 30));
    const still = [...count(0, 10, 6), 59];
    assert.deepEqual(ticks, [...still, ...count(60, 45), ...still.map((tick) => tick + 105)]);
    const frames = decodedFrames(result);
    assertColor(frames[10].at(90, 200), [0xd0, 0x26, 0x47]);
    assertColor(frames.at(-1).at(90, 200), [0x20, 0xa0, 0x40]);
    assert.deepEqual(frameNumbers(result).slice(11, 56), count(0, 45));

    // Many players read the decoder's settings once, so every part must have the same.
    const headers = [0, 1, 2].map(
        (part) => probe(join(result, `../${part}.mp4`), '-show_data').streams[0].extradata,
    );
    assert.equal(new Set(headers).size, 1);
    assert.deepEqual(
        progress,
        progress.toSorted((a, b) => a - b),
    );
    assert.ok(progress.at(-1) > 0.9);
});

test('stills before and after a copied clip make a trim exact to the frame', async () => {
    const startMs = 850;
    const at = (frame) => Math.max(0, (frame * 1000) / 30 - startMs);
    const still = (frame) => ({
        media: upload(
            generatedFile(
                frame === 27 ? 'jpg' : 'png',
                ...only(`eq(n,${frame})`).slice(0, -2),
                '-frames:v',
                1,
            ),
        ),
        atMs: at(frame),
    });
    const video = {
        media: upload(generatedFile('mp4', ...only('between(n,30,52)'))),
        atMs: at(30),
    };
    const stills = [25, 26, 27, 28, 29, 53, 54, 55].map(still);
    assert.deepEqual(
        frameNumbers(await render([videoStep(null, 1000, { video, stills })])),
        count(25, 30),
    );
});

test('a still stretch holds the picture that was on screen, as does an early end', async () => {
    const sparse = generatedFile('mp4', ...only('lt(n,3)+between(n,40,42)'));
    const single = generatedFile('mp4', ...only('eq(n,7)'));
    const result = await render([videoStep(upload(sparse), 2000), videoStep(upload(single), 1000)]);
    assert.deepEqual(frameNumbers(result), [
        0,
        1,
        ...times(38, 2),
        40,
        41,
        ...times(18, 42),
        ...times(30, 7),
    ]);
});

test('60 frames a second and millisecond clocks come out evenly', async () => {
    const endsBetweenFrames = generatedFile('mp4', ...only('lt(n,58)', numbered({ fps: 60 })));
    const webm = generatedFile(
        'webm',
        '-i',
        numbered(),
        '-t',
        1,
        '-c:v',
        'libvpx',
        '-deadline',
        'realtime',
    );
    const result = await render([
        videoStep(upload(endsBetweenFrames), 1000),
        videoStep(upload(webm), 1000),
    ]);
    assert.deepEqual(frameNumbers(result), [...count(0, 29, 2), 57, ...count(0, 30)]);
});

test('ten narrated clips with silent ones between keep their sound on their picture', async () => {
    // Both flash and beep begin half a second in.
    const flash = generatedFile(
        'mp4',
        ...['-f', 'lavfi', '-i', "color=black:s=32x32:r=30:d=2,negate=enable='between(n,15,17)'"],
        ...['-f', 'lavfi', '-i', "aevalsrc='0.5*sin(2*PI*1000*t)*between(t,0.5,0.6)':s=44100:d=2"],
    );
    const media = upload(flash);
    const steps = count(0, 10).flatMap((index) => [
        videoStep(null, 1013 + index * 7, {
            video: { media, atMs: (index % 2) * 100 },
            sound: { media, atMs: (index % 2) * 100 },
        }),
        videoStep(media, 449),
    ]);
    const result = await render(steps, { width: 32, height: 32 });

    const light = decodedFrames(result).map((frame) => frame.at(16, 16)[0] > 128);
    const flashes = light.flatMap((lit, index) => (lit && !light[index - 1] ? index / 30 : []));
    const raw = ffmpeg('-i', result, '-ac', 1, '-ar', 8000, '-f', 's8', '-');
    const loud = [...new Int8Array(raw)].flatMap((level, index) =>
        Math.abs(level) > 20 ? index / 8000 : [],
    );
    const beeps = loud.filter((time, index) => index === 0 || time - loud[index - 1] > 0.1);
    assert.equal(flashes.length, 10);
    assert.equal(beeps.length, 10);
    beeps.forEach((time, index) =>
        assert.ok(Math.abs(time - flashes[index]) < 0.003, `${time} and ${flashes[index]}`),
    );
    assert.ok(Math.max(...new Int8Array(raw)) >= 60, 'The voice is as loud as it was recorded');
});

test('sound after a gap in its track stays in its place', async () => {
    const beep =
        "aevalsrc='0.5*sin(2*PI*1000*t)*gte(t,0.8)':s=48000:d=1,aselect='not(between(t,0.2,0.5))'";
    const sound = {
        media: upload(generatedFile('mkv', '-f', 'lavfi', '-i', beep, '-c:a', 'pcm_s16le')),
        atMs: 0,
    };
    const stills = [{ media: upload(plainPicture('red')), atMs: 0 }];
    const result = await render([videoStep(null, 1000, { stills, sound })]);
    const levels = new Int8Array(ffmpeg('-i', result, '-ac', 1, '-ar', 8000, '-f', 's8', '-'));
    assert.ok(Math.abs(levels.findIndex((level) => level > 20) / 8000 - 0.8) < 0.003);
});

test('other shapes are letterboxed above the caption, and a rotated clip is upright', async () => {
    const sideways = generatedFile('mp4', '-i', numbered(), '-vf', 'transpose=clock');
    const rotated = join(studio.folder, 'rotated.mp4');
    const bytes = readFileSync(sideways);
    // The track's display matrix, for a quarter turn to the left.
    [0, -0x10000, 0, 0x10000, 0].forEach((value, index) =>
        bytes.writeInt32BE(value, bytes.lastIndexOf('tkhd') + 44 + index * 4),
    );
    writeFileSync(rotated, bytes);
    assert.deepEqual(frameNumbers(await render([videoStep(upload(rotated), 1000)])), count(0, 30));

    const caption = upload(plainPicture('0x2040D0', '180x40'));
    const wide = generatedFile(
        'webm',
        '-f',
        'lavfi',
        '-i',
        'color=white:s=400x200:d=1,scale=401:201',
        '-c:v',
        'libvpx',
    );
    const result = await render(
        [
            imageStep(upload(plainPicture('white', '1001x501')), { caption }),
            videoStep(upload(wide), 1000, { caption }),
        ],
        { captionHeight: 40 },
    );
    for (const frame of decodedFrames(result)) {
        for (const y of [130, 228, 355]) assertColor(frame.at(90, y), [0, 0, 0]);
        for (const [x, y] of [
            [1, 138],
            [178, 220],
        ])
            assertColor(frame.at(x, y), [255, 255, 255]);
        assertColor(frame.at(90, 380), [0x20, 0x40, 0xd0]);
    }
});

test('two clips that differ only in what is covered or cropped give identical files', async () => {
    const withSecret = (color) => {
        const secrets = ['x=37:y=101:w=53:h=21', 'x=0:y=301:w=iw:h=99'].map(
            (area) => `drawbox=${area}:c=${color}:t=fill`,
        );
        return generatedFile(
            'mp4',
            '-i',
            numbered(),
            '-t',
            1,
            '-vf',
            secrets.join(','),
            '-qp',
            0,
            '-preset',
            'ultrafast',
        );
    };
    const hiding = {
        covers: [
            { x: 37 / 180, y: 101 / 400, w: 53 / 180, h: 21 / 400, color: '#111111' },
            { x: 1.5, y: 0, w: 0.2, h: 1, color: '#111111' },
        ],
        crop: { x: 0, y: 0, w: 1, h: 301 / 400 },
    };
    const [one, other] = await Promise.all(
        ['red', 'yellow'].map((color) =>
            render([videoStep(upload(withSecret(color)), 1200, hiding)], {
                width: 360,
                height: 600,
            }),
        ),
    );
    assert.ok(readFileSync(one).equals(readFileSync(other)));
    const frames = decodedFrames(one);
    assert.equal(frames.length, 36);
    for (const frame of frames) {
        assertColor(frame.at(126, 222), [0x11, 0x11, 0x11]);
        assertColor(frame.at(180, 590), [0x2b, 0x5c, 0x8a]);
    }
});

test('a bad upload fails the render and names its step', async () => {
    const cutOff = (path, length) => {
        const short = join(studio.folder, 'short');
        writeFileSync(short, readFileSync(path).subarray(0, length));
        return upload(short);
    };
    const [picture, clip] = [upload(plainPicture('red')), upload(numbered())];
    const streamable = generatedFile(
        'mp4',
        '-i',
        numbered(),
        '-c',
        'copy',
        '-movflags',
        '+faststart',
    );
    const faults = [
        [imageStep(cutOff(plainPicture('red'), 100)), /its picture is damaged/],
        [imageStep(clip), /not a PNG or JPEG/],
        [imageStep(crypto.randomUUID()), /has been deleted/],
        [videoStep(picture, 1000), /not an MP4/],
        [videoStep(cutOff(numbered(), 2000), 1000), /its clip is damaged/],
        [videoStep(cutOff(streamable, -1000), 2000), /its clip is damaged/],
        [videoStep(clip, 1000, { sound: { media: clip, atMs: 0 } }), /its clip is damaged/],
        [videoStep(clip, 1000, { crop: { x: 1, y: 0, w: 0.5, h: 1 } }), /crop leaves nothing/],
    ];
    for (const [step, cause] of faults) {
        await assert.rejects(
            render([{ ...step, number: 7 }]),
            ({ message }) => {
                assert.match(message, /^Step 7 could not be rendered/);
                assert.match(message, cause);
                return true;
            },
            String(cause),
        );
    }
});
