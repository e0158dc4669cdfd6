import { useEffect, useRef, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { Glyph } from '@/components/ui/Glyph';
import { IconButton } from '@/components/ui/IconButton';
import { DARK } from '@/components/ui/look';
import { Tap } from '@/components/ui/Tap';
import { Words } from '@/components/ui/Words';
import { inTimeOrder, isClip, startOf, type Picks, type TakePick } from '@/core/guide/picks';
import { clockText } from '@/core/text';
import type { BrowsedFrames } from '@/lib/video/thumbnails';
import { FrameThumbnail } from './Filmstrip';

const { tw } = DARK;

const GAP = 8;

interface Props {
    frames: BrowsedFrames;
    picks: Picks;
    current: TakePick | undefined;
    onVisit: (pick: TakePick) => void;
    /** Offered on the current pick. */
    onRemove?: (pick: TakePick) => void;
}

const nameOf = (pick: TakePick): string =>
    isClip(pick)
        ? `clip from ${clockText(pick.startMs, 2)} to ${clockText(pick.endMs, 2)}`
        : `frame at ${clockText(pick.timeMs, 2)}`;

/** The steps to be, in their order. */
export function PickTray({ frames, picks, current, onVisit, onRemove }: Props): ReactNode {
    const list = useRef<FlatList<TakePick>>(null);
    const ordered = inTimeOrder(picks);
    const width = frames.width > frames.height ? 80 : 44;
    const place = current ? ordered.indexOf(current) : -1;

    function showCurrent(): void {
        if (place < 0) return;
        list.current?.scrollToOffset({ offset: Math.max(0, place - 2) * (width + GAP) });
    }
    useEffect(showCurrent, [place, width]);

    return (
        <FlatList
            ref={list}
            horizontal
            data={ordered}
            extraData={current}
            keyExtractor={(pick) => (isClip(pick) ? `clip ${pick.id}` : `frame ${pick.timeMs}`)}
            windowSize={3}
            showsHorizontalScrollIndicator={false}
            style={tw`h-14 shrink-0 grow-0`}
            contentContainerStyle={tw`grow justify-center pl-4 pr-2`}
            onContentSizeChange={showCurrent}
            renderItem={({ item: pick, index }) => (
                <View style={tw`mr-2 flex-row items-center rounded-lg bg-fill`}>
                    <Tap
                        label={`Step ${index + 1}, ${nameOf(pick)}`}
                        style={[tw`h-14 overflow-hidden rounded-lg`, { width }]}
                        onPress={() => onVisit(pick)}>
                        <FrameThumbnail thumbnails={frames} fromMs={startOf(pick)} />
                        <View
                            style={tw.style(
                                'absolute inset-0 rounded-lg',
                                pick === current ? 'border-2 border-accent' : 'border border-line',
                            )}
                        />
                        <View
                            style={tw.style(
                                'absolute bottom-0 left-0 flex-row items-center gap-0.5 rounded-tr-lg px-1.5',
                                pick === current ? 'bg-brand' : 'bg-black',
                            )}>
                            {isClip(pick) && <Glyph name="videocam" size={11} />}
                            <Words variant="tag" maxFontSizeMultiplier={1.2}>
                                {index + 1}
                            </Words>
                        </View>
                    </Tap>
                    {pick === current && onRemove && (
                        <IconButton
                            label={`Remove step ${index + 1}`}
                            icon="trash-outline"
                            size={20}
                            onPress={() => onRemove(pick)}
                        />
                    )}
                </View>
            )}
        />
    );
}
