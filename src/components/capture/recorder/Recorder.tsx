import { useIsFocused } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { openTake } from '@/hooks/useTake';
import { screenRecorder } from '@/lib/recorder';
import { cancelTake, resetTake } from '@/services/takes/recording';
import { useCurrentTake, type TakeRequest } from '@/stores/take';
import { BeforeTake } from './BeforeTake';
import { AwaitingSystemSheet, Countdown, Rolling, Waiting } from './DuringTake';

export function Recorder({ request }: { request: TakeRequest }): ReactNode {
    const { take, request: takenFor } = useCurrentTake();
    const inFront = useIsFocused();

    useEffect(() => {
        if (!inFront) return;
        // An earlier take's outcome is not this visit's. A running take carries on after it.
        resetTake();
        return () => {
            cancelTake();
            resetTake();
        };
    }, [inFront]);

    useEffect(() => {
        const stillReady = useCurrentTake.getState().take.phase === 'ready';
        if (inFront && stillReady && take.phase === 'ready' && takenFor) {
            openTake(take.recordingId, takenFor, 'replace');
        }
    }, [inFront, take, takenFor]);

    switch (take.phase) {
        case 'countdown':
            return <Countdown {...take} />;
        case 'starting':
            return screenRecorder.systemCountsDown ? (
                <AwaitingSystemSheet sound={take.sound} />
            ) : (
                <Countdown secondsLeft={1} sound={take.sound} />
            );
        case 'recording':
            return <Rolling {...take} />;
        case 'stopping':
        case 'ready':
            return <Waiting label="Saving the recording…" />;
        default:
            return <BeforeTake take={take} request={request} />;
    }
}
