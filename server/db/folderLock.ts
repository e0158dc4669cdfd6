import { readFile, rm, writeFile } from 'node:fs/promises';
import { uptime } from 'node:os';
import { join } from 'node:path';
import { Problem } from '../../src/core/problem';

export function isRunning(pid: number): boolean {
    try {
        return pid > 0 && pid !== process.pid && process.kill(pid, 0);
    } catch {
        return false;
    }
}

/** Two processes on one embedded database would corrupt it. Returns the way to unlock. */
export async function lockFolder(folder: string): Promise<() => Promise<void>> {
    const path = join(folder, 'server.pid');
    const unlock = () => rm(path, { force: true });
    try {
        await writeFile(path, `${process.pid} ${Date.now()}`, { flag: 'wx' });
        return unlock;
    } catch (error) {
        if ((error as NodeJS.ErrnoException).code !== 'EEXIST') throw error;
    }
    const [pid = 0, lockedAt = 0] = (await readFile(path, 'utf8')).split(' ').map(Number);
    // After a reboot the same number belongs to some other program.
    if (lockedAt > Date.now() - uptime() * 1000 && isRunning(pid)) {
        throw new Problem(`Process ${pid} is already using ${folder}. Stop it, or set DATA_DIR.`);
    }
    await unlock();
    return lockFolder(folder);
}
