import { startServer } from './server';

export default async function globalSetup() {
    const { address, dataDir, stop } = await startServer();
    process.env.APP_ADDRESS = address;
    process.env.APP_DATA_DIR = dataDir;
    return stop;
}
