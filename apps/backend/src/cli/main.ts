#!/usr/bin/env node
import { parentPort, workerData } from 'node:worker_threads';

import type { DatabaseLocation } from '../db/database';
import { serveAsWorker } from '../workers/serveAsWorker';

import { runCli } from './runCli';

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

void (parentPort ? serveAsWorker(parentPort, workerData as DatabaseLocation) : runCommand());
