import {
    checkMayExport,
    checkRoomForGuide,
    checkRoomForSteps,
    NeedsSubscription,
    planAt,
} from './limits';

test('a subscription is in force until it expires', () => {
    const entitlement = { plan: 'subscriber', planExpiresAt: '2030-01-01T00:00:00Z' } as const;
    const expiry = Date.parse(entitlement.planExpiresAt);
    expect([planAt(entitlement, expiry - 1), planAt(entitlement, expiry)]).toEqual([
        'subscriber',
        'free',
    ]);
});

test('the free limits lead to the Paywall', () => {
    expect(() => checkRoomForGuide('free', 2)).not.toThrow();
    expect(() => checkRoomForGuide('free', 3)).toThrow(NeedsSubscription);
    expect(() => checkRoomForSteps('free', 14, 1)).not.toThrow();
    expect(() => checkRoomForSteps('free', 14, 2)).toThrow(NeedsSubscription);
    expect(() => checkMayExport('free', 'pdf')).not.toThrow();
    expect(() => checkMayExport('free', 'gif')).toThrow(NeedsSubscription);
});

test('a subscriber at 200 steps gets a message, not the Paywall', () => {
    expect(() => checkRoomForSteps('subscriber', 199, 1)).not.toThrow();
    expect(() => checkRoomForSteps('subscriber', 200, 1)).toThrow('at most 200 steps');
    expect(() => checkRoomForSteps('subscriber', 200, 1)).not.toThrow(NeedsSubscription);
});
