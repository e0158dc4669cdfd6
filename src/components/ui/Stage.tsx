import { Stack, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { IconButton } from './IconButton';
import { AlwaysDark, DARK } from './look';
import { TopBar } from './TopBar';

interface Props {
    title?: string;
    /** Adds the top bar, with Close at its left. Without it the screen draws its own. */
    onClose?: () => unknown;
    actions?: ReactNode;
    children: ReactNode;
}

// Swiping back would fight the handles and scrubbers that lie along the screen's edge.
const NO_EDGE_SWIPE = { gestureEnabled: false };

/**
 * A black screen that uses the whole window, for capture and preview. `useLook` is dark inside
 * it; the component that renders it takes `DARK` instead.
 */
export function Stage({ title, onClose, actions, children }: Props): ReactNode {
    const { tw } = DARK;
    const inFront = useIsFocused();
    return (
        <AlwaysDark value>
            <Stack.Screen options={NO_EDGE_SWIPE} />
            {inFront && <StatusBar style="light" />}
            <SafeAreaView role="main" style={tw`flex-1 bg-black`}>
                {onClose && (
                    <TopBar
                        compact
                        title={title}
                        actions={actions}
                        leading={
                            <IconButton label="Close" icon="close" size={28} onPress={onClose} />
                        }
                    />
                )}
                <View style={tw`flex-1`}>{children}</View>
            </SafeAreaView>
        </AlwaysDark>
    );
}
