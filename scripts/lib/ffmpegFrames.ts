import { execFileSync, spawn } from 'node:child_process';
import { ALL_FORMATS, FilePathSource, Input } from 'mediabunny';
import { fitInside, type Pixels, type Size } from '../../src/core/geometry';
import { Problem } from '../../src/core/problem';
import type { Packet } from '../../src/core/suggest/plan';
import type { FrameSource } from '../../src/core/suggest/suggestSteps';

interface Probed {
    packets: { pts_time: string; size: string; flags: string }[];
}

/** The suggester's view of a video file, decoded by ffmpeg in one pass. */
export async function openWithFfmpeg(path: string): Promise<FrameSource & { durationMs: number }> {
    const input = new Input({ source: new FilePathSource(path), formats: ALL_FORMATS });
    const track = await input.getPrimaryVideoTrack();
    if (!track) throw new Problem('The file has no picture.');
    const size = { width: await track.getDisplayWidth(), height: await track.getDisplayHeight() };
    const durationMs = Math.round((await input.computeDuration()) * 1000);
    input.dispose();
    const packets = readPackets(path);
    return {
        ...size,
        durationMs,
        packets: async () => packets,
        pixels(timesMs, longSide) {
            const { width, height } = fitInside(size, { width: longSide, height: longSide });
            return decode(path, packets, timesMs, {
                width: Math.round(width),
                height: Math.round(height),
            });
        },
    };
}

function readPackets(path: string): Packet[] {
    const entries = ['-select_streams', 'v:0', '-show_entries', 'packet=pts_time,size,flags'];
    const json = execFileSync(
        'ffprobe',
        ['-v', 'error', ...entries, '-of', 'json', `file:${path}`],
        { encoding: 'utf8', maxBuffer: Infinity },
    );
    return (JSON.parse(json) as Probed).packets
        .filter(({ flags }) => !flags.includes('D'))
        .map(({ pts_time, size, flags }) => ({
            timeMs: Math.ceil(Number(pts_time) * 1000 - 0.001),
            bytes: Number(size),
            key: flags.includes('K'),
        }))
        .sort((a, b) => a.timeMs - b.timeMs);
}

async function* decode(
    path: string,
    packets: readonly Packet[],
    timesMs: readonly number[],
    size: Size,
): AsyncGenerator<Pixels> {
    const scale = `scale=${size.width}:${size.height}:flags=area`;
    const output = ['-fps_mode', 'passthrough', '-vf', scale, '-pix_fmt', 'rgba', '-f', 'rawvideo'];
    const ffmpeg = spawn(
        'ffmpeg',
        ['-v', 'fatal', '-i', `file:${path}`, '-map', '0:v:0', ...output, '-'],
        { stdio: ['ignore', 'pipe', 'inherit'] },
    );
    const frameBytes = size.width * size.height * 4;
    let chunks: Buffer[] = [];
    let waiting = 0;
    let frame = 0;
    let asked = 0;
    try {
        for await (const chunk of ffmpeg.stdout) {
            chunks.push(chunk as Buffer);
            waiting += (chunk as Buffer).length;
            if (waiting < frameBytes) continue;
            let pending = Buffer.concat(chunks);
            for (; pending.length >= frameBytes; pending = pending.subarray(frameBytes)) {
                const replacedMs = packets[++frame]?.timeMs ?? Infinity;
                for (; (timesMs[asked] ?? Infinity) < replacedMs; asked++) {
                    yield { ...size, rgba: pending.subarray(0, frameBytes) };
                }
            }
            [chunks, waiting] = [[pending], pending.length];
        }
    } finally {
        ffmpeg.kill();
    }
    if (asked < timesMs.length) throw new Problem('The video is damaged or cut off.');
}
