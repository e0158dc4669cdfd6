import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

export type OpenPanel = (render: (close: () => void) => ReactNode) => void;

/** The one sheet or dialog that a screen has open. Opening another takes its place. */
export function usePanel(): { panel: ReactNode; open: OpenPanel } {
    const [panel, setPanel] = useState<ReactNode>(null);
    const open: OpenPanel = (render) => {
        Keyboard.dismiss();
        setPanel(render(() => setPanel(null)));
    };
    return { panel, open };
}
