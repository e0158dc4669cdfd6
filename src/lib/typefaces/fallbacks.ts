import type { FallbackFont } from './types';

/** Android has no name for its emoji font, and Skia finds it by itself. */
export const EMOJI_FAMILY: string = 'Apple Color Emoji';

/** Skia falls back to the phone's own fonts. */
export const FALLBACK_FONTS: readonly FallbackFont[] = [];
