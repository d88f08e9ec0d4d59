// The native bundles catch imports that only the web accepts, and syntax that Hermes does not.
import path from 'node:path';

import { installIfMissing } from './lib/install.mjs';
import { DIST, run } from './lib/run.mjs';
import { EXPO_ENV } from './lib/targets.mjs';

const platforms = ['--platform', 'android', '--platform', 'ios'];

// The Hermes compiler has no build for Arm Linux.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];

installIfMissing();
run('npx', ['expo', 'export', ...platforms, ...bytecode, '--output-dir', path.join(DIST, 'native')], {
  cwd: 'apps/seller',
  env: EXPO_ENV,
});
