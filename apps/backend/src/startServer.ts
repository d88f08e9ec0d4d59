import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import { type AddressInfo, isIPv6 } from 'node:net';

import { createApp } from './app';
import type { Backend } from './backend';
import { createLog, type Log, refusalFor } from './log';
import { createJobs } from './services/jobs/createJobs';
import { isDailyBackupDue, removeExpired } from './services/maintenance';
import { readSettings, type Settings } from './settings';
import { createWorkers } from './workers/createWorkers';

const TIDY_EVERY_MS = 3_600_000;
const REQUEST_GRACE_MS = 20_000;
const IDLE_CHECK_MS = 50;

/** Longer than proxies keep an idle connection, so that they never reuse one that we are closing. */
const KEEP_ALIVE_MS = 130_000;

export interface ServerOptions {
  port: number;
  host: string;
  settings?: Settings;
  /** Holds the built `phone` and `desk` folders. By default, the folder of the bundle. */
  webFolder?: string;
  log?: Log;
}

export interface RunningServer {
  /** Its real address, also when the port was left to the system. */
  url: string;
  http: Server;
  /** Lets requests and jobs finish. The database stays open. */
  stop: () => Promise<void>;
}

const closeGently = async (http: Server): Promise<void> => {
  const closeIdle = setInterval(() => http.closeIdleConnections(), IDLE_CHECK_MS);
  const giveUp = setTimeout(() => http.closeAllConnections(), REQUEST_GRACE_MS);
  await new Promise((resolve) => http.close(resolve));
  clearInterval(closeIdle);
  clearTimeout(giveUp);
};

export const startServer = async (backend: Backend, options: ServerOptions): Promise<RunningServer> => {
  const { port, host, settings = readSettings(process.env), webFolder = __dirname } = options;
  const log = options.log ?? createLog(settings.logLevel);
  const jobs = createJobs(backend, log);
  const workers = createWorkers(backend);

  const app = createApp({ backend, settings, log, jobs, workers, webFolder });
  const answer = app.callback();
  const http = createServer({ keepAliveTimeout: KEEP_ALIVE_MS }, (request, response) => void answer(request, response));
  await once(http.listen(port, host), 'listening');

  const { backups } = settings;
  const backUpIfDue = async () => {
    if (await isDailyBackupDue(backend, backups)) await workers.run({ backups });
  };
  const logFailure = (error: unknown) => void refusalFor(error, log);
  const tidy = () => removeExpired(backend, settings).catch(logFailure).then(backUpIfDue).catch(logFailure);
  let tidying = tidy();
  const tidyTimer = setInterval(() => void (tidying = tidy()), TIDY_EVERY_MS);

  return {
    url: `http://${isIPv6(host) ? `[${host}]` : host}:${(http.address() as AddressInfo).port}`,
    http,
    stop: async () => {
      clearInterval(tidyTimer);
      await closeGently(http);
      await Promise.all([jobs.whenIdle(), tidying]);
      await workers.stop();
    },
  };
};

/** Waits for SIGINT or SIGTERM and stops the server cleanly. The same signal again ends the process at once. */
export const untilStopped = async (server: RunningServer): Promise<void> => {
  await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  await server.stop();
};
