import assert from 'node:assert/strict';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import Fastify from 'fastify';
import { addWebApp } from './webApp';

test("the app's own addresses get its page, and only hashed files are kept for good", async (t) => {
    const root = mkdtempSync(join(tmpdir(), 'guide-web-'));
    t.after(() => rmSync(root, { recursive: true }));
    const script = `index-${'0a'.repeat(16)}.js`;
    writeFileSync(join(root, 'index.html'), 'the page');
    writeFileSync(join(root, script), 'the script');
    const app = Fastify();
    await addWebApp(app, root);

    for (const url of ['/', '/guide/7/play?step=2']) {
        const { body, headers } = await app.inject({ url, headers: { accept: 'text/html' } });
        assert.deepEqual([body, headers['cache-control']], ['the page', 'no-cache']);
    }
    assert.match((await app.inject(`/${script}`)).headers['cache-control'], /immutable/);
    assert.equal((await app.inject('/missing.js')).statusCode, 404);
});
