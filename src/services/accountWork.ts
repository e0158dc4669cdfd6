import { refreshPlan } from './billing';
import { startMediaSweep } from './media';

/** Starts what runs in the background for the signed-in account. The result stops it. */
export function startAccountWork(): () => void {
    void refreshPlan();
    const stops = [startMediaSweep()];
    return () => stops.forEach((stop) => stop());
}
