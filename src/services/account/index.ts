import type { Credentials, ResetFinish, SignedIn } from '@/core/contract';
import { apiAddress } from '@/lib/apiAddress';
import { vault } from '@/lib/vault';
import { cachePlan } from '@/stores/plans';
import { currentAuthor, useSession } from '@/stores/session';
import { refreshPlan } from '../billing';
import { serverAccounts } from './accountsApi';
import { eraseAccountData } from './erase';
import { standInAccounts } from './standInAccounts';

const accounts = apiAddress === null ? standInAccounts : serverAccounts;

async function beginSession({ accessToken, user }: SignedIn): Promise<void> {
    const { id, email, plan, planExpiresAt } = user;
    await vault.save(accessToken);
    cachePlan(id, { plan, planExpiresAt });
    useSession.setState({ author: { id, email } });
    await refreshPlan();
}

export async function signUp(credentials: Credentials): Promise<void> {
    await beginSession(await accounts.signUp(credentials));
}

export async function signIn(credentials: Credentials): Promise<void> {
    await beginSession(await accounts.logIn(credentials));
}

export async function requestReset(email: string): Promise<void> {
    await accounts.requestReset(email);
}

export async function finishReset(reset: ResetFinish): Promise<void> {
    await beginSession(await accounts.finishReset(reset));
}

/** Keeps all work on the device. It needs no network: the server is told if it can be reached. */
export async function signOut(): Promise<void> {
    const token = await vault.read();
    await vault.clear();
    useSession.setState({ author: null });
    if (token) accounts.logOut(token).catch(() => undefined);
}

/** Nothing on the device is touched unless the server has deleted its side. */
export async function deleteAccount(password: string): Promise<void> {
    const { id, email } = currentAuthor();
    await accounts.deleteAccount({ email, password });
    await eraseAccountData(id);
}
