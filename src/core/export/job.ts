import type { ExportFormat } from '../guide/limits';
import type { Instant, MediaPath, Step } from '../guide/model';
import { counted, keepVisible } from '../text';

export const SECONDS_PER_SLIDE = { least: 1, most: 10, usual: 3 } as const;

export interface ExportOptions {
    readonly secondsPerSlide: number;
    readonly includeCaptions: boolean;
}

export interface ExportJob {
    readonly id: string;
    readonly guideId: string;
    /** The guide's title when the export was asked for. */
    readonly title: string;
    readonly format: ExportFormat;
    readonly options: ExportOptions;
    readonly status: 'queued' | 'rendering' | 'done' | 'failed';
    readonly fileUri: MediaPath | null;
    readonly fileBytes: number | null;
    readonly error: string | null;
    readonly createdAt: Instant;
}

interface FormatFacts {
    readonly name: string;
    readonly extension: string;
    readonly mimeType: string;
    /** Apple's name for the file type. */
    readonly uti: string;
    /** A movie plays by itself, is rendered by the server and can go to the gallery. */
    readonly isMovie: boolean;
}

export const FORMATS: Readonly<Record<ExportFormat, FormatFacts>> = {
    pdf: {
        name: 'PDF',
        extension: 'pdf',
        mimeType: 'application/pdf',
        uti: 'com.adobe.pdf',
        isMovie: false,
    },
    ppt: {
        name: 'PPT',
        extension: 'pptx',
        mimeType: 'application/vnd.openxmlformats-officedocument.presentationml.presentation',
        uti: 'org.openxmlformats.presentationml.presentation',
        isMovie: false,
    },
    gif: {
        name: 'GIF',
        extension: 'gif',
        mimeType: 'image/gif',
        uti: 'com.compuserve.gif',
        isMovie: true,
    },
    video: {
        name: 'Video',
        extension: 'mp4',
        mimeType: 'video/mp4',
        uti: 'public.mpeg-4',
        isMovie: true,
    },
};

export function isUnfinished({ status }: ExportJob): boolean {
    return status === 'queued' || status === 'rendering';
}

export function stepsUsedBy<Used extends Pick<Step, 'type'>>(
    format: ExportFormat,
    steps: readonly Used[],
): Used[] {
    return steps.filter((step) => format !== 'gif' || step.type === 'image');
}

/** Why these steps cannot be exported in this format, or null when they can. */
export function obstacleTo(
    format: ExportFormat,
    steps: readonly Pick<Step, 'type'>[],
): string | null {
    if (steps.length === 0) return 'A guide with 0 steps cannot be exported.';
    if (stepsUsedBy(format, steps).length > 0) return null;
    return 'A GIF uses only image steps, and this guide has none.';
}

export function leftOutNote(
    format: ExportFormat,
    steps: readonly Pick<Step, 'type'>[],
): string | null {
    const count = steps.length - stepsUsedBy(format, steps).length;
    if (count === 0) return null;
    return `${counted(count, 'video step')} ${count === 1 ? 'is' : 'are'} left out.`;
}

// What some file system or URL treats specially, and the marks that could disguise an extension.
const UNFIT_FOR_NAMES = /[\\/:*?"<>|%#\s\u200E\u200F\u202A-\u202E\u2066-\u2069]+/g;

// File systems allow 255 bytes, and a UTF-16 unit takes at most three.
const LONGEST_NAME = 80;

export function fileNameOf({ title, format }: Pick<ExportJob, 'title' | 'format'>): string {
    let name = title.replace(UNFIT_FOR_NAMES, ' ');
    for (let most = LONGEST_NAME; name.length > LONGEST_NAME; most--)
        name = keepVisible(name, most);
    return `${name.replace(/^[. ]+|[. ]+$/g, '') || 'Guide'}.${FORMATS[format].extension}`;
}
