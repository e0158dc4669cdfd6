import type { ExportClip, ExportFrame, ExportStep } from '../../src/core/contract';
import { FRAMES_PER_SECOND, piecesOf, type Piece } from '../../src/core/export/timeline';
import { ffmpeg, Unreadable, type Args } from './ffmpeg';
import {
    captioning,
    clipPicture,
    clipTiming,
    fitted,
    placed,
    placeOfClip,
    stillTiming,
} from './filters';
import { kindOfUpload, picturesInput, probeVideo, recordingInput } from './inputs';
import type { Studio } from './studio';

/** A still is written five times a second: far less work than thirty, and often enough to seek in. */
const STILL_FRAME_EVERY = 6;
/** ffmpeg's expressions nest only so deep. */
const STILLS_PER_PART = 64;

export const TIMESCALE: Args = ['-video_track_timescale', 600];

/** Parts are joined without encoding them again, so all must have these very settings. */
const H264: Args = [
    ...['-c:v', 'libx264', '-preset', 'veryfast', '-crf', 20, '-pix_fmt', 'yuv420p'],
    ...['-x264-params', 'stitchable=1:bframes=0:keyint=150:chromaloc=0'],
    ...['-color_range', 'tv', '-colorspace', 'bt709', '-color_primaries', 'bt709'],
    ...['-color_trc', 'iec61966-2-1', '-map_metadata', -1, ...TIMESCALE],
];

/** Pieces that one run of ffmpeg turns into one file. */
export interface Part {
    readonly pieces: readonly [Piece, ...Piece[]];
    readonly frames: number;
}

export function partsOf(studio: Studio, step: ExportStep, frames: number): Part[] {
    const pieces: Piece[] =
        step.type === 'image'
            ? [{ kind: 'still', media: step.picture, atMs: 0, firstFrame: 0, frames }]
            : piecesOf(step, frames);
    const formatOf = ({ kind, media }: Piece) => `${kind} ${kindOfUpload(studio, media)}`;
    const runs: [Piece, ...Piece[]][] = [];
    for (const piece of pieces) {
        const run = runs.at(-1);
        if (run && run.length < STILLS_PER_PART && formatOf(run[0]) === formatOf(piece))
            run.push(piece);
        else runs.push([piece]);
    }
    return runs.map((run) => ({ pieces: run, frames: run.reduce((sum, p) => sum + p.frames, 0) }));
}

/** The frames of a part that are written. Its last always is, or it would end early. */
function framesKept({ pieces, frames }: Part): { count: number; filter: string } {
    if (pieces.length > 1 || pieces[0].kind === 'video') return { count: frames, filter: 'null' };
    return {
        count: Math.ceil((frames - 1) / STILL_FRAME_EVERY) + 1,
        filter: `select='not(mod(n,${STILL_FRAME_EVERY}))+eq(n,${frames - 1})'`,
    };
}

/** In frames of moving video. */
export function weightOf(part: Part): number {
    return part.pieces[0].kind === 'video'
        ? part.frames
        : 5 * part.pieces.length + framesKept(part).count / 2;
}

/** An input, and its filters before and after the caption is added. */
interface Source {
    readonly input: Args;
    readonly before: string;
    readonly after: string;
}

async function videoSource(
    studio: Studio,
    clip: ExportClip,
    piece: Piece,
    frame: ExportFrame,
): Promise<Source> {
    const video = await probeVideo(studio, piece.media);
    const input = ['-reinit_filter', 0, ...recordingInput(studio, piece.media)];
    const [picture, timing] = [clipPicture(clip, video, frame), clipTiming(piece)];
    // Either order gives the same result; pictures are scaled on the side that has fewer of them.
    return (video.framesPerSecond ?? 0) > FRAMES_PER_SECOND
        ? { input, before: `${timing},${picture}`, after: 'null' }
        : { input, before: `${picture},${timing}`, after: 'null' };
}

async function stillSource(
    studio: Studio,
    step: ExportStep,
    { pieces: [first, ...rest] }: Part,
    frame: ExportFrame,
): Promise<Source> {
    // A clip's stills go exactly where its video does, or the picture would jump between them.
    const place =
        step.type === 'video' &&
        step.video &&
        placeOfClip(step, await probeVideo(studio, step.video.media), frame);
    return {
        input: [
            '-xerror',
            ...picturesInput(studio, [first.media, ...rest.map(({ media }) => media)]),
        ],
        before: place ? placed(place, frame) : fitted(frame, 'yuv'),
        after: stillTiming([first, ...rest].map(({ frames }) => frames)),
    };
}

export async function encodePart(
    studio: Studio,
    step: ExportStep,
    part: Part,
    frame: ExportFrame,
    output: string,
): Promise<void> {
    const [first] = part.pieces;
    const moving = step.type === 'video' && first.kind === 'video';
    const { input, before, after } = moving
        ? await videoSource(studio, step, first, frame)
        : await stillSource(studio, step, part, frame);
    const caption = captioning(studio, step.caption, frame, 'yuv');
    const kept = framesKept(part);
    const graph = `[0:v:0]${before},${caption.filters},${after},${kept.filter}`;
    const written = await ffmpeg(
        studio,
        [
            ...[...input, ...caption.input, '-filter_complex', graph, '-an', '-sn', '-dn'],
            ...['-vsync', 'passthrough', '-frames:v', kept.count],
            ...[...H264, '-threads', moving ? 0 : 1, output],
        ],
        (frames) => studio.onProgress(frames / kept.count),
    );
    if (written !== kept.count)
        throw new Unreadable(`Only ${written} of ${kept.count} frames came.`);
}
