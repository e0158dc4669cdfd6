import type {
    SkCanvas,
    Skia,
    SkParagraph,
    SkParagraphBuilder,
    SkTypefaceFontProvider,
} from '@shopify/react-native-skia';
import { graphemeSegments } from 'unicode-segmenter/grapheme';
import type { Size } from '../geometry';
import type { Rect } from '../markup/rect';

export type SkiaApi = typeof Skia;

export type TextWeight = 'regular' | 'bold';

/** The fonts loaded so far. More may arrive, which raises `version`. */
export interface FontShelf {
    readonly provider: SkTypefaceFontProvider;
    readonly version: number;
    /** The families to try, in order. */
    families(use: TextWeight | 'emoji'): string[];
}

export interface TextRequest {
    readonly text: string;
    readonly size: number;
    /** Where lines wrap. */
    readonly maxWidth: number;
    readonly color: string;
    readonly weight?: TextWeight;
    /** Otherwise lines start at the side that their script is read from. */
    readonly centered?: boolean;
}

/** Measured text, as wide as its longest line. It is plain data, with nothing to dispose of. */
export interface TextBlock extends TextRequest, Size {
    readonly rightToLeft: boolean;
}

export interface Typesetter {
    measure(request: TextRequest): TextBlock;
    /** Draws the block with its top left corner at `x`, `y`. */
    draw(canvas: SkCanvas, block: TextBlock, x: number, y: number): void;
    /** The text of each line as it wraps. */
    lines(request: TextRequest): string[];
    /** Where each character lies, from the corner that `draw` takes. */
    characters(block: TextBlock): (Rect & { readonly text: string })[];
}

/** A line's height, as a multiple of the text size. */
export const LINE_HEIGHT = 1.3;

// All text is shaped at one size and then scaled, so its lines break alike at every size.
const SHAPING_SIZE = 50;
const MOST_PARAGRAPHS = 256;
const MOST_WIDTHS = 8;

// Skia's enums, which the core cannot import.
const DIRECTION = { rightToLeft: 0, leftToRight: 1 } as const;
const ALIGN = { center: 2, start: 4 } as const;
const FONT_WEIGHT = { regular: 400, bold: 600 } as const;

const FIRST_LETTER = /\p{L}/u;
const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;

// A symbol such as ⚠ or ❤ followed by "show as emoji", where Inter would offer a plain glyph.
const SYMBOL_AS_EMOJI =
    /((?:\p{Extended_Pictographic}[\u{1F3FB}-\u{1F3FF}\uFE0F]?\u200D)*\p{Extended_Pictographic}\uFE0F(?:\u200D\p{Extended_Pictographic}\uFE0F?)*)/u;

export function isRightToLeft(text: string): boolean {
    return RIGHT_TO_LEFT_LETTER.test(FIRST_LETTER.exec(text)?.[0] ?? '');
}

interface Shaped {
    readonly paragraph: SkParagraph;
    readonly rightToLeft: boolean;
    readonly sizes: Map<number, Size>;
    wrappedAt: number;
}

const wrapWidthOf = ({ maxWidth, size }: TextRequest): number =>
    Math.max(SHAPING_SIZE, Math.round((maxWidth * SHAPING_SIZE) / size));

/** How far into its paragraph the longest line starts. */
function indentOf(block: TextBlock): number {
    const spare = wrapWidthOf(block) - (block.width * SHAPING_SIZE) / block.size;
    return block.centered ? spare / 2 : Number(block.rightToLeft) * spare;
}

