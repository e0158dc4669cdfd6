import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { TakeBanner } from '@/components/capture/recorder/TakeBanner';
import { CategoryList } from '@/components/library/CategoryList';
import { openNewCategory } from '@/components/library/categoryPanels';
import { IconButton } from '@/components/ui/IconButton';
import { Loaded } from '@/components/ui/Loaded';
import { Page } from '@/components/ui/Page';
import { PillButton } from '@/components/ui/PillButton';
import { usePanel } from '@/components/ui/usePanel';
import { useLibrary } from '@/hooks/useLibrary';

export default function LibraryRoute(): ReactNode {
    const query = useLibrary();
    const { panel, open } = usePanel();
    const newCategory = (): void =>
        openNewCategory(open, ({ id }) => router.push(`/category/${id}`));
    return (
        <Page
            title="Library"
            actions={
                <>
                    <IconButton
                        label="Search"
                        icon="search-outline"
                        onPress={() => router.navigate('/search')}
                    />
                    <IconButton
                        label="Settings"
                        icon="settings-outline"
                        onPress={() => router.navigate('/settings')}
                    />
                </>
            }
            footer={<PillButton label="New category" icon="add" onPress={newCategory} />}>
            <TakeBanner />
            <Loaded query={query} noun="library">
                {(library) => <CategoryList {...library} open={open} />}
            </Loaded>
            {panel}
        </Page>
    );
}
