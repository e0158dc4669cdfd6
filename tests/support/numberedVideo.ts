import { execFileSync } from 'node:child_process';
import { createHash, randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, renameSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

// Twelve cells across the frame spell its number in binary, lowest bit at the left, white for 1.
const CELLS = 12;
const BAND = { top: 0.125, height: 0.0375 };

export function ffmpeg(...args: (string | number)[]): Buffer {
    return execFileSync('ffmpeg', ['-v', 'error', '-y', ...args.map(String)], { maxBuffer: 1e9 });
}

/** Runs ffmpeg once for these arguments and keeps the file. Callers must not change or move it. */
export function generatedFile(extension: string, ...args: (string | number)[]): string {
    const folder = join(tmpdir(), 'guide-test-media');
    const path = join(
        folder,
        `${createHash('sha1').update(args.join('\n')).digest('hex')}.${extension}`,
    );
    if (!existsSync(path)) {
        mkdirSync(folder, { recursive: true });
        const unfinished = join(folder, `${randomUUID()}.${extension}`);
        ffmpeg(...args, unfinished);
        renameSync(unfinished, path);
    }
    return path;
}

/** An H.264 file whose frames show their number, and whose tone in second s is 300 + 100s Hz. */
export function numberedVideo({
    seconds = 4,
    width = 360,
    height = 800,
    fps = 30,
    keyFrameEvery = 1,
    audio = true,
} = {}): string {
    const bits = `color=s=${CELLS}x1:r=${fps}:d=${seconds},format=gray,geq=lum='255*mod(floor(N/pow(2,X)),2)'`;
    const band = `scale=${width}:${Math.round(height * BAND.height)}:flags=neighbor,format=yuv444p`;
    const page = `pad=${width}:${height}:0:${Math.round(height * BAND.top)}:0x2B5C8A,setsar=1`;
    const tone = `aevalsrc='0.5*sin(2*PI*(300+100*floor(t))*t)':s=48000:d=${seconds}`;
    return generatedFile(
        'mp4',
        ...['-f', 'lavfi', '-i', `${bits},${band},${page}`],
        ...(audio ? ['-f', 'lavfi', '-i', tone, '-c:a', 'aac'] : []),
        ...['-c:v', 'libx264', '-preset', 'ultrafast', '-pix_fmt', 'yuv420p'],
        ...['-g', Math.round(fps * keyFrameEvery), '-sc_threshold', 0],
    );
}

/** The number on each frame of a video, or on a picture, from a path or its bytes. */
export function frameNumbers(source: string | Uint8Array, inputOptions: string[] = []): number[] {
    const strip = `format=gray,crop=iw:1:0:ih*${BAND.top + BAND.height / 2},scale=${CELLS}:1:flags=neighbor`;
    const piped = typeof source !== 'string';
    const cells = execFileSync(
        'ffmpeg',
        [
            '-v',
            'error',
            ...inputOptions,
            '-i',
            piped ? '-' : source,
            '-vf',
            strip,
            '-vsync',
            'passthrough',
            '-f',
            'rawvideo',
            '-',
        ],
        { input: piped ? source : undefined },
    );
    return Array.from({ length: cells.length / CELLS }, (_, frame) =>
        cells
            .subarray(frame * CELLS, (frame + 1) * CELLS)
            .reduce((number, cell, bit) => number + (cell > 127 ? 2 ** bit : 0), 0),
    );
}

/** The pitch in Hz, to the nearest 20, over a quarter of a second from `atSeconds`; 0 for silence. */
export function toneAt(path: string, atSeconds: number): number {
    const rate = 16_000;
    const bytes = ffmpeg(
        '-i',
        path,
        '-ss',
        atSeconds,
        '-t',
        0.25,
        '-vn',
        '-ac',
        1,
        '-ar',
        rate,
        '-f',
        's16le',
        '-',
    );
    const samples = Array.from({ length: bytes.length / 2 }, (_, index) =>
        bytes.readInt16LE(index * 2),
    );
    if (samples.every((sample) => Math.abs(sample) < 200)) return 0;
    const rises = samples.filter((sample, index) => sample >= 0 && samples[index - 1] < 0).length;
    return Math.round((rises * rate) / samples.length / 20) * 20;
}
