import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { convertPicture, NativePicture, savePicture } from './native/pictures';

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png', WEBP: 'webp' };

class ImageRef extends NativePicture {
    async saveAsync({ format = SaveFormat.JPEG, base64 = false } = {}) {
        const uri = savePicture(this.png, format);
        return {
            uri,
            width: this.width,
            height: this.height,
            base64: base64 ? readFileSync(fileURLToPath(uri), 'base64') : null,
        };
    }
}

class Context {
    private filters: string[] = [];
    private source: string | NativePicture;

    constructor(source: string | NativePicture) {
        this.source = source;
    }

    resize({ width, height }: { width?: number | null; height?: number | null }) {
        this.filters.push(`scale=${Math.trunc(width ?? -1)}:${Math.trunc(height ?? -1)}`);
        return this;
    }

    crop({ originX, originY, width, height }) {
        this.filters.push(`crop=${width}:${height}:${originX}:${originY}`);
        return this;
    }

    async renderAsync() {
        const { source, filters } = this;
        if (typeof source !== 'string' && filters.length === 0) return new ImageRef(source.png);
        const bytes = typeof source === 'string' ? readFileSync(fileURLToPath(source)) : source.png;
        try {
            return new ImageRef(convertPicture(bytes, 'png', filters));
        } catch {
            throw new Error('Could not load the image');
        }
    }

    release() {}
}

export const ImageManipulator = {
    manipulate: (source: string | NativePicture) => new Context(source),
};
