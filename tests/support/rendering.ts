import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { copyFileSync, mkdirSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { kindOf, SIGNATURE_BYTES } from '../../server/media/kinds';
import { render } from '../../server/render/render';
import { exportRequestSchema } from '../../src/core/contract';
import { ffmpeg, generatedFile } from './numberedVideo';

export function plainPicture(color: string, size = '180x400', extension = 'png'): string {
    return generatedFile(
        extension,
        '-f',
        'lavfi',
        '-i',
        `color=${color}:s=${size},format=rgb24`,
        '-frames:v',
        1,
    );
}

export const imageStep = (picture, more = {}) => ({ type: 'image', picture, ...more });

export const videoStep = (media, durationMs, more = {}) => ({
    type: 'video',
    durationMs,
    video: media && { media, atMs: 0 },
    sound: null,
    ...more,
});

export function exportRequest(steps, { format = 'video', secondsPerSlide = 1, ...frame } = {}) {
    return {
        key: randomUUID(),
        format,
        options: { secondsPerSlide },
        frame: { width: 180, height: 400, ...frame },
        guide: { steps },
    };
}

/** The server's renderer on a folder of its own, without the API and the queue. */
export function openStudio() {
    const folder = mkdtempSync(join(tmpdir(), 'guide-studio-'));
    const uploads = new Map();
    const programs = {
        FFMPEG: process.env.FFMPEG ?? 'ffmpeg',
        FFPROBE: process.env.FFPROBE ?? 'ffprobe',
    };
    return {
        folder,
        upload(path: string): string {
            const id = randomUUID();
            copyFileSync(path, join(folder, id));
            uploads.set(id, kindOf(readFileSync(path).subarray(0, SIGNATURE_BYTES)));
            return id;
        },
        async render(steps, { onProgress = () => {}, ...choices } = {}): Promise<string> {
            const scratch = randomUUID();
            mkdirSync(join(folder, scratch));
            const request = exportRequestSchema.parse(exportRequest(steps, choices));
            const { signal } = new AbortController();
            return join(
                folder,
                await render(request, { programs, folder, scratch, uploads, signal, onProgress }),
            );
        },
        close: () => rmSync(folder, { recursive: true, force: true }),
    };
}

export function probe(path: string, ...args: string[]) {
    const asked = ['-v', 'error', '-of', 'json', '-show_format', '-show_streams', ...args, path];
    return JSON.parse(String(execFileSync('ffprobe', asked, { maxBuffer: 1e9 })));
}

/** Every frame of a picture or video, as RGB. */
export function decodedFrames(path: string) {
    const { width, height } = probe(path).streams[0];
    const exact = ['-sws_flags', 'accurate_rnd+full_chroma_int', '-vsync', 'passthrough'];
    const bytes = ffmpeg('-i', path, ...exact, '-pix_fmt', 'rgb24', '-f', 'rawvideo', '-');
    const size = width * height * 3;
    return Array.from({ length: bytes.length / size }, (_, index) => {
        const rgb = bytes.subarray(index * size, (index + 1) * size);
        return {
            rgb,
            at: (x, y) => [...rgb.subarray((y * width + x) * 3, (y * width + x + 1) * 3)],
        };
    });
}
