import { Problem } from '../src/core/problem';
import { startServer } from './server';
import { readSettings } from './settings';

function giveUp(error: unknown): never {
    console.error(error instanceof Problem ? error.message : error);
    process.exit(1);
}

async function main(): Promise<void> {
    const server = await startServer(readSettings(process.env));
    let stopping: Promise<void> | undefined;
    for (const signal of ['SIGINT', 'SIGTERM']) {
        // Ctrl+C can arrive twice: from the terminal, and passed on by npm.
        process.on(signal, () => (stopping ??= server.stop().then(() => process.exit(), giveUp)));
    }
    console.log(
        server.address
            ? `Interactive Guide Creator is at ${server.address}`
            : 'This worker is waiting for renders.',
    );
}

main().catch(giveUp);
