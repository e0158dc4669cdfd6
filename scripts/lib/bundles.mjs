import { copyFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT, run } from './shell.mjs';
import { whenChanged } from './stamps.mjs';

const WEB = join(ROOT, 'dist/web');
const SHARED_INPUTS = ['package-lock.json', 'scripts/lib/bundles.mjs', 'tsconfig.json'];
const WEB_INPUTS = [
    'src',
    'assets',
    'public',
    'patches',
    'index.web.ts',
    'app.json',
    'babel.config.js',
    'metro.config.js',
    '.env',
    '.env.local',
];

async function buildWeb() {
    console.log('Building the app…');
    rmSync(WEB, { recursive: true, force: true });
    run('expo', ['export', '--platform', 'web', '--output-dir', 'dist/web'], {
        NODE_ENV: 'production',
    });

    // The service worker keeps the app's files, so it also starts with no network.
    const { generateSW } = await import('workbox-build');
    await generateSW({
        swDest: join(WEB, 'offline.js'),
        globDirectory: WEB,
        globPatterns: ['**/*'],
        // The fonts for other scripts weigh 26 MB, so each is kept only once it has been used.
        globIgnores: ['metadata.json', '**/*noto-*', '**/*noto-*/**'],
        runtimeCaching: [{ urlPattern: /\/assets\/.*noto-/, handler: 'CacheFirst' }],
        maximumFileSizeToCacheInBytes: 32e6,
        navigateFallback: '/index.html',
        navigateFallbackDenylist: [/^\/(auth|account|media|exports|health)\b/],
        inlineWorkboxRuntime: true,
        clientsClaim: true,
        skipWaiting: true,
        sourcemap: false,
        mode: 'development',
        disableDevLogs: true,
    });
}

async function buildServer() {
    const { build } = await import('esbuild');
    await build({
        absWorkingDir: ROOT,
        entryPoints: ['server/main.ts'],
        outfile: 'dist/server.mjs',
        bundle: true,
        platform: 'node',
        format: 'esm',
        packages: 'external',
    });
}

// The server copies this in place of making a database, which takes seconds. Making it peaks at
// 850 MB, so it gets a process of its own.
function buildBlankDatabase() {
    rmSync(join(ROOT, 'dist/blank-database'), { recursive: true, force: true });
    run('node', ['scripts/blankDatabase.mjs']);
}

export async function buildWhatIsStale() {
    copyFileSync(
        join(ROOT, 'node_modules/canvaskit-wasm/bin/full/canvaskit.wasm'),
        join(ROOT, 'public/canvaskit.wasm'),
    );
    const settings = JSON.stringify(
        Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_')),
    );
    await whenChanged(
        { stamp: 'dist/web/.built', inputs: [...SHARED_INPUTS, ...WEB_INPUTS], settings },
        buildWeb,
    );
    await whenChanged(
        { stamp: 'dist/.server-built', inputs: [...SHARED_INPUTS, 'server', 'src/core'] },
        buildServer,
    );
    await whenChanged(
        { stamp: 'dist/.database-built', inputs: ['package-lock.json'] },
        buildBlankDatabase,
    );
}
