// Accents, and the vowel marks that Hebrew and Arabic writers usually leave out.
const MARKS = /[\u0300-\u036F\u0591-\u05BD\u05C1\u05C2\u064B-\u065F]/g;

// Letters that Unicode does not split into a base and an accent, and a phone's curly quotes.
const PLAIN: Readonly<Record<string, string>> = {
    Ø: 'O',
    Ł: 'L',
    Đ: 'D',
    Æ: 'AE',
    Œ: 'OE',
    '‘': "'",
    '’': "'",
    '“': '"',
    '”': '"',
};
const UNSPLIT = new RegExp(`[${Object.keys(PLAIN).join('')}]`, 'g');

const MOST_TERMS = 12;

/** Text without its case and accents, as search compares it. */
export function foldText(text: string): string {
    return text
        .normalize('NFKD')
        .toLowerCase()
        .toUpperCase()
        .replace(MARKS, '')
        .replace(UNSPLIT, (letter) => PLAIN[letter] ?? letter);
}

/** The words of a query. A match holds them all, in any order. */
export function searchTerms(query: string): string[] {
    return [...new Set(foldText(query).split(/\s+/).filter(Boolean))].slice(0, MOST_TERMS);
}

const EXCERPT_LEAD_WORDS = 4;

export interface ExcerptWord {
    readonly text: string;
    readonly matches: boolean;
}

/** A text's words from shortly before the first match, so that a short row shows why it is listed. */
export function excerpt(text: string, terms: readonly string[]): ExcerptWord[] {
    const words = text
        .split(/\s+/)
        .filter(Boolean)
        .map((word) => {
            const folded = foldText(word);
            return { text: word, matches: terms.some((term) => folded.includes(term)) };
        });
    const start = words.findIndex((word) => word.matches) - EXCERPT_LEAD_WORDS;
    return start > 1 ? [{ text: '…', matches: false }, ...words.slice(start)] : words;
}
