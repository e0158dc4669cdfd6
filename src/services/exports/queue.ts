import { FORMATS, type ExportJob } from '@/core/export/job';
import { explain } from '@/core/problem';
import { stopIfCancelled } from '@/core/work';
import { onNetworkChange } from '@/lib/network';
import { sharing } from '@/lib/share';
import { useExportActivity } from '@/stores/exportActivity';
import { showToast } from '@/stores/prompts';
import { onWrite, read, write } from '../db/database';
import { selectNextJob, updateJob } from '../db/exportJobs';
import { forgetRemoteFiles, selectAbandonedFiles } from '../db/uploads';
import { shareExport } from '.';
import { mediaHost } from './mediaHost';
import { runJob } from './runJob';

/** When a lane should look for work again. */
type Next = 'at once' | 'soon' | 'after a write';

const SOON_MS = 5000;

const watchers = new Map<(job: ExportJob) => void, string>();

/** Hears of a guide's jobs as they end. With nobody listening, a toast says so. */
export function onExportEnded(guideId: string, listener: (job: ExportJob) => void): () => void {
    watchers.set(listener, guideId);
    return () => void watchers.delete(listener);
}

function announce(job: ExportJob | undefined): void {
    if (!job) return;
    const listener = [...watchers].find(([, guideId]) => guideId === job.guideId)?.[0];
    if (listener) return listener(job);
    const name = `${FORMATS[job.format].name} of “${job.title}”`;
    if (job.status === 'failed') return showToast(`${name} failed. ${job.error}`);
    showToast(`${name} is ready`, {
        label: sharing.verb,
        run: () => void shareExport(job).catch((error: unknown) => showToast(explain(error))),
    });
}

async function buildOnDevice(signal: AbortSignal): Promise<Next> {
    const job = await read((db) => selectNextJob(db, ['pdf', 'ppt']));
    if (!job) return 'after a write';
    announce(await runJob(job, signal));
    return 'at once';
}

/** Resolves to whether the server now holds nothing that has been given up. */
async function deleteAbandoned(signal: AbortSignal): Promise<boolean> {
    try {
        for (const address of await read(selectAbandonedFiles)) {
            stopIfCancelled(signal);
            await mediaHost.remove(address);
            stopIfCancelled(signal);
            await write((db) => forgetRemoteFiles(db, [address]));
        }
        return true;
    } catch {
        return false;
    }
}

async function renderOnServer(signal: AbortSignal): Promise<Next> {
    const isTidy = await deleteAbandoned(signal);
    stopIfCancelled(signal);
    const job = await read((db) => selectNextJob(db, ['gif', 'video']));
    if (!job) return isTidy ? 'after a write' : 'soon';
    const offline = !(await mediaHost.isReachable());
    stopIfCancelled(signal);
    useExportActivity.setState({ offline });
    if (offline) {
        if (job.status !== 'queued')
            await write((db) => updateJob(db, job.id, { status: 'queued' }));
        return 'soon';
    }
    announce(await runJob(job, signal));
    return 'at once';
}

/** Takes one turn at a time, whenever there may be something to do. */
function keepWorking(
    takeTurn: (signal: AbortSignal) => Promise<Next>,
    signal: AbortSignal,
): () => void {
    let busy = false;
    let wanted = false;
    let troubled = false;
    let timer: ReturnType<typeof setTimeout> | undefined;
    signal.addEventListener('abort', () => clearTimeout(timer));

    async function wake(): Promise<void> {
        wanted = true;
        if (busy) return;
        busy = true;
        clearTimeout(timer);
        let next: Next = 'at once';
        while (!signal.aborted && (wanted || next === 'at once')) {
            wanted = false;
            try {
                next = await takeTurn(signal);
                troubled = false;
            } catch (error) {
                // Not even the failure could be stored, as on a full disk, so the job stays queued.
                if (!troubled && !signal.aborted) showToast(explain(error));
                troubled = true;
                wanted = false;
                next = 'soon';
            }
        }
        busy = false;
        if (next === 'soon' && !signal.aborted) timer = setTimeout(wake, SOON_MS);
    }
    return () => void wake();
}

/** Works through the signed-in account's jobs. A PDF never waits behind a movie. */
export function startExportQueue(): () => void {
    const life = new AbortController();
    const wakeDevice = keepWorking(buildOnDevice, life.signal);
    const wakeServer = keepWorking(renderOnServer, life.signal);
    const stops = [onWrite(wakeDevice), onWrite(wakeServer), onNetworkChange(wakeServer)];
    wakeDevice();
    wakeServer();
    return () => {
        life.abort();
        stops.forEach((stop) => stop());
    };
}
