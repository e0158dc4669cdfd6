import { BufferSource, Input, MP4 } from 'mediabunny';
import pLimit from 'p-limit';
import type { MediaPath } from '@/core/guide/model';
import { fragmentReader } from '@/core/recording/boxes';
import { pictureTrack } from '../../video/media';
import { startRewrite, type Rewrite } from '../../video/rewrite';
import { openJournal, type Journal } from './journal';

export interface TakeWriter {
    add(chunk: Blob): void;
    /** Resolves to the path of the best file. */
    close(): Promise<MediaPath>;
}

/**
 * Stores MediaRecorder's chunks twice as they arrive. The journal at `path` holds them as they are
 * and survives a closed tab. An indexed MP4 grows at `sparePath`, so stopping a long take has no
 * more to do than stopping a short one.
 */
export function writeTake(
    path: MediaPath,
    sparePath: MediaPath | null,
    onFailure: (error: unknown) => void,
): TakeWriter {
    const inTurn = pLimit(1);
    const completedBy = fragmentReader();
    let journal: Journal | undefined;
    let indexed: Rewrite | undefined;
    let indexing = sparePath !== null;
    let failed = false;

    async function giveUpIndexing(): Promise<void> {
        indexing = false;
        await indexed?.abandon();
        indexed = undefined;
    }

    async function index(bytes: Uint8Array): Promise<void> {
        const fragments = completedBy(bytes);
        if (!fragments || !sparePath) return;
        const media = new Input({ formats: [MP4], source: new BufferSource(fragments) });
        const picture = await pictureTrack(media);
        const tracks = { picture, sound: await media.getPrimaryAudioTrack() };
        indexed ??= await startRewrite(tracks, () => sparePath);
        await indexed.append(tracks);
        media.dispose();
    }

    async function store(chunk: Blob): Promise<void> {
        const bytes = new Uint8Array(await chunk.arrayBuffer());
        await journal?.append(bytes).catch(async () => {
            // The copy is what can be spared when space runs out.
            await giveUpIndexing();
            await journal?.append(bytes);
        });
        if (indexing) await index(bytes).catch(giveUpIndexing);
    }

    // Nothing is appended after a gap, which would make the rest unplayable.
    const unlessFailed = (work: () => Promise<unknown>): void =>
        void inTurn(async () => {
            try {
                if (!failed) await work();
            } catch (error) {
                failed = true;
                onFailure(error);
            }
        });

    unlessFailed(async () => (journal = await openJournal(path)));

    return {
        add: (chunk) => unlessFailed(() => store(chunk)),
        close: () =>
            inTurn(async () => {
                await Promise.all([journal?.close(), indexed?.finish().catch(giveUpIndexing)]);
                return indexed?.path ?? path;
            }),
    };
}
