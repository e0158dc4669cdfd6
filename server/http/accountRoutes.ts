import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import {
    credentialsSchema,
    resetFinishSchema,
    resetRequestSchema,
    signUpSchema,
} from '../../src/core/contract';
import { deleteAccount, finishReset, mailResetLink, signIn, signUp } from '../accounts/accounts';
import type { Context } from '../context';
import { spendToken } from '../db/tokens';
import { Refused } from '../refused';
import { appAddress } from './address';
import { bearerToken } from './requests';

/** Counts by address and by email, so that neither many emails nor many addresses get round it. */
async function attemptLimiter(
    app: FastifyInstance,
    max: number,
): Promise<(request: FastifyRequest) => Promise<void>> {
    await app.register(rateLimit, { global: false, max, timeWindow: 60_000 });
    const emailOf = ({ body, ip }: FastifyRequest) =>
        resetRequestSchema.safeParse(body).data?.email ?? ip;
    const counters = [app.createRateLimit({}), app.createRateLimit({ keyGenerator: emailOf })];
    return async (request) => {
        for (const count of counters) {
            const verdict = await count(request);
            if (!verdict.isAllowed && verdict.isExceeded) {
                throw new Refused('too-many-attempts', 'Too many attempts. Try again in a minute.');
            }
        }
    };
}

export async function addAccountRoutes(app: FastifyInstance, context: Context): Promise<void> {
    const { settings, db } = context;
    const limited = { preHandler: await attemptLimiter(app, settings.AUTH_ATTEMPTS_PER_MINUTE) };

    app.post('/auth/signup', limited, async ({ body }, reply) =>
        reply.code(201).send(await signUp(context, signUpSchema.parse(body))),
    );
    app.post('/auth/login', limited, ({ body }) => signIn(context, credentialsSchema.parse(body)));
    app.post('/auth/logout', async (request, reply) => {
        await spendToken(db, bearerToken(request), 'access');
        return reply.code(204).send();
    });
    app.post('/auth/reset', limited, (request, reply) => {
        const { email } = resetRequestSchema.parse(request.body);
        // The answer does not wait, so neither its time nor a failure tells who has an account.
        mailResetLink(context, email, appAddress(app, settings)).catch((error: unknown) =>
            request.log.error(error, 'A reset mail was not sent'),
        );
        return reply.code(204).send();
    });
    app.post('/auth/reset/finish', limited, ({ body }) =>
        finishReset(context, resetFinishSchema.parse(body)),
    );
    app.delete('/account', limited, async ({ body }, reply) => {
        await deleteAccount(context, credentialsSchema.parse(body));
        return reply.code(204).send();
    });
}
