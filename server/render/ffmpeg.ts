import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';
import { isStorageFull, Problem } from '../../src/core/problem';
import type { Studio } from './studio';

export type Args = readonly (string | number)[];

const INSTALL =
    'GIF and video export need ffmpeg, with ffprobe and libx264, on the server. Install it there (apt install ffmpeg, or brew install ffmpeg) and try again.';

/** ffmpeg mentions this and carries on, which would freeze the rest of a clip. */
const CUT_OFF = /partial file|ended prematurely/;

/** ffmpeg gave up on its input. What it said is for the log, not for the author. */
export class Unreadable extends Error {
    override name = 'Unreadable';
}

function failureFrom(said: string, killedBy: string | null): Error {
    if (killedBy) return new Error(`ffmpeg was stopped by ${killedBy}`);
    if (isStorageFull(said)) return new Error(said);
    return /Unknown encoder|Unrecognized option/.test(said)
        ? new Problem(INSTALL, { cause: said })
        : new Unreadable(said);
}

/** Settles only once the program has ended, so its files can then be removed. */
export async function run<T>(
    { programs, folder, signal }: Studio,
    program: keyof Studio['programs'],
    args: Args,
    read: (output: Readable) => Promise<T>,
): Promise<T> {
    signal.throwIfAborted();
    const child = spawn(programs[program], ['-v', 'error', ...args.map(String)], {
        cwd: folder,
        stdio: ['ignore', 'pipe', 'pipe'],
        // Out of reach of the terminal's Ctrl+C, which would pass for a failed render.
        detached: process.platform !== 'win32',
    });
    const kill = () => child.kill('SIGKILL');
    signal.addEventListener('abort', kill);
    let said = '';
    child.stderr.on('data', (chunk) => (said = (said + chunk).slice(-2000)));
    const reading = read(child.stdout);
    reading.catch(kill);
    try {
        const [code, killedBy] = await once(child, 'close').catch((error) => {
            throw error.code === 'ENOENT' ? new Problem(INSTALL) : error;
        });
        signal.throwIfAborted();
        const result = await reading;
        if (code !== 0 || CUT_OFF.test(said)) throw failureFrom(said, killedBy);
        return result;
    } finally {
        signal.removeEventListener('abort', kill);
    }
}

/** Returns the number of frames written. */
export function ffmpeg(
    studio: Studio,
    args: Args,
    onFrames?: (frames: number) => void,
): Promise<number> {
    return run(studio, 'FFMPEG', ['-progress', 'pipe:1', '-y', ...args], async (output) => {
        let frames = 0;
        for await (const line of createInterface(output)) {
            if (!line.startsWith('frame=')) continue;
            frames = Number(line.slice('frame='.length));
            onFrames?.(frames);
        }
        return frames;
    });
}
