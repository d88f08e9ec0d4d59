import path from 'node:path';

import { createWorld } from '../../test/createWorld';
import { createLog } from '../log';
import { createJobs } from '../services/jobs/createJobs';

import { createWorkers } from './createWorkers';

const FAILING_WORKER = path.resolve(__dirname, '../../test/fixtures/failingWorker.cjs');

test('workers that exit fail their own jobs, later work runs, and stopping does not hang', async () => {
  const { backend } = await createWorld();
  const workers = createWorkers(backend, FAILING_WORKER);
  const jobs = createJobs(backend, createLog('silent'));
  const routes = ['exit', 'exit quietly', 'exit', 'exit quietly', 'finish'];

  const started = await Promise.all(
    routes.map((route) => jobs.start('acme', (onProgress) => workers.run({ route, request: {} }, onProgress))),
  );
  await jobs.whenIdle();
  const last = workers.run({ route: 'finish', request: {} });
  await workers.stop();

  expect(await Promise.all(started.map(({ jobId }) => jobs.get('acme', jobId)))).toMatchObject([
    ...Array(4).fill({ state: 'failed' }),
    { state: 'done', result: 'done' },
  ]);
  expect(await last).toBe('done');
});
