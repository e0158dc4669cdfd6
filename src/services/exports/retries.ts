import { stopIfCancelled } from '@/core/work';
import { NoConnection, Refused } from '../api';
import { mediaHost } from './mediaHost';
import { wait } from './wait';

/** The job goes back in the queue until the server can be reached. */
export class Offline extends Error {}

const RETRY_DELAYS_MS = [2000, 4000, 8000];

export function mayPass(error: unknown): boolean {
    if (error instanceof Refused) return error.status >= 500 || [408, 429].includes(error.status);
    return error instanceof NoConnection;
}

/** Asks again after 2, 4 and 8 seconds, unless the server has refused for good. */
export async function withRetries<Result>(
    signal: AbortSignal,
    request: () => Promise<Result>,
): Promise<Result> {
    for (let retries = 0; ; retries++) {
        stopIfCancelled(signal);
        try {
            return await request();
        } catch (error) {
            if (!mayPass(error)) throw error;
            if (!(await mediaHost.isReachable())) throw new Offline();
            const delay = RETRY_DELAYS_MS[retries];
            if (delay === undefined) throw error;
            await wait(delay, signal);
        }
    }
}
