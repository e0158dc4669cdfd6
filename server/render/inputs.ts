import { json } from 'node:stream/consumers';
import { z } from 'zod';
import { API_LIMITS } from '../../src/core/contract';
import type { Size } from '../../src/core/geometry';
import { Problem } from '../../src/core/problem';
import { isPicture, type MediaKind } from '../media/kinds';
import { run, Unreadable, type Args } from './ffmpeg';
import type { Studio } from './studio';

const RECORDING_DECODERS = [
    ...['h264', 'hevc', 'vp8', 'vp9', 'av1', 'libdav1d', 'libaom-av1', 'mpeg4'],
    ...['aac', 'opus', 'vorbis', 'mp3float', 'flac', 'alac', 'ac3', 'eac3', 'pcm_s16le'],
].join(',');

const READERS: Record<MediaKind, Args> = {
    png: ['-f', 'png_pipe', '-codec_whitelist', 'png'],
    jpeg: ['-f', 'jpeg_pipe', '-codec_whitelist', 'mjpeg'],
    mp4: ['-f', 'mov', '-codec_whitelist', RECORDING_DECODERS],
    webm: ['-f', 'matroska', '-codec_whitelist', RECORDING_DECODERS],
};

/** What is wrong with one of a step's uploads. It completes "Step 3 could not be rendered: ". */
export class BadUpload extends Problem {}

export function kindOfUpload({ uploads }: Studio, id: string): MediaKind {
    const kind = uploads.get(id);
    if (!kind) throw new BadUpload('its upload has been deleted');
    return kind;
}

/** The format is stated and never guessed, so an upload cannot act as a playlist of other files. */
function reader(kind: MediaKind, source: string): Args {
    const limits = [
        '-protocol_whitelist',
        'file,concat',
        '-max_pixels',
        API_LIMITS.sourceSide ** 2,
    ];
    return [...READERS[kind], ...limits, '-i', source];
}

/** Pictures of one format, read as the frames of one input. */
export function picturesInput(studio: Studio, ids: readonly [string, ...string[]]): Args {
    const kind = kindOfUpload(studio, ids[0]);
    if (!isPicture(kind)) throw new BadUpload('its picture is not a PNG or JPEG');
    // Probing would decode the picture a second time.
    const quickly = ['-threads', 1, '-probesize', 32, '-reinit_filter', 0];
    return [...quickly, ...reader(kind, `concat:${ids.join('|')}`)];
}

export function recordingInput(studio: Studio, id: string): Args {
    const kind = kindOfUpload(studio, id);
    if (isPicture(kind)) throw new BadUpload('its clip is not an MP4, MOV or WebM file');
    return reader(kind, id);
}

const ratio = z
    .string()
    .default('')
    .transform((text) => text.split(/[:/]/).map(Number))
    .transform(([over, under]) => (over && under ? over / under : null));

const probeSchema = z.object({
    streams: z.tuple([
        z.object({
            width: z.int().min(2),
            height: z.int().min(2),
            sample_aspect_ratio: ratio,
            avg_frame_rate: ratio,
            color_space: z.string().default('unknown'),
            side_data_list: z.array(z.object({ rotation: z.number().optional() })).default([]),
        }),
    ]),
});

/** A video as it is once upright. */
export interface VideoFacts extends Size {
    /** A pixel's width over its height. */
    readonly pixelShape: number;
    readonly framesPerSecond: number | null;
    readonly namesItsColours: boolean;
}

export async function probeVideo(studio: Studio, id: string): Promise<VideoFacts> {
    const args = [...recordingInput(studio, id), '-select_streams', 'v:0', '-show_streams'];
    const answer = await run(studio, 'FFPROBE', [...args, '-of', 'json'], json);
    const stream = probeSchema.safeParse(answer).data?.streams[0];
    if (!stream) throw new Unreadable('The clip has no picture track.');
    const { width, height } = stream;
    if (Math.max(width, height) > API_LIMITS.sourceSide) {
        throw new BadUpload(`its clip is over ${API_LIMITS.sourceSide} pixels across`);
    }
    const pixelShape = stream.sample_aspect_ratio ?? 1;
    const sideways = stream.side_data_list.some(
        ({ rotation = 0 }) => Math.abs(rotation) % 180 === 90,
    );
    return {
        ...(sideways
            ? { width: height, height: width, pixelShape: 1 / pixelShape }
            : { width, height, pixelShape }),
        framesPerSecond: stream.avg_frame_rate,
        namesItsColours: stream.color_space !== 'unknown',
    };
}
