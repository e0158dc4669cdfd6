import * as fs from 'node:fs';
import { dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { device } from './device';

const FULL = 'write failed: ENOSPC (No space left on device)';
const statOf = (path) => fs.statSync(path, { throwIfNoEntry: false });
const uriOf = (path) => pathToFileURL(path).href;

class Entry {
    path: string;

    constructor(uri) {
        if (!uri.startsWith('file://')) throw new Error(`URI is not absolute: ${uri}`);
        this.path = fileURLToPath(uri).replace(/\/$/, '');
    }

    validatePath() {}

    delete() {
        fs.rmSync(this.path, { recursive: true });
    }
}

class FileHandle {
    offset = 0;

    constructor(
        private descriptor,
        private path,
    ) {}

    get size() {
        return fs.fstatSync(this.descriptor).size;
    }

    readBytes(length) {
        const bytes = new Uint8Array(Math.max(0, Math.min(length, this.size - this.offset)));
        this.offset += fs.readSync(this.descriptor, bytes, 0, bytes.length, this.offset);
        return bytes;
    }

    writeBytes(bytes) {
        device.aboutToWrite(this.path, FULL);
        this.offset += fs.writeSync(this.descriptor, bytes, 0, bytes.length, this.offset);
    }

    close() {
        fs.closeSync(this.descriptor);
    }
}

class FileSystemFile extends Entry {
    get uri() {
        return uriOf(this.path);
    }

    get exists() {
        return statOf(this.path)?.isFile() ?? false;
    }

    get size() {
        return statOf(this.path)?.size ?? 0;
    }

    get lastModified() {
        return statOf(this.path)?.mtimeMs ?? null;
    }

    create({ intermediates = false, overwrite = false } = {}) {
        if (intermediates) fs.mkdirSync(dirname(this.path), { recursive: true });
        fs.writeFileSync(this.path, '', { flag: overwrite ? 'w' : 'wx' });
    }

    write(content, { encoding = 'utf8', append = false } = {}) {
        device.aboutToWrite(this.path, FULL);
        fs.writeFileSync(this.path, content, { encoding, flag: append ? 'a' : 'w' });
    }

    async bytes() {
        return new Uint8Array(fs.readFileSync(this.path));
    }

    async text() {
        return fs.readFileSync(this.path, 'utf8');
    }

    async base64() {
        return fs.readFileSync(this.path, 'base64');
    }

    open(mode = 'rw') {
        return new FileHandle(fs.openSync(this.path, mode === 'r' ? 'r' : 'r+'), this.path);
    }

    async copy(target, { overwrite = false } = {}) {
        device.aboutToWrite(target.path, FULL);
        fs.copyFileSync(this.path, target.path, overwrite ? 0 : fs.constants.COPYFILE_EXCL);
    }

    async move(target, { overwrite = false } = {}) {
        device.beforeWrite?.(target.path);
        if (!overwrite && target.exists) throw new Error('Destination already exists');
        fs.renameSync(this.path, target.path);
        this.path = target.path;
    }
}

class FileSystemDirectory extends Entry {
    get uri() {
        return `${uriOf(this.path)}/`;
    }

    get exists() {
        return statOf(this.path)?.isDirectory() ?? false;
    }

    create({ intermediates = false, idempotent = false } = {}) {
        if (this.exists && idempotent) return;
        if (this.exists) throw new Error('Unable to create directory: it already exists');
        fs.mkdirSync(this.path, { recursive: intermediates });
    }

    listAsRecords() {
        return fs.readdirSync(this.path, { withFileTypes: true }).map((entry) => ({
            isDirectory: entry.isDirectory(),
            uri: uriOf(join(this.path, entry.name)),
        }));
    }
}

/** expo-file-system's native module, on real files. */
export default {
    FileSystemFile,
    FileSystemDirectory,
    get documentDirectory() {
        return `${uriOf(device.documents)}/`;
    },
    get cacheDirectory() {
        return `${uriOf(device.cache)}/`;
    },
    get availableDiskSpace() {
        return device.storageFull ? 0 : device.freeBytes;
    },
    info(uri) {
        const stat = statOf(fileURLToPath(uri));
        return { exists: Boolean(stat), isDirectory: stat?.isDirectory() ?? null };
    },
};
