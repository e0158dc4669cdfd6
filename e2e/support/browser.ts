import { findChromium } from '../../scripts/lib/programs.cjs';

export const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true, isMobile: true };
export const SMALL_PHONE = { ...PHONE, viewport: { width: 360, height: 640 } };
export const DESKTOP = { viewport: { width: 1280, height: 800 }, hasTouch: false, isMobile: false };

export function launchOptions(args: string[] = []) {
    return {
        executablePath: findChromium(),
        args: [
            '--disable-quic',
            '--disable-background-networking',
            '--enable-unsafe-swiftshader',
            ...args,
        ],
    };
}
