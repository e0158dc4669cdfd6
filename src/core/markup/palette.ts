export const MARKUP_COLORS = [
    { name: 'Red', hex: '#E5222E' },
    { name: 'Orange', hex: '#FF8A00' },
    { name: 'Yellow', hex: '#FFD60A' },
    { name: 'Green', hex: '#12A150' },
    { name: 'Blue', hex: '#0A66E8' },
    { name: 'Purple', hex: '#8B3DDB' },
    { name: 'Black', hex: '#111111' },
    { name: 'White', hex: '#FFFFFF' },
] as const;

export const FIRST_MARKUP_COLOR: string = MARKUP_COLORS[0].hex;
