import type { MediaPath } from '@/core/guide/model';

export function splitPath(path: MediaPath): [folder: MediaPath, name: string] {
    const cut = path.lastIndexOf('/');
    return [path.slice(0, Math.max(cut, 0)), path.slice(cut + 1)];
}

export async function folderHandle(
    path: MediaPath,
    create = false,
): Promise<FileSystemDirectoryHandle> {
    let folder = await navigator.storage.getDirectory();
    for (const name of path.split('/').filter(Boolean)) {
        folder = await folder.getDirectoryHandle(name, { create });
    }
    return folder;
}

export async function fileHandle(path: MediaPath, create = false): Promise<FileSystemFileHandle> {
    const [folder, name] = splitPath(path);
    return (await folderHandle(folder, create)).getFileHandle(name, { create });
}

/** The stored file, which the browser reads from disk only as it is needed. */
export async function storedBlob(path: MediaPath): Promise<File> {
    return (await fileHandle(path)).getFile();
}

export async function unlessMissing<Value>(lookup: Promise<Value>): Promise<Value | null> {
    try {
        return await lookup;
    } catch (error) {
        if (error instanceof DOMException && error.name === 'NotFoundError') return null;
        throw error;
    }
}
