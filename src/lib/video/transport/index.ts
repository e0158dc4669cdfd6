import type { VideoThumbnail } from 'expo-video';
import { Platform } from 'react-native';
import { secondsOf } from '../frameIndex';
import { openFrames } from '../frames';
import type { OpenTransport } from './types';

// A frame that comes early by less than this goes unnoticed.
const NOTICEABLE_MS = 50;

/** AVPlayer shows the last frame at or before a time. */
const openIosTransport: OpenTransport = ({ player }) => {
    function show(timeMs: number, dragged: boolean): void {
        player.scrubbingModeOptions = { scrubbingModeEnabled: dragged };
        player.currentTime = secondsOf(timeMs);
    }
    return {
        show,
        async playFrom(timeMs) {
            show(timeMs, false);
            player.play();
            return true;
        },
        close: () => undefined,
    };
};

/** ExoPlayer shows the first frame at or after a time, which may be the next screen. */
const openAndroidTransport: OpenTransport = ({ path, player, hold }) => {
    const opening = openFrames(path);
    let last: { frameMs: number; picture?: VideoThumbnail } | undefined;
    let latest = 0;

    // The player reports a file that cannot be read, so lookups need not.
    const ignore = (): undefined => undefined;
    opening.catch(ignore);

    async function show(timeMs: number, dragged: boolean): Promise<void> {
        const turn = ++latest;
        const frameMs = await (await opening).frameAt(timeMs);
        if (turn !== latest) return;
        player.scrubbingModeOptions = { scrubbingModeEnabled: dragged };
        // A frame's time is rounded up, and the player must land just before it.
        player.currentTime = secondsOf(Math.max(0, frameMs - 1));
    }

    // A loop asks for the same picture each time round.
    async function pictureOf(frameMs: number): Promise<VideoThumbnail | undefined> {
        if (last?.frameMs !== frameMs) {
            const [picture] = await player.generateThumbnailsAsync([secondsOf(frameMs)]);
            last?.picture?.release();
            last = { frameMs, picture };
        }
        return last.picture;
    }

    async function playFrom(timeMs: number): Promise<void> {
        const turn = ++latest;
        const frames = await opening;
        const untilMs = await frames.frameAfter(timeMs);
        if (untilMs !== null && untilMs - timeMs > NOTICEABLE_MS) {
            const picture = await pictureOf(await frames.frameAt(timeMs));
            if (picture && turn === latest) hold({ picture, untilMs });
        }
        if (turn !== latest) return;
        player.scrubbingModeOptions = { scrubbingModeEnabled: false };
        player.currentTime = secondsOf(Math.max(0, timeMs - 1));
        player.play();
    }

    return {
        show: (timeMs, dragged) => void show(timeMs, dragged).catch(ignore),
        playFrom: (timeMs) =>
            playFrom(timeMs).then(
                () => true,
                () => false,
            ),
        close() {
            latest++;
            last?.picture?.release();
            opening.then((frames) => frames.close(), ignore);
        },
    };
};

export const openTransport = Platform.OS === 'android' ? openAndroidTransport : openIosTransport;
