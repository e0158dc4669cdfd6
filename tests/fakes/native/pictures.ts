import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { Paths } from 'expo-file-system';

export const run = (program: string, args: string[]) =>
    execFileSync(program, ['-v', 'error', ...args], { encoding: 'utf8', stdio: 'pipe' });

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

export function takeFile(file: string) {
    const bytes = readFileSync(file);
    rmSync(file);
    return bytes;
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
        run('ffprobe', ['-select_streams', 'v:0', '-show_entries', entries, '-of', 'json', file]),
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
    const pattern = newCacheFile('decoding', '%d.png');
    // prettier-ignore
    run('ffmpeg', [
        '-i', video.file, '-vf', [select, ...filters].join(','), '-fps_mode', 'passthrough',
        '-frames:v', `${wanted.length}`, '-pix_fmt', 'rgb24', '-compression_level', '1', pattern,
    ]);
    const decoded = wanted.map((_, at) => takeFile(pattern.replace('%d', `${at + 1}`)));
    return places.map((place) => decoded[wanted.indexOf(place)]);
}

export function convertPicture(picture: Buffer, extension: string, filters: string[] = []) {
    const file = newCacheFile('ImageManipulator', extension);
    const options = extension === 'jpg' ? ['-q:v', '2'] : [];
    const chain = ['-vf', ['null', ...filters].join(',')];
    execFileSync('ffmpeg', ['-v', 'error', '-i', '-', ...chain, ...options, file], {
        input: picture,
        stdio: 'pipe',
    });
    return file;
}
