import { rename, stat } from 'node:fs/promises';
import type { ExportRequest } from '../../src/core/contract';
import { isStorageFull, Problem } from '../../src/core/problem';
import { counted } from '../../src/core/text';
import type { Context } from '../context';
import {
    claimExport,
    endExport,
    releaseExport,
    touchExport,
    type Attempt,
    type Outcome,
} from '../db/exports';
import { deleteMediaOf, selectMediaOf } from '../db/media';
import { render } from '../render/render';

const HEARTBEAT_MS = 500;

/** The attempt's folder for unfinished files, within its account's. */
export function scratchOf({ id, attempt }: Attempt): string {
    return `${id}.${attempt}`;
}

/** Records how a job ended and deletes its uploads, unless it is no longer this attempt's. */
export async function endAttempt(
    { db, store }: Context,
    turn: Attempt,
    outcome: Outcome,
    publish?: () => Promise<void>,
): Promise<void> {
    await db.transaction(async (sql) => {
        if (!(await endExport(sql, turn, outcome))) return;
        await publish?.();
        await store.remove(await deleteMediaOf(sql, turn.id));
    });
}

export async function requeue({ db, queue }: Context, turn: Attempt): Promise<void> {
    await db.transaction(async (sql) => {
        if (await releaseExport(sql, turn)) await queue.add(sql, turn.id);
    });
}

function messageFor(error: unknown): string {
    if (error instanceof Problem && error.cause === undefined) return error.message;
    console.error('A render failed:', error);
    if (error instanceof Problem) return error.message;
    return isStorageFull(error)
        ? 'The server is out of storage. Try again later.'
        : 'The server had a problem. Try again.';
}

/** Reports progress while it renders, which also shows that this worker lives and the job is wanted. */
async function renderWatched(
    { db, store, settings }: Context,
    turn: Attempt,
    request: ExportRequest,
    halt: AbortController,
): Promise<string> {
    let progress = 0;
    const heartbeat = setInterval(() => {
        touchExport(db, turn, progress).then(
            (wanted) => wanted || halt.abort(new Problem('The export was cancelled.')),
            // The database may be back by the next beat. If not, another worker takes over.
            () => {},
        );
    }, HEARTBEAT_MS);
    const allowed = counted(settings.RENDER_MINUTES, 'minute');
    const deadline = setTimeout(
        () => halt.abort(new Problem(`Rendering took over ${allowed}. Export fewer steps.`)),
        settings.RENDER_MINUTES * 60_000,
    );
    try {
        const uploads = await selectMediaOf(db, turn.id);
        await store.makeFolder(turn.userId, scratchOf(turn));
        return await render(request, {
            programs: settings,
            folder: store.path(turn.userId),
            scratch: scratchOf(turn),
            uploads: new Map(uploads.map(({ id, kind }) => [id, kind])),
            signal: halt.signal,
            onProgress: (fraction) => (progress = fraction),
        });
    } finally {
        clearInterval(heartbeat);
        clearTimeout(deadline);
    }
}

/** When `closing` fires, the job goes back in the queue for the next worker. */
export async function workOn(context: Context, id: string, closing: AbortSignal): Promise<void> {
    const { db, store } = context;
    const claimed = await claimExport(db, id);
    if (!claimed) return;
    const { request, ...turn } = claimed;
    const halt = new AbortController();
    const stop = () => halt.abort(closing.reason);
    closing.addEventListener('abort', stop);
    try {
        closing.throwIfAborted();
        const result = store.path(turn.userId, await renderWatched(context, turn, request, halt));
        const { size: bytes } = await stat(result);
        await endAttempt(context, turn, { bytes }, () =>
            rename(result, store.path(turn.userId, id)),
        );
    } catch (error) {
        if (closing.aborted) await requeue(context, turn);
        else await endAttempt(context, turn, { error: messageFor(error) });
    } finally {
        closing.removeEventListener('abort', stop);
        await store.remove([{ userId: turn.userId, id: scratchOf(turn) }]);
    }
}
