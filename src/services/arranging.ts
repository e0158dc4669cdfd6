import { withMoved } from '@/core/guide/order';
import { write } from './db/database';
import {
    copyOfBundle,
    filesInBundle,
    placeBundle,
    removeBundle,
    restoreBundle,
    selectBundle,
} from './db/stepBundles';
import { orderSteps, selectStepIds } from './db/stepOrder';
import { requireStep } from './db/steps';
import { holdMedia } from './media';

/** A change that can be taken back. */
export interface Undoable {
    /** If this fails, nothing has changed and it can be tried again. */
    undo(): Promise<void>;
    /** Gives up the chance to undo, which frees the files kept for it. */
    forget(): Promise<void>;
}

/** Puts a step at index `to` of its guide. */
export async function moveStep(id: string, to: number): Promise<Undoable> {
    const from = await write(async (db) => {
        const { guideId, order } = await requireStep(db, id);
        await orderSteps(db, guideId, withMoved(await selectStepIds(db, guideId), id, to));
        return order;
    });
    return {
        undo: async () => void (await moveStep(id, from)),
        forget: async () => undefined,
    };
}

/** The rows go at once. Their files stay until the deletion is forgotten, or the next launch. */
export async function deleteSteps(guideId: string, ids: readonly string[]): Promise<Undoable> {
    let letGo = async (): Promise<void> => undefined;
    const { bundle, formerCount } = await write(async (db) => {
        const formerCount = (await selectStepIds(db, guideId)).length;
        const bundle = await selectBundle(db, guideId, ids);
        letGo = holdMedia(filesInBundle(bundle));
        await removeBundle(db, guideId, bundle);
        return { bundle, formerCount };
    }).catch(async (error: unknown) => {
        await letGo();
        throw error;
    });
    return {
        async undo() {
            await write((db) => restoreBundle(db, guideId, bundle, formerCount));
            await letGo();
        },
        forget: letGo,
    };
}

/** Adds a copy right after the step, and returns the copy's id. */
export function duplicateStep(id: string): Promise<string[]> {
    return write(async (db) => {
        const { guideId, order } = await requireStep(db, id);
        const bundle = await selectBundle(db, guideId, [id]);
        return placeBundle(db, guideId, copyOfBundle(bundle), order + 1);
    });
}

/** Adds copies to the end of another guide, in their present order, and returns their ids. */
export function copySteps(fromId: string, ids: readonly string[], toId: string): Promise<string[]> {
    return write(async (db) => {
        const bundle = await selectBundle(db, fromId, ids);
        return placeBundle(db, toId, copyOfBundle(bundle));
    });
}

export function moveStepsToGuide(
    fromId: string,
    ids: readonly string[],
    toId: string,
): Promise<string[]> {
    return write(async (db) => {
        const bundle = await selectBundle(db, fromId, ids);
        await removeBundle(db, fromId, bundle);
        return placeBundle(db, toId, bundle);
    });
}
