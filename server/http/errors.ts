import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ZodError } from 'zod';
import type { Refusal } from '../../src/core/contract';
import { isStorageFull } from '../../src/core/problem';
import { Refused } from '../refused';

function refusalFor(error: FastifyError): Refused {
    if (error instanceof Refused) return error;
    if (error instanceof ZodError) {
        const { path = [], message = 'Invalid request' } = error.issues[0] ?? {};
        return new Refused('invalid', path.length > 1 ? `${path.join('.')}: ${message}` : message);
    }
    const { statusCode = 500 } = error;
    if (statusCode < 500) {
        return new Refused(statusCode === 413 ? 'too-large' : 'invalid', error.message, statusCode);
    }
    return isStorageFull(error)
        ? new Refused('server-error', 'The server is out of storage. Try again later.', 507)
        : new Refused('server-error', 'The server had a problem. Try again.');
}

export function answerError(
    error: FastifyError,
    request: FastifyRequest,
    reply: FastifyReply,
): FastifyReply {
    const { code, message, statusCode } = refusalFor(error);
    if (statusCode >= 500) request.log.error(error);
    return reply.code(statusCode).send({ code, message } satisfies Refusal);
}
