import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Glyph } from '@/components/ui/Glyph';
import { IconButton } from '@/components/ui/IconButton';
import { DARK } from '@/components/ui/look';
import { Tap } from '@/components/ui/Tap';
import { Words } from '@/components/ui/Words';
import { closerSpan, type TimeView } from '@/core/guide/timeView';
import { clockText } from '@/core/text';
import type { OpenTake } from './TakeStage';
import { overStretch } from './Timeline';

const { tw } = DARK;

export const EVEN_DIGITS = { fontVariant: ['tabular-nums' as const] };

interface Props {
    open: OpenTake;
    view: TimeView;
    onZoom: () => void;
    onPlay: () => void;
    children?: ReactNode;
}

/** Play, the playhead's time, the screen's own readout, and zoom with where it has come to. */
export function TransportBar({ open, view, onZoom, onPlay, children }: Props): ReactNode {
    const { playback } = open;
    const { durationMs } = open.cutting.take;
    const playing = useStore(playback.state, (now) => now.playing);
    const timeMs = useStore(playback.state, (now) => now.timeMs);
    const closer = closerSpan(view) !== undefined;
    return (
        <View style={tw`flex-row items-center gap-1 px-2`}>
            <IconButton
                label={playing ? 'Pause' : 'Play'}
                icon={playing ? 'pause' : 'play'}
                onPress={playing ? playback.pause : onPlay}
            />
            <Words variant="label" maxFontSizeMultiplier={1.3} style={EVEN_DIGITS}>
                {clockText(timeMs, 2)}
            </Words>
            <Words variant="secondary" tone="muted" maxFontSizeMultiplier={1.3}>
                {`/ ${clockText(durationMs)}`}
            </Words>
            <View style={tw`flex-1 items-end px-1`}>{children}</View>
            {(closer || view.spanMs < durationMs) && (
                <Tap
                    label={closer ? 'Zoom in' : 'Zoom out'}
                    style={tw`items-center justify-center`}
                    onPress={onZoom}>
                    <Glyph name="search-outline" size={26} />
                    <View style={tw`absolute left-3.5 top-3.5`}>
                        <Glyph name={closer ? 'add' : 'remove'} size={13} />
                    </View>
                </Tap>
            )}
            {view.spanMs < durationMs && (
                <View style={tw`absolute inset-x-5 bottom-0 h-0.5 bg-line`}>
                    <View
                        style={[
                            overStretch(
                                { fromMs: 0, spanMs: durationMs },
                                view.fromMs,
                                view.fromMs + view.spanMs,
                            ),
                            tw`h-0.5 bg-white`,
                        ]}
                    />
                </View>
            )}
        </View>
    );
}
