import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Size } from '@/core/geometry';

interface Props {
    /** Shown until the size is known. */
    placeholder?: ReactNode;
    children: (room: Size) => ReactNode;
}

/** Fills its parent, lets touches through, and tells its children how much room that is. */
export function Measured({ placeholder, children }: Props): ReactNode {
    const [room, setRoom] = useState<Size | null>(null);
    return (
        <View
            testID="measured"
            style={[StyleSheet.absoluteFill, { pointerEvents: 'box-none' }]}
            onLayout={({ nativeEvent: { layout } }) => setRoom(layout)}>
            {room?.width && room.height ? children(room) : placeholder}
        </View>
    );
}
