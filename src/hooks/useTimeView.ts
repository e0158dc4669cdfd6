import { useEffect, useState } from 'react';
import { following, nextZoom, type TimeView } from '@/core/guide/timeView';
import type { Playback } from '@/lib/video/playback';

/** What a timeline shows. Zoomed in, it follows the playhead, but never under a finger. */
export function useTimeView(playback: Playback, durationMs: number): [TimeView, () => void] {
    const [view, setView] = useState<TimeView>({ fromMs: 0, spanMs: durationMs });
    useEffect(
        () =>
            playback.state.subscribe(({ timeMs, dragged }) => {
                if (!dragged) setView((shown) => following(shown, timeMs, durationMs));
            }),
        [playback, durationMs],
    );
    return [view, () => setView(nextZoom(view, playback.state.getState().timeMs, durationMs))];
}
