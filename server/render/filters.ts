import type { ExportClip, ExportFrame } from '../../src/core/contract';
import {
    FRAMES_PER_SECOND,
    letterbox,
    pixelsAround,
    pixelsWithin,
    TIME_SLACK_MS,
    type Piece,
    type PixelBox,
} from '../../src/core/export/timeline';
import { WHOLE_PICTURE, type Size } from '../../src/core/geometry';
import type { Args } from './ffmpeg';
import { BadUpload, picturesInput, type VideoFacts } from './inputs';
import type { Studio } from './studio';

export type Colours = 'rgb' | 'yuv';

const CONVERT: Record<Colours, string> = {
    rgb: 'flags=lanczos+accurate_rnd+full_chroma_int,format=rgb24',
    yuv: 'flags=lanczos:out_color_matrix=bt709:out_range=tv,format=yuv420p',
};

function scaled({ width, height }: Size, colours: Colours, options = ''): string {
    return `scale=${width}:${height}:${options}${CONVERT[colours]}`;
}

/** Letterboxes a picture of any size into the room above the caption. */
export function fitted(frame: ExportFrame, colours: Colours): string {
    const room = { width: frame.width, height: frame.height - frame.captionHeight };
    return [
        scaled(room, colours, 'force_original_aspect_ratio=decrease:force_divisible_by=2:'),
        `pad=${frame.width}:${frame.height}:2*floor((ow-iw)/4):2*floor((${room.height}-ih)/4)`,
    ].join(',');
}

export function placed(place: PixelBox, frame: ExportFrame, options = ''): string {
    return `${scaled(place, 'yuv', options)},pad=${frame.width}:${frame.height}:${place.left}:${place.top}`;
}

/** The second input and the filters that lay it in the band at the foot. */
export function captioning(
    studio: Studio,
    caption: string | null,
    { width, height, captionHeight }: ExportFrame,
    colours: Colours,
): { input: Args; filters: string } {
    if (!caption || captionHeight === 0) return { input: [], filters: 'setsar=1' };
    const format = colours === 'rgb' ? 'rgb' : 'yuv420';
    const convert = colours === 'rgb' ? '' : ':out_color_matrix=bt709:out_range=tv';
    return {
        input: picturesInput(studio, [caption]),
        filters: [
            'setsar=1[picture]',
            `[1:v]scale=${width}:${captionHeight}${convert}[caption]`,
            `[picture][caption]overlay=0:${height - captionHeight}:format=${format}`,
        ].join(';'),
    };
}

function cropOf(clip: ExportClip, video: VideoFacts): PixelBox {
    const crop = pixelsWithin(clip.crop ?? WHOLE_PICTURE, video);
    if (crop.width === 0 || crop.height === 0) throw new BadUpload('its crop leaves nothing');
    return crop;
}

export function placeOfClip(clip: ExportClip, video: VideoFacts, frame: ExportFrame): PixelBox {
    const { width, height } = cropOf(clip, video);
    return letterbox({ width: width * video.pixelShape, height }, frame);
}

/** Covers and crop come before any scaling, which would spread hidden pixels past their edges. */
export function clipPicture(clip: ExportClip, video: VideoFacts, frame: ExportFrame): string {
    const area = ({ left, top, width, height }: PixelBox) =>
        `x=${left}:y=${top}:w=${width}:h=${height}`;
    const covers = clip.covers.flatMap((cover) => {
        const box = pixelsAround(cover, video);
        // To drawbox, a width of 0 means the whole picture.
        return box.width && box.height ? `drawbox=${area(box)}:c=${cover.color}:t=fill` : [];
    });
    // Players take a large video that does not name its colours for BT.709; ffmpeg would not.
    const guessed = !video.namesItsColours && Math.max(video.width, video.height) >= 1280;
    return [
        // Does nothing unless the size changes midway, when it keeps the covers in place.
        `scale=${video.width}:${video.height}`,
        ...covers,
        `crop=${area(cropOf(clip, video))}`,
        placed(placeOfClip(clip, video, frame), frame, guessed ? 'in_color_matrix=bt709:' : ''),
    ].join(',');
}

/** Each frame takes the last picture at or before its time, through still stretches and past the end. */
export function clipTiming({ atMs, firstFrame }: Piece): string {
    const delay = (atMs - TIME_SLACK_MS) / 1000 - firstFrame / FRAMES_PER_SECOND;
    return [
        'tpad=stop=-1:stop_mode=clone',
        'settb=AVTB',
        `setpts=PTS-STARTPTS+(${delay.toFixed(6)})/TB`,
        `fps=${FRAMES_PER_SECOND}:round=up:start_time=0`,
    ].join(',');
}

/** Holds the nth picture for the nth number of frames. */
export function stillTiming(lengths: readonly number[]): string {
    const start = lengths.map((frames, index) => `gt(N,${index})*${frames}`).join('+');
    return [
        'tpad=stop=1:stop_mode=clone',
        `settb=1/${FRAMES_PER_SECOND}`,
        `setpts='${start}'`,
        `fps=${FRAMES_PER_SECOND}`,
    ].join(',');
}
