import { randomUUID } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { API_LIMITS, type Uploaded } from '../../src/core/contract';
import { sizeText } from '../../src/core/text';
import type { Context } from '../context';
import type { Sql } from '../db/database';
import { deleteMedia, insertMedia, selectUsage } from '../db/media';
import { lockUser } from '../db/users';
import { NotFound, Refused, SignedOut } from '../refused';
import type { Settings } from '../settings';
import { kindOf, SIGNATURE_BYTES } from './kinds';

function checkSize({ UPLOAD_BYTES }: Settings, bytes: number): void {
    if (bytes <= UPLOAD_BYTES) return;
    throw new Refused('too-large', `The server takes files of up to ${sizeText(UPLOAD_BYTES)}.`);
}

export async function checkRoom(
    sql: Sql,
    settings: Settings,
    userId: string,
    bytes: number,
): Promise<void> {
    checkSize(settings, bytes);
    const used = await selectUsage(sql, userId);
    if (used.bytes + bytes <= settings.ACCOUNT_BYTES && used.files < API_LIMITS.accountFiles)
        return;
    throw new Refused(
        'over-quota',
        `An account can have ${sizeText(settings.ACCOUNT_BYTES)} in ${API_LIMITS.accountFiles} files on the server at a time. Let other exports finish, or export fewer steps.`,
    );
}

async function* chunksOf(content: Readable): AsyncIterable<Buffer> {
    try {
        yield* content;
    } catch {
        throw new Refused('invalid', 'The upload broke off.');
    }
}

export async function saveUpload(
    { db, store, settings }: Context,
    userId: string,
    content: Readable,
): Promise<Uploaded> {
    const id = randomUUID();
    const path = store.path(userId, id);
    let bytes = 0;
    async function* withinLimit(chunks: AsyncIterable<Buffer>) {
        for await (const chunk of chunks) {
            bytes += chunk.length;
            checkSize(settings, bytes);
            yield chunk;
        }
    }
    try {
        await pipeline(withinLimit(chunksOf(content)), createWriteStream(path));
        const kind = kindOf(await buffer(createReadStream(path, { end: SIGNATURE_BYTES - 1 })));
        if (!kind) throw new Refused('invalid', 'Send a PNG, JPEG, MP4, MOV or WebM file.', 415);
        await db.transaction(async (sql) => {
            if (!(await lockUser(sql, userId))) throw new SignedOut();
            await checkRoom(sql, settings, userId, bytes);
            await insertMedia(sql, { id, userId, kind, bytes });
        });
    } catch (error) {
        await store.remove([{ userId, id }]);
        throw error;
    }
    return { id, remoteUrl: `/media/${id}` };
}

export async function removeUpload(
    { db, store }: Context,
    userId: string,
    id: string,
): Promise<void> {
    const removed = await deleteMedia(db, userId, id);
    if (removed.length === 0) throw new NotFound();
    await store.remove(removed);
}
