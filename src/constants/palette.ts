export interface Palette {
    page: string;
    /** Sheets and dialogs. */
    raised: string;
    /** Fields, cards and quiet buttons. */
    fill: string;
    line: string;
    ink: string;
    muted: string;
    /** Crimson for text and icons. */
    accent: string;
    /** Crimson under white text. */
    brand: string;
    danger: string;
}

// Each text colour keeps a contrast of 4.5 on page, raised and fill.
export const PALETTES: Record<'light' | 'dark', Palette> = {
    light: {
        page: '#FFFFFF',
        raised: '#FFFFFF',
        fill: '#F3F4F6',
        line: '#E5E7EB',
        ink: '#111827',
        muted: '#4B5563',
        accent: '#D02647',
        brand: '#D02647',
        danger: '#B91C1C',
    },
    dark: {
        page: '#000000',
        raised: '#111318',
        fill: '#1F2937',
        line: '#2A3341',
        ink: '#FFFFFF',
        muted: '#9CA3AF',
        accent: '#FF5C7C',
        brand: '#D02647',
        danger: '#F87171',
    },
};
