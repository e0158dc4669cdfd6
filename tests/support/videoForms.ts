import { readFileSync } from 'node:fs';
import { frameNumbers, generatedFile, numberedVideo } from './numberedVideo';

const H264 = ['-c:v', 'libx264', '-preset', 'veryfast', '-pix_fmt', 'yuv420p'];

/** Four seconds with one key frame, and no frames between number 29 and number 90. */
export const stillStretchVideo = () =>
    generatedFile(
        'mp4',
        '-i',
        numberedVideo(),
        '-vf',
        "select='not(between(n,30,89))'",
        '-fps_mode',
        'vfr',
        ...H264,
        '-bf',
        0,
        '-g',
        999,
        '-sc_threshold',
        0,
        '-c:a',
        'copy',
    );

/** Its frames are stored out of the order in which they are shown. */
export const reorderedVideo = () =>
    generatedFile(
        'mp4',
        '-i',
        numberedVideo(),
        ...H264,
        '-bf',
        3,
        '-b_strategy',
        0,
        '-g',
        45,
        '-c:a',
        'copy',
    );

/** The bytes of a video that is stored on its side, with a tag that turns it upright. */
export function rotatedVideoBytes() {
    const sideways = ['-vf', 'transpose=cclock', ...H264, '-an'];
    const bytes = readFileSync(generatedFile('mp4', '-i', numberedVideo(), ...sideways));
    // The option that writes this matrix differs between versions of ffmpeg.
    const matrixAt = bytes.lastIndexOf('tkhd') + 44;
    [0, 1, 0, -1, 0].forEach((value, at) => bytes.writeInt32BE(value << 16, matrixAt + at * 4));
    return bytes;
}

/** The number on each of several JPEGs, read in one run of ffmpeg. */
export const pictureNumbers = (jpegs: Uint8Array[]) =>
    jpegs.length > 0 ? frameNumbers(Buffer.concat(jpegs), ['-f', 'mjpeg']) : [];

/**
 * Three screens of three seconds each. The first is left by a button that darkens when pressed.
 * The narration pauses from 3.4 to 4 s and from 5.2 to 5.8 s.
 */
export function narratedScreensVideo() {
    const box = (place, color, when) => `drawbox=${place}:${color}:t=fill:enable='${when}'`;
    const screens = [
        'color=white:s=360x800:r=30:d=9',
        box('40:120:280:200', 'gray', 'lt(t,3)'),
        box('90:560:180:64', '0x2B7CEA', 'lt(t,3)'),
        box('90:560:180:64', '0x123A78', 'between(t,2.7,2.99)'),
        box('0:0:360:800', 'darkgreen', 'between(t,3,5.99)'),
        box('40:100:120:600', 'white', 'between(t,3,5.99)'),
        box('0:0:360:800', 'khaki', 'gte(t,6)'),
        box('200:300:120:160', 'maroon', 'gte(t,6)'),
    ];
    const voice = "aevalsrc='0.5*sin(2*PI*440*t)*not(between(t,3.4,4)+between(t,5.2,5.8))':d=9";
    return generatedFile(
        'mp4',
        '-f',
        'lavfi',
        '-i',
        screens.join(),
        '-f',
        'lavfi',
        '-i',
        voice,
        ...H264,
        '-g',
        30,
    );
}
