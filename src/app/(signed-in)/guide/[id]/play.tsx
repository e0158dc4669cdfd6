import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { GuidePlayer } from '@/components/player/GuidePlayer';
import { Loaded } from '@/components/ui/Loaded';
import { Notice } from '@/components/ui/Notice';
import { PillButton } from '@/components/ui/PillButton';
import { Stage } from '@/components/ui/Stage';
import { useLeave } from '@/hooks/useLeave';
import { usePlayedGuide } from '@/hooks/usePlayedGuide';

export default function PlayRoute(): ReactNode {
    const { id, step } = useLocalSearchParams<{ id: string; step?: string }>();
    const query = usePlayedGuide(id);
    const leave = useLeave(query.data === null ? '/' : `/guide/${id}`);
    if (query.data?.steps.length) {
        return (
            <GuidePlayer
                {...query.data}
                firstStepId={step}
                onShow={(shown) => router.setParams({ step: shown })}
                onFinish={leave}
            />
        );
    }
    return (
        <Stage title={query.data?.title} onClose={leave}>
            <Loaded query={query} noun="guide">
                {() => (
                    <Notice
                        icon="play-outline"
                        title="No steps yet"
                        message="Add a step, then play the guide.">
                        <PillButton
                            label="Edit guide"
                            onPress={() => router.dismissTo(`/guide/${id}`)}
                        />
                    </Notice>
                )}
            </Loaded>
        </Stage>
    );
}
