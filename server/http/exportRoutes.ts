import { open } from 'node:fs/promises';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { exportRequestSchema } from '../../src/core/contract';
import type { Context } from '../context';
import { describeJob, findJob, removeJob, submitJob } from '../exports/jobs';
import { NotFound } from '../refused';
import { idIn, senderOf } from './requests';

const RESULTS = {
    gif: { type: 'image/gif', name: 'guide.gif' },
    video: { type: 'video/mp4', name: 'guide.mp4' },
};

export function addExportRoutes(app: FastifyInstance, context: Context): void {
    const jobIn = async (request: FastifyRequest) =>
        findJob(context, await senderOf(context, request), idIn(request));

    app.post('/exports', { bodyLimit: 8e6 }, async (request, reply) => {
        const userId = await senderOf(context, request);
        const job = await submitJob(context, userId, exportRequestSchema.parse(request.body));
        return reply.code(202).send(describeJob(job));
    });
    app.get('/exports/:id', async (request) => describeJob(await jobIn(request)));
    app.get('/exports/:id/file', async (request, reply) => {
        const { id, userId, status, format, bytes } = await jobIn(request);
        if (status !== 'done') throw new NotFound();
        const { type, name } = RESULTS[format];
        const file = await open(context.store.path(userId, id));
        return reply
            .header('Content-Disposition', `attachment; filename="${name}"`)
            .type(type)
            .header('Content-Length', bytes)
            .send(file.createReadStream());
    });
    app.delete('/exports/:id', async (request, reply) => {
        await removeJob(context, await jobIn(request));
        return reply.code(204).send();
    });
}
