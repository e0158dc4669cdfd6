import { create } from 'zustand';
import type { History } from '@/core/markup/editor/history';
import type { Marks, Tool } from '@/core/markup/editor/state';
import type { MarkupStyle } from '@/core/markup/shapes/definition';

/** Each step's undo history, by its id, for as long as the app runs. */
export const keptHistories = new Map<string, History<Marks>>();

interface Workbench {
    /** What the author held on the last step, while going from step to step. */
    readonly held: { readonly tool: Tool; readonly style: MarkupStyle } | null;
    readonly stripShown: boolean;
}

export const useWorkbench = create<Workbench>(() => ({ held: null, stripShown: false }));
