import type { Locator, Page } from '@playwright/test';

export type Spot = { x: number; y: number };

/** The page position of a place in an element, from 0 to 1 along each side. */
export async function spotIn(locator: Locator, x = 0.5, y = 0.5): Promise<Spot> {
    const box = await locator.boundingBox();
    return { x: box.x + box.width * x, y: box.y + box.height * y };
}

/** Real touch events, for one finger or several. */
export async function fingers(page: Page) {
    const session = await page.context().newCDPSession(page);
    let held: Spot[] = [];
    const send = (type, spots: Spot[]) =>
        session.send('Input.dispatchTouchEvent', {
            type,
            touchPoints: spots.map((spot, id) => ({ ...spot, id })),
        });
    return {
        down: (...spots: Spot[]) => send('touchStart', (held = spots)),
        async moveTo(spots: Spot[], steps = 8) {
            for (let step = 1; step <= steps; step++) {
                const part = step / steps;
                const between = ({ x, y }, finger) => ({
                    x: x + (spots[finger].x - x) * part,
                    y: y + (spots[finger].y - y) * part,
                });
                await send('touchMove', held.map(between));
            }
            held = spots;
        },
        up: () => send('touchEnd', []),
    };
}

/** `holdMs` rests the finger first, as a long press does. */
export async function touchDrag(page: Page, from: Spot, to: Spot, { holdMs = 0, steps = 8 } = {}) {
    const hand = await fingers(page);
    await hand.down(from);
    await page.waitForTimeout(holdMs);
    await hand.moveTo([to], steps);
    await hand.up();
}
