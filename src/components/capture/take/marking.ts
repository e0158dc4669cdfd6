import { withMark } from '@/core/guide/picks';
import { markTime } from '@/core/guide/playhead';
import { attempt } from '@/hooks/useAction';
import type { ChangePicks } from '@/hooks/useCutting';
import type { OpenTake } from './TakeStage';

/** Marks the frame on screen. A playing take plays on, so that it can be marked as it goes. */
export function markShownFrame(
    { frames, playback }: OpenTake,
    change: ChangePicks,
): Promise<boolean> {
    const tapped = playback.state.getState();
    return attempt(async () => {
        const timeMs = await markTime(frames, tapped.timeMs);
        change((picks) => withMark(picks, timeMs));
        if (!tapped.playing && playback.state.getState().timeMs === tapped.timeMs) {
            playback.show(timeMs);
        }
    });
}
