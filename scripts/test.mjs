import { installIfMissing } from './lib/install.mjs';
import { run } from './lib/run.mjs';
import { buildIfStale } from './lib/targets.mjs';

installIfMissing();
await buildIfStale();
run('npx', ['jest', ...process.argv.slice(2)]);
