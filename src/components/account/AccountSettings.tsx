import { format } from 'date-fns/format';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { PLAN_LIMITS, type Plan } from '@/core/guide/limits';
import { attempt } from '@/hooks/useAction';
import { offerSubscription } from '@/hooks/usePaywall';
import { useEntitlement, usePlan } from '@/hooks/usePlan';
import { signOut } from '@/services/account';
import { usePreferences } from '@/stores/preferences';
import { useSession } from '@/stores/session';
import { ColorSwatches } from '../ui/ColorSwatches';
import { Glyph } from '../ui/Glyph';
import { Page } from '../ui/Page';
import { GroupLabel, Row, SwitchRow } from '../ui/Row';

const COLOR_LABEL = 'Default annotation colour';

function planStatus(plan: Plan, expiresAt: string | null): string {
    const expiry = expiresAt && format(expiresAt, 'd MMM yyyy');
    if (plan === 'subscriber') return expiry ? `Subscriber until ${expiry}` : 'Subscriber';
    const { guides, stepsPerGuide } = PLAN_LIMITS.free;
    return expiry
        ? `Free since ${expiry}, when your subscription ended`
        : `Free: ${guides} guides of ${stepsPerGuide} steps, PDF export`;
}

export function AccountSettings(): ReactNode {
    const email = useSession((session) => session.author?.email);
    const status = planStatus(usePlan(), useEntitlement().planExpiresAt);
    const { markupColor, showAllTooltips } = usePreferences();
    const chevron = <Glyph name="chevron-forward" size={20} tone="muted" />;

    return (
        <Page scrolls title="Settings" parent="/">
            <GroupLabel>Account</GroupLabel>
            <Row icon="mail-outline" label="Email" detail={email} />
            <Row
                icon="star-outline"
                label="Subscription"
                detail={status}
                trailing={chevron}
                onPress={() => offerSubscription()}
            />

            <GroupLabel>Guides</GroupLabel>
            <Row icon="color-palette-outline" label={COLOR_LABEL} />
            <ColorSwatches
                label={COLOR_LABEL}
                value={markupColor}
                onChange={(hex) => usePreferences.setState({ markupColor: hex })}
            />
            <SwitchRow
                icon="chatbubbles-outline"
                label="Show all tooltips at once"
                value={showAllTooltips}
                onChange={(value) => usePreferences.setState({ showAllTooltips: value })}
            />

            <GroupLabel>Leaving</GroupLabel>
            <Row
                icon="log-out-outline"
                label="Sign out"
                detail="Your guides stay on this device"
                onPress={() => attempt(signOut)}
            />
            <Row
                icon="trash-outline"
                label="Delete account"
                tone="danger"
                trailing={chevron}
                onPress={() => router.push('/delete-account')}
            />
        </Page>
    );
}
