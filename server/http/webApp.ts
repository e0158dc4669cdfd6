import serveFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { NotFound } from '../refused';

/** Expo puts a hash of the content in these names, so a browser may keep them for good. */
const HASHED_NAME = /[.-][0-9a-f]{32}(@\dx)?\.[\w.]+$/;

/** Serves the web build, with its page for every address that the app routes itself. */
export async function addWebApp(app: FastifyInstance, root: string): Promise<void> {
    await app.register(serveFiles, {
        root,
        preCompressed: true,
        cacheControl: false,
        setHeaders(response, path) {
            const kept = HASHED_NAME.test(path);
            response.setHeader('Cache-Control', kept ? 'max-age=31536000, immutable' : 'no-cache');
            response.setHeader('Vary', 'Accept-Encoding');
        },
    });
    app.setNotFoundHandler((request, reply) => {
        const wantsPage = request.method === 'GET' && request.headers.accept?.includes('text/html');
        if (wantsPage) return reply.sendFile('index.html');
        throw new NotFound();
    });
}
