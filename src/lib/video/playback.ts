import { createVideoPlayer, type VideoPlayer, type VideoView } from 'expo-video';
import { createStore, type StoreApi } from 'zustand';
import type { MediaPath } from '@/core/guide/model';
import type { TimeWindow } from '@/core/guide/trim';
import { files } from '../files';
import { openTransport } from './transport';
import type { HeldFrame } from './transport/types';

export interface PlaybackState {
    readonly status: 'loading' | 'ready' | 'failed';
    readonly timeMs: number;
    readonly playing: boolean;
    /** A finger is moving the playhead. */
    readonly dragged: boolean;
    readonly held: HeldFrame | null;
}

export interface Playback {
    readonly player: VideoPlayer;
    readonly state: StoreApi<PlaybackState>;
    /** The ref of the view that shows `player`. */
    attach(view: VideoView | null): void;
    /** Pauses on the frame at a time. */
    show(timeMs: number, dragged?: boolean): void;
    /** Plays on from the playhead, or from the window's start when the playhead is not in it. */
    play(window: TimeWindow, loop?: boolean): void;
    pause(): void;
    setMuted(muted: boolean): void;
    close(): void;
}

// Stopping one tick early keeps what follows the window off the screen.
const TICK_MS = 30;

export async function openPlayback(path: MediaPath): Promise<Playback> {
    const player = createVideoPlayer(await files.uri(path));
    const state = createStore<PlaybackState>(() => ({
        status: 'loading',
        timeMs: 0,
        playing: false,
        dragged: false,
        held: null,
    }));
    let view: VideoView | null = null;
    let run: (TimeWindow & { readonly loop: boolean }) | null = null;
    let underWay = false;
    let closed = false;
    const transport = openTransport({
        path,
        player,
        view: () => view,
        hold: (held) => state.setState({ held }),
    });

    function show(timeMs: number, dragged = false): void {
        if (closed) return;
        if (run) {
            run = null;
            player.timeUpdateEventInterval = 0;
            player.pause();
        }
        underWay = false;
        state.setState({ timeMs, dragged, playing: false, held: null });
        transport.show(timeMs, dragged);
    }

    const pause = (): void => void (run && show(state.getState().timeMs));

    async function playFrom(timeMs: number): Promise<void> {
        const started = run;
        underWay = false;
        state.setState({ timeMs, dragged: false, playing: true, held: null });
        if (state.getState().status !== 'ready') return transport.show(timeMs, false);
        const allowed = await transport.playFrom(timeMs);
        if (run !== started) return;
        if (!allowed) return pause();
        underWay = true;
        player.timeUpdateEventInterval = TICK_MS / 1000;
    }

    function reachEnd(): void {
        if (!run || !underWay) return;
        if (run.loop) void playFrom(run.startMs);
        else show(run.endMs - 1);
    }

    function followStatus({ status }: Pick<VideoPlayer, 'status'>): void {
        if (status === 'error') state.setState({ status: 'failed', playing: false });
        if (status !== 'readyToPlay' || state.getState().status !== 'loading') return;
        state.setState({ status: 'ready' });
        // A player may drop a seek that came while it was loading.
        const { timeMs } = state.getState();
        if (run) void playFrom(timeMs);
        else show(timeMs);
    }

    const subscriptions = [
        player.addListener('statusChange', followStatus),
        player.addListener('playToEnd', reachEnd),
        player.addListener('timeUpdate', ({ currentTime }) => {
            if (!run || !underWay) return;
            const timeMs = Math.max(run.startMs, Math.round(currentTime * 1000));
            if (timeMs >= run.endMs - TICK_MS) return reachEnd();
            const { held } = state.getState();
            state.setState({ timeMs, held: held && timeMs < held.untilMs ? held : null });
        }),
    ];
    followStatus(player);

    return {
        player,
        state,
        attach: (attached) => void (view = attached),
        show,
        play(window, loop = false) {
            if (closed) return;
            const { timeMs } = state.getState();
            const inside = timeMs >= window.startMs && timeMs < window.endMs - TICK_MS;
            run = { ...window, loop };
            void playFrom(inside ? timeMs : window.startMs);
        },
        pause,
        setMuted: (muted) => void (closed || (player.muted = muted)),
        close() {
            pause();
            closed = true;
            subscriptions.forEach((subscription) => subscription.remove());
            transport.close();
            player.release();
        },
    };
}
