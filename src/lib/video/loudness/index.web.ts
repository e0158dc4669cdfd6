import { AudioSampleSink } from 'mediabunny';
import { stopIfCancelled } from '@/core/work';
import { withMedia } from '../media';
import type { MeasureLoudness } from './types';

const STEP_MS = 50;

export const measureLoudness: MeasureLoudness = (path, durationMs, { signal } = {}) =>
    withMedia(path, async (media) => {
        const track = await media.getPrimaryAudioTrack();
        if (!track || !(await track.canDecode())) return null;
        const energy = new Float32Array(Math.ceil(durationMs / STEP_MS));
        const counts = new Uint32Array(energy.length);
        for await (const sample of new AudioSampleSink(track).samples(0, durationMs / 1000)) {
            const { numberOfFrames, numberOfChannels, sampleRate, timestamp } = sample;
            const values = new Float32Array(numberOfFrames * numberOfChannels);
            sample.copyTo(values, { planeIndex: 0, format: 'f32' });
            sample.close();
            stopIfCancelled(signal);
            const perStep = (sampleRate * numberOfChannels * STEP_MS) / 1000;
            const offset = (timestamp * 1000) / STEP_MS;
            for (let at = 0; at < values.length; at++) {
                const step = Math.floor(offset + at / perStep);
                energy[step] = (energy[step] ?? 0) + (values[at] ?? 0) ** 2;
                counts[step] = (counts[step] ?? 0) + 1;
            }
        }
        const levels = energy.map((sum, step) => Math.sqrt(sum / (counts[step] || 1)));
        return { stepMs: STEP_MS, levels };
    });
