import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { View, type FlatListProps, type ViewStyle } from 'react-native';
import DraggableFlatList, { type RenderItemParams } from 'react-native-draggable-flatlist';
import type { FlatList } from 'react-native-gesture-handler';
import { hapticPress, hapticTick } from '@/lib/haptics';
import { Glyph } from './Glyph';
import { useLook } from './look';

export type RowRenderer<Item> = (row: RenderItemParams<Item>) => ReactNode;

interface Props<Item> extends Pick<
    FlatListProps<Item>,
    'getItemLayout' | 'initialNumToRender' | 'onLayout'
> {
    items: readonly Item[];
    header?: ReactElement;
    empty?: ReactElement;
    renderRow: RowRenderer<Item>;
    /** Resolves to whether the move was saved. */
    onMove: (item: Item, to: number) => Promise<boolean>;
    onScrollOffsetChange?: (offset: number) => void;
    ref?: Ref<FlatList<Item>>;
}

// Drags start only along the right edge, where the handles are.
const HANDLE_COLUMN = { right: 0, width: 64 };

const RESTING_SCREENS = 5;

const keyOf = ({ id }: { id: string }): string => id;

/** A virtualised list whose rows are dragged by a `DragHandle`. */
export function ReorderList<Item extends { readonly id: string }>({
    items,
    header,
    empty,
    renderRow,
    onMove,
    ...list
}: Props<Item>): ReactNode {
    const { tw } = useLook();
    // A dropped row stays where it landed while the move is saved and read back.
    const [dropped, setDropped] = useState<{ over: readonly Item[]; order: Item[] } | null>(null);
    // Few rows are mounted, but the dragged one must stay so however far the list scrolls.
    const [reach, setReach] = useState({ from: 0, rows: 0 });
    return (
        <DraggableFlatList
            data={dropped?.over === items ? dropped.order : (items as Item[])}
            keyExtractor={keyOf}
            renderItem={renderRow}
            ListHeaderComponent={header}
            ListEmptyComponent={empty}
            containerStyle={tw`flex-1`}
            contentContainerStyle={tw`grow pb-2`}
            keyboardShouldPersistTaps="handled"
            dragHitSlop={HANDLE_COLUMN}
            autoscrollThreshold={60}
            autoscrollSpeed={300}
            windowSize={RESTING_SCREENS + reach.rows}
            onDragBegin={(from) => {
                hapticPress();
                setReach({ from, rows: 0 });
            }}
            onPlaceholderIndexChange={(index) => {
                hapticTick();
                setReach(({ from }) => ({ from, rows: Math.abs(index - from) }));
            }}
            onDragEnd={async ({ data, from, to }) => {
                setReach({ from: 0, rows: 0 });
                const moved = data[to];
                if (from === to || !moved) return;
                setDropped({ over: items, order: data });
                if (!(await onMove(moved, to))) setDropped(null);
            }}
            {...list}
        />
    );
}

// A browser would otherwise take the touch to scroll.
const GRIP = { touchAction: 'none', cursor: 'grab' } as unknown as ViewStyle;

export function DragHandle({ label, drag }: { label: string; drag: () => void }): ReactNode {
    const { tw } = useLook();
    return (
        <View
            role="img"
            aria-label={label}
            onStartShouldSetResponder={() => true}
            onResponderGrant={drag}
            style={[tw`w-11 items-center justify-center self-stretch`, GRIP]}>
            <Glyph name="reorder-two" tone="muted" />
        </View>
    );
}
