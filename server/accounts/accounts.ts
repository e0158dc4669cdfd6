import type { Credentials, ResetFinish, SignedIn } from '../../src/core/contract';
import type { Context } from '../context';
import type { Sql } from '../db/database';
import { deleteTokensOf, issueToken, spendToken, TOKEN_LIFE } from '../db/tokens';
import {
    deleteUser,
    insertUser,
    lockUser,
    selectUser,
    updatePassword,
    type UserRow,
} from '../db/users';
import { Refused } from '../refused';
import { sendMail } from './mail';
import { hashPassword, passwordMatches } from './passwords';

const WRONG = 'Wrong email or password';

async function signedIn(sql: Sql, { id, email, createdAt }: UserRow): Promise<SignedIn> {
    return {
        accessToken: await issueToken(sql, id, 'access'),
        // Plans are bought on the device, and no store is connected that could vouch for one.
        user: { id, email, createdAt: createdAt.toISOString(), plan: 'free', planExpiresAt: null },
    };
}

async function userWith(sql: Sql, { email, password }: Credentials): Promise<UserRow | undefined> {
    const user = await selectUser(sql, email);
    return (await passwordMatches(password, user?.passwordHash)) ? user : undefined;
}

export async function signUp({ db }: Context, { email, password }: Credentials): Promise<SignedIn> {
    const passwordHash = await hashPassword(password);
    return db.transaction(async (sql) => {
        const user = await insertUser(sql, email, passwordHash);
        if (!user) throw new Refused('email-taken', 'This email already has an account');
        return signedIn(sql, user);
    });
}

export async function signIn({ db }: Context, credentials: Credentials): Promise<SignedIn> {
    const user = await userWith(db, credentials);
    return db.transaction(async (sql) => {
        // A reset may have finished while the old password was being checked.
        const current = user && (await lockUser(sql, user.id));
        if (!current || current.passwordHash !== user.passwordHash) {
            throw new Refused('wrong-credentials', WRONG);
        }
        return signedIn(sql, current);
    });
}

export async function mailResetLink(
    { db, settings }: Context,
    email: string,
    appUrl: string,
): Promise<void> {
    const user = await selectUser(db, email);
    if (!user) return;
    const token = await issueToken(db, user.id, 'reset');
    await sendMail(settings, {
        to: user.email,
        subject: 'Reset your Interactive Guide Creator password',
        text: [
            `Open this link to choose a new password. It works once, for ${TOKEN_LIFE.reset}.`,
            new URL(`/reset-password?token=${token}`, appUrl).href,
            'If you did not ask for it, ignore this mail. Your password stays as it is.',
        ].join('\n\n'),
    });
}

/** Signs every device out, and this one in. */
export async function finishReset(
    { db }: Context,
    { token, password }: ResetFinish,
): Promise<SignedIn> {
    const passwordHash = await hashPassword(password);
    return db.transaction(async (sql) => {
        const userId = await spendToken(sql, token, 'reset');
        const user = userId && (await updatePassword(sql, userId, passwordHash));
        if (!user) {
            throw new Refused('link-expired', 'This link has expired or has already been used');
        }
        await deleteTokensOf(sql, user.id);
        return signedIn(sql, user);
    });
}

/** A render that is running finds its job gone and stops. */
export async function deleteAccount(
    { db, store }: Context,
    credentials: Credentials,
): Promise<void> {
    const user = await userWith(db, credentials);
    // A 401 would tell the app that its token is dead.
    if (!user) throw new Refused('wrong-credentials', WRONG, 403);
    await deleteUser(db, user.id);
    await store.removeAccount(user.id);
}
