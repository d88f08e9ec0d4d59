#!/usr/bin/env node
import { isMainThread } from 'node:worker_threads';

import { runCli } from './runCli';

// The worker pool loads this same file, and calls this.
export { runTask } from '../workers/runTask';

const runCommand = async () => {
  // A reader that has seen enough, as `head` does, is no reason to stop halfway through a command.
  process.stdout.on('error', (error: NodeJS.ErrnoException) => {
    if (error.code !== 'EPIPE') throw error;
  });

  process.exitCode = await runCli(process.argv.slice(2), {
    environment: process.env,
    writeOut: (text) => process.stdout.write(text),
    writeError: (text) => process.stderr.write(text),
  });
};

if (isMainThread) void runCommand();
