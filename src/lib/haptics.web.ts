// A browser's vibration is a long buzz, too coarse to mark a press.
export function hapticPress(): void {}

export function hapticTick(): void {}
