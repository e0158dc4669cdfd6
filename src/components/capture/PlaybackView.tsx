import { Image } from 'expo-image';
import { VideoView } from 'expo-video';
import { useEffect, type ReactElement } from 'react';
import { AppState, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { Playback } from '@/lib/video/playback';

const FILL = { width: '100%', height: '100%' } as const;

/** Fills its parent with a video that has no controls of its own. */
export function PlaybackView({ playback }: { playback: Playback }): ReactElement {
    const { attach, player, state, show, pause } = playback;
    // Until then it may be showing its first frame, which a trim may have cut away.
    const ready = useStore(state, (now) => now.status === 'ready');
    const held = useStore(state, (now) => now.held);

    // In a browser each new view, as after turning the screen, starts at the first frame.
    useEffect(() => show(state.getState().timeMs), [show, state]);

    // Out of sight, nothing would be running to stop the video at its window's end.
    useEffect(() => {
        const watch = AppState.addEventListener('change', (next) => next !== 'active' && pause());
        return () => watch.remove();
    }, [pause]);

    return (
        <View style={[StyleSheet.absoluteFill, { pointerEvents: 'none', opacity: ready ? 1 : 0 }]}>
            <VideoView
                ref={attach}
                player={player}
                style={FILL}
                contentFit="contain"
                nativeControls={false}
                playsInline
                allowsVideoFrameAnalysis={false}
                // Android's default surface can be neither clipped nor moved with its parent.
                surfaceType="textureView"
            />
            {held && (
                <Image source={held.picture} contentFit="contain" style={StyleSheet.absoluteFill} />
            )}
        </View>
    );
}
