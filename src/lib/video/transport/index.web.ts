import { secondsOf } from '../frameIndex';
import type { OpenTransport } from './types';

export const openTransport: OpenTransport = ({ view }) => {
    const element = (): HTMLVideoElement | undefined => view()?.nativeRef.current ?? undefined;
    let waitingMs: number | null = null;

    function seek(timeMs: number): void {
        waitingMs = null;
        const video = element();
        if (video) video.currentTime = secondsOf(timeMs);
    }

    const catchUp = (): void => void (waitingMs !== null && seek(waitingMs));

    return {
        // A new seek abandons the one under way, so a steady drag would never show a picture.
        show(timeMs, dragged) {
            const video = element();
            if (!dragged || !video?.seeking) return seek(timeMs);
            waitingMs = timeMs;
            video.addEventListener('seeked', catchUp, { once: true });
        },

        // expo-video's own `play` drops the promise that tells of a refusal.
        async playFrom(timeMs) {
            const video = element();
            if (!video) return false;
            waitingMs = null;
            if (Math.round(video.currentTime * 1000) !== timeMs) seek(timeMs);
            return video.play().then(
                () => true,
                (error: DOMException) => error.name === 'AbortError',
            );
        },

        close: () => void (waitingMs = null),
    };
};
