import { mkdir } from 'node:fs/promises';
import { openDatabase } from './db/database';
import { localAddress } from './http/address';
import { buildApp } from './http/app';
import { readSettings } from './settings';

async function main(): Promise<void> {
    const settings = readSettings(process.env);
    await mkdir(settings.DATA_DIR, { recursive: true, mode: 0o700 });
    const db = await openDatabase(settings);
    const app = await buildApp({ settings, db });
    await app.listen({ host: settings.HOST, port: settings.PORT });
    console.log(`Interactive Guide Creator is at ${localAddress(app)}`);
    for (const signal of ['SIGINT', 'SIGTERM']) {
        process.once(
            signal,
            () =>
                void app
                    .close()
                    .then(() => db.close())
                    .then(() => process.exit()),
        );
    }
}

main().catch((error: unknown) => {
    console.error(error);
    process.exit(1);
});
