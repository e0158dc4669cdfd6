export const WHITE = '#FFFFFF';
export const INK = '#111111';

const READABLE_CONTRAST = 4.5;
// Below this, a colour would have to darken past recognition to carry white text.
const NEARLY_READABLE = 3;

const channelsOf = (hex: string): number[] =>
    [1, 3, 5].map((start) => parseInt(hex.slice(start, start + 2), 16));

function luminance(hex: string): number {
    const [red = 0, green = 0, blue = 0] = channelsOf(hex).map((channel) =>
        channel <= 10 ? channel / 255 / 12.92 : ((channel / 255 + 0.055) / 1.055) ** 2.4,
    );
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** WCAG's ratio, from 1 to 21. */
export function contrast(one: string, other: string): number {
    const ratio = (luminance(one) + 0.05) / (luminance(other) + 0.05);
    return Math.max(ratio, 1 / ratio);
}

function darker(hex: string): string {
    const channels = channelsOf(hex).map((channel) => Math.floor(channel * 0.96));
    return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}

export interface PlateColors {
    readonly fill: string;
    readonly ink: string;
}

/** A ground in `color`, or just darker, and the ink that reads well on it. */
export function plateColors(color: string): PlateColors {
    if (contrast(color, WHITE) < NEARLY_READABLE) return { fill: color, ink: INK };
    let fill = color;
    while (contrast(fill, WHITE) < READABLE_CONTRAST) fill = darker(fill);
    return { fill, ink: WHITE };
}

/** Whether `color` would be lost on a white screen. */
export function isPale(color: string): boolean {
    return luminance(color) > 0.6;
}

/** Whether `color` would be lost on a black screen. */
export function isDark(color: string): boolean {
    return luminance(color) < 0.05;
}
