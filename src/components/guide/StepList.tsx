import {
    useEffect,
    useEffectEvent,
    useRef,
    useState,
    type ReactElement,
    type ReactNode,
} from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { FlatList } from 'react-native-gesture-handler';
import type { StepOutline } from '@/services/steps';
import { Notice } from '../ui/Notice';
import { ReorderList } from '../ui/ReorderList';
import { StepCard, type CardActions } from './StepCard';

interface Props {
    steps: readonly StepOutline[];
    header: ReactElement;
    selection: ReadonlySet<string> | null;
    /** The step to scroll to and mark. */
    shown: { readonly id: string | undefined };
    writingId: string | null;
    actions: CardActions;
    onMove: (step: StepOutline, to: number) => Promise<boolean>;
}

// Cards have known heights, so the list can go to any of 200 without laying out those before it.
const CARD = { fixed: 80, text: 60, extraWhileWriting: 80 };

const MARKED_MS = 2000;

export function StepList({
    steps,
    header,
    selection,
    shown,
    writingId,
    actions,
    onMove,
}: Props): ReactNode {
    const list = useRef<FlatList<StepOutline>>(null);
    const screen = useWindowDimensions();
    const [headerHeight, setHeaderHeight] = useState(0);
    const [listHeight, setListHeight] = useState(0);

    const height = CARD.fixed + Math.round(CARD.text * Math.max(1, Math.min(screen.fontScale, 2)));
    const writingAt = steps.findIndex(({ id }) => id === writingId);
    const heightAt = (index: number): number =>
        height + (index === writingAt ? CARD.extraWhileWriting : 0);
    const topOf = (index: number): number =>
        headerHeight +
        index * height +
        (writingAt >= 0 && index > writingAt ? CARD.extraWhileWriting : 0);

    const scrolled = useRef(0);
    const bringIntoView = useEffectEvent((id: string | null | undefined) => {
        const index = steps.findIndex((step) => step.id === id);
        if (index < 0) return;
        const spare = Math.max(0, listHeight - heightAt(index));
        const gapAbove = topOf(index) - scrolled.current;
        if (gapAbove >= 0 && gapAbove <= spare) return;
        list.current?.scrollToOffset({
            offset: Math.max(0, topOf(index) - spare / 2),
            animated: false,
        });
    });

    // The list follows the shown step to its new place, and keeps it marked for a moment.
    const [faded, setFaded] = useState<Props['shown'] | null>(null);
    const shownId = faded === shown ? undefined : shown.id;
    const shownAt = steps.findIndex(({ id }) => id === shownId);
    const measured = headerHeight > 0 && listHeight > 0;
    useEffect(() => {
        if (!measured || shownAt < 0) return;
        bringIntoView(shown.id);
        const timer = setTimeout(() => setFaded(shown), MARKED_MS);
        return () => clearTimeout(timer);
    }, [measured, shown, shownAt]);

    // The list changes height when the keyboard comes up.
    useEffect(() => bringIntoView(writingId), [writingId, listHeight]);

    return (
        <ReorderList
            ref={list}
            onScrollOffsetChange={(offset) => {
                scrolled.current = offset;
            }}
            onLayout={({ nativeEvent }) => setListHeight(nativeEvent.layout.height)}
            items={steps}
            header={
                <View onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}>
                    {header}
                </View>
            }
            empty={
                <Notice
                    icon="videocam-outline"
                    title="No steps yet"
                    message="Add a step: record your screen, or bring in screenshots."
                />
            }
            initialNumToRender={Math.ceil(screen.height / height) - 2}
            getItemLayout={(_, index) => ({ index, length: heightAt(index), offset: topOf(index) })}
            renderRow={({ item: step, drag, isActive }) => (
                <StepCard
                    step={step}
                    height={height + (step.id === writingId ? CARD.extraWhileWriting : 0)}
                    selected={selection?.has(step.id)}
                    marked={isActive || step.id === shownId}
                    writing={step.id === writingId}
                    drag={drag}
                    actions={actions}
                />
            )}
            onMove={onMove}
        />
    );
}
