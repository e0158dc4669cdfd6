import type { UseQueryResult } from '@tanstack/react-query';
import { Stack, useIsFocused } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Loaded } from '@/components/ui/Loaded';
import { DARK } from '@/components/ui/look';
import { Notice } from '@/components/ui/Notice';
import { Stage } from '@/components/ui/Stage';
import { explain } from '@/core/problem';
import { useLeave } from '@/hooks/useLeave';
import { useOpened } from '@/hooks/useOpened';
import { openPlayback, type Playback } from '@/lib/video/playback';
import { browseFrames, type BrowsedFrames } from '@/lib/video/thumbnails';
import type { Cutting } from '@/services/cutting';

/** A take that is open on screen. */
export interface OpenTake {
    readonly cutting: Cutting;
    readonly frames: BrowsedFrames;
    readonly playback: Playback;
    readonly leave: () => void;
}

interface Props {
    title: string;
    noun: string;
    query: UseQueryResult<Cutting | null>;
    /** Where the playhead starts. */
    timeMs?: number;
    /** Draws its own Stage. */
    children: (open: OpenTake) => ReactNode;
}

/** Opens a take's file for the Frame Picker or Video Trim, or says why it cannot. */
export function TakeStage({ noun, query, ...opening }: Props): ReactNode {
    const leave = useLeave(query.data ? `/guide/${query.data.guideId}` : '/');
    return (
        <>
            {/* The swipe that goes back would take drags from the timeline. */}
            <Stack.Screen options={{ gestureEnabled: false }} />
            {query.data ? (
                <Opening
                    key={query.data.take.localUri}
                    cutting={query.data}
                    leave={leave}
                    {...opening}
                />
            ) : (
                <Stage title={opening.title} onClose={leave}>
                    <Loaded query={query} noun={noun}>
                        {() => null}
                    </Loaded>
                </Stage>
            )}
        </>
    );
}

type OpeningProps = Omit<Props, 'noun' | 'query'> & Pick<OpenTake, 'cutting' | 'leave'>;

function Opening({ title, cutting, leave, timeMs = 0, children }: OpeningProps): ReactNode {
    const { tw, colors } = DARK;
    const { handle: frames, error } = useOpened(browseFrames, cutting.take.localUri);
    const { handle: playback } = useOpened(openPlayback, cutting.take.localUri);
    const inFront = useIsFocused();
    const firstMs = Math.min(timeMs, cutting.take.durationMs - 1);
    useEffect(() => playback?.show(firstMs), [playback, firstMs]);
    useEffect(() => void (inFront || playback?.pause()), [inFront, playback]);

    if (frames && playback) return children({ cutting, frames, playback, leave });
    return (
        <Stage title={title} onClose={leave}>
            {error ? (
                <Notice
                    icon="videocam-off-outline"
                    title="Media unavailable"
                    message={`${explain(error)} Record or import it again.`}
                />
            ) : (
                <ActivityIndicator aria-label="Loading" color={colors.ink} style={tw`flex-1`} />
            )}
        </Stage>
    );
}
