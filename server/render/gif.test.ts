import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { after, test } from 'node:test';
import { generatedFile } from '../../tests/support/numberedVideo';
import {
    decodedFrames,
    imageStep,
    openStudio,
    plainPicture,
    probe,
} from '../../tests/support/rendering';

const { upload, render, close } = openStudio();
after(close);

const drawn = (levels) =>
    generatedFile(
        'png',
        '-f',
        'lavfi',
        '-i',
        `color=s=180x400,format=gbrp,geq=${levels}`,
        '-frames:v',
        1,
    );

test('every slide keeps its own colours to the pixel, and lasts its time', async () => {
    // One-pixel strokes in 200 shades each: more in all than one palette holds.
    const shade = 'mod(X,2)*mod(Y,200)';
    const slides = [
        `r='${shade}':g=9:b=9`,
        `r=9:g='${shade}':b=9`,
        `r=9:g='${shade}':b=9`,
        `r=255:g=255:b='${shade}'`,
    ].map(drawn);
    const result = await render(
        slides.map((path) => imageStep(upload(path))),
        { format: 'gif', secondsPerSlide: 3 },
    );

    const { packets } = probe(result, '-show_packets');
    assert.deepEqual(
        packets.map((packet) => Number(packet.duration_time)),
        [3, 3, 3, 3],
    );
    decodedFrames(result).forEach(({ rgb }, index) =>
        assert.ok(rgb.equals(decodedFrames(slides[index])[0].rgb), `slide ${index}`),
    );
    assert.ok(readFileSync(result).includes('NETSCAPE2.0'), 'It loops');
});

test('a single landscape slide is letterboxed above its caption', async () => {
    const step = imageStep(upload(plainPicture('white', '800x400', 'jpg')), {
        caption: upload(plainPicture('0x2040D0', '180x40')),
    });
    const result = await render([step], { format: 'gif', secondsPerSlide: 10, captionHeight: 40 });
    const [frame, ...more] = decodedFrames(result);
    assert.equal(more.length, 0);
    assert.equal(Number(probe(result, '-show_packets').packets[0].duration_time), 10);
    assert.deepEqual(
        [133, 134, 223, 224, 359, 360].map((y) => frame.at(0, y)),
        [
            [0, 0, 0],
            [255, 255, 255],
            [255, 255, 255],
            [0, 0, 0],
            [0, 0, 0],
            [0x20, 0x40, 0xd0],
        ],
    );
});
