import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import type { Environment } from '../src/settings';

const ROOT = path.resolve(__dirname, '../../..');
const BUNDLE = path.resolve(ROOT, process.env.SFR_DIST ?? 'dist', 'sfr.cjs');

/** Builds the bundle, unless it is newer than its sources. */
export const buildSfr = () => void execFileSync(process.execPath, ['scripts/build.mjs', 'backend'], { cwd: ROOT });

/** The built `sfr` as a process of its own. */
export const spawnSfr = (environment: Environment, ...args: string[]) => {
  const child = spawn(process.execPath, [BUNDLE, ...args], {
    env: { ...process.env, ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const ended = once(child, 'exit').then(([code, signal]) => ({ code, signal }));
  const signal = (name: NodeJS.Signals) => {
    child.kill(name);
    return ended;
  };
  return { child, ended, signal };
};

/** `sfr serve` on a free port of this machine. */
export const spawnServer = async (environment: Environment) => {
  const running = spawnSfr(environment, 'serve', '--port', '0');
  const printed = await Promise.race([once(running.child.stdout, 'data'), running.ended]);
  const [url] = /http:\/\/[\d.:]+/.exec(String(printed)) ?? [];
  if (!url) throw new Error('sfr serve did not start');
  return { ...running, url };
};
