import { Problem } from '../problem';
import { keepVisible, tidyLine, tidyText, visibleLength } from '../text';
import { TEXT_LIMITS } from './model';

const COPY_NUMBER = / \(([1-9]\d{0,2})\)$/;

function withinLimit(text: string, subject: string, most: number): string {
    if (visibleLength(text) > most)
        throw new Problem(`${subject} holds at most ${most} characters.`);
    return text;
}

function requiredLine(typed: string, subject: string, most: number): string {
    const line = tidyLine(typed);
    if (!line) throw new Problem(`${subject} cannot be empty.`);
    return withinLimit(line, subject, most);
}

export const checkedCategoryName = (typed: string): string =>
    requiredLine(typed, 'A category name', TEXT_LIMITS.categoryName);

export const checkedTitle = (typed: string): string =>
    requiredLine(typed, 'A title', TEXT_LIMITS.title);

export const checkedDescription = (typed: string): string =>
    withinLimit(tidyText(typed), 'A description', TEXT_LIMITS.description);

export const checkedCaption = (typed: string): string =>
    withinLimit(tidyText(typed), 'A caption', TEXT_LIMITS.caption);

/** Equal for titles that differ only in case. Upper case also equates ß with SS and ς with σ. */
export const titleKey = (title: string): string =>
    title.toLowerCase().toUpperCase().normalize('NFC');

/** `wanted`, or the same with the next free " (2)", " (3)", cut to fit `most` characters. */
export function freeTitle(wanted: string, takenKeys: ReadonlySet<string>, most: number): string {
    const stem = wanted.replace(COPY_NUMBER, '');
    let number = Number(COPY_NUMBER.exec(wanted)?.[1] ?? 1);
    let title = wanted;
    while (takenKeys.has(titleKey(title))) {
        const suffix = ` (${++number})`;
        title = keepVisible(stem, most - suffix.length).trimEnd() + suffix;
    }
    return title;
}
