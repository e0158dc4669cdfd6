import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLook } from './look';

/** Grey rows in the shape of those that are on their way. */
export function LoadingRows({ tall = false }: { tall?: boolean }): ReactNode {
    const { tw } = useLook();
    return (
        <View role="progressbar" aria-label="Loading" style={tw`flex-1 overflow-hidden`}>
            {[0, 1, 2, 3].map((row) => (
                <View key={row} style={tw`flex-row items-center gap-3 px-4 py-3`}>
                    <View
                        style={tw.style('rounded-lg bg-fill', tall ? 'h-24 w-[62px]' : 'h-12 w-12')}
                    />
                    <View style={tw`flex-1 gap-2`}>
                        <View style={tw`h-4 w-3/5 rounded bg-fill`} />
                        <View style={tw`h-3 w-2/5 rounded bg-fill`} />
                    </View>
                </View>
            ))}
        </View>
    );
}
