import type { ReactNode } from 'react';
import { View } from 'react-native';
import { DARK } from '@/components/ui/look';
import type { UnitBox } from '@/core/geometry';
import { markAt, withMarkMoved, type FramePick, type SuggestedFrame } from '@/core/guide/picks';
import { neighbourFrame, type Direction } from '@/core/guide/playhead';
import { attempt } from '@/hooks/useAction';
import type { ChangePicks } from '@/hooks/useCutting';
import { usePreferences } from '@/stores/preferences';
import { Tool } from '../take/TakePreview';
import type { OpenTake } from '../take/TakeStage';

interface Props {
    open: OpenTake;
    mark: FramePick;
    suggestions: readonly SuggestedFrame[];
    change: ChangePicks;
}

/** Moves the mark under the playhead by a frame, and the playhead with it. */
export function MarkNudges({ open, mark, suggestions, change }: Props): ReactNode {
    const { frames, playback, cutting } = open;

    async function nudge(direction: Direction): Promise<void> {
        const timeMs = await neighbourFrame(
            frames,
            mark.timeMs,
            direction,
            cutting.take.durationMs,
        );
        change((picks) =>
            markAt(picks, mark.timeMs) ? withMarkMoved(picks, mark, timeMs, suggestions) : picks,
        );
        playback.show(timeMs);
    }

    return (
        <>
            <Tool
                label="Move mark earlier"
                caption="Earlier"
                icon="arrow-back"
                onPress={() => attempt(() => nudge(-1))}
            />
            <Tool
                label="Move mark later"
                caption="Later"
                icon="arrow-forward"
                onPress={() => attempt(() => nudge(1))}
            />
        </>
    );
}

export function HighlightsSwitch(): ReactNode {
    const on = usePreferences((preferences) => preferences.highlightTaps);
    return (
        <Tool
            label="Highlights"
            icon="scan-outline"
            on={on}
            onPress={() => usePreferences.setState({ highlightTaps: !on })}
        />
    );
}

/** Shows on the preview where a step's highlight will be. */
export function TapHighlight({ area: { x, y, w, h } }: { area: UnitBox }): ReactNode {
    const { highlightTaps, markupColor } = usePreferences();
    if (!highlightTaps) return null;
    return (
        <View
            testID="tap-highlight"
            style={[
                DARK.tw`absolute rounded border-2`,
                { borderColor: markupColor, left: `${x * 100}%`, top: `${y * 100}%` },
                { width: `${w * 100}%`, height: `${h * 100}%` },
            ]}
        />
    );
}
