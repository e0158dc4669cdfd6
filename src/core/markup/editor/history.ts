export const UNDO_LIMIT = 50;

export interface History<State> {
    readonly past: readonly State[];
    readonly present: State;
    readonly future: readonly State[];
}

export function startHistory<State>(present: State): History<State> {
    return { past: [], present, future: [] };
}

export function record<State>({ past, present }: History<State>, next: State): History<State> {
    return { past: [...past, present].slice(-UNDO_LIMIT), present: next, future: [] };
}

/** Folds a change into the last action, as a held arrow key does. */
export function amend<State>(history: History<State>, next: State): History<State> {
    return { ...history, present: next, future: [] };
}

export function stepBack<State>(history: History<State>): History<State> {
    const { past, present, future } = history;
    const previous = past.at(-1);
    if (previous === undefined) return history;
    return { past: past.slice(0, -1), present: previous, future: [present, ...future] };
}

export function stepForward<State>(history: History<State>): History<State> {
    const [next, ...future] = history.future;
    if (next === undefined) return history;
    return { past: [...history.past, history.present], present: next, future };
}
