import { stopIfCancelled } from '@/core/work';

/** A pause that cancelling cuts short. With no time, it only gives the screen its turn. */
export async function wait(ms: number, signal: AbortSignal | undefined): Promise<void> {
    stopIfCancelled(signal);
    await new Promise<void>((resolve) => {
        const end = (): void => {
            clearTimeout(timer);
            signal?.removeEventListener('abort', end);
            resolve();
        };
        const timer = setTimeout(end, ms);
        signal?.addEventListener('abort', end);
    });
    stopIfCancelled(signal);
}
