import type { MenuChoice } from '../ui/Sheet';

/** "Move up" and "Move down" for the row at `index`, where there is somewhere to go. */
export function moveChoices(
    index: number,
    count: number,
    moveTo: (index: number) => unknown,
): (MenuChoice | false)[] {
    return [
        index > 0 && { label: 'Move up', icon: 'arrow-up', onPress: () => moveTo(index - 1) },
        index < count - 1 && {
            label: 'Move down',
            icon: 'arrow-down',
            onPress: () => moveTo(index + 1),
        },
    ];
}
