import { refreshPlan } from './billing';
import { startExportQueue } from './exports/queue';
import { startMediaSweep } from './media';
import { startTakes } from './takes/recording';

/** Starts what runs in the background for the signed-in account. The result stops it. */
export function startAccountWork(): () => void {
    void refreshPlan();
    const stops = [startTakes(), startMediaSweep(), startExportQueue()];
    return () => stops.forEach((stop) => stop());
}
