import { planAt, type Entitlement } from '@/core/guide/limits';
import { Problem } from '@/core/problem';
import { cachePlan, currentPlan } from '@/stores/plans';
import { currentAuthor } from '@/stores/session';
import { localBilling } from './localBilling';
import type { BillingService, PlanOffer } from './types';

const billing: BillingService = localBilling;

/** The store's word is taken, except that it never ends a plan that the server granted. */
function adopt(entitlement: Entitlement): void {
    if (planAt(entitlement, Date.now()) === 'subscriber' || currentPlan() === 'free') {
        cachePlan(currentAuthor().id, entitlement);
    }
}

export function listPlanOffers(): Promise<readonly PlanOffer[]> {
    return billing.getPlans();
}

export async function refreshPlan(): Promise<void> {
    adopt(await billing.getEntitlement());
}

export async function buyPlan(planId: string): Promise<void> {
    adopt(await billing.purchase(planId));
}

export async function restorePlan(): Promise<void> {
    adopt(await billing.restore());
    if (currentPlan() === 'free')
        throw new Problem('There is no subscription to restore for this account.');
}
