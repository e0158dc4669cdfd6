import { create } from 'zustand';
import type { Step } from '@/core/guide/model';
import { NO_TAKE, type Take } from '@/core/recording/take';

/** What a take is for. `at` and `replace` are carried to the screen that makes its steps. */
export interface TakeRequest {
    readonly guideId: string;
    readonly kind: Step['type'];
    readonly at?: string;
    readonly replace?: string;
}

interface CurrentTake {
    readonly take: Take;
    readonly request: TakeRequest | null;
}

/** A device records one take at a time, and the take outlives the screen that began it. */
export const useCurrentTake = create<CurrentTake>(() => ({ take: NO_TAKE, request: null }));
