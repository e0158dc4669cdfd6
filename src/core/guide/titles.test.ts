import fc from 'fast-check';
import { visibleLength } from '../text';
import { editedText } from './dates';
import { excerpt, foldText, searchTerms } from './search';
import { checkedCaption, checkedTitle, freeTitle, titleKey } from './titles';

const free = (wanted, ...taken) => freeTitle(wanted, new Set(taken.map(titleKey)), 100);

test('a taken title gets the next free number, whatever its case', () => {
    expect(free('Setup', 'Other')).toBe('Setup');
    expect(free('école', 'ÉCOLE')).toBe('école (2)');
    expect(free('Setup', 'setup', 'Setup (2)')).toBe('Setup (3)');
    expect(free('Setup (2)', 'Setup', 'Setup (2)')).toBe('Setup (3)');
    expect(free('Budget (2026)', 'Budget (2026)')).toBe('Budget (2026) (2)');
    expect(free('👩🏽‍💻'.repeat(100), '👩🏽‍💻'.repeat(100))).toBe(`${'👩🏽‍💻'.repeat(96)} (2)`);
});

test('any title can be taken again and again, and stays unique and within its limit', () => {
    fc.assert(
        fc.property(fc.string({ unit: 'grapheme', minLength: 1, maxLength: 12 }), (wanted) => {
            const taken = new Set<string>();
            for (let copy = 1; copy <= 12; copy++) {
                const title = freeTitle(wanted, taken, 12);
                expect(visibleLength(title)).toBeLessThanOrEqual(12);
                expect(taken.add(titleKey(title)).size).toBe(copy);
            }
        }),
        { seed: 5 },
    );
});

test('limits count what a reader sees, and name what is wrong', () => {
    expect(checkedCaption('👩🏽‍💻'.repeat(300))).toBe('👩🏽‍💻'.repeat(300));
    expect(() => checkedCaption('a'.repeat(301))).toThrow(
        'A caption holds at most 300 characters.',
    );
    expect(() => checkedTitle(' \n\u0007 ')).toThrow('A title cannot be empty.');
});

test.each([
    ['Café', 'CAFE'],
    ['Straße', 'strasse'],
    ['Łódź', 'lodz'],
    ['İstanbul', 'istanbul'],
    ['ΟΔΌΣ', 'οδοσ'],
    ['اِضْغَط', 'اضغط'],
    ['don’t', "don't"],
])('search takes %s for %s', (text, typed) => expect(foldText(text)).toBe(foldText(typed)));

test('an excerpt starts shortly before the first match and marks it', () => {
    const words = excerpt('a b c d e f g Café h', searchTerms('cafe'));
    expect(words.map(({ text, matches }) => (matches ? `[${text}]` : text)).join(' ')).toBe(
        '… d e f g [Café] h',
    );
});

test('the last-edited date is as short as it can be', () => {
    const edited = (year, month, day) =>
        editedText(+new Date(year, month, day, 23), +new Date(2026, 5, 10, 23, 30));
    expect([
        edited(2026, 5, 10),
        edited(2026, 5, 9),
        edited(2026, 2, 3),
        edited(2025, 2, 3),
    ]).toEqual(['Edited today', 'Edited yesterday', 'Edited 3 Mar', 'Edited 3 Mar 2025']);
});
