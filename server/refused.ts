import type { Refusal } from '../src/core/contract';
import { Problem } from '../src/core/problem';

const STATUS: Record<Refusal['code'], number> = {
    invalid: 400,
    'signed-out': 401,
    'wrong-credentials': 401,
    'not-found': 404,
    'email-taken': 409,
    'media-missing': 409,
    'link-expired': 410,
    'too-large': 413,
    'over-quota': 413,
    'too-many-attempts': 429,
    'server-error': 500,
};

/** A request that the server understood and turns down. */
export class Refused extends Problem {
    constructor(
        readonly code: Refusal['code'],
        message: string,
        readonly statusCode = STATUS[code],
    ) {
        super(message);
    }
}

export class SignedOut extends Refused {
    constructor() {
        super('signed-out', 'Sign in again.');
    }
}

/** Also the answer for what belongs to another account. */
export class NotFound extends Refused {
    constructor() {
        super('not-found', 'There is nothing at this address.');
    }
}
