import { buildWhatIsStale } from './lib/bundles.mjs';
import { installPackages } from './lib/install.mjs';

await installPackages();
await buildWhatIsStale();
await import('../dist/server.mjs');
