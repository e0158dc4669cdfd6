import { execFileSync } from 'node:child_process';
import { createHash, randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { Paths } from 'expo-file-system';

const ENCODERS = {
    png: ['-c:v', 'png', '-compression_level', '1'],
    jpeg: ['-c:v', 'mjpeg', '-q:v', '2'],
    webp: ['-c:v', 'libwebp'],
};
const PNG_END = Buffer.from('49454e44ae426082', 'hex');
const ANSWERS = join(tmpdir(), 'guide-test-media', 'answers');

/** What a program prints for this input. Tests ask for the same frames again and again. */
function output(program: string, args: string[], source: string | Buffer): Buffer {
    const piped = typeof source !== 'string';
    const question = createHash('sha1').update(piped ? source : readFileSync(source));
    const answer = join(ANSWERS, question.update([program, ...args].join('\n')).digest('hex'));
    if (existsSync(answer)) return readFileSync(answer);
    const printed = execFileSync(program, ['-v', 'error', '-i', piped ? '-' : source, ...args], {
        input: piped ? source : undefined,
        stdio: 'pipe',
        maxBuffer: 1e9,
    });
    const unfinished = join(ANSWERS, randomUUID());
    mkdirSync(ANSWERS, { recursive: true });
    writeFileSync(unfinished, printed);
    renameSync(unfinished, answer);
    return printed;
}

export function newCacheFile(folder: string, extension: string) {
    const parent = join(fileURLToPath(Paths.cache.uri), folder);
    mkdirSync(parent, { recursive: true });
    return join(parent, `${randomUUID()}.${extension}`);
}

/** A picture in native memory, which here is a PNG file. */
export class NativePicture {
    static unreleased = new Set<NativePicture>();
    readonly width: number;
    readonly height: number;
    private bytes: Buffer | null;

    constructor(png: Buffer) {
        this.bytes = png;
        this.width = png.readUInt32BE(16);
        this.height = png.readUInt32BE(20);
        NativePicture.unreleased.add(this);
    }

    get png() {
        if (!this.bytes) throw new Error('Cannot use shared object that was already released');
        return this.bytes;
    }

    release() {
        this.bytes = null;
        NativePicture.unreleased.delete(this);
    }
}

export interface FakeVideo {
    file: string;
    codec: string;
    duration: number;
    frames: { time: number; key: boolean }[];
}

/** Codecs that the pretend phone has no decoder for. */
export const missingCodecs = new Set<string>();

export function inspectVideo(uri: string): FakeVideo {
    const file = fileURLToPath(uri);
    const entries = 'packet=pts_time,flags:stream=codec_name:format=duration';
    const { packets, streams, format } = JSON.parse(
        `${output('ffprobe', ['-select_streams', 'v:0', '-show_entries', entries, '-of', 'json'], file)}`,
    );
    const frames = packets
        .filter(({ flags }) => !flags.includes('D'))
        .map(({ pts_time, flags }) => ({ time: Number(pts_time), key: flags.includes('K') }))
        .sort((a, b) => a.time - b.time);
    const codec = streams[0].codec_name;
    if (missingCodecs.has(codec)) throw new Error('Decoder init failed');
    return { file, codec, frames, duration: Number(format.duration ?? frames.at(-1).time) };
}

export const lastAtOrBefore = ({ frames }: FakeVideo, time: number) =>
    Math.max(
        0,
        frames.findLastIndex((frame) => frame.time <= time + 1e-6),
    );

export function closest({ frames }: FakeVideo, time: number, keysOnly = false) {
    const distances = frames.map((frame) =>
        keysOnly && !frame.key ? Infinity : Math.abs(frame.time - time),
    );
    return distances.indexOf(Math.min(...distances));
}

/** Upright PNGs of the frames at these places in the order shown. */
export function decodeFrames(video: FakeVideo, places: number[], filters: string[] = []) {
    const wanted = [...new Set(places)].sort((a, b) => a - b);
    const select = `select='${wanted.map((place) => `eq(n,${place})`).join('+')}'`;
    // prettier-ignore
    let rest = output('ffmpeg', [
        '-vf', [select, ...filters].join(','), '-vsync', 'passthrough', '-frames:v', `${wanted.length}`,
        '-pix_fmt', 'rgb24', ...ENCODERS.png, '-f', 'image2pipe', '-',
    ], video.file);
    const decoded = wanted.map(() => {
        const png = rest.subarray(0, rest.indexOf(PNG_END) + PNG_END.length);
        rest = rest.subarray(png.length);
        return png;
    });
    return places.map((place) => decoded[wanted.indexOf(place)]);
}

export function convertPicture(picture: Buffer, format: string, filters: string[] = []) {
    const chain = ['null', ...filters].join(',');
    const args = ['-vf', chain, '-frames:v', '1', ...ENCODERS[format], '-f', 'image2pipe', '-'];
    return output('ffmpeg', args, picture);
}

/** Writes a picture where the native libraries do, and gives its address. */
export function savePicture(png: Buffer, format: string) {
    const file = newCacheFile('ImageManipulator', format.replace('jpeg', 'jpg'));
    writeFileSync(file, format === 'png' ? png : convertPicture(png, format));
    return pathToFileURL(file).href;
}
