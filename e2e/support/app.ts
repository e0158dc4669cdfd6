import { test as base, expect, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { appCall, exposeAppModules } from './appModules';

export { expect };
export * from './appModules';

export const PASSWORD = 'correct horse';
export const newEmail = () => `${randomUUID().slice(0, 8)}@example.test`;

export const button = (page: Page, name: string | RegExp) =>
    page.getByRole('button', { name, exact: true });
export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

export async function submitCredentials(page: Page, email: string, password = PASSWORD) {
    await field(page, 'Email').fill(email);
    await field(page, 'Password').fill(password);
    await button(page, 'Continue').click();
}

/** Opens the app and makes a new account, ending in the Library. */
export async function signUp(page: Page, email = newEmail()) {
    await page.goto('/');
    await button(page, 'Create account').click();
    await submitCredentials(page, email);
    await expect(page.getByRole('heading', { name: 'Library' })).toBeVisible();
    return email;
}

export async function subscribe(page: Page) {
    await appCall(page, 'grantLocalPlan', 'yearly');
    await appCall(page, 'refreshPlan');
}

/** A page with nobody signed in. An uncaught error or a request to another host fails the test. */
export const visitorTest = base.extend({
    baseURL: async ({}, use) => use(process.env.APP_ADDRESS),
    context: async ({ context }, use) => {
        const faults: string[] = [];
        context.on('weberror', (fault) => faults.push(String(fault.error().stack)));
        context.on('request', (request) => {
            const { protocol, hostname } = new URL(request.url());
            const outside =
                protocol.startsWith('http') && !['localhost', '127.0.0.1'].includes(hostname);
            if (outside) faults.push(`Contacted ${hostname}`);
        });
        await exposeAppModules(context);
        await use(context);
        expect(faults).toEqual([]);
    },
});

/** A page in the Library of a new free account. */
export const test = visitorTest.extend({
    page: async ({ page }, use) => {
        await signUp(page);
        await use(page);
    },
});
