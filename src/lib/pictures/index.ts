import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { shrinkToLongSide } from '@/core/guide/screenshots';
import { files } from '../files';
import { JPEG_QUALITY, type Pictures } from './types';

const FORMATS = { png: SaveFormat.PNG, jpeg: SaveFormat.JPEG };

export const pictures: Pictures = {
    // The manipulator applies the orientation tag as it loads a picture, and writes no tags.
    async saveUpright({ uri }, path, { format, longSide }) {
        const context = ImageManipulator.manipulate(uri);
        const held: { release(): void }[] = [context];
        try {
            let image = await context.renderAsync();
            held.push(image);
            const size = shrinkToLongSide(image, longSide);
            if (size.width !== image.width || size.height !== image.height) {
                image = await context.resize(size).renderAsync();
                held.push(image);
            }
            const saved = await image.saveAsync({
                format: FORMATS[format],
                compress: JPEG_QUALITY,
            });
            await files.adopt(saved.uri, path);
            return { width: saved.width, height: saved.height };
        } finally {
            held.forEach((part) => part.release());
        }
    },

    discard({ uri }) {
        const copy = new File(uri);
        if (copy.exists) copy.delete();
    },
};
