import { create } from 'zustand';

export interface Toast {
    readonly message: string;
    readonly action?: { readonly label: string; readonly run: () => void };
}

export interface Question<Answer extends string = string> {
    readonly title: string;
    readonly message?: string;
    /** The main choice comes first. A way out is added after them. */
    readonly choices: readonly { readonly label: Answer; readonly destructive?: boolean }[];
    readonly cancelLabel?: string;
}

interface Prompts {
    readonly toast: Toast | null;
    readonly question: (Question & { readonly answer: (label: string | null) => void }) | null;
}

export const usePrompts = create<Prompts>(() => ({ toast: null, question: null }));

export function showToast(message: string, action?: Toast['action']): void {
    usePrompts.setState({ toast: { message, action } });
}

export function hideToast(): void {
    usePrompts.setState({ toast: null });
}

/** Resolves to the label chosen, or null when the author backs out. */
export function ask<const Answer extends string>(
    question: Question<Answer>,
): Promise<Answer | null> {
    usePrompts.getState().question?.answer(null);
    return new Promise((resolve) => {
        const answer = (label: string | null): void => {
            usePrompts.setState({ question: null });
            resolve(label as Answer | null);
        };
        usePrompts.setState({ question: { ...question, answer } });
    });
}

export async function confirmDeletion(title: string, message: string): Promise<boolean> {
    return (
        (await ask({ title, message, choices: [{ label: 'Delete', destructive: true }] })) !== null
    );
}
