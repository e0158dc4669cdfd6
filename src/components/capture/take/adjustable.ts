import type { ViewProps } from 'react-native';
import type { Direction } from '@/core/guide/playhead';
import { clockText } from '@/core/text';

interface KeyPress {
    readonly key?: string;
    preventDefault(): void;
}

const KEYS: Record<string, Direction | undefined> = {
    ArrowLeft: -1,
    ArrowDown: -1,
    ArrowRight: 1,
    ArrowUp: 1,
};

/** What a screen reader and a keyboard need to read and move a time on the timeline. */
export function adjustableTime(
    label: string,
    timeMs: number,
    durationMs: number,
    step: (direction: Direction) => unknown,
): Omit<ViewProps, 'style' | 'children'> {
    const keyboard: object = {
        onKeyDown(press: KeyPress) {
            const direction = KEYS[press.key ?? ''];
            if (!direction) return;
            press.preventDefault();
            step(direction);
        },
    };
    return {
        ...keyboard,
        accessible: true,
        role: 'slider',
        tabIndex: 0,
        'aria-label': label,
        'aria-valuemin': 0,
        'aria-valuemax': durationMs,
        'aria-valuenow': timeMs,
        'aria-valuetext': clockText(timeMs, 2),
        accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
        onAccessibilityAction: ({ nativeEvent }) =>
            step(nativeEvent.actionName === 'increment' ? 1 : -1),
    };
}
