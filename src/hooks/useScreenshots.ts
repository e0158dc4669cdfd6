import { router } from 'expo-router';
import { useState } from 'react';
import { PLAN_LIMITS, roomForSteps } from '@/core/guide/limits';
import type { Guide } from '@/core/guide/model';
import { counted } from '@/core/text';
import { pictures } from '@/lib/pictures';
import { pickPictures } from '@/lib/pictures/pick';
import type { PickedPicture } from '@/lib/pictures/types';
import { addScreenshots, countUsable, stageScreenshot } from '@/services/screenshots';
import { currentPlan } from '@/stores/plans';
import { ask } from '@/stores/prompts';
import { attempt } from './useAction';
import { offerSubscription } from './usePaywall';

const MOST_NAMED = 8;

export interface Screenshots {
    /** Null unless pictures are being added. */
    readonly progress: number | null;
    readonly cancel: () => void;
    readonly add: (at?: number) => Promise<unknown>;
    readonly replacePicture: (stepId: string) => Promise<unknown>;
}

async function withPicks(
    several: boolean,
    work: (picks: PickedPicture[]) => Promise<unknown>,
): Promise<void> {
    const picks = await pickPictures({ several });
    try {
        if (picks.length > 0) await work(picks);
    } finally {
        picks.forEach(pictures.discard);
    }
}

/** How many of the picks to add, asking when they do not all fit. The picks outlast the Paywall. */
async function agreeOnCount(stepCount: number, wanted: number): Promise<number> {
    const plan = currentPlan();
    const room = roomForSteps(plan, stepCount);
    if (wanted <= room) return Infinity;
    const addSome = `Add the first ${room}`;
    const answer = await ask({
        title: `Room for ${counted(room, 'more step')}`,
        message: `You picked ${counted(wanted, 'picture')}, and ${plan === 'free' ? 'a free' : 'a'} guide holds ${PLAN_LIMITS[plan].stepsPerGuide} steps.`,
        choices: [{ label: addSome }, ...(plan === 'free' ? [{ label: 'See plans' }] : [])],
    });
    if (answer === addSome) return room;
    if (answer === null) return 0;
    await offerSubscription();
    return agreeOnCount(stepCount, wanted);
}

async function nameRefusals(refusals: readonly string[]): Promise<void> {
    if (refusals.length === 0) return;
    const unnamed = refusals.length - MOST_NAMED;
    await ask({
        title: `${counted(refusals.length, 'picture')} not added`,
        message: [
            ...refusals.slice(0, MOST_NAMED),
            ...(unnamed > 0 ? [`And ${unnamed} more.`] : []),
        ].join('\n'),
        choices: [],
        cancelLabel: 'OK',
    });
}

/** Brings pictures from the photo library into a guide. */
export function useScreenshots(guide: Guide): Screenshots {
    const [work, setWork] = useState<{ progress: number; control: AbortController } | null>(null);

    async function addPicks(picks: PickedPicture[], at?: number): Promise<void> {
        const most = await agreeOnCount(guide.stepCount, countUsable(picks));
        if (most === 0) return;
        const control = new AbortController();
        const onProgress = (progress: number): void => setWork({ progress, control });
        onProgress(0);
        const options = { at, most, onProgress, signal: control.signal };
        const { refusals } = await addScreenshots(guide.id, picks, options).finally(() =>
            setWork(null),
        );
        await nameRefusals(refusals);
    }

    return {
        progress: work?.progress ?? null,
        cancel: () => work?.control.abort(),
        add: (at) => attempt(() => withPicks(true, (picks) => addPicks(picks, at))),
        replacePicture: (stepId) =>
            attempt(() =>
                withPicks(false, async ([picked]) => {
                    if (!picked) return;
                    await stageScreenshot(stepId, picked);
                    router.push(`/step/${stepId}/annotate`);
                }),
            ),
    };
}
