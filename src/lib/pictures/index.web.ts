import { shrinkToLongSide } from '@/core/guide/screenshots';
import { files } from '../files';
import { JPEG_QUALITY, type Pictures } from './types';

export const pictures: Pictures = {
    // A bitmap is upright already, and a canvas writes no tags.
    async saveUpright({ uri }, path, { format, longSide }) {
        const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
        const size = shrinkToLongSide(bitmap, longSide);
        const canvas = new OffscreenCanvas(size.width, size.height);
        const context = canvas.getContext('2d');
        if (!context) throw new Error('This browser gave no drawing surface.');
        context.imageSmoothingQuality = 'high';
        context.drawImage(bitmap, 0, 0, size.width, size.height);
        bitmap.close();
        const blob = await canvas.convertToBlob({ type: `image/${format}`, quality: JPEG_QUALITY });
        await files.write(path, new Uint8Array(await blob.arrayBuffer()));
        return size;
    },

    discard: ({ uri }) => URL.revokeObjectURL(uri),
};
