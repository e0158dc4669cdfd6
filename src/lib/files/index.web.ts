import type { MediaPath } from '@/core/guide/model';
import { fileHandle, folderHandle, splitPath, storedBlob, unlessMissing } from '../web/opfs';
import type { FileEntry, FileStore } from './types';

const addresses = new Map<MediaPath, string>();

function forgetAddresses(path: MediaPath): void {
    for (const [known, address] of addresses) {
        if (known !== path && !known.startsWith(`${path}/`)) continue;
        URL.revokeObjectURL(address);
        addresses.delete(known);
    }
}

async function writableAt(path: MediaPath): Promise<FileSystemWritableFileStream> {
    forgetAddresses(path);
    return (await fileHandle(path, true)).createWritable();
}

async function writeWhole(path: MediaPath, content: Blob | Uint8Array<ArrayBuffer>): Promise<void> {
    const stream = await writableAt(path);
    try {
        await stream.write(content);
        await stream.close();
    } catch (error) {
        await stream.abort();
        await files.remove(path);
        throw error;
    }
}

export const files: FileStore = {
    write: (path, bytes) => writeWhole(path, bytes as Uint8Array<ArrayBuffer>),

    read: async (path) => new Uint8Array(await (await storedBlob(path)).arrayBuffer()),

    size: async (path) => (await unlessMissing(storedBlob(path)))?.size ?? null,

    async openToRead(path) {
        const blob = await storedBlob(path);
        return {
            size: blob.size,
            read: async (start, end) => new Uint8Array(await blob.slice(start, end).arrayBuffer()),
            close: () => undefined,
        };
    },

    async openToWrite(path) {
        const stream = await writableAt(path);
        return {
            write: (data, position) => stream.write({ type: 'write', data, position }),
            close: () => stream.close(),
        };
    },

    adopt: async (sourceUri, path) => writeWhole(path, await (await fetch(sourceUri)).blob()),

    async uri(path) {
        const blob = await storedBlob(path);
        const address = addresses.get(path) ?? URL.createObjectURL(blob);
        addresses.set(path, address);
        return address;
    },

    async list(path) {
        const entries: FileEntry[] = [];
        for await (const entry of (await unlessMissing(folderHandle(path)))?.values() ?? []) {
            const file = entry.kind === 'file' && (await unlessMissing(entry.getFile()));
            if (!file) continue;
            entries.push({
                path: `${path}/${file.name}`,
                size: file.size,
                modifiedAt: file.lastModified,
            });
        }
        return entries;
    },

    async remove(path) {
        forgetAddresses(path);
        const [folder, name] = splitPath(path);
        await unlessMissing(
            folderHandle(folder).then((parent) => parent.removeEntry(name, { recursive: true })),
        );
    },

    async freeBytes() {
        const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
        return quota - usage;
    },
};
