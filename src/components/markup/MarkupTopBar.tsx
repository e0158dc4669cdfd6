import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import type { MarkupExits } from '@/hooks/useMarkupExits';
import type { MarkupSession } from '@/services/MarkupSession';
import { useWorkbench } from '@/stores/markupSession';
import { Glyph } from '../ui/Glyph';
import { IconButton } from '../ui/IconButton';
import { DARK } from '../ui/look';
import { PillButton } from '../ui/PillButton';
import { Tap } from '../ui/Tap';
import { usePanel } from '../ui/usePanel';
import { Words } from '../ui/Words';
import { ObjectList } from './ObjectList';

const { tw } = DARK;

interface Props {
    session: MarkupSession;
    stepCount: number;
    exits: MarkupExits;
}

export function MarkupTopBar({ session: { editor, step }, stepCount, exits }: Props): ReactNode {
    const canUndo = useStore(editor.store, ({ history }) => history.past.length > 0);
    const canRedo = useStore(editor.store, ({ history }) => history.future.length > 0);
    const stripShown = useWorkbench((bench) => bench.stripShown);
    const { panel, open } = usePanel();
    const number = step.order + 1;
    const isLast = number >= stepCount;
    return (
        <View style={tw`h-14 flex-row items-center pl-1 pr-2`}>
            <IconButton label="Close" icon="close" size={28} onPress={exits.close} />
            <Tap
                label={`Step ${number} of ${stepCount}`}
                aria-expanded={stripShown}
                onPress={() => useWorkbench.setState({ stripShown: !stripShown })}
                style={tw`shrink flex-row items-center gap-1 px-1`}>
                <Words
                    variant="strong"
                    numberOfLines={1}
                    maxFontSizeMultiplier={1.2}
                    style={tw`shrink`}>
                    {`${number} / ${stepCount}`}
                </Words>
                <Glyph name={stripShown ? 'chevron-up' : 'chevron-down'} size={16} tone="muted" />
            </Tap>
            <View style={tw`flex-1`} />
            <IconButton
                label="Undo"
                icon="arrow-undo-outline"
                disabled={!canUndo}
                onPress={() => editor.undo()}
            />
            <IconButton
                label="Redo"
                icon="arrow-redo-outline"
                disabled={!canRedo}
                onPress={() => editor.redo()}
            />
            <IconButton
                label="Objects"
                icon="layers-outline"
                onPress={() => open((close) => <ObjectList editor={editor} onClose={close} />)}
            />
            <PillButton
                label="Save"
                kind={isLast ? 'filled' : 'quiet'}
                size="small"
                busy={isLast && exits.save.busy}
                onPress={() => exits.save.run()}
            />
            {panel}
        </View>
    );
}
