import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLook } from './look';
import { Words } from './Words';

interface Props {
    title?: string;
    compact?: boolean;
    leading?: ReactNode;
    actions?: ReactNode;
}

export function TopBar({ title, compact = false, leading, actions }: Props): ReactNode {
    const { tw } = useLook();
    return (
        <View
            style={tw.style(
                'min-h-14 flex-row items-center gap-1 pr-2',
                leading ? 'pl-1' : 'pl-4',
            )}>
            {leading}
            <View style={tw`flex-1`}>
                {title ? (
                    <Words
                        role="heading"
                        variant={compact ? 'strong' : 'header'}
                        numberOfLines={1}
                        maxFontSizeMultiplier={1.4}>
                        {title}
                    </Words>
                ) : null}
            </View>
            {actions}
        </View>
    );
}
