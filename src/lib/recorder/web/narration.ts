import { clamp } from '@/core/geometry';

export interface Narration {
    readonly tracks: MediaStreamTrack[];
    level(): number;
    close(): void;
}

const QUIETEST_DECIBELS = -60;

/** The microphone mixed with the shared tab's sound, or null when there is no microphone to have. */
export async function openNarration(shared: MediaStream): Promise<Narration | null> {
    const hasTabSound = shared.getAudioTracks().length > 0;
    const microphone = await navigator.mediaDevices
        .getUserMedia({ audio: { echoCancellation: hasTabSound, noiseSuppression: false } })
        .catch(() => null);
    if (!microphone) return null;

    const mixer = new AudioContext();
    const mix = mixer.createMediaStreamDestination();
    const meter = mixer.createAnalyser();
    mixer.createMediaStreamSource(microphone).connect(meter).connect(mix);
    if (hasTabSound) mixer.createMediaStreamSource(shared).connect(mix);
    const samples = new Float32Array(meter.fftSize);

    return {
        tracks: mix.stream.getAudioTracks(),
        level() {
            meter.getFloatTimeDomainData(samples);
            const power = samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length;
            return clamp(1 - (10 * Math.log10(power)) / QUIETEST_DECIBELS, 0, 1);
        },
        close() {
            microphone.getTracks().forEach((track) => track.stop());
            if (mixer.state !== 'closed') mixer.close().catch(() => undefined);
        },
    };
}
