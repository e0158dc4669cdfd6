import type { Entitlement } from '@/core/guide/limits';

export interface PlanOffer {
    readonly id: string;
    readonly name: string;
    readonly price: string;
}

/** What a store must provide. Each call is for the signed-in account. */
export interface BillingService {
    getPlans(): Promise<readonly PlanOffer[]>;
    /** Rejects with Cancelled when the buyer backs out. */
    purchase(planId: string): Promise<Entitlement>;
    restore(): Promise<Entitlement>;
    getEntitlement(): Promise<Entitlement>;
}
