import { randomUUID } from 'node:crypto';
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { startServer } from '../../server/server';
import { readSettings } from '../../server/settings';

export const PASSWORD = 'correct horse';

/** Resolves to the first truthy answer. */
export async function until(look: () => unknown) {
    for (const started = Date.now(); Date.now() - started < 120_000; await sleep(25)) {
        const seen = await look();
        if (seen) return seen;
    }
    throw new Error(`Never came true: ${look}`);
}

/** A plain HTTP client of the API. `address` is a function since a restart changes the port. */
export function apiClient(address: () => string, token?: string) {
    async function send(method: string, path: string, body?: unknown, headers = {}) {
        const isJson = body?.constructor === Object;
        const response = await fetch(address() + path, {
            method,
            body: isJson ? JSON.stringify(body) : body,
            duplex: 'half',
            headers: {
                ...(isJson && { 'Content-Type': 'application/json' }),
                ...(token && { Authorization: `Bearer ${token}` }),
                ...headers,
            },
        });
        const bytes = Buffer.from(await response.arrayBuffer());
        const answer = response.headers.get('Content-Type')?.includes('json') && bytes.length > 0;
        return {
            status: response.status,
            headers: response.headers,
            bytes,
            body: answer && JSON.parse(bytes),
        };
    }
    function sendFile(content: string | Uint8Array) {
        const form = new FormData();
        form.set(
            'file',
            new Blob([typeof content === 'string' ? readFileSync(content) : content]),
            'any',
        );
        return send('POST', '/media', form);
    }
    return {
        send,
        sendFile,
        upload: async (content) => (await sendFile(content)).body.id,
        reaches: (id: string, ...statuses: string[]) =>
            until(async () => {
                const { body } = await send('GET', `/exports/${id}`);
                return statuses.includes(body.status) && body;
            }),
        as: (accessToken: string) => apiClient(address, accessToken),
        async signUp() {
            const credentials = { email: `${randomUUID()}@example.com`, password: PASSWORD };
            const { body } = await send('POST', '/auth/signup', credentials);
            return { ...apiClient(address, body.accessToken), ...body, credentials };
        },
    };
}

/** The whole server in this process, on a free loopback port. */
export async function startApi(env = {}) {
    const dataDir = mkdtempSync(join(tmpdir(), 'guide-api-'));
    const usual = {
        PORT: '0',
        DATA_DIR: dataDir,
        WEB_DIR: join(__dirname, '../../public'),
        AUTH_ATTEMPTS_PER_MINUTE: '1000',
        ...env,
    };
    let server = await startServer(readSettings(usual));
    return {
        ...apiClient(() => server.address),
        dataDir,
        context: () => server.context,
        sql: (text: string, ...values: unknown[]) => server.context.db.query(text, values),
        filesOf(userId: string) {
            const folder = server.context.store.path(userId);
            return existsSync(folder) ? readdirSync(folder) : [];
        },
        /** Changes settings for the length of one test. */
        set(test, changes) {
            const before = { ...server.context.settings };
            Object.assign(server.context.settings, changes);
            test.after(() =>
                Object.assign(
                    server.context.settings,
                    Object.fromEntries(Object.keys(changes).map((name) => [name, before[name]])),
                ),
            );
        },
        async restart(changes = {}) {
            await server.stop();
            server = await startServer(readSettings({ ...usual, ...changes }));
        },
        async stop() {
            await server.stop();
            rmSync(dataDir, { recursive: true, force: true });
        },
    };
}
