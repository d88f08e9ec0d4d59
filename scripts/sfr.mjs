// The `sfr` command in a checkout: it installs and builds what is missing, then runs the bundle.
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { installIfMissing } from './lib/install.mjs';
import { DIST } from './lib/run.mjs';
import { buildIfStale } from './lib/targets.mjs';

const servesPages = ['demo', 'serve'].includes(process.argv[2]);

installIfMissing();
await buildIfStale(servesPages ? undefined : ['backend']);

// npm runs scripts from the root, but file names are meant from where the command was typed.
process.chdir(process.env.INIT_CWD ?? '.');
await import(pathToFileURL(path.join(DIST, 'sfr.cjs')));
