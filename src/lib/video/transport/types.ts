import type { VideoPlayer, VideoThumbnail, VideoView } from 'expo-video';
import type { MediaPath } from '@/core/guide/model';

/** A picture to lay over the video until the playhead reaches `untilMs`. */
export interface HeldFrame {
    readonly picture: VideoThumbnail;
    readonly untilMs: number;
}

/** Moves a player, in the ways that differ between platforms. */
export interface Transport {
    /** Shows the frame at a time. A dragged seek may be skipped in favour of a later one. */
    show(timeMs: number, dragged: boolean): void;
    /** Plays from a time. Resolves to false when the platform wants a tap first. */
    playFrom(timeMs: number): Promise<boolean>;
    close(): void;
}

export interface TransportParts {
    readonly path: MediaPath;
    readonly player: VideoPlayer;
    readonly view: () => VideoView | null;
    readonly hold: (frame: HeldFrame) => void;
}

export type OpenTransport = (parts: TransportParts) => Transport;
