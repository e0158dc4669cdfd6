import type { ErrorEvent } from '@sentry/react-native';

const dsn = process.env.EXPO_PUBLIC_SENTRY_DSN;

/** Keeps the kind of error and where it arose. Messages, addresses and the rest may quote a guide. */
export function withoutUserContent(event: ErrorEvent): ErrorEvent {
    const { type, event_id, timestamp, level, platform, release, dist, sdk, debug_meta } = event;
    const values = event.exception?.values?.map(({ type, stacktrace }) => ({ type, stacktrace }));
    return {
        type,
        event_id,
        timestamp,
        level,
        platform,
        release,
        dist,
        sdk,
        debug_meta,
        exception: { values },
    };
}

/** Without a DSN, Sentry is never even loaded. */
export async function startCrashReports(): Promise<void> {
    if (!dsn) return;
    const { init } = await import('@sentry/react-native');
    init({
        dsn,
        sendDefaultPii: false,
        maxBreadcrumbs: 0,
        attachScreenshot: false,
        attachViewHierarchy: false,
        enableAutoSessionTracking: false,
        enableAutoPerformanceTracing: false,
        beforeSend: withoutUserContent,
    });
}

export function reportCrash(error: unknown): void {
    if (dsn)
        void import('@sentry/react-native').then(({ captureException }) => captureException(error));
}
