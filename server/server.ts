import { mkdir } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { Problem } from '../src/core/problem';
import type { Context } from './context';
import { openDatabase } from './db/database';
import { openQueue } from './exports/queue';
import { deleteExpired, rescueJobs } from './exports/upkeep';
import { workOn } from './exports/worker';
import { localAddress } from './http/address';
import { buildApp } from './http/app';
import { FileStore } from './media/fileStore';
import type { Settings } from './settings';

export interface RunningServer {
    readonly context: Context;
    /** Null for a worker, which does not listen. */
    readonly address: string | null;
    stop(): Promise<void>;
}

async function repeat(work: () => Promise<void>, ms: number, signal: AbortSignal): Promise<void> {
    while (!signal.aborted) {
        await work().catch((error: unknown) => console.error('Upkeep failed:', error));
        await sleep(ms, undefined, { signal }).catch(() => {});
    }
}

async function listen(context: Context): ReturnType<typeof buildApp> {
    const { HOST: host, PORT: port } = context.settings;
    const app = await buildApp(context);
    await app.listen({ host, port }).catch((error: NodeJS.ErrnoException) => {
        if (error.code !== 'EADDRINUSE') throw error;
        throw new Problem(
            `Port ${port} is in use. Stop the program that has it, or set PORT. A browser keeps its guides apart for each port.`,
        );
    });
    return app;
}

export async function startServer(settings: Settings): Promise<RunningServer> {
    const store = new FileStore(settings.DATA_DIR);
    await mkdir(store.root, { recursive: true, mode: 0o700 });
    const db = await openDatabase(settings);
    const queue = await openQueue(db, settings);
    const context = { settings, db, store, queue };
    const app = settings.ROLE === 'worker' ? null : await listen(context);

    const closing = new AbortController();
    const renders = settings.ROLE === 'api' ? 0 : settings.RENDERS_AT_ONCE;
    for (let count = 0; count < renders; count++) {
        await queue.addWorker((id) => workOn(context, id, closing.signal));
    }
    const upkeep = [
        repeat(() => rescueJobs(context), 5000, closing.signal),
        repeat(() => deleteExpired(context), 10 * 60_000, closing.signal),
    ];
    return {
        context,
        address: app && localAddress(app),
        async stop() {
            const drained = queue.stop();
            closing.abort();
            await Promise.all([drained, app?.close(), ...upkeep]);
            await db.close();
        },
    };
}
