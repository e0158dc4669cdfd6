import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import {
    appCall,
    button,
    expect,
    field,
    PASSWORD,
    signUp,
    submitCredentials,
    visitorTest as test,
} from './support/app';

const library = (page) => page.getByRole('heading', { name: 'Library' });

async function signOut(page) {
    await button(page, 'Settings').click();
    await button(page, 'Sign out').click();
    await expect(field(page, 'Email')).toBeVisible();
}

function resetLinkFor(email) {
    const folder = join(process.env.APP_DATA_DIR, 'mail');
    const mails = readdirSync(folder).map((name) => readFileSync(join(folder, name), 'utf8'));
    return /\/reset-password\?token=[\w-]+/.exec(mails.find((mail) => mail.includes(email)))[0];
}

test('errors show inline, and each account keeps its own work', async ({ page, context }) => {
    const email = await signUp(page);
    await appCall(page, 'createCategory', 'Mine');
    await signOut(page);

    await submitCredentials(page, email, 'not the password');
    await expect(page.getByText('Wrong email or password')).toBeVisible();
    await context.setOffline(true);
    await submitCredentials(page, email);
    await expect(page.getByText('No connection')).toBeVisible();
    await expect(field(page, 'Password')).toHaveValue(PASSWORD);
    await context.setOffline(false);

    await signUp(page);
    await expect(page.getByText('Create your first category')).toBeVisible();
    await signOut(page);
    await submitCredentials(page, ` ${email.toUpperCase()} `);
    await expect(button(page, 'Mine')).toBeVisible();
});

test('a mailed link sets a new password, once', async ({ page }) => {
    const email = await signUp(page);
    await signOut(page);
    await button(page, 'Forgot password?').click();
    await field(page, 'Email').fill(email);
    await button(page, 'Send reset link').click();
    await expect(page.getByText('is on its way')).toBeVisible();

    let link;
    await expect(() => void (link = resetLinkFor(email))).toPass();
    for (const outcome of [library(page), page.getByRole('alert').filter({ hasText: 'link' })]) {
        await page.goto(link);
        await field(page, 'Password').fill('another password');
        await button(page, 'Save password').click();
        await expect(outcome).toBeVisible();
    }
});

test('a purchase can be cancelled, made and kept', async ({ page }) => {
    await signUp(page);
    await button(page, 'Settings').click();
    await button(page, 'Subscription').click();
    await button(page, 'Restore').click();
    await expect(page.getByText('no subscription to restore')).toBeVisible();
    await button(page, 'Buy').click();
    await button(page, 'Cancel').click();
    expect(await appCall(page, 'currentPlan')).toBe('free');

    await button(page, 'Buy').click();
    await button(page, 'Subscribe').click();
    await expect(page.getByText('Subscriber until')).toBeVisible();
    await page.reload();
    await expect(page.getByText('Subscriber until')).toBeVisible();
});

test('deleting the account needs the server, then removes its files', async ({ page, context }) => {
    const email = await signUp(page);
    const path = await appCall(page, 'newMediaPath', 'png');
    await page.evaluate((path) => window.appExport('files').write(path, new Uint8Array(3)), path);
    const size = () => page.evaluate((path) => window.appExport('files').size(path), path);
    await button(page, 'Settings').click();
    await button(page, 'Delete account').click();
    await field(page, 'Password').fill(PASSWORD);

    await context.setOffline(true);
    await button(page, 'Delete account and guides').click();
    await expect(page.getByText('No connection. Nothing was deleted.')).toBeVisible();
    expect(await size()).toBe(3);

    await context.setOffline(false);
    await button(page, 'Delete account and guides').click();
    await expect.poll(size).toBeNull();
    await submitCredentials(page, email);
    await expect(page.getByText('Wrong email or password')).toBeVisible();
});

test('a dead token leads to Sign in, and the work is kept', async ({ page }) => {
    const email = await signUp(page);
    await appCall(page, 'createCategory', 'Kept');
    await page.evaluate(async () => {
        await window.appExport('vault').save('revoked');
        await window
            .appExport('api')
            .get('/exports/00000000-0000-4000-8000-000000000000')
            .catch(() => null);
    });
    await submitCredentials(page, email);
    await expect(button(page, 'Kept')).toBeVisible();
});

test('a second tab says so, and starts when the first closes', async ({ page, context }) => {
    await signUp(page);
    const second = await context.newPage();
    await second.goto('/');
    await expect(second.getByText('Guide Creator is open in another tab')).toBeVisible();
    await page.close();
    await expect(second.getByText('Create your first category')).toBeVisible();
});

test.describe(() => {
    test.use({ serviceWorkers: 'allow' });

    test('the app starts and edits with no network after its first load', async ({
        page,
        context,
    }) => {
        await signUp(page);
        await appCall(page, 'createCategory', 'Before');
        await page.waitForFunction(() => navigator.serviceWorker.controller);
        await context.setOffline(true);
        await page.reload();
        await expect(button(page, 'Before')).toBeVisible();
        await appCall(page, 'createCategory', 'After');
        await expect(button(page, 'After')).toBeVisible();
    });
});
