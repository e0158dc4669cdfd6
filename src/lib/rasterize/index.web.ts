import { JsiSkSurface } from '@shopify/react-native-skia/lib/module/skia/web/JsiSkSurface';
import type { CanvasKit as CanvasKitApi } from 'canvaskit-wasm';
import type { Rasterize } from '@/core/paint/brush';
import { Problem } from '@/core/problem';

declare const CanvasKit: CanvasKitApi;

// `Skia.Surface.Make` is unpremultiplied in a browser, which takes Skia's slowest paths.
export const rasterize: Rasterize = ({ width, height }, draw) => {
    const pixels = CanvasKit.Malloc(Uint8Array, width * height * 4);
    const info = {
        width,
        height,
        colorType: CanvasKit.ColorType.RGBA_8888,
        alphaType: CanvasKit.AlphaType.Premul,
        colorSpace: CanvasKit.ColorSpace.SRGB,
    };
    const direct = CanvasKit.MakeRasterDirectSurface(info, pixels, width * 4);
    try {
        if (!direct) throw new Problem('There is not enough memory to paint this picture.');
        direct.getCanvas().clear(CanvasKit.TRANSPARENT);
        const surface = new JsiSkSurface(CanvasKit, direct);
        draw(surface.getCanvas());
        return surface.makeImageSnapshot();
    } finally {
        direct?.delete();
        CanvasKit.Free(pixels);
    }
};
