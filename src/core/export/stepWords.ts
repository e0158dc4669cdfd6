import type { Note } from '../markup/scene';
import { LINE_HEIGHT } from '../paint/typesetter';
import { heightOf, pill, setText, type Item, type TextStyle, type Wrap } from './items';

export interface StepWords {
    readonly caption: string;
    readonly notes: readonly Note[];
}

const NOTE_SCALE = 0.72;
const NOTES_IN_A_COLUMN = 16;
const MOST_COLUMNS = 4;

function setNotes(
    wrap: Wrap,
    notes: readonly Note[],
    style: TextStyle,
    width: number,
    top: number,
): Item[] {
    const columns = Math.min(MOST_COLUMNS, Math.ceil(notes.length / NOTES_IN_A_COLUMN));
    const perColumn = Math.ceil(notes.length / columns);
    const marker = style.size * LINE_HEIGHT;
    const gap = style.size * 0.55;
    const columnWidth = (width + gap) / columns;
    let y = top;
    return notes.flatMap(({ number, text, color }, index) => {
        if (index % perColumn === 0) y = top;
        const x = Math.floor(index / perColumn) * columnWidth;
        const place = { x: x + marker + gap, y, width: columnWidth - marker - 2 * gap };
        const words = setText(wrap, text, style, place);
        const disc = pill(String(number), { x, y, width: marker, height: marker }, color);
        y += words.height + gap;
        return [...disc, words];
    });
}

/** A step's caption with its notes below it, from the top left of a column. */
export function setStepWords(
    wrap: Wrap,
    { caption, notes }: StepWords,
    style: TextStyle,
    width: number,
): Item[] {
    const above = caption ? [setText(wrap, caption, style, { x: 0, y: 0, width })] : [];
    const top = caption ? heightOf(above) + style.size * 0.7 : 0;
    const noteStyle = { size: style.size * NOTE_SCALE, bold: false, color: style.color };
    return [...above, ...setNotes(wrap, notes, noteStyle, width, top)];
}
