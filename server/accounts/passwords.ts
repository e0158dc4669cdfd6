import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto';
import pLimit from 'p-limit';

interface Cost {
    readonly N: number;
    readonly r: number;
    readonly p: number;
}

const COST: Cost = { N: 2 ** 15, r: 8, p: 3 };

// Hashing shares Node's four threads with file access, which a rush of sign-ins must not starve.
const inTurn = pLimit(2);

function derive(password: string, salt: string, cost: Cost): Promise<Buffer> {
    const options = { ...cost, maxmem: 256 * cost.N * cost.r };
    return inTurn(
        () =>
            new Promise<Buffer>((resolve, reject) => {
                // Keyboards differ in how they spell an accented letter.
                scrypt(password.normalize('NFKC'), salt, 32, options, (error, key) =>
                    error ? reject(error) : resolve(key),
                );
            }),
    );
}

export async function hashPassword(password: string): Promise<string> {
    const salt = randomBytes(16).toString('base64url');
    const key = await derive(password, salt, COST);
    return ['scrypt', COST.N, COST.r, COST.p, salt, key.toString('base64url')].join('$');
}

/** With no stored hash it takes just as long, so the time does not tell who has an account. */
export async function passwordMatches(password: string, stored?: string): Promise<boolean> {
    if (stored === undefined) return hashPassword(password).then(() => false);
    const [, N, r, p, salt = '', key = ''] = stored.split('$');
    const derived = await derive(password, salt, { N: Number(N), r: Number(r), p: Number(p) });
    return timingSafeEqual(derived, Buffer.from(key, 'base64url'));
}
