import { fitInside, type Size } from '../geometry';
import { sizeText } from '../text';

export const SCREENSHOT_LIMITS = {
    bytes: 50e6,
    /** A phone's 48-megapixel photo fits. Decoded, it takes 200 MB. */
    pixels: 50e6,
    /** Larger pictures are stored at this size, which every phone's GPU can draw. */
    longSide: 4096,
} as const;

export const UNREADABLE = 'is damaged, or in a format that this device cannot read';

/** Why a picture is refused before it is decoded, to follow its name, or null. */
export function refusal({ width, height, bytes }: Size & { bytes: number }): string | null {
    if (bytes > SCREENSHOT_LIMITS.bytes) return `is over ${sizeText(SCREENSHOT_LIMITS.bytes)}`;
    if (width <= 0 || height <= 0) return UNREADABLE;
    if (width * height > SCREENSHOT_LIMITS.pixels) {
        return `is over ${SCREENSHOT_LIMITS.pixels / 1e6} megapixels`;
    }
    return null;
}

export function shrinkToLongSide({ width, height }: Size, longSide: number): Size {
    if (Math.max(width, height) <= longSide) return { width, height };
    const fitted = fitInside({ width, height }, { width: longSide, height: longSide });
    const whole = (length: number): number => Math.max(1, Math.round(length));
    return { width: whole(fitted.width), height: whole(fitted.height) };
}
