import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { DIST, ROOT, run, TO_STDERR } from './run.mjs';

export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

const buildBackend = async () => {
  const { build } = await import('esbuild');
  const { dependencies } = JSON.parse(readFileSync(path.join(ROOT, 'package.json'), 'utf8'));
  await build({
    absWorkingDir: ROOT,
    entryPoints: ['apps/backend/src/cli/main.ts'],
    outfile: path.join(DIST, 'sfr.cjs'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    // The package installs only these, since they load native code or files of their own. Everything else is in the bundle.
    external: Object.keys(dependencies),
    logLevel: 'warning',
  });
};

const buildDesk = () =>
  run('npx', ['webpack', '--output-path', path.join(DIST, 'desk')], { cwd: 'apps/desk', stdio: TO_STDERR });

const buildPhone = () =>
  run('npx', ['expo', 'export', '--platform', 'web', '--output-dir', path.join(DIST, 'phone')], {
    cwd: 'apps/seller',
    env: EXPO_ENV,
    stdio: TO_STDERR,
  });

export const TARGETS = {
  backend: { app: 'apps/backend', output: 'sfr.cjs', build: buildBackend },
  desk: { app: 'apps/desk', output: 'desk/index.html', build: buildDesk },
  phone: { app: 'apps/seller', output: 'phone/index.html', build: buildPhone },
};

const NOT_SOURCE = /^(\.|(node_modules|dist|test|android|ios)$)|\.test\./;

const newestChange = (folder) =>
  readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !NOT_SOURCE.test(name))
    .map((entry) => {
      const file = path.join(folder, entry.name);
      return entry.isDirectory() ? newestChange(file) : statSync(file).mtimeMs;
    })
    .reduce((newest, changedAt) => Math.max(newest, changedAt), 0);

const isStale = ({ app, output }) => {
  const builtAt = statSync(path.join(DIST, output), { throwIfNoEntry: false })?.mtimeMs ?? 0;
  const librariesChangedAt = statSync(path.join(ROOT, 'package-lock.json')).mtimeMs;
  return builtAt < Math.max(librariesChangedAt, ...[app, 'packages'].map((dir) => newestChange(path.join(ROOT, dir))));
};

export const buildIfStale = async (names = Object.keys(TARGETS)) => {
  for (const name of names) {
    if (!Object.hasOwn(TARGETS, name)) throw new Error(`Build one of: ${Object.keys(TARGETS).join(', ')}`);
    if (isStale(TARGETS[name])) await TARGETS[name].build();
  }
};
