import { buildWhatIsStale } from './lib/bundles.mjs';

await buildWhatIsStale();
