import { EventEmitter } from 'node:events';
import { Platform, View } from 'react-native';
import {
    closest,
    decodeFrames,
    inspectVideo,
    lastAtOrBefore,
    NativePicture,
    type FakeVideo,
} from './native/pictures';

const CLOCK_MS = 10;

/** Every player that has not been released. */
export const livePlayers = new Set<FakePlayer>();

/** Loads in a later turn, plays by the clock, and picks frames as each platform does. */
export class FakePlayer {
    status = 'loading';
    muted = false;
    timeUpdateEventInterval = 0;
    scrubbingModeOptions = { scrubbingModeEnabled: false };
    readonly uri: string;
    private events = new EventEmitter();
    private video: FakeVideo | null = null;
    private position = 0;
    private soughtPlace = 0;
    private clock: ReturnType<typeof setInterval> | null = null;

    constructor(uri: string) {
        this.uri = uri;
        livePlayers.add(this);
        setTimeout(() => livePlayers.has(this) && this.load());
    }

    private load() {
        try {
            this.video = inspectVideo(this.uri);
            this.status = 'readyToPlay';
        } catch {
            this.status = 'error';
        }
        this.events.emit('statusChange', { status: this.status, oldStatus: 'loading' });
    }

    private checkLive() {
        if (livePlayers.has(this)) return;
        throw new Error('Cannot use shared object that was already released');
    }

    addListener(name: string, listener: (event: unknown) => void) {
        this.events.on(name, listener);
        return { remove: () => this.events.off(name, listener) };
    }

    get playing() {
        return this.clock !== null;
    }

    get currentTime() {
        return this.position;
    }

    // ExoPlayer seeks to a whole millisecond and at once shows the first frame from there on.
    set currentTime(seconds: number) {
        this.checkLive();
        this.position = Platform.OS === 'android' ? Math.trunc(seconds * 1000) / 1000 : seconds;
        if (Platform.OS !== 'android' || !this.video) return;
        this.soughtPlace = this.video.frames.findIndex(({ time }) => time >= this.position);
    }

    /** For tests: the place of the frame on screen, in the order shown. */
    get shownFrame() {
        return this.video && Math.max(this.soughtPlace, lastAtOrBefore(this.video, this.position));
    }

    /** For tests: lets playing time pass. */
    advance(seconds: number) {
        const { scrubbingModeEnabled } = this.scrubbingModeOptions;
        if (!this.video || (Platform.OS === 'android' && scrubbingModeEnabled)) return;
        this.position = Math.min(this.position + seconds, this.video.duration);
        if (this.position === this.video.duration) {
            this.pause();
            this.events.emit('playToEnd');
        } else if (this.timeUpdateEventInterval > 0) {
            this.events.emit('timeUpdate', { currentTime: this.position });
        }
    }

    play() {
        this.checkLive();
        this.clock ??= setInterval(() => this.advance(CLOCK_MS / 1000), CLOCK_MS);
    }

    pause() {
        this.checkLive();
        if (this.clock) clearInterval(this.clock);
        this.clock = null;
    }

    async generateThumbnailsAsync(
        times: number[],
        limit?: { maxWidth: number; maxHeight: number },
    ) {
        this.checkLive();
        if (Platform.OS === 'ios' && !this.video) return [];
        const video = this.video ?? inspectVideo(this.uri);
        // iOS settles for a key frame for all the times if any is not below the duration.
        const loose = times.some((time) => time >= video.duration);
        const places = times.map((time) => {
            if (Platform.OS === 'android') return closest(video, time);
            const place = lastAtOrBefore(video, time);
            return loose ? video.frames.findLastIndex(({ key }, at) => key && at <= place) : place;
        });
        const scale = `scale=${limit?.maxWidth}:${limit?.maxHeight}:force_original_aspect_ratio=decrease`;
        return decodeFrames(video, places, limit ? [scale] : []).map(
            (png) => new NativePicture(png),
        );
    }

    release() {
        this.pause();
        livePlayers.delete(this);
    }
}

export const createVideoPlayer = (uri: string) => new FakePlayer(uri);

/** Tests find it by the id "video", and its player in its props. */
export const VideoView = (props: object) => <View testID="video" {...props} />;
