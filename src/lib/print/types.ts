import type { TextItem } from '@/core/export/items';
import type { Page } from '@/core/export/pageLayout';
import type { Rect } from '@/core/markup/rect';

/** Text as the app's own text engine draws it. Places are on the page, in points. */
export interface ShapedText {
    /** On a clear ground. */
    readonly png: Uint8Array;
    readonly place: Rect;
    /** Each character that a reader sees. */
    readonly characters: readonly (Rect & { readonly text: string })[];
}

/** For a platform with no print engine to set text. */
export interface TextShaper {
    fontFile(bold: boolean): Promise<Uint8Array>;
    shape(item: TextItem): ShapedText;
}

export type MakePdf = (
    title: string,
    pages: readonly Page[],
    shaper: TextShaper,
) => Promise<Uint8Array>;
