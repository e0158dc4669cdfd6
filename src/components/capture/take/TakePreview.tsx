import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { Glyph, type GlyphName } from '@/components/ui/Glyph';
import { DARK } from '@/components/ui/look';
import { Tap, type TapProps } from '@/components/ui/Tap';
import { Words } from '@/components/ui/Words';
import { COLUMN_WIDTH } from '@/constants/type';
import { fitInside, type Size } from '@/core/geometry';
import { PlaybackView } from '../PlaybackView';
import type { OpenTake } from './TakeStage';

const { tw } = DARK;

const RAILS_WIDTH = 200;

interface Props {
    open: OpenTake;
    leftTools?: ReactNode;
    rightTools?: ReactNode;
    /** Drawn over the picture, in a box of exactly its size. */
    overlay?: ReactNode;
}

/** The picture, as large as it fits. Tools stand beside it, or below a wide one, never over it. */
export function TakePreview({ open, leftTools, rightTools, overlay }: Props): ReactNode {
    const { take } = open.cutting;
    const screen = useWindowDimensions();
    const [room, setRoom] = useState<Size>({ width: 0, height: 0 });
    const failed = useStore(open.playback.state, (now) => now.status === 'failed');
    const size = fitInside(take, room);
    const below = take.width >= take.height && screen.width < screen.height;
    const maxWidth = Math.max(COLUMN_WIDTH, (room.height * take.width) / take.height + RAILS_WIDTH);
    const rail = tw`w-20 justify-center gap-1`;
    return (
        <View
            style={[
                tw.style('min-h-44 w-full flex-1 self-center', !below && 'flex-row'),
                { maxWidth },
            ]}>
            {!below && <View style={rail}>{leftTools}</View>}
            <View style={tw`flex-1`} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
                <View style={tw`absolute inset-0 items-center justify-center`}>
                    <View
                        role="img"
                        aria-label="Preview"
                        style={[tw`justify-center overflow-hidden rounded-lg bg-raised`, size]}>
                        <PlaybackView playback={open.playback} />
                        {overlay}
                        {failed && (
                            <Words variant="secondary" tone="muted" style={tw`p-2 text-center`}>
                                This device cannot play this recording.
                            </Words>
                        )}
                    </View>
                </View>
            </View>
            <View style={below ? tw`min-h-14 flex-row flex-wrap justify-center` : rail}>
                {below && leftTools}
                {rightTools}
            </View>
        </View>
    );
}

interface ToolProps extends Omit<TapProps, 'children'> {
    icon: GlyphName;
    /** Shown in place of a label that is too long for the rail. */
    caption?: string;
    /** Makes it a switch. */
    on?: boolean;
}

export function Tool({ icon, caption, on, ...tap }: ToolProps): ReactNode {
    const asSwitch = on !== undefined && ({ role: 'switch', 'aria-checked': on } as const);
    return (
        <Tap style={tw`w-18 items-center gap-0.5 self-center py-1`} {...asSwitch} {...tap}>
            <View style={tw.style('rounded-full px-3 py-0.5', on && 'bg-brand')}>
                <Glyph name={icon} size={22} />
            </View>
            <Words variant="meta" maxFontSizeMultiplier={1.1} style={tw`text-center`}>
                {caption ?? tap.label}
            </Words>
        </Tap>
    );
}
