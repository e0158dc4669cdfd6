import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';

export const gallery = { allows: true, askedToRead: false, items: [] };

export async function requestPermissionsAsync(writeOnly = false) {
    gallery.askedToRead ||= !writeOnly;
    return { granted: gallery.allows };
}

export class Asset {
    static async create(uri) {
        if (!gallery.allows) throw new Error('Missing MEDIA_LIBRARY write permission');
        const path = fileURLToPath(uri);
        gallery.items.push({ name: basename(path), bytes: readFileSync(path) });
        return new Asset();
    }
}
