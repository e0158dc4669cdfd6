import { create } from 'zustand';

export interface ExportProgress {
    readonly stage: 'Building' | 'Uploading' | 'Rendering' | 'Downloading';
    readonly fraction: number;
}

interface ExportActivity {
    /** By job id, for the jobs being worked on. */
    readonly progress: Readonly<Record<string, ExportProgress | undefined>>;
    /** The server could not be reached when it was last needed. */
    readonly offline: boolean;
}

export const useExportActivity = create<ExportActivity>(() => ({ progress: {}, offline: false }));

export function showExportProgress(jobId: string, now: ExportProgress | undefined): void {
    useExportActivity.setState(({ progress }) => ({ progress: { ...progress, [jobId]: now } }));
}
