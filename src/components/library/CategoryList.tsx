import type { ReactNode } from 'react';
import { View } from 'react-native';
import { attempt } from '@/hooks/useAction';
import type { Library } from '@/hooks/useLibrary';
import { moveCategory } from '@/services/categories';
import { Notice } from '../ui/Notice';
import { ReorderList } from '../ui/ReorderList';
import { GroupLabel } from '../ui/Row';
import type { OpenPanel } from '../ui/usePanel';
import { openCategoryMenu } from './categoryPanels';
import { CategoryRow } from './CategoryRow';
import { ResumeCard } from './ResumeCard';

export function CategoryList({
    categories,
    latestGuide,
    open,
}: Library & { open: OpenPanel }): ReactNode {
    if (categories.length === 0) {
        return (
            <Notice
                icon="folder-open-outline"
                title="Create your first category"
                message="A category holds the guides for one app, team or course."
            />
        );
    }
    return (
        <ReorderList
            items={categories}
            header={
                latestGuide && (
                    <View>
                        <ResumeCard guide={latestGuide} />
                        <GroupLabel>Categories</GroupLabel>
                    </View>
                )
            }
            renderRow={({ item, drag, isActive }) => (
                <CategoryRow
                    category={item}
                    drag={categories.length > 1 ? drag : undefined}
                    lifted={isActive}
                    onMore={() => openCategoryMenu(open, item, categories)}
                />
            )}
            onMove={({ id }, to) => attempt(() => moveCategory(id, to))}
        />
    );
}
