import { fileHandle, storedBlob } from '../web/opfs';
import type { Transfer } from './types';

export const transfer: Transfer = {
    async formWith(path) {
        const form = new FormData();
        form.append('file', await storedBlob(path), 'upload');
        return form;
    },

    async download(path, { url, headers, signal, onBytes }) {
        const response = await fetch(url, { headers, signal });
        if (!response.ok || !response.body)
            throw new Error(`The server answered ${response.status}.`);
        let soFar = 0;
        const counter = new TransformStream<Uint8Array, Uint8Array>({
            transform(bytes, stream) {
                onBytes((soFar += bytes.length));
                stream.enqueue(bytes);
            },
        });
        const file = await (await fileHandle(path, true)).createWritable();
        await response.body.pipeThrough(counter).pipeTo(file, { signal });
    },
};
