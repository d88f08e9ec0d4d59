import type Router from '@koa/router';

import { createApp } from '../src/app';
import type { Backend } from '../src/backend';
import { createLog } from '../src/log';
import { createJobs } from '../src/services/jobs/createJobs';
import { readSettings } from '../src/settings';
import { createWorkers } from '../src/workers/createWorkers';

export type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** Every route of every router that the app mounts, so that a new one cannot escape the tests that walk them. */
export const listRoutes = (backend: Backend) => {
  const log = createLog('silent');
  const app = createApp({
    backend,
    log,
    settings: readSettings({}),
    jobs: createJobs(backend, log),
    workers: createWorkers(backend),
    webFolder: '',
  });
  return app.middleware
    .flatMap((middleware) => (middleware as { router?: Router }).router?.stack ?? [])
    .flatMap(({ methods, path }) =>
      methods
        .filter((method) => method !== 'HEAD')
        .map((method) => ({ method: method.toLowerCase() as Method, path: String(path), name: `${method} ${path}` })),
    );
};
