import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import type { Size } from '@/core/geometry';
import type { Annotation } from '@/core/markup/annotation';
import { isCover } from '@/core/markup/covers';
import { centeredIn, grown, pixelsTouched, toRect, type Rect } from '@/core/markup/rect';
import { COVER_COLOR } from '@/core/markup/shapes/redact';
import { Measured } from './Measured';

// A player blends neighbouring pixels as it scales, and lays its picture out on whole points.
const MARGIN = 1;

export const placedAt = ({ x, y, width, height }: Rect): ViewStyle => ({
    position: 'absolute',
    left: x,
    top: y,
    width,
    height,
});

interface Props {
    step: Size & { readonly annotations: readonly Annotation[] };
}

/** Lays a clip's redactions over a video that fills the same parent, uncropped and contained. */
export function ClipCovers({ step }: Props): ReactNode {
    const covers = step.annotations.filter(isCover);
    if (covers.length === 0) return null;
    const untouchable = { pointerEvents: 'none' } as const;
    const everything = [StyleSheet.absoluteFill, untouchable, { backgroundColor: COVER_COLOR }];
    return (
        <Measured placeholder={<View style={everything} />}>
            {(room) => {
                const video = centeredIn(step, room);
                return covers.map((cover) => {
                    const box = toRect(cover, video);
                    const rect = grown({ ...box, x: video.x + box.x, y: video.y + box.y }, MARGIN);
                    const look = { ...untouchable, backgroundColor: cover.color };
                    return (
                        <View
                            key={cover.id}
                            testID="cover"
                            style={[placedAt(pixelsTouched(rect)), look]}
                        />
                    );
                });
            }}
        </Measured>
    );
}
