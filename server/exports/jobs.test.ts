import assert from 'node:assert/strict';
import { existsSync, readFileSync, utimesSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { after, before, test } from 'node:test';
import { exportRequestSchema, remoteExportSchema } from '../../src/core/contract';
import { startApi, until } from '../../tests/support/apiServer';
import {
    exportRequest,
    imageStep,
    plainPicture,
    probe,
    videoStep,
} from '../../tests/support/rendering';
import { insertExport } from '../db/exports';
import { isRunning } from '../db/folderLock';
import { attachMedia } from '../db/media';
import { deleteExpired, rescueJobs } from './upkeep';

let api;
before(async () => (api = await startApi()));
after(() => api.stop());

const RED = plainPicture('red');

async function submit(author, options = {}) {
    const request = exportRequest([imageStep(await author.upload(RED))], options);
    return { request, ...(await author.send('POST', '/exports', request)).body };
}

/** Stands in for a render that takes too long. */
function neverEnding() {
    const pidFile = join(api.dataDir, crypto.randomUUID());
    const program = `${pidFile}.sh`;
    writeFileSync(program, `#!/bin/sh\necho $$ > "${pidFile}"\nexec sleep 300\n`, { mode: 0o755 });
    return { program, pidFile };
}

async function submitEndless(t, author) {
    const { program, pidFile } = neverEnding();
    api.set(t, { FFMPEG: program });
    const job = await submit(author, { format: 'gif' });
    const pid = await until(() => existsSync(pidFile) && Number(readFileSync(pidFile, 'utf8')));
    return { ...job, ended: () => until(() => !isRunning(pid)) };
}

test('a job renders its uploads, deletes them, and keeps the result until told', async () => {
    const author = await api.signUp();
    for (const [format, type, codec] of [
        ['gif', 'image/gif', 'gif'],
        ['video', 'video/mp4', 'h264'],
    ]) {
        const { id, request } = await submit(author, { format });
        const job = remoteExportSchema.parse(await author.reaches(id, 'done', 'failed'));
        assert.deepEqual([job.status, job.progress, job.error], ['done', 1, null]);
        await until(() => api.filesOf(author.user.id).join() === id);
        assert.equal(
            (await author.send('POST', '/exports', request)).body.id,
            id,
            'A repeat is the same job',
        );

        const { bytes, headers } = await author.send('GET', job.fileUrl);
        assert.deepEqual(
            [headers.get('Content-Type'), headers.get('Cache-Control'), bytes.length],
            [type, 'no-store', job.fileBytes],
        );
        writeFileSync(join(api.dataDir, 'download'), bytes);
        assert.equal(probe(join(api.dataDir, 'download')).streams[0].codec_name, codec);

        assert.equal((await author.send('DELETE', `/exports/${id}`)).status, 204);
        assert.equal((await author.send('GET', job.fileUrl)).status, 404);
        assert.deepEqual(api.filesOf(author.user.id), []);
    }
});

test('an account reaches only its own uploads, jobs and files', async () => {
    const [owner, other] = [await api.signUp(), await api.signUp()];
    const { id } = await submit(owner);
    await owner.reaches(id, 'done');
    const { body: upload } = await owner.sendFile(RED);
    for (const [method, path] of [
        ['GET', `/exports/${id}`],
        ['GET', `/exports/${id}/file`],
        ['DELETE', `/exports/${id}`],
        ['DELETE', upload.remoteUrl],
        ['DELETE', '/media/not-an-id'],
    ]) {
        assert.equal((await other.send(method, path)).status, 404, path);
        assert.equal((await api.send(method, path)).status, 401, path);
    }
    assert.equal((await api.sendFile(RED)).status, 401);

    const own = await other.upload(RED);
    const { body } = await other.send(
        'POST',
        '/exports',
        exportRequest([imageStep(own), imageStep(upload.id)]),
    );
    assert.deepEqual(body, { code: 'media-missing', message: 'Step 2 has not been uploaded.' });
    assert.equal(
        (await other.send('POST', '/exports', exportRequest([imageStep(own)]))).status,
        202,
    );
    assert.equal((await owner.send('DELETE', upload.remoteUrl)).status, 204);
    assert.ok(!api.filesOf(owner.user.id).includes(upload.id));
});

test('uploads of the wrong kind or size are refused and leave nothing', async (t) => {
    api.set(t, { UPLOAD_BYTES: 100_000, ACCOUNT_BYTES: 150_000 });
    const author = await api.signUp();
    const pictureOf = (bytes) => Buffer.concat([readFileSync(RED)], bytes);
    const refusal = async (answer) => [(await answer).status, (await answer).body.code];

    assert.deepEqual(
        await refusal(author.sendFile(Buffer.from('ffconcat version 1.0\nfile other\n'))),
        [415, 'invalid'],
    );
    assert.deepEqual(await refusal(author.sendFile(Buffer.alloc(0))), [415, 'invalid']);
    assert.deepEqual(await refusal(author.send('POST', '/media', { file: 'x' })), [400, 'invalid']);
    for (const bytes of [100_001, 5e6])
        assert.deepEqual(await refusal(author.sendFile(pictureOf(bytes))), [413, 'too-large']);

    const opening = '--cut\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n';
    const streamed = (...parts) =>
        author.send('POST', '/media', new Blob([opening, ...parts]).stream(), {
            'Content-Type': 'multipart/form-data; boundary=cut',
        });
    assert.deepEqual(await refusal(streamed(pictureOf(5e6), '\r\n--cut--\r\n')), [
        413,
        'too-large',
    ]);
    assert.deepEqual(await refusal(streamed(pictureOf(50_000))), [400, 'invalid']);
    assert.deepEqual(api.filesOf(author.user.id), []);

    const race = await Promise.all([1, 2, 3].map(() => author.sendFile(pictureOf(100_000))));
    assert.deepEqual(race.map(({ body }) => body.code ?? 'kept').sort(), [
        'kept',
        'over-quota',
        'over-quota',
    ]);
    assert.equal(api.filesOf(author.user.id).length, 1);
});

test('an upload that is broken off leaves nothing', async () => {
    const author = await api.signUp();
    let sender;
    const body = new ReadableStream({ start: (controller) => (sender = controller) });
    sender.enqueue(
        Buffer.from('--cut\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n'),
    );
    sender.enqueue(readFileSync(RED));
    const sending = author.send('POST', '/media', body, {
        'Content-Type': 'multipart/form-data; boundary=cut',
    });
    await until(() => api.filesOf(author.user.id).length === 1);
    sender.error(new Error('Out of range'));
    await assert.rejects(sending);
    await until(() => api.filesOf(author.user.id).length === 0);
});

test('an impossible request is refused at once', async () => {
    const author = await api.signUp();
    const id = crypto.randomUUID();
    for (const [request, message] of [
        [exportRequest([]), /0 steps cannot be exported/],
        [exportRequest([videoStep(id, 1000)], { format: 'gif' }), /only image steps/],
        [exportRequest([imageStep('../picture')]), /guide\.steps\.0\.picture/],
        [exportRequest([imageStep(id)], { width: 181 }), /frame\.width/],
        [
            exportRequest([
                videoStep(id, 1000, { covers: [{ x: 0, y: 0, w: 1, h: 1, color: 'red,negate' }] }),
            ]),
            /color/,
        ],
        [exportRequest(Array(13).fill(videoStep(id, 300_000))), /at most 60 minutes/],
    ]) {
        assert.match((await author.send('POST', '/exports', request)).body.message, message);
    }
});

test('without ffmpeg a job fails, says what to install and loses its uploads', async (t) => {
    api.set(t, { FFMPEG: join(api.dataDir, 'absent') });
    const author = await api.signUp();
    const job = await author.reaches((await submit(author)).id, 'done', 'failed');
    assert.match(job.error, /install ffmpeg/);
    assert.equal((await author.send('GET', `/exports/${job.id}/file`)).status, 404);
    await until(() => api.filesOf(author.user.id).length === 0);
});

test('a render past its time limit is stopped', async (t) => {
    api.set(t, { RENDER_MINUTES: 0.005, FFMPEG: neverEnding().program });
    const author = await api.signUp();
    assert.match(
        (await author.reaches((await submit(author)).id, 'done', 'failed')).error,
        /took over/,
    );
});

test('cancelling a job stops its ffmpeg and removes its files', async (t) => {
    const author = await api.signUp();
    const { id, ended } = await submitEndless(t, author);
    await author.send('DELETE', `/exports/${id}`);
    await ended();
    await until(() => api.filesOf(author.user.id).length === 0);
});

test('deleting an account removes its uploads, results and running job', async (t) => {
    const author = await api.signUp();
    await author.reaches((await submit(author)).id, 'done');
    await author.upload(RED);
    const { ended } = await submitEndless(t, author);
    await author.send('DELETE', '/account', author.credentials);
    await ended();
    assert.ok(!existsSync(api.context().store.path(author.user.id)));
    for (const table of ['tokens', 'media', 'exports']) {
        assert.deepEqual(
            await api.sql(`SELECT 1 FROM ${table} WHERE user_id = $1`, author.user.id),
            [],
        );
    }
});

test("a dead worker's job is taken over, but not for ever", async () => {
    const author = await api.signUp();
    for (const [attempt, ending] of [
        [1, 'done'],
        [3, 'failed'],
    ]) {
        const [id, picture] = [crypto.randomUUID(), await author.upload(RED)];
        const request = exportRequestSchema.parse(exportRequest([imageStep(picture)]));
        await api.context().db.transaction(async (sql) => {
            await insertExport(sql, id, author.user.id, request);
            await attachMedia(sql, author.user.id, id, [picture]);
            await sql.query(
                `UPDATE exports SET status = 'rendering', attempt = $2, touched_at = now() - interval '1 minute' WHERE id = $1`,
                [id, attempt],
            );
        });
        await rescueJobs(api.context());
        assert.equal((await author.reaches(id, 'done', 'failed')).status, ending);
        assert.ok(!api.filesOf(author.user.id).includes(picture));
    }
});

test('old results, unused uploads and stray files are deleted, and new ones kept', async () => {
    const author = await api.signUp();
    const { id: userId } = author.user;
    const leaveFiles = async () => {
        const { id } = await submit(author, { format: 'gif' });
        await author.reaches(id, 'done');
        const stray = crypto.randomUUID();
        writeFileSync(api.context().store.path(userId, stray), '');
        return [id, await author.upload(RED), stray];
    };
    const backdate = (name) => utimesSync(api.context().store.path(userId, name), 0, 0);
    (await leaveFiles()).forEach(backdate);
    await api.sql(
        `UPDATE exports SET touched_at = now() - interval '25 hours' WHERE user_id = $1`,
        userId,
    );
    await api.sql(
        `UPDATE media SET created_at = now() - interval '25 hours' WHERE user_id = $1`,
        userId,
    );
    const recent = await leaveFiles();
    recent.slice(0, 2).forEach(backdate);

    await deleteExpired(api.context());
    await until(() => api.filesOf(userId).length <= 3);
    assert.deepEqual(api.filesOf(userId).sort(), recent.sort());
});

test('a job that a restart interrupts is finished afterwards', async (t) => {
    const author = await api.signUp();
    const { id, ended } = await submitEndless(t, author);
    await api.restart();
    await ended();
    assert.equal((await author.reaches(id, 'done', 'failed')).status, 'done');
});
