import type { Instant } from '../guide/model';
import { COUNTDOWN_SECONDS, LONGEST_TAKE_MS } from './rules';

export type Sound = 'narrated' | 'off' | 'denied';
export type StopCause = 'button' | 'return' | 'system' | 'limit' | 'storage';

/** One attempt at recording, from the press of the start button to a file or a failure. */
export type Take =
    | { readonly phase: 'idle' }
    | { readonly phase: 'permission' }
    | { readonly phase: 'countdown'; readonly sound: Sound; readonly secondsLeft: number }
    // Capture has been asked for. On iOS this lasts while the system's own sheet is open.
    | { readonly phase: 'starting'; readonly sound: Sound; readonly hasLeft: boolean }
    | {
          readonly phase: 'recording';
          readonly sound: Sound;
          readonly startedAt: Instant;
          readonly leftAtMs: number | null;
      }
    | {
          readonly phase: 'stopping';
          readonly sound: Sound;
          readonly cause: StopCause;
          /** Null when the app did not see it begin. */
          readonly elapsedMs: number | null;
      }
    | { readonly phase: 'ready'; readonly recordingId: string }
    | { readonly phase: 'denied' }
    | { readonly phase: 'failed'; readonly message: string };

export type TakeEvent =
    | { readonly type: 'start' | 'deny' | 'cancel' | 'reset' }
    | { readonly type: 'tick' | 'began' | 'left' | 'returned' | 'stop' }
    | { readonly type: 'permit'; readonly sound: Sound; readonly systemCountsDown: boolean }
    | { readonly type: 'ended'; readonly cause: 'system' | 'storage' }
    | { readonly type: 'saved'; readonly recordingId: string }
    | { readonly type: 'fail'; readonly message: string };

export type TakeIn<Phase extends Take['phase']> = Extract<Take, { phase: Phase }>;

export const NO_TAKE: Take = { phase: 'idle' };

/** Whether capture has been asked for and has not yet begun. */
export function isPreparing({ phase }: Take): boolean {
    return phase === 'permission' || phase === 'countdown' || phase === 'starting';
}

export function isUnderWay(take: Take): boolean {
    return isPreparing(take) || take.phase === 'recording' || take.phase === 'stopping';
}

// Permission dialogs make the app seem left and returned to, so neither counts here.
function whileAsking(take: Take, event: TakeEvent): Take {
    if (event.type === 'deny') return { phase: 'denied' };
    if (event.type === 'ended') return NO_TAKE;
    if (event.type !== 'permit') return take;
    return event.systemCountsDown
        ? { phase: 'starting', sound: event.sound, hasLeft: false }
        : { phase: 'countdown', sound: event.sound, secondsLeft: COUNTDOWN_SECONDS };
}

function whileCountingDown(take: TakeIn<'countdown'>, event: TakeEvent): Take {
    const { sound, secondsLeft } = take;
    switch (event.type) {
        case 'tick':
            return secondsLeft > 1
                ? { ...take, secondsLeft: secondsLeft - 1 }
                : { phase: 'starting', sound, hasLeft: false };
        // Timers stop in the background, so an author who leaves early starts the take.
        case 'left':
            return { phase: 'starting', sound, hasLeft: true };
        case 'ended':
            return NO_TAKE;
        default:
            return take;
    }
}

function whileStarting(take: TakeIn<'starting'>, event: TakeEvent, now: Instant): Take {
    const { sound, hasLeft } = take;
    switch (event.type) {
        case 'began':
            return { phase: 'recording', sound, startedAt: now, leftAtMs: hasLeft ? 0 : null };
        case 'left':
            return { ...take, hasLeft: true };
        case 'returned':
            return { ...take, hasLeft: false };
        // The whole take went by while the app was suspended.
        case 'ended':
            return { phase: 'stopping', sound, cause: event.cause, elapsedMs: null };
        default:
            return take;
    }
}

function whileRecording(take: TakeIn<'recording'>, event: TakeEvent, now: Instant): Take {
    const { sound, leftAtMs } = take;
    const elapsedMs = Math.max(0, now - take.startedAt);
    const stop = (cause: StopCause): Take => ({ phase: 'stopping', sound, cause, elapsedMs });
    switch (event.type) {
        case 'tick':
            return elapsedMs >= LONGEST_TAKE_MS ? stop('limit') : take;
        case 'left':
            return leftAtMs === null ? { ...take, leftAtMs: elapsedMs } : take;
        case 'returned':
            return leftAtMs === null
                ? take
                : stop(elapsedMs < LONGEST_TAKE_MS ? 'return' : 'limit');
        case 'stop':
            return stop('button');
        case 'ended':
            return stop(event.cause);
        default:
            return take;
    }
}

/** The take after an event. One that means nothing in this phase gives back the same object. */
export function advance(take: Take, event: TakeEvent, now: Instant): Take {
    if (event.type === 'cancel' && isPreparing(take)) return NO_TAKE;
    // Whatever goes wrong once capture has begun, what was captured is still collected.
    if (event.type === 'fail' && isUnderWay(take) && take.phase !== 'recording') {
        return { phase: 'failed', message: event.message };
    }
    switch (take.phase) {
        case 'permission':
            return whileAsking(take, event);
        case 'countdown':
            return whileCountingDown(take, event);
        case 'starting':
            return whileStarting(take, event, now);
        case 'recording':
            return whileRecording(take, event, now);
        case 'stopping':
            return event.type === 'saved'
                ? { phase: 'ready', recordingId: event.recordingId }
                : take;
        default:
            if (event.type === 'start') return { phase: 'permission' };
            return event.type === 'reset' ? NO_TAKE : take;
    }
}
