import { router } from 'expo-router';
import type { OpenTake } from './TakeStage';

export type TakeParams = { id: string; at?: string; replace?: string; timeMs?: string };

/** A route's number, unless a mistyped link made it something else. */
export function wholeNumber(param: string | undefined): number | undefined {
    return /^\d+$/.test(param ?? '') ? Number(param) : undefined;
}

/** The Frame Picker and Video Trim are two views of the same picks, and share a playhead. */
export function switchTo(screen: 'frames' | 'trim', open: OpenTake, at?: number): void {
    router.replace({
        pathname: `/take/[id]/${screen}`,
        params: {
            id: open.cutting.recording?.id ?? '',
            timeMs: open.playback.state.getState().timeMs,
            ...(at !== undefined && { at }),
        },
    });
}
