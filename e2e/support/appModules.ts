import type { BrowserContext, Page } from '@playwright/test';

/**
 * Defines `window.appExport(name)`, which finds an export of the release bundle by name. Tests
 * and benchmarks can then set up data through the real services, and the app ships no test hook.
 */
export function exposeAppModules(context: BrowserContext) {
    return context.addInitScript(() => {
        const modules = [];
        const found = new Map();
        let define;
        Object.defineProperty(window, '__d', {
            set: (metroDefine) => (define = metroDefine),
            get: () => (factory, id, dependencies) => {
                modules.push({ factory, id });
                define(factory, id, dependencies);
            },
        });
        window.appExport = (name) => {
            const exporting = new RegExp(`\\.${name}=[^=]|,["']${name}["'],`);
            for (const { factory, id } of found.has(name) ? [] : modules) {
                const value = exporting.test(String(factory)) ? window.__r(id)?.[name] : undefined;
                if (value !== undefined && !found.has(name)) found.set(name, value);
            }
            if (!found.has(name)) throw new Error(`The app exports no ${name}`);
            return found.get(name);
        };
    });
}

/** Calls one of the app's exported functions in the page. */
export function appCall(page: Page, name: string, ...args: unknown[]) {
    return page.evaluate(([name, args]) => window.appExport(name)(...args), [name, args]);
}

/** Opens a route without reloading the app. */
export function openRoute(page: Page, href: string) {
    return page.evaluate((href) => window.appExport('router').push(href), href);
}

/** Puts a file in the account's media folder and gives its path there. */
export function storeMedia(page: Page, bytes: Buffer, extension: string): Promise<string> {
    return page.evaluate(
        async ([base64, extension]) => {
            const path = window.appExport('newMediaPath')(extension);
            await window.appExport('files').write(path, Uint8Array.fromBase64(base64));
            return path;
        },
        [bytes.toString('base64'), extension],
    );
}

export async function readMedia(page: Page, path: string): Promise<Buffer> {
    const base64 = await page.evaluate(
        async (path) => (await window.appExport('files').read(path)).toBase64(),
        path,
    );
    return Buffer.from(base64, 'base64');
}
