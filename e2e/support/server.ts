import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Starts the built server on a free loopback port, with data of its own. */
export async function startServer(settings = {}) {
    const dataDir = mkdtempSync(join(tmpdir(), 'guide-server-'));
    const server = spawn(process.execPath, ['dist/server.mjs'], {
        cwd: join(__dirname, '../..'),
        env: {
            PATH: process.env.PATH,
            PORT: '0',
            DATA_DIR: dataDir,
            AUTH_ATTEMPTS_PER_MINUTE: '10000',
            ...settings,
        },
        stdio: ['ignore', 'pipe', 'inherit'],
    });
    const exited = once(server, 'exit');
    const address: string = await new Promise((resolve, reject) => {
        server.stdout.on('data', (line) => {
            const printed = /http:\/\/localhost:\d+/.exec(String(line));
            if (printed) resolve(printed[0]);
        });
        void exited.then(() => reject(new Error('The server stopped before it was ready.')));
    });
    async function stop() {
        server.kill('SIGKILL');
        await exited;
        rmSync(dataDir, { recursive: true, force: true });
    }
    return { address, dataDir, stop };
}
