/** What every long task takes. Progress runs from 0 to 1. */
export interface WorkOptions {
    signal?: AbortSignal;
    onProgress?: (fraction: number) => void;
}

/** The author called the work off, so there is nothing to report. */
export class Cancelled extends Error {
    override name = 'Cancelled';
}

/** React Native's AbortSignal has no `throwIfAborted`. */
export function stopIfCancelled(signal: AbortSignal | undefined): void {
    if (signal?.aborted) throw new Cancelled();
}

export function pause(ms: number): Promise<void> {
    return new Promise((resolve) => setTimeout(resolve, ms));
}
