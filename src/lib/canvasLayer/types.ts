import type { SkCanvas } from '@shopify/react-native-skia';
import type { Ref } from 'react';
import type { ScreenPoint, ScreenRect } from '@/core/markup/editor/viewport';

/** A sheet of Skia drawing over its parent view, changed without a React render. */
export interface Layer {
    /** Replaces the drawing. `draw` works in the parent's points, and only `area` is sure to show. */
    paint(area: ScreenRect, draw: (canvas: SkCanvas) => void): void;
    /** Shows the last drawing scaled about the parent's corner and then shifted. */
    move(shift: ScreenPoint, scale?: number): void;
    clear(): void;
}

export interface CanvasLayerProps {
    readonly ref: Ref<Layer>;
}
