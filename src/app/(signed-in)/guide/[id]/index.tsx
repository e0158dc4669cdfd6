import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { EDITOR_TITLE, GuideEditor } from '@/components/guide/GuideEditor';
import { Loaded } from '@/components/ui/Loaded';
import { LoadingRows } from '@/components/ui/LoadingRows';
import { Page } from '@/components/ui/Page';
import { useOutlinedGuide } from '@/hooks/useGuide';

export default function GuideEditorRoute(): ReactNode {
    const { id, step } = useLocalSearchParams<{ id: string; step?: string }>();
    const query = useOutlinedGuide(id);
    if (query.data) return <GuideEditor key={id} {...query.data} stepId={step} />;
    return (
        <Page title={EDITOR_TITLE} parent="/">
            <Loaded query={query} noun="guide" placeholder={<LoadingRows tall />}>
                {() => null}
            </Loaded>
        </Page>
    );
}
