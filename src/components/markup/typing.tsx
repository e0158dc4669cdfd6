import { useRef, useState, type ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import { useStore } from 'zustand';
import type { Tooltip } from '@/core/markup/annotation';
import type { Editor } from '@/core/markup/editor/Editor';
import { CHROME_COLOR } from '@/core/markup/editor/chrome';
import { WORD_LIMITS } from '@/core/markup/editor/typing';
import { boxOnScreen } from '@/core/markup/editor/viewport';
import { toUnitBox } from '@/core/markup/rect';
import { SHAPES } from '@/core/markup/shapes';
import { layOutText } from '@/core/markup/shapes/text';
import { plateColors } from '@/core/paint/colors';
import { LINE_HEIGHT } from '@/core/paint/typesetter';
import { tidyText } from '@/core/text';
import { MAIN_FONTS } from '@/lib/typefaces';
import { Field } from '../ui/Field';
import { IconButton } from '../ui/IconButton';
import { DARK } from '../ui/look';
import { PillButton } from '../ui/PillButton';
import { BAR } from './ObjectBar';
import { Choices, SIDES, StyleControls } from './StyleControls';

const { tw } = DARK;

/** An input laid over a text's own box, in its font, size and colours. */
export function TextInPlace({ editor }: { editor: Editor }): ReactNode {
    const { typing, scene, view } = useStore(editor.store);
    if (typing?.kind !== 'text') return null;
    const { box, block, paddingX, paddingY } = layOutText(typing, scene);
    const scale = view.width / scene.picture.width;
    return (
        <TextInput
            key={typing.id}
            autoFocus
            multiline
            scrollEnabled={false}
            allowFontScaling={false}
            aria-label="Text"
            keyboardAppearance="dark"
            textAlignVertical="top"
            value={typing.text}
            onChangeText={(text) => editor.type(text)}
            onKeyPress={({ nativeEvent }) => nativeEvent.key === 'Escape' && editor.finishTyping()}
            style={[
                tw`absolute overflow-hidden`,
                boxOnScreen(view, toUnitBox(box, scene.picture)),
                {
                    paddingHorizontal: paddingX * scale,
                    paddingTop: paddingY * scale,
                    paddingBottom: 0,
                    fontFamily: MAIN_FONTS.bold.family,
                    fontSize: block.size * scale,
                    lineHeight: block.size * scale * LINE_HEIGHT,
                    color: block.color,
                    borderRadius: block.size * scale * 0.45,
                    backgroundColor: typing.plate ? plateColors(typing.color).fill : undefined,
                    boxShadow: `0 0 0 2px ${CHROME_COLOR}`,
                },
            ]}
        />
    );
}

function TooltipComposer({ editor, tip }: { editor: Editor; tip: Tooltip }): ReactNode {
    const input = useRef<TextInput>(null);
    const [refused, setRefused] = useState(false);
    const empty = !tidyText(tip.text);
    const finish = (): void => (empty ? setRefused(true) : editor.finishTyping());
    return (
        <View style={tw`px-3 pt-1`}>
            <Field
                ref={input}
                autoFocus
                label="Tooltip text"
                placeholder="What should they do here?"
                limit={WORD_LIMITS.tooltip}
                error={
                    refused && empty
                        ? `A tooltip needs 1 to ${WORD_LIMITS.tooltip} characters of text.`
                        : null
                }
                value={tip.text}
                returnKeyType="done"
                submitBehavior="submit"
                onChangeText={(text) => editor.type(text)}
                onSubmitEditing={finish}
                onKeyPress={({ nativeEvent }) =>
                    nativeEvent.key === 'Escape' && editor.finishTyping()
                }
                trailing={
                    empty && (
                        <IconButton
                            label="Cancel tooltip"
                            icon="close"
                            tone="muted"
                            onPress={() => editor.finishTyping()}
                        />
                    )
                }
            />
            <View style={[BAR, tw`justify-between px-0`]}>
                <Choices
                    label="Bubble side"
                    choices={SIDES}
                    value={tip.tooltipPlacement}
                    onChange={(tooltipPlacement) => {
                        editor.restyle({ tooltipPlacement });
                        input.current?.focus();
                    }}
                />
                <PillButton label="Done" size="small" onPress={finish} />
            </View>
        </View>
    );
}

/** Takes the place of the bars while words are typed, just above the keyboard. */
export function TypingBar({ editor }: { editor: Editor }): ReactNode {
    const { typing, style } = useStore(editor.store);
    if (!typing) return null;
    if (typing.kind === 'tooltip')
        return <TooltipComposer key={typing.id} editor={editor} tip={typing} />;
    return (
        <View style={[BAR, tw`pr-3`]}>
            <StyleControls
                parts={SHAPES.text.styles}
                style={{ ...style, ...typing }}
                onChange={(change) => editor.restyle(change)}
            />
            <View style={tw`flex-1`} />
            <PillButton label="Done" size="small" onPress={() => editor.finishTyping()} />
        </View>
    );
}
