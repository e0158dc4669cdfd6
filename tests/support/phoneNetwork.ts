import { network } from '@react-native-community/netinfo';
import { AxiosError, CanceledError } from 'axios';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { api } from '@/services/api';
import nativeFiles from '../fakes/native/fileSystem';

/** The phone's line to a real server, which a test can watch and disturb. */
export const line = {
    /** Such as "POST /media", for each request that left the phone. */
    requests: [] as string[],
    uploads: [] as Buffer[],
    /** Runs before a request leaves. A status that it returns stands in for the server's answer. */
    before: null as ((name: string) => unknown) | null,
    dataDir: '',
};

let address = '';

async function send(method, path, headers, body?) {
    const name = `${method} ${path}`;
    const forced = network.connected && (await line.before?.(name));
    if (!network.connected) throw new Error('Network request failed');
    line.requests.push(name);
    if (typeof forced === 'number') return { status: forced, bytes: Buffer.of() };
    const [response] = await once(
        request(address + path, { method, headers, agent: false }).end(body),
        'response',
    );
    return { status: response.statusCode, bytes: await buffer(response) };
}

/** React Native's own form, which holds a file as its address. */
class PhoneForm {
    append(field, part) {
        Object.assign(this, { field, part });
    }

    get [Symbol.toStringTag]() {
        return 'FormData';
    }
}

function multipart({ field, part }) {
    const file = readFileSync(fileURLToPath(part.uri));
    const head = `--cut\r\nContent-Disposition: form-data; name="${field}"; filename="${part.name}"\r\nContent-Type: ${part.type}\r\n\r\n`;
    return { file, body: Buffer.concat([Buffer.from(head), file, Buffer.from('\r\n--cut--\r\n')]) };
}

async function adapter(config) {
    const form = config.data instanceof PhoneForm && multipart(config.data);
    const headers = {
        ...config.headers.toJSON(),
        ...(form && { 'Content-Type': 'multipart/form-data; boundary=cut' }),
    };
    config.onUploadProgress?.({ progress: 1 });
    if (!config.data) delete headers['Content-Type'];
    const { status, bytes } = await send(
        config.method.toUpperCase(),
        config.url,
        headers,
        form ? form.body : config.data,
    ).catch((error) => {
        throw config.signal?.aborted
            ? new CanceledError()
            : new AxiosError(error.message, 'ERR_NETWORK', config);
    });
    if (form && status < 300) line.uploads.push(form.file);
    const response = { status, data: String(bytes), headers: {}, config };
    if (status >= 300) throw new AxiosError('Refused', 'ERR_BAD_RESPONSE', config, null, response);
    return response;
}

async function downloadFileAsync(url, to, { headers }) {
    const { status, bytes } = await send('GET', new URL(url).pathname, headers);
    if (status >= 300) throw new Error(`Unable to download a file: response has status ${status}`);
    writeFileSync(to.path, bytes);
    return to.uri;
}

/** For a test file: starts the real server and sends all of the app's requests to it. */
export function connectToServer() {
    let server;
    beforeAll(async () => {
        line.dataDir = mkdtempSync(join(tmpdir(), 'guide-server-'));
        server = spawn(process.execPath, ['--import', 'tsx', 'server/main.ts'], {
            cwd: join(__dirname, '../..'),
            env: {
                PATH: process.env.PATH,
                PORT: '0',
                DATA_DIR: line.dataDir,
                WEB_DIR: 'public',
                AUTH_ATTEMPTS_PER_MINUTE: '1000',
            },
            stdio: ['ignore', 'pipe', 'inherit'],
        });
        for await (const printed of server.stdout.iterator({ destroyOnReturn: false })) {
            address = /http:\/\/localhost:\d+/.exec(printed)?.[0];
            if (address) break;
        }
        globalThis.FormData = PhoneForm;
        api.defaults.adapter = adapter;
        Object.assign(nativeFiles, {
            downloadFileAsync,
            cancelDownloadAsync() {},
            addListener: () => ({ remove() {} }),
        });
    }, 120_000);
    beforeEach(() => {
        Object.assign(line, { requests: [], uploads: [], before: null });
        network.set(true);
    });
    afterAll(async () => {
        server.kill('SIGKILL');
        await once(server, 'exit');
        rmSync(line.dataDir, { recursive: true, force: true });
    });
}
