import type { ReactNode } from 'react';
import { Glyph, type GlyphName } from './Glyph';
import { useLook } from './look';
import { Tap, type TapProps } from './Tap';
import type { Tone } from './Words';

interface Props extends Omit<TapProps, 'children'> {
    icon: GlyphName;
    size?: number;
    tone?: Tone;
    /** Sets the icon on a disc, as it needs over a picture. */
    disc?: boolean;
}

export function IconButton({ icon, size, tone, disc = false, style, ...tap }: Props): ReactNode {
    const { tw } = useLook();
    return (
        <Tap
            style={[tw.style('items-center justify-center rounded-full', disc && 'bg-fill'), style]}
            {...tap}>
            <Glyph name={icon} size={size} tone={tone} />
        </Tap>
    );
}
