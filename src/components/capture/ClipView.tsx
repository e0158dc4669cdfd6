import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { Clip } from '@/core/guide/model';
import { useOpened } from '@/hooks/useOpened';
import { openPlayback, type PlaybackState } from '@/lib/video/playback';
import { PlaybackView } from './PlaybackView';

interface Props {
    clip: Clip;
    /** After the clip has ended, turning this on again replays it. */
    playing: boolean;
    /** It stopped by itself: at its end, on leaving the app, or because a browser wants a tap. */
    onStop?: (ended: boolean) => void;
    onProgress?: (fraction: number) => void;
    onError?: () => void;
    style?: StyleProp<ViewStyle>;
}

/** Plays a clip's trim window and nothing outside it. It is see-through until it has loaded. */
export function ClipView({ clip, playing, style, ...listeners }: Props): ReactElement {
    const { videoUri, trimStartMs: startMs, trimEndMs: endMs, muted } = clip;
    const { handle: playback, error } = useOpened(openPlayback, videoUri);

    const fail = useEffectEvent(() => listeners.onError?.());
    const report = useEffectEvent((now: PlaybackState, before: PlaybackState) => {
        if (now.status === 'failed') return listeners.onError?.();
        listeners.onProgress?.((now.timeMs - startMs) / (endMs - 1 - startMs));
        if (playing && before.playing && !now.playing) listeners.onStop?.(now.timeMs >= endMs - 1);
    });

    useEffect(() => void (error && fail()), [error]);
    useEffect(() => playback?.setMuted(muted), [playback, muted]);
    useEffect(() => playback?.show(startMs), [playback, startMs]);
    useEffect(() => {
        if (playing) playback?.play({ startMs, endMs });
        else playback?.pause();
        return playback?.state.subscribe((now, before) => report(now, before));
    }, [playback, playing, startMs, endMs]);

    return <View style={style}>{playback && <PlaybackView playback={playback} />}</View>;
}
