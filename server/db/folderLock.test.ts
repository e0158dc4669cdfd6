import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { lockFolder } from './folderLock';

test("a live server's folder is refused, and a dead one's is taken over", async (t) => {
    const folder = mkdtempSync(join(tmpdir(), 'guide-lock-'));
    t.after(() => rmSync(folder, { recursive: true }));
    const heldBy = (pid, since) => writeFileSync(join(folder, 'server.pid'), `${pid} ${since}`);

    heldBy(process.ppid, Date.now());
    await assert.rejects(lockFolder(folder), /is already using/);

    const beforeTheLastBoot = 0;
    for (const [pid, since] of [
        [spawnSync('true').pid, Date.now()],
        [process.ppid, beforeTheLastBoot],
    ]) {
        heldBy(pid, since);
        const unlock = await lockFolder(folder);
        await unlock();
        assert.deepEqual(readdirSync(folder), []);
    }
});
