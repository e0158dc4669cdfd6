import type { OnKeyPress } from './types';

const HAS_OWN_KEYS = 'input, textarea, [aria-modal="true"]';

export const onKeyPress: OnKeyPress = (listener) => {
    const report = (press: KeyboardEvent): void => {
        const { key, target, ctrlKey, metaKey, shiftKey, altKey } = press;
        if (altKey || (target instanceof Element && target.closest(HAS_OWN_KEYS))) return;
        const held = `${ctrlKey || metaKey ? 'Mod+' : ''}${shiftKey ? 'Shift+' : ''}`;
        if (listener(held + (key.length === 1 ? key.toLowerCase() : key))) press.preventDefault();
    };
    window.addEventListener('keydown', report);
    return () => window.removeEventListener('keydown', report);
};
