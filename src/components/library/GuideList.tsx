import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { CoveredGuide } from '@/services/guides';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';
import type { OpenPanel } from '../ui/usePanel';
import { openGuideMenu } from './guidePanels';
import { GuideRow } from './GuideRow';

interface Props {
    guides: readonly CoveredGuide[];
    open: OpenPanel;
    onNearEnd: () => void;
}

// A new or edited guide goes to the top, where it should be seen and not scrolled past.
const FOLLOW_CHANGES = { disabled: true };

export function GuideList({ guides, open, onNearEnd }: Props): ReactNode {
    if (guides.length === 0) {
        return (
            <Notice
                icon="albums-outline"
                title="No guides yet"
                message="Start a guide, record your screen, and turn the recording into steps."
            />
        );
    }
    return (
        <FlashList
            data={guides}
            keyExtractor={({ id }) => id}
            maintainVisibleContentPosition={FOLLOW_CHANGES}
            onEndReached={onNearEnd}
            onEndReachedThreshold={1.5}
            renderItem={({ item: guide }) => (
                <GuideRow
                    guide={guide}
                    onPress={() => router.navigate(`/guide/${guide.id}`)}
                    onLongPress={() => openGuideMenu(open, guide)}
                    trailing={
                        <IconButton
                            label={`More for ${guide.title}`}
                            icon="ellipsis-horizontal"
                            size={20}
                            tone="muted"
                            onPress={() => openGuideMenu(open, guide)}
                        />
                    }
                />
            )}
        />
    );
}
