import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Recorder } from '@/components/capture/recorder/Recorder';
import { TakeBanner } from '@/components/capture/recorder/TakeBanner';
import { Loaded } from '@/components/ui/Loaded';
import { Stage } from '@/components/ui/Stage';
import { useGuide } from '@/hooks/useGuide';
import { useLeave } from '@/hooks/useLeave';
import { useCurrentTake } from '@/stores/take';

type Params = { id: string; kind?: string; at?: string; replace?: string };

export default function RecorderRoute(): ReactNode {
    const { id, kind: asked, at, replace } = useLocalSearchParams<Params>();
    const kind = asked === 'video' ? 'video' : 'image';
    const guide = useGuide(id);
    const leave = useLeave(`/guide/${id}`);
    // After a reload in mid-take, this is the screen that opens.
    const idle = useCurrentTake(({ take }) => take.phase === 'idle');
    return (
        <Stage title="Recorder" onClose={leave}>
            {idle && <TakeBanner />}
            <Loaded query={guide} noun="guide">
                {() => <Recorder request={{ guideId: id, kind, at, replace }} />}
            </Loaded>
        </Stage>
    );
}
