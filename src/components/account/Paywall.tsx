import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { PLAN_LIMITS } from '@/core/guide/limits';
import { useAction } from '@/hooks/useAction';
import { useLeave } from '@/hooks/useLeave';
import { usePaywallReason } from '@/hooks/usePaywall';
import { usePlan } from '@/hooks/usePlan';
import { usePlanOffers } from '@/hooks/usePlanOffers';
import { buyPlan, restorePlan } from '@/services/billing';
import { ErrorLine } from '../ui/Field';
import { Glyph } from '../ui/Glyph';
import { IconButton } from '../ui/IconButton';
import { Loaded } from '../ui/Loaded';
import { useLook } from '../ui/look';
import { Page } from '../ui/Page';
import { PillButton } from '../ui/PillButton';
import { Row } from '../ui/Row';
import { Words } from '../ui/Words';

const BENEFITS = [
    'Unlimited guides',
    `Up to ${PLAN_LIMITS.subscriber.stepsPerGuide} steps in each`,
    'PPT, GIF and video export',
];

export function Paywall(): ReactNode {
    const { tw } = useLook();
    const reason = usePaywallReason();
    const subscribed = usePlan() === 'subscriber';
    const offers = usePlanOffers();
    const leave = useLeave('/');
    const [picked, setPicked] = useState<string>();
    const [failure, setFailure] = useState<string>();
    const chosen = picked ?? offers.data?.[0]?.id;

    const obtain = useAction(async (step: () => Promise<void>) => {
        setFailure(undefined);
        await step();
        leave();
    }, setFailure);

    return (
        <Page
            scrolls
            title="Subscription"
            leading={<IconButton label="Close" icon="close" size={28} onPress={leave} />}
            footer={
                !subscribed && (
                    <>
                        <ErrorLine message={failure} />
                        <PillButton
                            label="Buy"
                            busy={obtain.busy}
                            disabled={!chosen}
                            onPress={() => chosen && obtain.run(() => buyPlan(chosen))}
                        />
                        <PillButton
                            label="Restore"
                            kind="quiet"
                            size="small"
                            onPress={() => obtain.run(restorePlan)}
                        />
                    </>
                )
            }>
            <View style={tw`gap-3 px-5 pt-2`}>
                <Words variant="section">
                    {subscribed ? 'You are subscribed' : 'Make more guides'}
                </Words>
                {reason && <Words tone="muted">{reason}</Words>}
                {BENEFITS.map((benefit) => (
                    <View key={benefit} style={tw`flex-row items-center gap-3`}>
                        <Glyph name="checkmark-circle" size={22} tone="accent" />
                        <Words style={tw`flex-1`}>{benefit}</Words>
                    </View>
                ))}
                {!subscribed && (
                    <Loaded query={offers} noun="list of plans">
                        {(plans) => (
                            <View role="radiogroup" aria-label="Plan" style={tw`mt-2 gap-2`}>
                                {plans.map(({ id, name, price }) => (
                                    <Row
                                        key={id}
                                        role="radio"
                                        aria-checked={id === chosen}
                                        label={name}
                                        detail={price}
                                        trailing={
                                            <Glyph
                                                name={
                                                    id === chosen
                                                        ? 'radio-button-on'
                                                        : 'radio-button-off'
                                                }
                                                tone={id === chosen ? 'accent' : 'muted'}
                                            />
                                        }
                                        style={tw.style(
                                            'rounded-2xl border-2 px-4 py-2.5',
                                            id === chosen ? 'border-accent' : 'border-line',
                                        )}
                                        onPress={() => setPicked(id)}
                                    />
                                ))}
                            </View>
                        )}
                    </Loaded>
                )}
                <Words variant="meta" tone="muted">
                    This version uses a local billing service that takes no payment.
                </Words>
            </View>
        </Page>
    );
}
