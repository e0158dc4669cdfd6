import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import type { Annotation } from '@/core/markup/annotation';
import type { Editor } from '@/core/markup/editor/Editor';
import { isWorded, selectionOf } from '@/core/markup/editor/state';
import { belowStatusBar } from '@/core/markup/editor/statusBar';
import { SHAPES } from '@/core/markup/shapes';
import type { Applied } from '@/services/markup';
import { IconButton } from '../ui/IconButton';
import { DARK } from '../ui/look';
import { PillButton } from '../ui/PillButton';
import { MenuSheet } from '../ui/Sheet';
import { usePanel } from '../ui/usePanel';
import { Words } from '../ui/Words';
import { StyleControls } from './StyleControls';
import { TOOLS } from './tools';

const { tw } = DARK;
export const BAR = tw`h-13 flex-row items-center px-1`;
const ONWARD = 'Apply to following steps';

interface Props {
    editor: Editor;
    /** Absent on the last step. */
    onApplyOnward?: (applied: Applied) => unknown;
}

function CropBar({ editor, onApplyOnward }: Props): ReactNode {
    const crop = useStore(editor.store, (state) => state.history.present.crop);
    return (
        <View style={[BAR, tw`pl-3 pr-2`]}>
            <PillButton
                label="Hide status bar"
                kind="soft"
                size="small"
                style={tw`shrink`}
                onPress={() => editor.crop(belowStatusBar(crop, editor.setup.pixels()))}
            />
            <IconButton
                label="Reset crop"
                icon="refresh-outline"
                size={22}
                disabled={!crop}
                onPress={() => editor.crop(null)}
            />
            {onApplyOnward && (
                <IconButton
                    label={ONWARD}
                    icon="albums-outline"
                    size={22}
                    onPress={() => onApplyOnward({ crop })}
                />
            )}
            <View style={tw`flex-1`} />
            <PillButton
                label="Done"
                kind="quiet"
                size="small"
                onPress={() => editor.chooseTool('select')}
            />
        </View>
    );
}

function SelectionActions({
    editor,
    onApplyOnward,
    shape,
}: Props & { shape: Annotation }): ReactNode {
    const { panel, open } = usePanel();
    const menu = (close: () => void): ReactNode => (
        <MenuSheet
            title={SHAPES[shape.kind].label}
            onClose={close}
            choices={[
                {
                    label: 'Bring forward',
                    icon: 'arrow-up-outline',
                    onPress: () => editor.restack('forward'),
                },
                {
                    label: 'Send back',
                    icon: 'arrow-down-outline',
                    onPress: () => editor.restack('back'),
                },
                onApplyOnward !== undefined && {
                    label: ONWARD,
                    icon: 'albums-outline',
                    onPress: () => onApplyOnward({ annotations: [shape] }),
                },
            ]}
        />
    );
    return (
        <>
            {shape.kind === 'rect' && (
                <IconButton
                    label="Make tooltip"
                    icon={TOOLS.tooltip.icon}
                    size={22}
                    tone="accent"
                    onPress={() => editor.turnIntoTooltip(shape)}
                />
            )}
            {isWorded(shape) && (
                <IconButton
                    label="Edit text"
                    icon="create-outline"
                    size={22}
                    onPress={() => editor.startTyping(shape)}
                />
            )}
            <IconButton
                label="Duplicate"
                icon="copy-outline"
                size={22}
                onPress={() => editor.duplicate()}
            />
            <IconButton
                label="More for this object"
                icon="ellipsis-horizontal"
                size={22}
                onPress={() => open(menu)}
            />
            {panel}
        </>
    );
}

/** The style of the selection or of the tool in hand, and what can be done to the selection. */
export function ObjectBar(props: Props): ReactNode {
    const { editor } = props;
    const tool = useStore(editor.store, (state) => state.tool);
    const style = useStore(editor.store, (state) => state.style);
    const shape = useStore(editor.store, (state) => selectionOf(state)?.annotation);
    if (tool === 'crop') return <CropBar {...props} />;

    const kind = shape?.kind ?? (tool === 'select' ? 'line' : tool);
    return (
        <View style={BAR}>
            <StyleControls
                key={shape?.id ?? tool}
                // A cover always starts in its own colour.
                parts={!shape && kind === 'redact' ? [] : SHAPES[kind].styles}
                style={{ ...style, ...shape }}
                onChange={(change) => editor.restyle(change)}
            />
            <View style={tw`flex-1`}>
                {!shape && (
                    <Words
                        variant="meta"
                        tone="muted"
                        numberOfLines={2}
                        maxFontSizeMultiplier={1.3}
                        style={tw`px-2 text-center`}>
                        {TOOLS[tool].hint}
                    </Words>
                )}
            </View>
            {shape && <SelectionActions {...props} shape={shape} />}
            <IconButton
                label="Delete selected"
                icon="trash-outline"
                size={22}
                disabled={!shape}
                onPress={() => editor.remove()}
            />
        </View>
    );
}
