import { files } from '@/lib/files';
import { keyValues } from '@/lib/keyValues';
import { vault } from '@/lib/vault';
import { cachePlan } from '@/stores/plans';
import { useSession } from '@/stores/session';
import { forgetLocalPurchase } from '../billing/localBilling';
import { deleteDatabase } from '../db/database';
import { accountFolder, scratchFolder } from '../mediaPaths';

const UNFINISHED = 'erasing-account';

/** Removes all that this device holds for a deleted account. */
export async function eraseAccountData(authorId: string): Promise<void> {
    keyValues.set(UNFINISHED, authorId);
    if (useSession.getState().author?.id === authorId) {
        useSession.setState({ author: null });
        await vault.clear();
    }
    await deleteDatabase(authorId);
    await files.remove(accountFolder(authorId));
    await files.remove(scratchFolder(authorId));
    forgetLocalPurchase(authorId);
    cachePlan(authorId, undefined);
    keyValues.remove(UNFINISHED);
}

/** Nobody can sign in to a deleted account, so an erase that was cut short ends at launch. */
export async function finishErasing(): Promise<void> {
    const authorId = keyValues.getString(UNFINISHED);
    if (authorId) await eraseAccountData(authorId);
}
