import cors from '@fastify/cors';
import Fastify, { type FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { addAccountRoutes } from './accountRoutes';
import { answerError } from './errors';
import { addExportRoutes } from './exportRoutes';
import { addMediaRoutes } from './mediaRoutes';
import { addWebApp } from './webApp';

const HEADERS = {
    'Cache-Control': 'no-store',
    'X-Content-Type-Options': 'nosniff',
    'X-Frame-Options': 'SAMEORIGIN',
    // A reset link carries its token in the address.
    'Referrer-Policy': 'no-referrer',
};

export async function buildApp(context: Context): Promise<FastifyInstance> {
    const { settings, db } = context;
    const app = Fastify({
        logger: { level: 'warn', stream: process.stderr },
        trustProxy: settings.TRUST_PROXY,
        connectionTimeout: 120_000,
        forceCloseConnections: true,
    });
    app.setErrorHandler(answerError);
    app.addHook('onRequest', async (_request, reply) => {
        for (const [name, value] of Object.entries(HEADERS)) reply.raw.setHeader(name, value);
    });
    // No cookie is ever set, so a page from another origin can do only what its token allows.
    await app.register(cors, { methods: ['GET', 'HEAD', 'POST', 'DELETE'], maxAge: 7200 });

    app.get('/health', async () => {
        await db.query('SELECT 1');
        return { status: 'ok' };
    });
    await addAccountRoutes(app, context);
    await addMediaRoutes(app, context);
    addExportRoutes(app, context);
    await addWebApp(app, settings.WEB_DIR);
    return app;
}
