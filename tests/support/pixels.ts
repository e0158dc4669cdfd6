import type { SkCanvas, SkImage } from '@shopify/react-native-skia';
import fc from 'fast-check';
import type { Pixels, Size } from '@/core/geometry';
import { kit } from './paintKit';

export { differingShare, colorAt } from './pixelMath';

/** Reads an image and disposes of it. */
export function takePixels(image: SkImage): Pixels {
    const size = { width: image.width(), height: image.height() };
    const rgba = image.readPixels(0, 0, { ...size, colorType: 4, alphaType: 3 }) as Uint8Array;
    image.dispose();
    return { ...size, rgba };
}

export const drawn = (size: Size, draw: (canvas: SkCanvas) => void) =>
    takePixels(kit.rasterize(size, draw));

export const decoded = (bytes: Uint8Array) =>
    takePixels(kit.skia.Image.MakeImageFromEncoded(kit.skia.Data.fromBytes(bytes)));

/** A picture whose every pixel `colorOf` gives as red, green and blue. */
export function pictureOf(
    { width, height }: Size,
    colorOf: (x: number, y: number) => number[],
): SkImage {
    const rgba = new Uint8Array(width * height * 4).fill(255);
    for (let y = 0; y < height; y++) {
        for (let x = 0; x < width; x++) rgba.set(colorOf(x, y), (y * width + x) * 4);
    }
    const info = { width, height, colorType: 4, alphaType: 2 };
    return kit.skia.Image.MakeImage(info, kit.skia.Data.fromBytes(rgba), width * 4);
}

const share = (min: number, max: number) =>
    fc.integer({ min: min * 1e4, max: max * 1e4 }).map((n) => n / 1e4);

/** `x, y, w, h` on the picture, with sides from `least` to `most`. */
export const anyBox = (least: number, most: number) =>
    fc
        .tuple(share(0, 1), share(0, 1), share(least, most), share(least, most))
        .map(([x, y, w, h]) => [x * (1 - w), y * (1 - h), w, h]);

export const asBox = ([x, y, w, h]: number[]) => ({ x, y, w, h });
