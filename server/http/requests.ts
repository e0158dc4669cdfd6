import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Context } from '../context';
import { holderOf } from '../db/tokens';
import { NotFound, SignedOut } from '../refused';

export function bearerToken(request: FastifyRequest): string {
    return /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

/** The id of the signed-in user who sent the request. */
export async function senderOf({ db }: Context, request: FastifyRequest): Promise<string> {
    const userId = await holderOf(db, bearerToken(request));
    if (!userId) throw new SignedOut();
    return userId;
}

const idParams = z.object({ id: z.uuid() });

export function idIn(request: FastifyRequest): string {
    const { data } = idParams.safeParse(request.params);
    if (!data) throw new NotFound();
    return data.id;
}
