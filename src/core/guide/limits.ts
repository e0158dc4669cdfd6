import { Problem } from '../problem';

export type Plan = 'free' | 'subscriber';
export type ExportFormat = 'ppt' | 'pdf' | 'gif' | 'video';

export interface Entitlement {
    readonly plan: Plan;
    /** An ISO date, or null for no end. */
    readonly planExpiresAt: string | null;
}

export const PLAN_LIMITS = {
    free: { guides: 3, stepsPerGuide: 15 },
    subscriber: { guides: Infinity, stepsPerGuide: 200 },
} as const;

/** A limit that subscribing lifts, so the Paywall answers it. */
export class NeedsSubscription extends Problem {}

export function planAt({ plan, planExpiresAt }: Entitlement, now: number): Plan {
    return planExpiresAt !== null && Date.parse(planExpiresAt) <= now ? 'free' : plan;
}

export function roomForSteps(plan: Plan, stepCount: number): number {
    return Math.max(0, PLAN_LIMITS[plan].stepsPerGuide - stepCount);
}

export function checkRoomForGuide(plan: Plan, guideCount: number): void {
    if (guideCount < PLAN_LIMITS[plan].guides) return;
    throw new NeedsSubscription(`The free plan holds ${PLAN_LIMITS.free.guides} guides.`);
}

export function checkRoomForSteps(plan: Plan, stepCount: number, adding: number): void {
    if (adding <= roomForSteps(plan, stepCount)) return;
    if (adding > roomForSteps('subscriber', stepCount)) {
        throw new Problem(`A guide holds at most ${PLAN_LIMITS.subscriber.stepsPerGuide} steps.`);
    }
    throw new NeedsSubscription(
        `The free plan holds ${PLAN_LIMITS.free.stepsPerGuide} steps in each guide.`,
    );
}

export function mayExport(plan: Plan, format: ExportFormat): boolean {
    return plan === 'subscriber' || format === 'pdf';
}

export function checkMayExport(plan: Plan, format: ExportFormat): void {
    if (!mayExport(plan, format))
        throw new NeedsSubscription('PPT, GIF and video export need a subscription.');
}
