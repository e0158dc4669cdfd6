import pLimit from 'p-limit';
import { useRef, useState } from 'react';
import { explain } from '@/core/problem';

export interface TypedText {
    readonly value: string;
    /** Why the last save failed. The text stays, and leaving the field tries again. */
    readonly error: string | null;
    readonly onChangeText: (text: string) => void;
    readonly onBlur: () => void;
}

interface Typing {
    readonly text: string;
    /** The stored text when typing began. */
    readonly before: string;
    /** The author has left the field and all is saved. */
    readonly settled: boolean;
}

/**
 * Props for a field that saves each change as it is typed. `save` resolves to the text as stored,
 * which the field shows once the author leaves it.
 */
export function useTypedText(
    stored: string,
    save: (text: string, before: string) => Promise<string>,
): TypedText {
    const [typing, setTyping] = useState<Typing | null>(null);
    const [error, setError] = useState<string | null>(null);
    const [inTurn] = useState(() => pLimit(1));
    const newest = useRef<{ typing: Typing; saving?: Promise<string | null> }>(undefined);

    const [lastStored, setLastStored] = useState(stored);
    if (stored !== lastStored) {
        setLastStored(stored);
        if (typing?.settled) setTyping(null);
    }

    // Keystrokes that pile up behind a slow write are saved as one.
    const saveInTurn = (typed: Typing): Promise<string | null> =>
        inTurn(async () => {
            if (newest.current?.typing !== typed) return null;
            try {
                const saved = await save(typed.text, typed.before);
                setError(null);
                return saved;
            } catch (failure) {
                setError(explain(failure));
                return null;
            }
        });

    function onChangeText(text: string): void {
        const before = typing && !typing.settled ? typing.before : (typing?.text ?? stored);
        const typed = { text, before, settled: false };
        setTyping(typed);
        newest.current = { typing: typed };
        newest.current.saving = saveInTurn(typed);
    }

    async function onBlur(): Promise<void> {
        const last = newest.current;
        if (!last) return;
        const saved = (await last.saving) ?? (await saveInTurn(last.typing));
        if (saved === null || newest.current !== last) return;
        newest.current = undefined;
        setTyping({ ...last.typing, text: saved, settled: true });
    }

    return { value: typing?.text ?? stored, error, onChangeText, onBlur };
}
