import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { PillButton } from '@/components/ui/PillButton';

export default function UnknownRoute(): ReactNode {
    return (
        <Page title="Guide Creator">
            <Notice icon="compass-outline" title="There is nothing at this address">
                <PillButton label="Go to Library" onPress={() => router.replace('/')} />
            </Notice>
        </Page>
    );
}
