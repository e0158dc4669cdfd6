import { mkdirSync, mkdtempSync, renameSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** The phone's storage, as real folders. */
class Device {
    root = '';
    documents = '';
    cache = '';
    freeBytes = 0;
    storageFull = false;
    /** Runs before each write to a file or the database. Throwing interrupts that write. */
    beforeWrite: ((what: string) => void) | null = null;
    keychain = new Map<string, string>();

    wipe() {
        this.discard();
        this.root = mkdtempSync(join(tmpdir(), 'guide-phone-'));
        this.documents = join(this.root, 'Documents');
        this.cache = join(this.root, 'Caches');
        mkdirSync(this.documents);
        mkdirSync(this.cache);
        this.freeBytes = 32e9;
        this.storageFull = false;
        this.beforeWrite = null;
        this.keychain.clear();
    }

    discard() {
        if (this.root) rmSync(this.root, { recursive: true, force: true });
    }

    /** What an iOS update does to the app's container. */
    moveDocuments() {
        const moved = `${this.documents}-updated`;
        renameSync(this.documents, moved);
        this.documents = moved;
    }

    aboutToWrite(what: string, fullMessage: string) {
        this.beforeWrite?.(what);
        if (this.storageFull) throw new Error(fullMessage);
    }
}

// Kept on the global object, so it outlasts the module reset that stands for a relaunch.
export const device: Device = (globalThis.fakeDevice ??= new Device());
