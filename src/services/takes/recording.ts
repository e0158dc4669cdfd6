import { explain, StorageFull } from '@/core/problem';
import {
    advance,
    isPreparing,
    isUnderWay,
    NO_TAKE,
    type Take,
    type TakeEvent,
} from '@/core/recording/take';
import { files } from '@/lib/files';
import { newId } from '@/lib/ids';
import { onPresence } from '@/lib/presence';
import { screenRecorder } from '@/lib/recorder';
import type { Capture } from '@/lib/recorder/types';
import { useCurrentTake, type TakeRequest } from '@/stores/take';
import { write } from '../db/database';
import { insertRecording, updateRecording } from '../db/recordings';
import { newMediaPath } from '../mediaPaths';
import { deleteRecording } from '../recordings';
import { recoverTakes } from './recovery';
import { saveTake, type TakeFiles } from './saveTake';

/** What a take holds while it is under way. The rules are in `advance`; this carries them out. */
interface Attempt extends TakeFiles {
    readonly request: TakeRequest;
    readonly wantsMicrophone: boolean;
    capture?: Capture;
    clock?: ReturnType<typeof setInterval>;
}

let current: Attempt | null = null;

const currentTake = (): Take => useCurrentTake.getState().take;
const ignore = (): void => undefined;

/** An attempt that is over can no longer affect the next. */
function send(attempt: Attempt | null, event: TakeEvent): void {
    if (!attempt || attempt !== current) return;
    const before = currentTake();
    const take = advance(before, event, Date.now());
    if (take === before) return;
    useCurrentTake.setState({ take, request: attempt.request });
    if (!isUnderWay(take)) return wrapUp(attempt, before);
    if (take.phase === 'recording' && attempt.capture?.showsApp && take.leftAtMs !== null) {
        const changes = { awayFromMs: take.leftAtMs };
        write((db) => updateRecording(db, attempt.id, changes)).catch(ignore);
    }
    if (take.phase !== before.phase) enter(attempt, take).catch((error) => fail(attempt, error));
}

function fail(attempt: Attempt, error: unknown): void {
    send(attempt, { type: 'fail', message: explain(error) });
}

function wrapUp(attempt: Attempt, last: Take): void {
    current = null;
    clearInterval(attempt.clock);
    if (isPreparing(last)) attempt.capture?.release();
    if (last.phase === 'starting') deleteRecording(attempt.id).catch(ignore);
}

async function askPermission(attempt: Attempt): Promise<void> {
    // Starting clears the recorder's own folder, so anything left there is collected first.
    await recoverTakes();
    if ((await files.freeBytes()) < screenRecorder.bytesNeeded) throw new StorageFull();
    if (attempt !== current) return;
    const capture = await screenRecorder.prepare(attempt.wantsMicrophone, {
        began: () => send(attempt, { type: 'began' }),
        ended: (cause) => send(attempt, { type: 'ended', cause }),
        failed: (error) => fail(attempt, error),
    });
    if (attempt !== current) return capture?.release();
    if (!capture) return send(attempt, { type: 'deny' });
    attempt.capture = capture;
    attempt.clock = setInterval(() => {
        capture.poll();
        send(attempt, { type: 'tick' });
    }, 1000);
    const silence = attempt.wantsMicrophone ? 'denied' : 'off';
    const sound = capture.hasMicrophone ? 'narrated' : silence;
    send(attempt, { type: 'permit', sound, systemCountsDown: screenRecorder.systemCountsDown });
}

async function enter(attempt: Attempt, take: Take): Promise<void> {
    const { id, path, sparePath, capture, request } = attempt;
    if (take.phase === 'permission') await askPermission(attempt);
    if (take.phase === 'starting') {
        // The row comes first, so that whatever is captured can be found again after a kill.
        const { guideId, kind } = request;
        const narrated = take.sound === 'narrated';
        const row = { id, guideId, kind, narrated, localUri: path, status: 'recording' } as const;
        await write((db) => insertRecording(db, row));
        if (attempt === current && currentTake().phase === 'starting') {
            capture?.start(path, sparePath);
        }
    }
    if (take.phase === 'stopping' && capture) {
        clearInterval(attempt.clock);
        await saveTake(capture, attempt, take);
        send(attempt, { type: 'saved', recordingId: id });
    }
}

export function beginTake(request: TakeRequest, wantsMicrophone: boolean): void {
    if (current) return;
    const [path, sparePath] = [newMediaPath('mp4'), newMediaPath('mp4')];
    current = { id: newId(), path, sparePath, request, wantsMicrophone };
    send(current, { type: 'start' });
}

export const stopTake = (): void => send(current, { type: 'stop' });

/** Calls off a take that has not begun. One that has goes on. */
export function cancelTake(): void {
    current?.capture?.poll();
    send(current, { type: 'cancel' });
}

/** iOS does not say when its sheet was closed without starting, so the author can ask again. */
export function reopenSystemSheet(): void {
    current?.capture?.poll();
    if (currentTake().phase === 'starting')
        current?.capture?.start(current.path, current.sparePath);
}

/** Forgets how the last take ended. */
export function resetTake(): void {
    useCurrentTake.setState(({ take }) => ({ take: advance(take, { type: 'reset' }, Date.now()) }));
}

export function microphoneLevel(): number | null {
    return current?.capture?.level?.() ?? null;
}

/** A take cut short by signing out keeps its row and file, and is recovered at the next sign-in. */
function setAside(): void {
    const attempt = current;
    const { phase } = currentTake();
    current = null;
    useCurrentTake.setState({ take: NO_TAKE, request: null });
    clearInterval(attempt?.clock);
    const capture = attempt?.capture;
    if (phase === 'recording') capture?.finish().finally(capture.release).catch(ignore);
    else if (phase !== 'stopping') capture?.release();
}

/** Recovers interrupted takes now and on each return, and follows the author's comings and goings. */
export function startTakes(): () => void {
    recoverTakes().catch(ignore);
    const stopFollowing = onPresence((inFront) => {
        current?.capture?.poll();
        send(current, { type: inFront ? 'returned' : 'left' });
        if (inFront && !current) recoverTakes().catch(ignore);
    });
    return () => {
        stopFollowing();
        setAside();
    };
}
