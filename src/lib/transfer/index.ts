import { File } from 'expo-file-system';
import { files } from '../files';
import type { Transfer } from './types';

export const transfer: Transfer = {
    async formWith(path) {
        const form = new FormData();
        // React Native streams a part given this way. The DOM's types know only Blob.
        const part = {
            uri: await files.uri(path),
            name: 'upload',
            type: 'application/octet-stream',
        };
        form.append('file', part as unknown as Blob);
        return form;
    },

    async download(path, { url, headers, signal, onBytes }) {
        await files.write(path, new Uint8Array());
        await File.downloadFileAsync(url, new File(await files.uri(path)), {
            headers,
            signal,
            idempotent: true,
            onProgress: ({ bytesWritten }) => onBytes(bytesWritten),
        });
    },
};
