// Prints a video's suggested steps as one line of JSON: [{ timeMs, tap?: { x, y } }].
import { suggestSteps } from '../src/core/suggest/suggestSteps';
import { openWithFfmpeg } from './lib/ffmpegFrames';

async function main(path: string | undefined): Promise<void> {
    if (!path) throw new Error('usage: npm run -s suggest -- VIDEO');
    const video = await openWithFfmpeg(path);
    const steps = [];
    for await (const { timeMs, tapArea: area } of suggestSteps(video, video)) {
        const tap = area ? { x: area.x + area.w / 2, y: area.y + area.h / 2 } : undefined;
        steps.push({ timeMs, tap });
    }
    console.log(JSON.stringify(steps));
}

main(process.argv[2]).catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
});
