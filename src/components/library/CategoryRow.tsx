import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { counted } from '@/core/text';
import type { CountedCategory } from '@/services/categories';
import { Glyph } from '../ui/Glyph';
import { IconButton } from '../ui/IconButton';
import { useLook } from '../ui/look';
import { DragHandle } from '../ui/ReorderList';
import { Tap } from '../ui/Tap';
import { Words } from '../ui/Words';

interface Props {
    category: CountedCategory;
    /** Absent when there is nothing to reorder. */
    drag?: () => void;
    lifted: boolean;
    onMore: () => void;
}

export function CategoryRow({ category, drag, lifted, onMore }: Props): ReactNode {
    const { tw } = useLook();
    const guides = counted(category.guideCount, 'guide');
    return (
        <View
            style={tw.style(
                'flex-row items-center pr-2',
                lifted ? 'bg-raised shadow-lg' : 'bg-page',
            )}>
            <Tap
                label={category.name}
                accessibilityHint={guides}
                onPress={() => router.navigate(`/category/${category.id}`)}
                onLongPress={onMore}
                style={tw`flex-1 flex-row items-center gap-3 py-3 pl-4`}>
                <View style={tw`h-12 w-12 items-center justify-center rounded-xl bg-fill`}>
                    <Glyph name="folder-outline" tone="accent" />
                </View>
                <View style={tw`flex-1`}>
                    <Words variant="strong" numberOfLines={2}>
                        {category.name}
                    </Words>
                    <Words variant="secondary" tone="muted">
                        {guides}
                    </Words>
                </View>
            </Tap>
            <IconButton
                label={`More for ${category.name}`}
                icon="ellipsis-horizontal"
                size={20}
                tone="muted"
                onPress={onMore}
            />
            {drag && <DragHandle label={`Drag ${category.name}`} drag={drag} />}
            <View style={tw`absolute bottom-0 left-[76px] right-0 h-px bg-line`} />
        </View>
    );
}
