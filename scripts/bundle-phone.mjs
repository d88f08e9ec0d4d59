// The native bundles catch imports that only the web accepts. Bytecode is left out so that this runs on Arm Linux too.
import path from 'node:path';

import { installIfMissing } from './lib/install.mjs';
import { DIST, run } from './lib/run.mjs';
import { EXPO_ENV } from './lib/targets.mjs';

const platforms = ['--platform', 'android', '--platform', 'ios'];

installIfMissing();
run('npx', ['expo', 'export', ...platforms, '--no-bytecode', '--output-dir', path.join(DIST, 'native')], {
  cwd: 'apps/seller',
  env: EXPO_ENV,
});
