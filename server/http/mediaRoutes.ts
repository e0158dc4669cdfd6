import multipart from '@fastify/multipart';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Uploaded } from '../../src/core/contract';
import type { Context } from '../context';
import { checkRoom, removeUpload, saveUpload } from '../media/uploads';
import { Refused } from '../refused';
import { idIn, senderOf } from './requests';

const UPLOADS_AT_ONCE = 16;
/** What a form may add around its file. */
const FORM_BYTES = 4096;

async function receive(
    context: Context,
    userId: string,
    request: FastifyRequest,
): Promise<Uploaded> {
    const announced = Number(request.headers['content-length'] ?? 0) - FORM_BYTES;
    if (announced > 0) await checkRoom(context.db, context.settings, userId, announced);
    await context.store.makeFolder(userId);
    const part = await request.file().catch(() => undefined);
    if (!part) throw new Refused('invalid', 'Send one file as multipart form data.');
    return saveUpload(context, userId, part.file);
}

export async function addMediaRoutes(app: FastifyInstance, context: Context): Promise<void> {
    await app.register(multipart, {
        limits: { files: 1, fields: 8, fieldSize: 256, fileSize: Infinity },
    });
    const arriving = new Map<FastifyRequest, string>();

    app.post('/media', async (request, reply) => {
        const userId = await senderOf(context, request);
        if ([...arriving.values()].filter((id) => id === userId).length >= UPLOADS_AT_ONCE) {
            throw new Refused('too-many-attempts', 'Too many uploads at once.');
        }
        arriving.set(request, userId);
        try {
            return reply.code(201).send(await receive(context, userId, request));
        } finally {
            arriving.delete(request);
            // A refusal is read only by a sender who can finish sending.
            request.raw.unpipe().resume();
        }
    });
    app.delete('/media/:id', async (request, reply) => {
        await removeUpload(context, await senderOf(context, request), idIn(request));
        return reply.code(204).send();
    });
}