export function createTypesetter(skia: SkiaApi, fonts: FontShelf): Typesetter {
    const recent = new Map<string, Shaped>();
    // In a browser each new builder leaks its font collection, so builders are used again.
    const builders = new Map<string, SkParagraphBuilder>();
    let fontsVersion = fonts.version;

    function builderFor(rightToLeft: boolean, centered: boolean): SkParagraphBuilder {
        const textDirection = rightToLeft ? DIRECTION.rightToLeft : DIRECTION.leftToRight;
        const textAlign = centered ? ALIGN.center : ALIGN.start;
        const style = { textDirection, textAlign, disableHinting: true };
        const key = `${textDirection} ${textAlign}`;
        const builder = builders.get(key) ?? skia.ParagraphBuilder.Make(style, fonts.provider);
        builders.set(key, builder);
        builder.reset();
        return builder;
    }

    function shape({ text, color, weight = 'bold', centered = false }: TextRequest): Shaped {
        const rightToLeft = isRightToLeft(text);
        const builder = builderFor(rightToLeft, centered);
        text.split(SYMBOL_AS_EMOJI).forEach((run, index) => {
            builder.pushStyle({
                color: skia.Color(color),
                fontFamilies: fonts.families(index % 2 ? 'emoji' : weight),
                fontSize: SHAPING_SIZE,
                fontStyle: { weight: FONT_WEIGHT[weight] },
                heightMultiplier: LINE_HEIGHT,
                halfLeading: true,
            });
            builder.addText(run);
            builder.pop();
        });
        return { paragraph: builder.build(), rightToLeft, sizes: new Map(), wrappedAt: 0 };
    }

    function keepOnly(count: number): void {
        for (const [key, { paragraph }] of recent) {
            if (recent.size <= count) return;
            paragraph.dispose();
            recent.delete(key);
        }
    }

    function shaped(request: TextRequest): Shaped {
        if (fontsVersion !== fonts.version) {
            fontsVersion = fonts.version;
            builders.clear();
            keepOnly(0);
        }
        const key = `${request.color} ${request.weight} ${request.centered} ${request.text}`;
        const found = recent.get(key) ?? shape(request);
        recent.delete(key);
        recent.set(key, found);
        keepOnly(MOST_PARAGRAPHS);
        return found;
    }

    function wrapped(entry: Shaped, width: number): SkParagraph {
        if (entry.wrappedAt !== width) entry.paragraph.layout(width);
        entry.wrappedAt = width;
        return entry.paragraph;
    }

    function sizeAt(entry: Shaped, width: number): Size {
        const known = entry.sizes.get(width);
        if (known) return known;
        const paragraph = wrapped(entry, width);
        const size = {
            // The spare pixel lets a box that is shrunk to this width keep the same lines.
            width: Math.min(width, Math.ceil(Math.max(0, paragraph.getLongestLine())) + 1),
            height: Math.max(paragraph.getHeight(), SHAPING_SIZE * LINE_HEIGHT),
        };
        if (entry.sizes.size === MOST_WIDTHS) entry.sizes.clear();
        entry.sizes.set(width, size);
        return size;
    }

    return {
        measure(request) {
            const entry = shaped(request);
            const { width, height } = sizeAt(entry, wrapWidthOf(request));
            const scale = request.size / SHAPING_SIZE;
            const { rightToLeft } = entry;
            return { ...request, width: width * scale, height: height * scale, rightToLeft };
        },

        draw(canvas, block, x, y) {
            const scale = block.size / SHAPING_SIZE;
            canvas.save();
            canvas.translate(x, y);
            canvas.scale(scale, scale);
            wrapped(shaped(block), wrapWidthOf(block)).paint(canvas, -indentOf(block), 0);
            canvas.restore();
        },

        characters(block) {
            const paragraph = wrapped(shaped(block), wrapWidthOf(block));
            const scale = block.size / SHAPING_SIZE;
            return [...graphemeSegments(block.text)].flatMap(({ segment, index }) =>
                paragraph
                    .getRectsForRange(index, index + segment.length)
                    .slice(0, 1)
                    .map(({ x, y, width, height }) => ({
                        text: segment,
                        x: (x - indentOf(block)) * scale,
                        y: y * scale,
                        width: width * scale,
                        height: height * scale,
                    })),
            );
        },

        lines(request) {
            const metrics = wrapped(shaped(request), wrapWidthOf(request)).getLineMetrics();
            return metrics.map(({ startIndex }, line) =>
                request.text.slice(startIndex, metrics[line + 1]?.startIndex).trim(),
            );
        },
    };
}
