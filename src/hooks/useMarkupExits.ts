import { router, useNavigation } from 'expo-router';
import { useEffect } from 'react';
import { counted } from '@/core/text';
import { applyToFollowingSteps, type Applied } from '@/services/markup';
import type { MarkupSession } from '@/services/MarkupSession';
import { useWorkbench } from '@/stores/markupSession';
import { ask, showToast } from '@/stores/prompts';
import { useSession } from '@/stores/session';
import { attempt, useAction, type Action } from './useAction';
import { useLeave } from './useLeave';

async function saveAndTell(session: MarkupSession): Promise<void> {
    const { clips, frames } = await session.save();
    const others = [clips && counted(clips, 'video step'), frames && counted(frames, 'image step')];
    const named = others.filter(Boolean).join(' and ');
    if (named) showToast(`Also covered the same place in ${named} showing this moment.`);
}

/** Resolves to whether the author may go. */
async function settleChanges(session: MarkupSession): Promise<boolean> {
    if (!session.unsaved) return true;
    const answer = await ask({
        title: 'Save your changes?',
        message: 'This step has changes that are not saved.',
        choices: [{ label: 'Save changes' }, { label: 'Discard', destructive: true }],
        cancelLabel: 'Keep editing',
    });
    if (answer === null) return false;
    return attempt(() => (answer === 'Discard' ? session.discard() : saveAndTell(session)));
}

export interface MarkupExits {
    close(): void;
    /** Saves, then opens the step named, or goes back without one. */
    save: Action<[nextId?: string]>;
    visit(stepId: string): Promise<void>;
    applyOnward(applied: Applied, stepCount: number): Promise<void>;
}

/** The ways out of a step in Annotate. None of them loses a change without asking. */
export function useMarkupExits(session: MarkupSession): MarkupExits {
    const navigation = useNavigation();
    const close = useLeave(`/guide/${session.step.guideId}`);

    useEffect(
        () =>
            navigation.addListener('beforeRemove', (removal) => {
                useWorkbench.setState({ held: null });
                if (!session.unsaved) return;
                removal.preventDefault();
                void settleChanges(session).then((mayGo) => {
                    if (mayGo) navigation.dispatch(removal.data.action);
                });
            }),
        [navigation, session],
    );

    // A browser's Back button cannot be held up, so the question follows the author out.
    useEffect(
        () => () => {
            if (!session.unsaved || !useSession.getState().author) return;
            void settleChanges(session).then((mayGo) => {
                if (!mayGo) router.push(`/step/${session.step.id}/annotate`);
            });
        },
        [session],
    );

    function open(id: string): void {
        const { tool, style } = session.editor.state;
        useWorkbench.setState({ held: { tool, style } });
        router.setParams({ id });
    }

    const save = useAction(async (nextId?: string) => {
        await saveAndTell(session);
        if (nextId) open(nextId);
        else close();
    });

    async function visit(stepId: string): Promise<void> {
        if (stepId !== session.step.id && (await settleChanges(session))) open(stepId);
    }

    async function applyOnward(applied: Applied, stepCount: number): Promise<void> {
        const answer = await ask({
            title: `Apply to ${counted(stepCount, 'following step')}?`,
            message: 'This step is saved too. Each step can still be changed by itself.',
            choices: [{ label: 'Apply' }],
        });
        if (answer === null) return;
        await attempt(async () => {
            await session.save();
            const changed = await applyToFollowingSteps(session.step.id, applied);
            showToast(changed ? `Applied to ${counted(changed, 'step')}` : 'No step needed it');
        });
    }

    return { close, save, visit, applyOnward };
}
