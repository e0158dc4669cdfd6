import { Image } from 'expo-image';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { DARK } from '@/components/ui/look';
import { clamp } from '@/core/geometry';
import { fractionAt, type TimeView } from '@/core/guide/timeView';
import type { Thumbnails } from '@/lib/video/thumbnails';
import type { OpenTake } from './TakeStage';

const { tw } = DARK;

export const STRIP_HEIGHT = 56;

interface FrameThumbnailProps {
    thumbnails: Thumbnails;
    fromMs: number;
    toMs?: number;
}

/** Fills its parent with a frame from that stretch, once one is decoded. */
export function FrameThumbnail({
    thumbnails,
    fromMs,
    toMs = fromMs,
}: FrameThumbnailProps): ReactNode {
    const [uri, setUri] = useState<string | null>(null);
    useEffect(() => thumbnails.request(fromMs, toMs, setUri), [thumbnails, fromMs, toMs]);
    if (!uri) return null;
    return (
        <Image
            accessibilityLabel=""
            source={{ uri }}
            // The disk cache would keep a copy of what the author may later cover or delete.
            cachePolicy="memory"
            contentPosition="top left"
            style={tw`absolute inset-0`}
        />
    );
}

interface Props {
    open: OpenTake;
    view: TimeView;
    width: number;
}

/** Tiles keep their times as the view moves, so only those that come into it are decoded. */
export function Filmstrip({ open: { frames, cutting }, view, width }: Props): ReactNode {
    const { take } = cutting;
    const tileWidth = clamp((STRIP_HEIGHT * take.width) / take.height, 36, 100);
    const perView = Math.max(1, Math.round(width / tileWidth));
    const tileMs = Math.ceil(view.spanMs / perView);
    const first = Math.floor(view.fromMs / tileMs);
    const count = Math.ceil((view.fromMs + view.spanMs) / tileMs) - first;
    return Array.from({ length: count }, (_, index) => (first + index) * tileMs).map((fromMs) => (
        <View
            key={`${fromMs}+${tileMs}`}
            style={[
                tw`absolute inset-y-0 bg-fill`,
                { left: fractionAt(view, fromMs) * width, width: width / perView - 1 },
            ]}>
            <FrameThumbnail
                thumbnails={frames}
                fromMs={fromMs}
                toMs={Math.min(fromMs + tileMs, take.durationMs) - 1}
            />
        </View>
    ));
}
