import { AlphaType, ColorType, ImageFormat, Skia, type SkImage } from '@shopify/react-native-skia';
import type { Pixels, Size } from '@/core/geometry';
import type { MediaPath } from '@/core/guide/model';
import type { Annotation } from '@/core/markup/annotation';
import { layOutScene, type MarkedPicture, type Scene } from '@/core/markup/scene';
import type { PaintKit } from '@/core/paint/brush';
import { paintSceneInto, sealedBackdrop, type Backdrop } from '@/core/paint/painter';
import { createTypesetter } from '@/core/paint/typesetter';
import { Problem } from '@/core/problem';
import { files } from '@/lib/files';
import { rasterize } from '@/lib/rasterize';
import { fontShelf, loadFonts } from '@/lib/typefaces';

/** Its typesetter knows only the fonts that `loadFonts` has brought in. */
export const paintKit: PaintKit = {
    skia: Skia,
    type: createTypesetter(Skia, fontShelf),
    rasterize,
};

export class MediaUnavailable extends Problem {
    constructor() {
        super('Media unavailable');
    }
}

export type PaintableStep = MarkedPicture & { readonly imageUri: MediaPath };

export const textsOf = (annotations: readonly Annotation[]): string[] =>
    annotations.flatMap((annotation) => ('text' in annotation ? annotation.text : []));

/** The caller disposes of the image. */
export async function loadPicture(path: MediaPath): Promise<SkImage> {
    if (!(await files.size(path))) throw new MediaUnavailable();
    const data = Skia.Data.fromBytes(await files.read(path));
    const image = Skia.Image.MakeImageFromEncoded(data);
    data.dispose();
    if (!image) throw new MediaUnavailable();
    return image;
}

export function pixelsOf(image: SkImage): Pixels {
    const size = { width: image.width(), height: image.height() };
    const layout = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
    const rgba = image.readPixels(0, 0, { ...size, ...layout });
    if (!rgba) throw new MediaUnavailable();
    return { ...size, rgba: rgba as Uint8Array };
}

export async function layOutStep(step: MarkedPicture): Promise<Scene> {
    await loadFonts(textsOf(step.annotations));
    return layOutScene(paintKit.type, step);
}

/** A step's picture without its covered and cropped pixels. The caller disposes of its image. */
export async function loadBackdrop(path: MediaPath, scene: Scene): Promise<Backdrop> {
    const picture = await loadPicture(path);
    try {
        return sealedBackdrop(paintKit, picture, scene);
    } finally {
        picture.dispose();
    }
}

export interface PaintedStep extends Size {
    readonly bytes: Uint8Array;
}

export interface PaintRequest {
    /** The most pixels along the longer side. By default, as many as the picture has. */
    readonly longSide?: number;
    readonly format: 'png' | 'jpeg';
}

const JPEG_QUALITY = 90;

/** A step as a viewer sees it, cropped and with every tooltip. */
export async function paintStep(
    step: PaintableStep,
    { longSide = Infinity, format }: PaintRequest,
): Promise<PaintedStep> {
    const scene = await layOutStep(step);
    const scale = Math.min(1, longSide / Math.max(scene.view.width, scene.view.height));
    const width = Math.max(1, Math.round(scene.view.width * scale));
    const height = Math.max(1, Math.round(scene.view.height * scale));
    const backdrop = await loadBackdrop(step.imageUri, scene);
    let painted: SkImage | undefined;
    try {
        painted = rasterize({ width, height }, (canvas) =>
            paintSceneInto(paintKit, canvas, scene, backdrop, { x: 0, y: 0, width, height }),
        );
        const encoding = format === 'png' ? ImageFormat.PNG : ImageFormat.JPEG;
        return { width, height, bytes: painted.encodeToBytes(encoding, JPEG_QUALITY) };
    } finally {
        painted?.dispose();
        backdrop.image.dispose();
    }
}
