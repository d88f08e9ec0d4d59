// Runs the demo where a phone on the same network can reach it, and Expo pointed at it.
import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { installIfMissing } from './lib/install.mjs';
import { DIST, run } from './lib/run.mjs';
import { buildIfStale } from './lib/targets.mjs';

const networkAddress = Object.values(networkInterfaces())
  .flat()
  .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;

const { host, port } = parseArgs({
  options: { host: { type: 'string', default: networkAddress }, port: { type: 'string', default: '4601' } },
}).values;
if (!host) throw new Error('This computer is on no network that a phone could reach. Join one, or give --host.');

installIfMissing();
await buildIfStale();

const demo = spawn(process.execPath, [path.join(DIST, 'sfr.cjs'), 'demo', '--host', host, '--port', port], {
  stdio: ['ignore', 'inherit', 'inherit'],
});
process.on('exit', () => demo.kill());

console.log(
  [
    'The phone needs Expo Go for SDK 57, which the stores may no longer carry.',
    '  Android: install it from https://expo.dev/go, choosing SDK 57.',
    '  iPhone: only the store’s version installs. If that is newer, build the app: see docs/phone-build.md.',
  ].join('\n'),
);

run('npx', ['expo', 'start'], {
  cwd: 'apps/seller',
  env: { EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_SERVER_URL: `http://${host}:${port}` },
});
process.exit();
