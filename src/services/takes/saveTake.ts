import type { MediaPath } from '@/core/guide/model';
import { isStorageFull, Problem, StorageFull } from '@/core/problem';
import { LONGEST_TAKE_MS, SHORTEST_TAKE_MS, TooShort } from '@/core/recording/rules';
import type { TakeIn } from '@/core/recording/take';
import type { Capture } from '@/lib/recorder/types';
import { showToast } from '@/stores/prompts';
import { releaseMedia } from '../media';
import { deleteRecording } from '../recordings';
import { makePlayable, type Playable } from './playable';
import { keepTake } from './recovery';

type Stopping = TakeIn<'stopping'>;

export interface TakeFiles {
    readonly id: string;
    readonly path: MediaPath;
    readonly sparePath: MediaPath;
}

// A recorder takes a moment to start, and its own limit falls a little short of ours.
const SLACK_MS = 500;

function whyUnusable(error: unknown, { cause, elapsedMs }: Stopping): Problem {
    if (cause === 'storage') return new StorageFull();
    const brief = elapsedMs !== null && elapsedMs < SHORTEST_TAKE_MS + SLACK_MS;
    if (brief || error instanceof TooShort) return new TooShort();
    return new Problem('The recorder stopped without leaving a playable video. Try again.');
}

function remarkOn({ durationMs, hasAudio }: Playable, { cause, sound }: Stopping): string | null {
    if (cause === 'storage') return 'Storage ran out, so recording stopped. The take is kept.';
    if (cause === 'limit' || durationMs > LONGEST_TAKE_MS - SLACK_MS) {
        return 'Recording stopped at the five-minute limit.';
    }
    if (sound === 'narrated' && !hasAudio) return 'The microphone was off, so there is no sound.';
    return null;
}

/** Ends capture and makes the take ready. If the disk is full, its row stays for recovery. */
export async function saveTake(
    capture: Capture,
    { id, path, sparePath }: TakeFiles,
    stopping: Stopping,
): Promise<void> {
    const captured = await capture.finish().finally(capture.release);
    const { playable } = await makePlayable(captured, {
        keepSound: stopping.sound === 'narrated',
    }).catch(async (error: unknown) => {
        await releaseMedia([sparePath]);
        if (isStorageFull(error)) throw error;
        await deleteRecording(id);
        throw whyUnusable(error, stopping);
    });
    const awayToMs = capture.showsApp && stopping.cause === 'return' ? playable.durationMs : null;
    await keepTake(id, { ...playable, awayToMs }, [path, sparePath]);
    const remark = remarkOn(playable, stopping);
    if (remark) showToast(remark);
}
