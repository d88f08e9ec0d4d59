import { buildIfStale } from './lib/targets.mjs';

const names = process.argv.slice(2);
await buildIfStale(names.length > 0 ? names : undefined);
