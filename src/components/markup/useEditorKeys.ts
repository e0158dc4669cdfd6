import { useRef } from 'react';
import type { Editor } from '@/core/markup/editor/Editor';
import { useKeys } from '@/hooks/useKeys';

const ARROWS = {
    ArrowLeft: [-1, 0],
    ArrowRight: [1, 0],
    ArrowUp: [0, -1],
    ArrowDown: [0, 1],
} as const;
const LONG_NUDGE = 10;

export function useEditorKeys(editor: Editor, save: () => unknown): void {
    // A run of arrow presses on one object is one action.
    const nudged = useRef<{ marks: unknown; id: string | null } | null>(null);

    function nudge(left: number, top: number): void {
        const { history, selectedId: id } = editor.state;
        editor.nudge(
            { left, top },
            nudged.current?.marks === history.present && nudged.current.id === id,
        );
        const marks = editor.state.history.present;
        if (marks !== history.present) nudged.current = { marks, id };
    }

    function escape(): void {
        if (editor.motion) editor.fingers.interrupt();
        else if (editor.state.selectedId) editor.select(null);
        else editor.chooseTool('select');
    }

    const arrows: Record<string, () => void> = {};
    for (const [key, [left, top]] of Object.entries(ARROWS)) {
        arrows[key] = () => nudge(left, top);
        arrows[`Shift+${key}`] = () => nudge(left * LONG_NUDGE, top * LONG_NUDGE);
    }

    useKeys({
        ...arrows,
        'Mod+z': () => editor.undo(),
        'Mod+Shift+z': () => editor.redo(),
        'Mod+y': () => editor.redo(),
        'Mod+d': () => editor.duplicate(),
        'Mod+s': save,
        'Mod+0': () => editor.showWhole(),
        Delete: () => editor.remove(),
        Backspace: () => editor.remove(),
        Escape: escape,
    });
}
