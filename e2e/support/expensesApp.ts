/** A small app to record. Its screens are told apart by the colour of their headers. */
import type { Page } from '@playwright/test';
import type { PNG } from 'pngjs';
import { openOtherTab } from './capture';

const row = (name: string, value: string) => `<p>${name}<b>${value}</b></p>`;

const SCREENS = {
    list: {
        color: '#3F3D9E',
        header: '<small>Expenses this month</small><h1>$412.60</h1>',
        rows: [row('Train ticket', '$86.00'), row('Hotel', '$298.10'), row('Taxi', '$28.50')],
        action: 'New expense',
    },
    form: {
        color: '#0F766E',
        header: '<small>New expense</small><h1>$54.20</h1>',
        rows: [row('For', 'Team lunch'), row('Category', 'Meals'), row('Receipt', 'Attached')],
        action: 'Review',
    },
    review: {
        color: '#7A2E6B',
        header: '<small>Review</small><h1>Team lunch</h1>',
        rows: [row('Amount', '$54.20'), row('Approver', 'Dana Reyes'), row('Pay to', 'Payroll')],
        action: 'Submit',
    },
    sent: {
        color: '#4D7C0F',
        header: '<small>Team lunch</small><h1>Submitted</h1>',
        rows: [row('Status', 'With Dana Reyes'), row('Reference', 'EX-2041')],
        action: 'Done',
    },
};
export type Screen = keyof typeof SCREENS;

/** Corners of what every screen has, from 0 to 1. */
export const PLACES = {
    heading: [0.035, 0.108, 0.45, 0.168],
    rows: [0.03, 0.335, 0.97, 0.6],
    action: [0.04, 0.87, 0.96, 0.955],
};

const STYLE = `<style>
    body { margin: 0; background: #F3F4F6; color: #1F2937; font: 17px Inter, Arial, sans-serif }
    header { height: 14vh; padding: 8vh 6vw 0; margin-bottom: 13vh; background: var(--color); color: white }
    small { font-size: 16px } h1 { margin: 1vh 0; font-size: 36px }
    p, footer { height: 7vh; line-height: 7vh; border-radius: 12px }
    p { margin: 0 6vw 1.2vh; padding: 0 16px; background: white } b { float: right }
    footer { position: fixed; inset: auto 6vw 5.2vh; background: #1F2937; color: white; text-align: center; font-weight: bold }
</style>`;

export function showScreen(tab: Page, name: Screen) {
    return tab.locator('body').evaluate((body, { color, header, rows, action }) => {
        body.style.setProperty('--color', color);
        body.innerHTML = `<header>${header}</header>${rows.join('')}<footer>${action}</footer>`;
    }, SCREENS[name]);
}

export async function openExpensesApp(app: Page) {
    const tab = await openOtherTab(app, STYLE);
    await showScreen(tab, 'list');
    return tab;
}

/** The screen whose header fills the most pixels, or null where none is in the picture. */
export function screenIn({ data }: PNG): Screen | null {
    const counts = Object.entries(SCREENS).map(([name, { color }]) => {
        const wanted = Buffer.from(color.slice(1), 'hex');
        let count = 0;
        for (let at = 0; at < data.length; at += 4) {
            // Video coding shifts colours a little.
            if (wanted.every((channel, index) => Math.abs(channel - data[at + index]) < 20))
                count++;
        }
        return { name: name as Screen, count };
    });
    const [most] = counts.sort((one, other) => other.count - one.count);
    return most.count > (data.length / 4) * 0.01 ? most.name : null;
}
