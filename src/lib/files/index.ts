import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { MediaPath } from '@/core/guide/model';
import { SCRATCH, type FileStore } from './types';

const rootOf = (path: MediaPath): Directory =>
    path.split('/')[0] === SCRATCH ? Paths.cache : Paths.document;
const fileAt = (path: MediaPath): File => new File(rootOf(path), path);
const folderAt = (path: MediaPath): Directory => new Directory(rootOf(path), path);

function emptyFileAt(path: MediaPath): File {
    const file = fileAt(path);
    file.create({ intermediates: true, overwrite: true });
    return file;
}

export const files: FileStore = {
    async write(path, bytes) {
        const file = emptyFileAt(path);
        try {
            file.write(bytes);
        } catch (error) {
            file.delete();
            throw error;
        }
    },

    read: async (path) => fileAt(path).bytes(),

    async size(path) {
        const file = fileAt(path);
        return file.exists ? file.size : null;
    },

    async openToRead(path) {
        const handle = fileAt(path).open(FileMode.ReadOnly);
        return {
            size: handle.size ?? 0,
            async read(start, end) {
                handle.offset = start;
                return handle.readBytes(end - start);
            },
            close: () => handle.close(),
        };
    },

    async openToWrite(path) {
        const handle = emptyFileAt(path).open(FileMode.ReadWrite);
        return {
            async write(bytes, position) {
                if (position !== undefined) handle.offset = position;
                handle.writeBytes(bytes);
            },
            close: async () => handle.close(),
        };
    },

    // Pickers and recorders hand over a copy of their own, and moving it needs no free space.
    async adopt(sourceUri, path) {
        const target = fileAt(path);
        target.parentDirectory.create({ intermediates: true, idempotent: true });
        await new File(sourceUri).move(target, { overwrite: true });
    },

    uri: async (path) => fileAt(path).uri,

    async list(path) {
        const folder = folderAt(path);
        if (!folder.exists) return [];
        return folder
            .list()
            .filter((entry) => entry instanceof File)
            .map((file) => ({
                path: `${path}/${file.name}`,
                size: file.size,
                modifiedAt: file.lastModified ?? 0,
            }));
    },

    async remove(path) {
        const { exists, isDirectory } = Paths.info(Paths.join(rootOf(path), path));
        if (exists) (isDirectory ? folderAt(path) : fileAt(path)).delete();
    },

    freeBytes: async () => Paths.availableDiskSpace,
};
