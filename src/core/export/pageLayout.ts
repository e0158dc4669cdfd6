/** The one layout of a PDF page and a slide, in points. */
import { clamp, fitInside, type Size } from '../geometry';
import type { Rect } from '../markup/rect';
import { isRightToLeft } from '../paint/typesetter';
import {
    heightOf,
    moved,
    pill,
    setText,
    shrunkToFit,
    type Item,
    type TextStyle,
    type Wrap,
} from './items';
import { setStepWords, type StepWords } from './stepWords';

export const PAGE: Size = { width: 960, height: 540 };

export interface PageContent extends StepWords {
    readonly title: string;
    readonly number: number;
    readonly count: number;
    readonly picture: Size;
    readonly isVideo: boolean;
}

export interface Page {
    readonly items: readonly Item[];
    /** What a screen reader says for the picture. */
    readonly description: string;
    /** The picture as a JPEG. It is painted when asked for, so only one is held at a time. */
    paint(): Promise<Uint8Array>;
}

const COLORS = {
    accent: '#D02647',
    ink: '#111827',
    muted: '#6B7280',
    panel: '#EEF0F3',
    edge: '#C9CED6',
};
const PICTURE_MARGIN = 22;
const TEXT_MARGIN = 44;
const LONG_CAPTION = 120;
const EDGE = 1.25;
const BADGE = { width: 58, height: 22, inset: 8 };

const heading = (size: number): TextStyle => ({
    size,
    bold: true,
    color: COLORS.accent,
    align: 'left',
});
const body = (size: number): TextStyle => ({ size, bold: false, color: COLORS.ink });
const stepLabel = ({ number, count }: PageContent): string => `Step ${number} of ${count}`;

function picturePanel({ picture, isVideo }: PageContent, panel: Size): Item[] {
    const { width, height } = fitInside(picture, {
        width: panel.width - 2 * PICTURE_MARGIN,
        height: panel.height - 2 * PICTURE_MARGIN,
    });
    const x = (panel.width - width) / 2;
    const y = (panel.height - height) / 2;
    const edge = { x: x - EDGE, y: y - EDGE, width: width + 2 * EDGE, height: height + 2 * EDGE };
    const badge = {
        x: x + width - BADGE.width - BADGE.inset,
        y: y + Math.min(BADGE.inset, height),
        width: BADGE.width,
        height: BADGE.height,
    };
    return [
        { kind: 'plate', x: 0, y: 0, ...panel, radius: 0, color: COLORS.panel },
        { kind: 'plate', ...edge, radius: 0, color: COLORS.edge },
        { kind: 'picture', x, y, width, height },
        ...(isVideo ? pill('video', badge, COLORS.accent) : []),
    ];
}

function guideTitle(
    wrap: Wrap,
    { title }: PageContent,
    room: Rect,
    align: TextStyle['align'] = 'left',
): Item[] {
    const items = shrunkToFit(room.height, (scale) => [
        setText(
            wrap,
            title,
            { size: 12 * scale, bold: false, color: COLORS.muted, align },
            { x: 0, y: 0, width: room.width },
        ),
    ]);
    return moved(items, room.x, room.y);
}

/** For upright pictures: the picture at the left, the words at the right. */
function sideBySide(wrap: Wrap, content: PageContent): Item[] {
    const { picture, caption, notes } = content;
    const natural = ((PAGE.height - 2 * PICTURE_MARGIN) * picture.width) / picture.height;
    const panel = { width: clamp(natural + 2 * PICTURE_MARGIN, 420, 600), height: PAGE.height };
    const x = panel.width + TEXT_MARGIN;
    const width = PAGE.width - x - TEXT_MARGIN;
    const footer = { x, y: PAGE.height - 42, width, height: 34 };

    const labelSize = caption || notes.length > 0 ? 18 : 34;
    const align = isRightToLeft(caption) ? 'right' : 'left';
    const label = setText(
        wrap,
        stepLabel(content),
        { ...heading(labelSize), align },
        { x: 0, y: 0, width },
    );
    const wordsTop = label.height + 10;
    const words = shrunkToFit(footer.y - 2 * PICTURE_MARGIN - wordsTop, (scale) =>
        setStepWords(wrap, content, body((caption.length > LONG_CAPTION ? 21 : 26) * scale), width),
    );
    const column = [label, ...moved(words, 0, wordsTop)];
    return [
        ...picturePanel(content, panel),
        ...moved(column, x, (footer.y + 10 - heightOf(column)) / 2),
        ...guideTitle(wrap, content, footer, align),
    ];
}

/** For wide pictures: the picture above a strip that holds the words. */
function stacked(wrap: Wrap, content: PageContent): Item[] {
    const labelWidth = 190;
    const x = TEXT_MARGIN + labelWidth + 20;
    const padding = 18;
    const words = shrunkToFit(112, (scale) =>
        setStepWords(wrap, content, body(20 * scale), PAGE.width - x - TEXT_MARGIN),
    );
    const place = { x: TEXT_MARGIN, y: 1, width: labelWidth };
    const label = setText(wrap, stepLabel(content), heading(18), place);
    const title = guideTitle(wrap, content, { ...place, y: heightOf([label]) + 2, height: 32 });
    const strip = [label, ...moved(words, x, 0), ...title];
    const top = PAGE.height - Math.max(heightOf(strip), 52) - 2 * padding;
    return [
        ...picturePanel(content, { width: PAGE.width, height: top }),
        ...moved(strip, 0, top + padding),
    ];
}

export function layOutPage(wrap: Wrap, content: PageContent): Item[] {
    const isWide = content.picture.width > 1.25 * content.picture.height;
    return (isWide && content.notes.length === 0 ? stacked : sideBySide)(wrap, content);
}
