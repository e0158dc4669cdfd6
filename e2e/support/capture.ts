import { expect, type Page } from '@playwright/test';
import { generatedFile } from '../../tests/support/numberedVideo';
import { button } from './app';
import { launchOptions } from './browser';

const TITLE = 'App being documented';
export const MICROPHONE_HZ = 440;

/** For `test.use` at the top of a file: the browser shares the other tab and hears a tone. */
export function realCapture() {
    const tone = generatedFile('wav', '-f', 'lavfi', '-i', `sine=${MICROPHONE_HZ}:r=48000:d=30`);
    return {
        permissions: ['microphone'],
        launchOptions: {
            ...launchOptions([
                `--auto-select-tab-capture-source-by-title=${TITLE}`,
                '--use-fake-device-for-media-stream',
                `--use-file-for-fake-audio-capture=${tone}`,
            ]),
            ignoreDefaultArgs: ['--mute-audio'],
        },
    };
}

/** Opens the tab that gets recorded. Drive the page that it returns. */
export async function openOtherTab(app: Page, html = '<h1>Expenses</h1>') {
    const tab = await app.context().newPage();
    await tab.setContent(
        `<title>${TITLE}</title><meta name="viewport" content="width=device-width">${html}`,
    );
    await app.bringToFront();
    return tab;
}

export const paintTab = (tab: Page, color: string) =>
    tab.evaluate((color) => (document.documentElement.style.background = color), color);

/** From the Recorder, through the countdown. */
export async function startRecording(app: Page) {
    await button(app, 'Start recording').click();
    await expect(button(app, 'Stop recording')).toBeVisible();
}

export const stopRecording = (app: Page) => button(app, 'Stop recording').click();

export async function untilRecorded(app: Page, seconds: number) {
    const shown = async () => Number((await app.getByRole('timer').innerText()).split(':')[1]);
    await expect.poll(shown, { intervals: [100], timeout: 60_000 }).toBeGreaterThanOrEqual(seconds);
}

/** Playwright keeps every tab visible, so a switch of tabs has to be acted out. */
export function setTabVisible(app: Page, visible: boolean) {
    return app.evaluate(
        (value) => {
            Object.defineProperty(document, 'visibilityState', { value, configurable: true });
            document.dispatchEvent(new Event('visibilitychange'));
        },
        visible ? 'visible' : 'hidden',
    );
}

export async function denyMicrophone(app: Page) {
    const session = await app.context().newCDPSession(app);
    const { targetInfo } = await session.send('Target.getTargetInfo');
    const browser = await app.context().browser().newBrowserCDPSession();
    await browser.send('Browser.setPermission', {
        permission: { name: 'microphone' },
        setting: 'denied',
        browserContextId: targetInfo.browserContextId,
    });
}
