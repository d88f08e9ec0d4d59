import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = path.resolve(fileURLToPath(import.meta.url), '../../..');

/** Where builds go. */
export const DIST = path.resolve(ROOT, process.env.SFR_DIST ?? 'dist');

/** Runs a program to its end, and exits with its status when it fails. */
export const run = (command, args, { cwd = '.', env, stdio = 'inherit' } = {}) => {
  const { status, error } = spawnSync(command, args, {
    cwd: path.resolve(ROOT, cwd),
    env: { ...process.env, ...env },
    stdio,
    // On Windows npm and npx are batch files, which only a shell can start.
    shell: process.platform === 'win32' && command !== process.execPath,
  });
  if (error) throw error;
  if (status !== 0) process.exit(status ?? 1);
};

/** For preparation steps, whose output must stay out of a command's own standard output. */
export const TO_STDERR = ['ignore', process.stderr, process.stderr];
