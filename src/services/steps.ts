import type { NewStep, Step } from '@/core/guide/model';
import { read, write } from './db/database';
import { checkStepLimit } from './db/stepOrder';
import {
    changeStep,
    insertSteps,
    requireStep,
    selectStep,
    selectStepOutlines,
    selectSteps,
    type StepOutline,
} from './db/steps';

export type { StepOutline };

export function getStep(id: string): Promise<Step | null> {
    return read((db) => selectStep(db, id));
}

export function listSteps(guideId: string): Promise<Step[]> {
    return read((db) => selectSteps(db, guideId));
}

export function listStepOutlines(guideId: string): Promise<StepOutline[]> {
    return read((db) => selectStepOutlines(db, guideId));
}

/** Adds all of the steps before the one at index `at` or, past a limit, none of them. */
export function addSteps(guideId: string, steps: readonly NewStep[], at?: number): Promise<Step[]> {
    return write((db) => insertSteps(db, guideId, steps, at));
}

/** Resolves to the caption as it is stored. */
export function setCaption(stepId: string, caption: string): Promise<string> {
    return write(async (db) => {
        await changeStep(db, stepId, { caption });
        return (await requireStep(db, stepId)).caption;
    });
}

/** Lets "Add step" meet the plan's limit before the author has recorded anything. */
export function ensureRoomForStep(guideId: string): Promise<void> {
    return read((db) => checkStepLimit(db, guideId, 1));
}
