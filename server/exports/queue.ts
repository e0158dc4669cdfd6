import PgBoss from 'pg-boss';
import type { Database, Sql } from '../db/database';
import type { Settings } from '../settings';

const QUEUE = 'render';

export interface RenderQueue {
    /** Joins the caller's transaction, so there is never a job without its message. */
    add(sql: Sql, exportId: string): Promise<void>;
    /** Spares this process's workers the wait until they next look. */
    wake(): void;
    addWorker(handle: (exportId: string) => Promise<void>): Promise<void>;
    /** Resolves once the handlers that are running have returned. */
    stop(): Promise<void>;
}

function forBoss(sql: Sql): PgBoss.Db {
    return {
        executeSql: async (text, values) => ({
            rows: await (values?.length ? sql.query(text, values) : sql.script(text)),
        }),
    };
}

export async function openQueue(db: Database, settings: Settings): Promise<RenderQueue> {
    const boss = new PgBoss({ db: forBoss(db), schedule: false });
    boss.on('error', (error) => console.error('The render queue failed:', error));
    await db.alone(async () => {
        await boss.start();
        await boss.createQueue(QUEUE);
    });
    const expireInSeconds = Math.ceil(settings.RENDER_MINUTES * 60) + 60;
    const workers: string[] = [];
    return {
        async add(sql, exportId) {
            await boss.send(
                QUEUE,
                { exportId },
                { db: forBoss(sql), expireInSeconds, retryDelay: 5 },
            );
        },
        wake: () => workers.forEach((worker) => boss.notifyWorker(worker)),
        async addWorker(handle) {
            const options = { pollingIntervalSeconds: 1 };
            workers.push(
                await boss.work<{ exportId: string }>(QUEUE, options, async (messages) => {
                    for (const { data } of messages) await handle(data.exportId);
                }),
            );
        },
        stop: () => boss.stop({ timeout: 5000 }),
    };
}
