import { useState } from 'react';
import { useStore } from 'zustand';
import { isClip, startOf, type TakePick } from '@/core/guide/picks';
import type { Playback } from '@/lib/video/playback';

/**
 * The pick that starts at the paused playhead, and a way to go to one. Of several that start
 * together, it is the one last gone to.
 */
export function useCurrentPick(
    playback: Playback,
    picks: readonly TakePick[],
): [TakePick | undefined, (pick: TakePick) => void] {
    const [visitedClipId, setVisitedClipId] = useState<number | null>(null);
    const current = useStore(playback.state, ({ timeMs, playing }) => {
        const here = playing ? [] : picks.filter((pick) => startOf(pick) === timeMs);
        return here.find((pick) => isClip(pick) && pick.id === visitedClipId) ?? here[0];
    });

    function visit(pick: TakePick): void {
        setVisitedClipId(isClip(pick) ? pick.id : null);
        playback.show(startOf(pick));
    }

    return [current, visit];
}
