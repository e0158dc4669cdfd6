import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { CoveredGuide } from '@/services/guides';
import { useLook } from '../ui/look';
import { Tap, type TapProps } from '../ui/Tap';
import { GuideCover } from './GuideCover';

export interface CoverRowProps extends TapProps {
    cover: CoveredGuide['cover'];
    /** A control at the right end. */
    trailing?: ReactNode;
}

/** A thumbnail beside a few lines of text, over an inset hairline. */
export function CoverRow({ cover, trailing, children, ...tap }: CoverRowProps): ReactNode {
    const { tw } = useLook();
    return (
        <View style={tw`flex-row items-center pr-2`}>
            <Tap style={tw`flex-1 flex-row items-center gap-3 py-2.5 pl-4 pr-2`} {...tap}>
                <GuideCover step={cover} />
                <View style={tw`flex-1 gap-1`}>{children}</View>
            </Tap>
            {trailing}
            <View style={tw`absolute bottom-0 left-[90px] right-0 h-px bg-line`} />
        </View>
    );
}
