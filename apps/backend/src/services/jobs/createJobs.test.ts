import { setTimeout as sleep } from 'node:timers/promises';

import { plainText } from '@sfr/messages';

import { createWorld } from '../../../test/createWorld';
import { conflict } from '../../errors';
import { createLog } from '../../log';

import { createJobs } from './createJobs';

const PROGRESS = { step: 'Reading', done: 1, total: 2 };

/** Two runners on one database stand for two processes. */
const setUp = async () => {
  const world = await createWorld();
  const runner = () => createJobs(world.backend, createLog('silent'));
  let finish = (_result: unknown) => {};
  const here = runner();
  const { jobId } = await here.start('acme', (report) => {
    report(PROGRESS);
    return new Promise((resolve) => (finish = resolve));
  });
  const complete = (result: unknown) => {
    finish(result);
    return here.whenIdle();
  };
  return { world, here, elsewhere: runner(), jobId, complete };
};

test("another process can follow a job's progress and read its result, for its own company only", async () => {
  const { here, elsewhere, jobId, complete } = await setUp();
  expect(await here.get('acme', jobId)).toMatchObject({ state: 'running', progress: PROGRESS });
  await expect(here.get('rival', jobId)).rejects.toMatchObject({ status: 404 });
  while ((await elsewhere.get('acme', jobId)).progress === null) await sleep(50);

  await complete({ rows: 2 });
  expect(await elsewhere.get('acme', jobId)).toEqual({
    state: 'done',
    progress: PROGRESS,
    result: { rows: 2 },
    failure: null,
  });
});

test('a job whose process has gone silent reads as failed', async () => {
  const { world, elsewhere, jobId, complete } = await setUp();
  world.clock.set('2027-01-06T15:03:00.000Z');
  expect(await elsewhere.get('acme', jobId)).toMatchObject({ state: 'failed', failure: { code: 'interrupted' } });
  await complete(null);
});

test("a refusal becomes the job's failure, with its details", async () => {
  const jobs = createJobs((await createWorld()).backend, createLog('silent'));
  const { jobId } = await jobs.start('acme', () =>
    Promise.reject(conflict('needs_confirming', plainText('Older file'), { rows: 1 })),
  );
  await jobs.whenIdle();
  expect((await jobs.get('acme', jobId)).failure).toMatchObject({
    code: 'needs_confirming',
    message: 'Older file',
    details: { rows: 1 },
  });
});
