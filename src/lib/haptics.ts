import * as Haptics from 'expo-haptics';

// A device without a vibration motor rejects, which is no reason to stop a press.
const ignore = (): void => undefined;

export function hapticPress(): void {
    Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(ignore);
}

export function hapticTick(): void {
    Haptics.selectionAsync().catch(ignore);
}
