import type { NewStep, Step } from '@/core/guide/model';
import { read, write } from './db/database';
import { changeStep, insertSteps, selectStep, selectSteps } from './db/steps';

export function getStep(id: string): Promise<Step | null> {
    return read((db) => selectStep(db, id));
}

export function listSteps(guideId: string): Promise<Step[]> {
    return read((db) => selectSteps(db, guideId));
}

/** Adds all of the steps before the one at index `at` or, past a limit, none of them. */
export function addSteps(guideId: string, steps: readonly NewStep[], at?: number): Promise<Step[]> {
    return write((db) => insertSteps(db, guideId, steps, at));
}

export async function setCaption(stepId: string, caption: string): Promise<void> {
    await write((db) => changeStep(db, stepId, { caption }));
}
