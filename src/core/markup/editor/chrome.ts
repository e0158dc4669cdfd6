import type { SkCanvas } from '@shopify/react-native-skia';
import { CLIP, rounded, withBrush, type PaintKit } from '../../paint/brush';
import { WHITE } from '../../paint/colors';
import type { Rect } from '../rect';
import type { Frame } from './handles';
import type { ScreenRect } from './viewport';

/** Differs from every markup colour, and shows on white and on black. */
export const CHROME_COLOR = '#0A9BF5';
const HANDLE_RADIUS = 6;

export const asRect = ({ left, top, width, height }: ScreenRect): Rect => ({
    x: left,
    y: top,
    width,
    height,
});

/** Draws in points. With `shaded`, the part of it outside the frame is dimmed. */
export function drawFrame(
    kit: PaintKit,
    canvas: SkCanvas,
    frame: Frame,
    shaded?: ScreenRect,
): void {
    withBrush(kit, canvas, 1, (brush) => {
        const outline = frame.outline && asRect(frame.outline);
        if (outline && shaded) {
            brush.apart(() => {
                canvas.clipRect(outline, CLIP.outside, false);
                canvas.drawRect(asRect(shaded), brush.fill('#000000', 0.65));
            });
        }
        if (outline) canvas.drawRRect(rounded(outline, 2), brush.stroke(CHROME_COLOR, 1.5));
        for (const { at } of frame.handles) {
            canvas.drawCircle(at.left, at.top, HANDLE_RADIUS, brush.fill(WHITE));
            canvas.drawCircle(at.left, at.top, HANDLE_RADIUS, brush.stroke(CHROME_COLOR, 2));
        }
    });
}
