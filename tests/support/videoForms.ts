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
