import type { Size } from '@/core/geometry';
import type { MediaPath } from '@/core/guide/model';

/** The picker's own copy of a picture. Its size is 0 or less when the platform cannot decode it. */
export interface PickedPicture extends Size {
    readonly uri: string;
    readonly name: string;
    readonly bytes: number;
    readonly mimeType: string;
}

export type PictureFormat = 'png' | 'jpeg';

export const JPEG_QUALITY = 0.92;

export interface Pictures {
    /**
     * Stores only the pixels, upright and at most `longSide` along either side, so no tag such as
     * a location survives. Resolves to the stored size.
     */
    saveUpright(
        picked: PickedPicture,
        path: MediaPath,
        options: { format: PictureFormat; longSide: number },
    ): Promise<Size>;
    /** Drops the picker's copy. The picture in the photo library is untouched. */
    discard(picked: Pick<PickedPicture, 'uri'>): void;
}
