import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';
import { launchOptions, PHONE } from './e2e/support/browser';

export default defineConfig({
    testDir: 'e2e',
    globalSetup: require.resolve('./e2e/support/globalSetup'),
    fullyParallel: true,
    workers: Math.min(3, Math.max(2, availableParallelism() - 1)),
    retries: process.env.CI ? 2 : 0,
    timeout: 120_000,
    expect: { timeout: 20_000 },
    reporter: 'list',
    use: {
        ...PHONE,
        launchOptions: launchOptions(),
        actionTimeout: 30_000,
        screenshot: 'only-on-failure',
        // Filling the offline cache is slow, so only the tests of it allow the worker.
        serviceWorkers: 'block',
        contextOptions: { reducedMotion: 'reduce' },
    },
});
