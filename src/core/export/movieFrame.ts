/** The size of a GIF's or video's frame, and the caption band at its foot, in pixels. */
import type { ExportFrame } from '../contract';
import { clamp, fitInside, type Size } from '../geometry';
import { LINE_HEIGHT } from '../paint/typesetter';
import { heightOf, moved, shrunkToFit, type Item, type Wrap } from './items';
import { setStepWords, type StepWords } from './stepWords';
import { nearestEven } from './timeline';

export interface FrameContent extends StepWords {
    readonly picture: Size;
}

// Every player and chat app takes 1920. A GIF has no real compression, so it stays smaller.
const LONG_SIDE = { video: 1920, gif: 1600 };
const SMALLEST_LONG_SIDE = 960;
const WIDEST_SHAPE = 2.4;
const MOST_FOR_WORDS = 0.3;
const LEAST_TYPE_AREA = 0.5;

const area = ({ width, height }: Size): number => width * height;

/** The largest picture of the orientation that most steps have. */
function leadingPicture(steps: readonly FrameContent[]): Size {
    const pictures = steps.map(({ picture }) => picture);
    const upright = pictures.filter(({ width, height }) => height >= width);
    const wide = pictures.filter(({ width, height }) => height < width);
    return (upright.length > wide.length ? upright : wide).reduce((a, b) =>
        area(b) > area(a) ? b : a,
    );
}

const textSize = (width: number, height: number): number => Math.min(width / 22, height / 30);

function setWords(wrap: Wrap, words: StepWords, width: number, size: number): Item[] {
    const align = words.notes.length > 0 ? undefined : 'center';
    const style = { size, bold: false, color: '#FFFFFF', align } as const;
    return setStepWords(wrap, words, style, width * 0.9);
}

export function planFrame(
    wrap: Wrap,
    format: 'gif' | 'video',
    steps: readonly FrameContent[],
): ExportFrame {
    const picture = leadingPicture(steps);
    const shape = clamp(picture.width / picture.height, 1 / WIDEST_SHAPE, WIDEST_SHAPE);
    const most = LONG_SIDE[format];
    const side = clamp(Math.max(picture.width, picture.height), SMALLEST_LONG_SIDE, most);
    const room = fitInside({ width: shape, height: 1 }, { width: side, height: side });

    const size = textSize(room.width, room.height);
    // One wordy step takes smaller type, so that the picture need not shrink for all the others.
    const heights = steps
        .map((step) => heightOf(setWords(wrap, step, room.width, size)))
        .sort((a, b) => a - b);
    const needed = Math.max(
        heights[Math.floor(heights.length * 0.7)]!,
        heights.at(-1)! * LEAST_TYPE_AREA,
    );
    const band =
        needed &&
        Math.min(Math.max(needed, size * LINE_HEIGHT) + 1.6 * size, room.height * MOST_FOR_WORDS);

    const scale = Math.min(1, most / (room.height + band));
    const captionHeight = band && nearestEven(band * scale);
    return {
        width: nearestEven(room.width * scale),
        height: Math.min(most, nearestEven(room.height * scale) + captionHeight),
        captionHeight,
    };
}

export function layOutBand(
    wrap: Wrap,
    words: StepWords,
    { width, height, captionHeight }: ExportFrame,
): Item[] {
    const size = textSize(width, height - captionHeight);
    const items = shrunkToFit(captionHeight - size, (scale) =>
        setWords(wrap, words, width, size * scale),
    );
    return [
        { kind: 'plate', x: 0, y: 0, width, height: captionHeight, radius: 0, color: '#000000' },
        ...moved(items, width * 0.05, (captionHeight - heightOf(items)) / 2),
    ];
}
