import type { Tool } from '@/core/markup/editor/state';
import type { GlyphName } from '../ui/Glyph';

interface ToolLook {
    label: string;
    icon: GlyphName;
    hint: string;
    /** Ionicons has no slanted line or arrow. */
    slanted?: boolean;
}

const FIT = 'Drag, or tap a control to fit it';

export const TOOLS: Readonly<Record<Tool, ToolLook>> = {
    select: { label: 'Select', icon: 'hand-left-outline', hint: 'Pick a tool, or tap an object' },
    rect: { label: 'Rectangle', icon: 'square-outline', hint: FIT },
    ellipse: { label: 'Ellipse', icon: 'ellipse-outline', hint: 'Drag to draw' },
    arrow: {
        label: 'Arrow',
        icon: 'arrow-forward',
        hint: 'Drag towards the target',
        slanted: true,
    },
    line: { label: 'Line', icon: 'remove', hint: 'Drag to draw', slanted: true },
    text: { label: 'Text', icon: 'text', hint: 'Tap to type' },
    tooltip: { label: 'Tooltip', icon: 'chatbox-ellipses-outline', hint: FIT },
    pen: { label: 'Pen', icon: 'pencil-outline', hint: 'Draw freely' },
    highlighter: { label: 'Highlighter', icon: 'brush-outline', hint: 'Drag over words' },
    badge: { label: 'Badge', icon: 'list-circle-outline', hint: 'Tap to place the next number' },
    redact: { label: 'Redact', icon: 'eye-off-outline', hint: 'Drag, or tap words to cover them' },
    spotlight: { label: 'Spotlight', icon: 'flashlight-outline', hint: FIT },
    magnifier: { label: 'Magnifier', icon: 'search-outline', hint: 'Tap what to enlarge' },
    crop: { label: 'Crop', icon: 'crop-outline', hint: 'Drag the edges' },
};

export const MAIN_TOOLS: readonly Tool[] = [
    'select',
    'rect',
    'ellipse',
    'arrow',
    'line',
    'text',
    'tooltip',
];
export const MORE_TOOLS: readonly Tool[] = [
    'pen',
    'highlighter',
    'badge',
    'redact',
    'spotlight',
    'magnifier',
    'crop',
];
export const CLIP_TOOLS: readonly Tool[] = ['select', 'redact'];
