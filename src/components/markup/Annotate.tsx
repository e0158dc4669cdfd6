import { useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { explain } from '@/core/problem';
import { useLeave } from '@/hooks/useLeave';
import { useOpened } from '@/hooks/useOpened';
import { useStep, useSteps } from '@/hooks/useSteps';
import { openMarkupSession, type MarkupSession } from '@/services/MarkupSession';
import { Loaded } from '../ui/Loaded';
import { DARK } from '../ui/look';
import { Notice } from '../ui/Notice';
import { PillButton } from '../ui/PillButton';
import { Stage } from '../ui/Stage';
import { MarkupDesk } from './MarkupDesk';

function OpenStep({
    session,
    onRestart,
}: {
    session: MarkupSession;
    onRestart: () => void;
}): ReactNode {
    return (
        <Loaded query={useSteps(session.step.guideId)} noun="guide">
            {(steps) => <MarkupDesk session={session} steps={steps} onRestart={onRestart} />}
        </Loaded>
    );
}

function Opening({ stepId, onRestart }: { stepId: string; onRestart: () => void }): ReactNode {
    const { handle: session, error } = useOpened(openMarkupSession, stepId);
    const query = useStep(stepId);
    const leave = useLeave(query.data ? `/guide/${query.data.guideId}` : '/');
    return (
        <Stage title="Annotate" onClose={error ? leave : undefined}>
            <Loaded query={query} noun="step">
                {() => {
                    if (session) return <OpenStep session={session} onRestart={onRestart} />;
                    if (!error)
                        return (
                            <ActivityIndicator
                                aria-label="Loading"
                                color={DARK.colors.ink}
                                style={DARK.tw`flex-1`}
                            />
                        );
                    return (
                        <Notice
                            icon="image-outline"
                            title={explain(error)}
                            message="This step's picture could not be opened. You can replace it in the guide.">
                            <PillButton label="Try again" onPress={onRestart} />
                        </Notice>
                    );
                }}
            </Loaded>
        </Stage>
    );
}

export function Annotate({ stepId }: { stepId: string }): ReactNode {
    const [attempt, setAttempt] = useState(0);
    return <Opening key={attempt} stepId={stepId} onRestart={() => setAttempt(attempt + 1)} />;
}
