import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import type { ClipPick, Picks } from '@/core/guide/picks';
import { attempt } from '@/hooks/useAction';
import { useLongSave, type LongSave } from '@/hooks/useLongSave';
import { addPicks, replaceWithPick, retrimStep } from '@/services/cutSteps';
import { discardPicks, openingClip } from '@/services/cutting';
import { ask, showToast } from '@/stores/prompts';
import type { OpenTake } from '../take/TakeStage';

/** The two ways out of Video Trim. */
export function useTrimExit(
    { cutting, playback, leave }: OpenTake,
    picks: Picks,
    at?: number,
): { saving: LongSave; close: () => Promise<boolean> } {
    const { purpose, step } = cutting;
    const changed =
        JSON.stringify(picks) !== JSON.stringify({ frames: [], clips: [openingClip(cutting)] });

    const [restored] = useState(step !== null && changed);
    useEffect(() => {
        if (restored) showToast('Your unsaved changes are back.');
    }, [restored]);

    const saving = useLongSave(
        async (options) => {
            playback.pause();
            if (!step) await addPicks(cutting, picks, { ...options, at });
            else if (purpose === 'replace') {
                return replaceWithPick(cutting, step.id, picks.clips[0] as ClipPick, options);
            } else if (changed) await retrimStep(cutting, step.id, picks, options);
            return false;
        },
        (needsCheck) => {
            if (!needsCheck) return leave();
            showToast('Check that the covers still hide what they should, then save.');
            router.replace(`/step/${step?.id}/annotate`);
        },
    );

    // Picks for new steps wait for the next visit. Changes to a step would seem to have been saved.
    async function close(): Promise<void> {
        if (step && changed) {
            const answer = await ask({
                title: 'Discard changes?',
                message: 'The step stays as it was.',
                choices: [{ label: 'Discard', destructive: true }],
                cancelLabel: 'Keep editing',
            });
            if (!answer) return;
            await discardPicks(cutting);
        }
        leave();
    }

    return { saving, close: () => attempt(close) };
}
