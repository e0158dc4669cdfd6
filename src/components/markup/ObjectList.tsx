import type { ReactElement, ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { useStore } from 'zustand';
import type { Editor } from '@/core/markup/editor/Editor';
import { isWorded } from '@/core/markup/editor/state';
import type { Placed } from '@/core/markup/scene';
import { SHAPES } from '@/core/markup/shapes';
import { IconButton } from '../ui/IconButton';
import { DARK } from '../ui/look';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { TOOLS } from './tools';

const { tw } = DARK;

function nameOf({ annotation, number }: Placed): string {
    const kind = `${SHAPES[annotation.kind].label}${number ? ` ${number}` : ''}`;
    return isWorded(annotation) ? `${kind}: ${annotation.text}` : kind;
}

function placeOf({ annotation: { x, y, w, h } }: Placed): string {
    const percent = (share: number): string => `${Math.round(share * 100)}%`;
    return `${percent(x + w / 2)} across, ${percent(y + h / 2)} down`;
}

/** Every object, front first, for a screen reader and for those that are hard to tap. */
export function ObjectList({
    editor,
    onClose,
}: {
    editor: Editor;
    onClose: () => void;
}): ReactNode {
    const items = useStore(editor.store, (state) => state.scene.items);

    function renderItem({ item }: { item: Placed }): ReactElement {
        const { annotation } = item;
        const name = nameOf(item);
        const select = (): void => {
            onClose();
            editor.chooseTool('select');
            editor.select(annotation.id);
        };
        return (
            <View style={tw`flex-row items-center pr-2`}>
                <Row
                    label={name}
                    detail={placeOf(item)}
                    icon={TOOLS[annotation.kind].icon}
                    style={tw`flex-1 py-2 pr-2`}
                    onPress={select}
                />
                {isWorded(annotation) && (
                    <IconButton
                        label={`Edit ${name}`}
                        icon="create-outline"
                        size={22}
                        onPress={() => {
                            select();
                            editor.startTyping(annotation);
                        }}
                    />
                )}
                <IconButton
                    label={`Delete ${name}`}
                    icon="trash-outline"
                    size={22}
                    onPress={() => editor.remove(annotation.id)}
                />
            </View>
        );
    }

    return (
        <Sheet title="Objects" scrolls={false} onClose={onClose}>
            <FlatList
                data={[...items].reverse()}
                keyExtractor={({ annotation }) => annotation.id}
                renderItem={renderItem}
                ListEmptyComponent={
                    <Row
                        label="Nothing is marked yet"
                        detail="Pick a tool, then drag or tap on the picture."
                    />
                }
            />
        </Sheet>
    );
}
