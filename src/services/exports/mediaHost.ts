import {
    remoteExportSchema,
    uploadedSchema,
    type ExportRequest,
    type RemoteExport,
    type Uploaded,
} from '@/core/contract';
import type { MediaPath } from '@/core/guide/model';
import { isStorageFull } from '@/core/problem';
import { Cancelled, stopIfCancelled, type WorkOptions } from '@/core/work';
import { apiAddress } from '@/lib/apiAddress';
import { files } from '@/lib/files';
import { transfer } from '@/lib/transfer';
import { vault } from '@/lib/vault';
import { api, NoConnection, Refused } from '../api';
import { standInMedia } from './standInMedia';

/** Where uploads go and movies are rendered. */
export interface MediaHost {
    isReachable(): Promise<boolean>;
    upload(path: MediaPath, options: WorkOptions): Promise<Uploaded>;
    /** Deletes an upload or a render, if it is still there. */
    remove(address: string): Promise<void>;
    startRender(request: ExportRequest): Promise<RemoteExport>;
    readRender(id: string, signal: AbortSignal): Promise<RemoteExport>;
    download(render: RemoteExport, path: MediaPath, options: WorkOptions): Promise<void>;
}

const LONGEST_STALL_MS = 30_000;

/** A large file takes any time on a slow line, so a transfer times out only when it stops moving. */
async function untilStalled<Result>(
    { signal, onProgress }: WorkOptions,
    work: (signal: AbortSignal, moved: (fraction: number) => void) => Promise<Result>,
): Promise<Result> {
    stopIfCancelled(signal);
    const transferring = new AbortController();
    const stop = (): void => transferring.abort();
    let watch = setTimeout(stop, LONGEST_STALL_MS);
    // Once the last byte has left, only the answer tells which upload to delete again.
    let done = 0;
    const cancel = (): void => void (done < 1 && stop());
    signal?.addEventListener('abort', cancel);
    try {
        return await work(transferring.signal, (fraction) => {
            clearTimeout(watch);
            watch = setTimeout(stop, LONGEST_STALL_MS);
            done = fraction;
            onProgress?.(fraction);
        });
    } catch (error) {
        stopIfCancelled(signal);
        throw error instanceof Cancelled ? new NoConnection() : error;
    } finally {
        clearTimeout(watch);
        signal?.removeEventListener('abort', cancel);
    }
}

const server: MediaHost = {
    async isReachable() {
        try {
            await api.get('/health');
            return true;
        } catch (error) {
            // Any other failure, such as a build with no address, is for the job to report.
            return !(error instanceof NoConnection || error instanceof Refused);
        }
    },

    upload: (path, options) =>
        untilStalled(options, async (signal, moved) => {
            const { data } = await api.post('/media', await transfer.formWith(path), {
                headers: { 'Content-Type': 'multipart/form-data' },
                signal,
                timeout: 0,
                onUploadProgress: ({ progress = 0 }) => moved(progress),
            });
            return uploadedSchema.parse(data);
        }),

    async remove(address) {
        await api.delete(address).catch((error: unknown) => {
            if (!(error instanceof Refused && error.code === 'not-found')) throw error;
        });
    },

    startRender: async (request) =>
        remoteExportSchema.parse((await api.post('/exports', request)).data),

    readRender: async (id, signal) =>
        remoteExportSchema.parse((await api.get(`/exports/${id}`, { signal })).data),

    download: ({ fileUrl, fileBytes }, path, options) =>
        untilStalled(options, async (signal, moved) => {
            const headers = { Authorization: `Bearer ${await vault.read()}` };
            const onBytes = (soFar: number): void => moved(soFar / (fileBytes ?? Infinity));
            await transfer
                .download(path, { url: `${apiAddress}${fileUrl}`, headers, signal, onBytes })
                .catch((error: unknown) => {
                    throw isStorageFull(error) ? error : new NoConnection();
                });
            if ((await files.size(path)) !== fileBytes) throw new NoConnection();
        }),
};

export const mediaHost: MediaHost = apiAddress === null ? standInMedia : server;
