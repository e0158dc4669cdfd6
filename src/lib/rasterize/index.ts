import { Skia } from '@shopify/react-native-skia';
import type { Rasterize } from '@/core/paint/brush';
import { Problem } from '@/core/problem';

export const rasterize: Rasterize = ({ width, height }, draw) => {
    const surface = Skia.Surface.Make(width, height);
    if (!surface) throw new Problem('There is not enough memory to paint this picture.');
    try {
        draw(surface.getCanvas());
        return surface.makeImageSnapshot();
    } finally {
        surface.dispose();
    }
};
