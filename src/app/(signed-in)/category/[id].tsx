import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { GuideList } from '@/components/library/GuideList';
import { openNewGuide } from '@/components/library/guidePanels';
import { Loaded } from '@/components/ui/Loaded';
import { LoadingRows } from '@/components/ui/LoadingRows';
import { Page } from '@/components/ui/Page';
import { PillButton } from '@/components/ui/PillButton';
import { usePanel } from '@/components/ui/usePanel';
import { useAction } from '@/hooks/useAction';
import { useCategory } from '@/hooks/useLibrary';

export default function CategoryRoute(): ReactNode {
    const { id } = useLocalSearchParams<{ id: string }>();
    const { query, showMore } = useCategory(id);
    const { panel, open } = usePanel();
    const newGuide = useAction(() => openNewGuide(open, id));
    return (
        <Page
            title={query.data?.name ?? ''}
            parent="/"
            footer={
                query.data && <PillButton label="New guide" icon="add" onPress={newGuide.run} />
            }>
            <Loaded query={query} noun="category" placeholder={<LoadingRows tall />}>
                {({ guides }) => <GuideList guides={guides} open={open} onNearEnd={showMore} />}
            </Loaded>
            {panel}
        </Page>
    );
}
