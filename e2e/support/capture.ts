import { expect, type Page } from '@playwright/test';
import { ffmpeg, generatedFile } from '../../tests/support/numberedVideo';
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

/** Waits for the timer to reach `seconds`, and gives what it then shows. */
export async function untilRecorded(app: Page, seconds: number) {
    const shown = async () => Number((await app.getByRole('timer').innerText()).split(':')[1]);
    await expect.poll(shown, { intervals: [100], timeout: 60_000 }).toBeGreaterThanOrEqual(seconds);
    return shown();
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

/** The strongest pitch in a file, to the nearest 40 Hz. A busy machine's dropouts do not move it. */
export function strongestTone(path: string): number {
    const [rate, span] = [8000, 200];
    const bytes = ffmpeg('-i', path, '-vn', '-ac', 1, '-ar', rate, '-f', 's16le', '-');
    const powers = Array(span / 2).fill(0);
    for (let start = 0; start + span <= bytes.length / 2; start += span) {
        for (let bin = 1; bin < powers.length; bin++) {
            let [cosines, sines] = [0, 0];
            for (let at = 0; at < span; at++) {
                const sample = bytes.readInt16LE((start + at) * 2);
                cosines += sample * Math.cos((2 * Math.PI * bin * at) / span);
                sines += sample * Math.sin((2 * Math.PI * bin * at) / span);
            }
            powers[bin] += cosines ** 2 + sines ** 2;
        }
    }
    return (powers.indexOf(Math.max(...powers)) * rate) / span;
}
