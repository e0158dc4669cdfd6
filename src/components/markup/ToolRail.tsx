import { useState, type ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { useStore } from 'zustand';
import type { Editor } from '@/core/markup/editor/Editor';
import type { Tool } from '@/core/markup/editor/state';
import { Glyph, type GlyphName } from '../ui/Glyph';
import { DARK } from '../ui/look';
import { Tap, type TapProps } from '../ui/Tap';
import { Words } from '../ui/Words';
import { CLIP_TOOLS, MAIN_TOOLS, MORE_TOOLS, TOOLS } from './tools';

const { tw } = DARK;
const SLANT = { transform: [{ rotate: '-45deg' }] };

interface RailButtonProps extends Omit<TapProps, 'children'> {
    icon: GlyphName;
    caption: string;
    lit: boolean;
    slanted?: boolean;
}

function RailButton({ icon, caption, lit, slanted, ...tap }: RailButtonProps): ReactNode {
    return (
        <Tap
            style={tw.style('h-12 w-16 items-center justify-center rounded-xl', lit && 'bg-brand')}
            {...tap}>
            <View style={slanted && SLANT}>
                <Glyph name={icon} size={22} />
            </View>
            <Words
                variant="meta"
                numberOfLines={1}
                maxFontSizeMultiplier={1.1}
                style={tw`text-[11px]`}>
                {caption}
            </Words>
        </Tap>
    );
}

/** The main tools, with the rest one tap away. A clip takes only redactions. */
export function ToolRail({ editor, forClip }: { editor: Editor; forClip: boolean }): ReactNode {
    const current = useStore(editor.store, (state) => state.tool);
    const [moreShown, setMoreShown] = useState(false);
    const extra = MORE_TOOLS.includes(current) ? TOOLS[current] : null;

    const group = (label: string, tools: readonly Tool[]): ReactNode => (
        <View role="radiogroup" aria-label={label}>
            {tools.map((tool) => (
                <RailButton
                    key={tool}
                    role="radio"
                    label={TOOLS[tool].label}
                    caption={TOOLS[tool].label}
                    icon={TOOLS[tool].icon}
                    slanted={TOOLS[tool].slanted}
                    lit={tool === current}
                    aria-checked={tool === current}
                    onPress={() => {
                        setMoreShown(false);
                        editor.chooseTool(tool);
                    }}
                />
            ))}
        </View>
    );

    return (
        <>
            <ScrollView
                keyboardShouldPersistTaps="always"
                style={tw`grow-0`}
                contentContainerStyle={tw`grow justify-center pr-1`}>
                {group('Tools', forClip ? CLIP_TOOLS : MAIN_TOOLS)}
                {!forClip && (
                    <RailButton
                        label="More tools"
                        caption={extra?.label ?? 'More'}
                        icon={extra?.icon ?? 'apps-outline'}
                        lit={extra !== null}
                        aria-expanded={moreShown}
                        onPress={() => setMoreShown(!moreShown)}
                    />
                )}
            </ScrollView>
            {moreShown && (
                <View style={tw`absolute inset-y-0 left-0 right-18 items-end justify-center`}>
                    <Pressable
                        role="button"
                        aria-label="Dismiss"
                        onPress={() => setMoreShown(false)}
                        style={tw`absolute inset-0`}
                    />
                    <ScrollView
                        style={tw`grow-0 rounded-2xl border border-line bg-raised`}
                        contentContainerStyle={tw`p-1.5`}>
                        {group('Other tools', MORE_TOOLS)}
                    </ScrollView>
                </View>
            )}
        </>
    );
}
