import type { MeasureLoudness } from './types';

/** None of the app's phone libraries hands decoded sound to JavaScript. */
export const measureLoudness: MeasureLoudness = async () => null;
