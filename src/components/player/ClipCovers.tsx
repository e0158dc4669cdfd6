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

const coverLook = (color: string): ViewStyle => ({ pointerEvents: 'none', backgroundColor: color });

interface CoversProps {
    annotations: readonly Annotation[];
    /** Where the whole, uncropped video lies in the parent. */
    video: Rect;
}

export function Covers({ annotations, video }: CoversProps): ReactNode {
    return annotations.filter(isCover).map((cover) => {
        const box = toRect(cover, video);
        const rect = pixelsTouched(
            grown({ ...box, x: video.x + box.x, y: video.y + box.y }, MARGIN),
        );
        return (
            <View key={cover.id} testID="cover" style={[placedAt(rect), coverLook(cover.color)]} />
        );
    });
}

interface Props {
    step: Size & Pick<CoversProps, 'annotations'>;
}

/** Lays a clip's redactions over a video that fills the same parent, uncropped and contained. */
export function ClipCovers({ step }: Props): ReactNode {
    if (!step.annotations.some(isCover)) return null;
    return (
        <Measured placeholder={<View style={[StyleSheet.absoluteFill, coverLook(COVER_COLOR)]} />}>
            {(room) => <Covers annotations={step.annotations} video={centeredIn(step, room)} />}
        </Measured>
    );
}
