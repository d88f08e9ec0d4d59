import { randomUUID } from 'node:crypto';

import type { Job, JobProgress } from '@sfr/contract';
import { inEnglish } from '@sfr/messages';

import type { Backend } from '../../backend';
import { insertRows } from '../../db/insertRows';
import { notFound } from '../../errors';
import { type Log, refusalFor } from '../../log';

const SAVE_EVERY_MS = 1_000;
const PRESUMED_DEAD_AFTER_MS = 120_000;

type JobWork = (report: (progress: JobProgress) => void) => Promise<unknown>;

const STARTED: Job = { state: 'running', progress: null, result: null, failure: null };

const INTERRUPTED: Job = {
  ...STARTED,
  state: 'failed',
  failure: { code: 'interrupted', message: inEnglish({ code: 'job_interrupted' }), why: { code: 'job_interrupted' } },
};

/** Starts long work, and stores how it is going so that any process can answer for it. */
export const createJobs = (backend: Backend, log: Log) => {
  const running = new Map<string, { companyId: string; status: Job }>();
  const unfinished = new Set<Promise<void>>();

  const save = (companyId: string, id: string, status: Job) =>
    backend.db.writeShared((sql) => {
      const row = { companyId, id, status: JSON.stringify(status), updatedAt: backend.now().toISOString() };
      return insertRows(sql, 'jobs', [row], { key: ['companyId', 'id'], update: ['status', 'updatedAt'] });
    });

  const run = async (companyId: string, id: string, work: JobWork) => {
    const job = { companyId, status: STARTED };
    running.set(id, job);
    const saveQuietly = () => save(companyId, id, job.status).catch((error: unknown) => refusalFor(error, log));
    const heartbeat = setInterval(() => void saveQuietly(), SAVE_EVERY_MS);
    try {
      const result = await work((progress) => (job.status = { ...job.status, progress }));
      job.status = { ...job.status, state: 'done', result: result ?? null };
    } catch (error) {
      const { code, message, why, details } = refusalFor(error, log);
      job.status = { ...job.status, state: 'failed', failure: { code, message, why, details } };
    }
    clearInterval(heartbeat);
    // An end that cannot be stored, as on a full disk, is still told from memory.
    await save(companyId, id, job.status).then(
      () => running.delete(id),
      (error: unknown) => refusalFor(error, log),
    );
  };

  const stored = async (companyId: string, id: string): Promise<Job> => {
    const row = await backend.db.read((sql) =>
      sql.selectFrom('jobs').selectAll().where('companyId', '=', companyId).where('id', '=', id).executeTakeFirst(),
    );
    if (!row) throw notFound({ code: 'no_such_job' });
    const status = JSON.parse(row.status) as Job;
    const isSilent = backend.now().getTime() - Date.parse(row.updatedAt) > PRESUMED_DEAD_AFTER_MS;
    return status.state === 'running' && isSilent ? INTERRUPTED : status;
  };

  return {
    start: async (companyId: string, work: JobWork): Promise<{ jobId: string }> => {
      const jobId = randomUUID();
      await save(companyId, jobId, STARTED);
      const finished = run(companyId, jobId, work).finally(() => unfinished.delete(finished));
      unfinished.add(finished);
      return { jobId };
    },
    get: async (companyId: string, id: string): Promise<Job> => {
      const job = running.get(id);
      return job?.companyId === companyId ? job.status : stored(companyId, id);
    },
    whenIdle: async (): Promise<void> => {
      await Promise.all(unfinished);
    },
  };
};

export type Jobs = ReturnType<typeof createJobs>;
