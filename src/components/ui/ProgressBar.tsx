import type { ReactNode } from 'react';
import { View } from 'react-native';
import { clamp } from '@/core/geometry';
import { useLook } from './look';

export function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactNode {
    const { tw } = useLook();
    const percent = Math.round(clamp(fraction, 0, 1) * 100);
    return (
        <View
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={tw`h-1.5 overflow-hidden rounded-full bg-line`}>
            <View style={[tw`h-full rounded-full bg-accent`, { width: `${percent}%` }]} />
        </View>
    );
}
