import { MessageChannel } from 'node:worker_threads';

import type { JobProgress } from '@sfr/contract';
import { Piscina } from 'piscina';

import type { Backend } from '../backend';

import { type Outcome, type Task, toError, type ToWorker } from './messages';
import { performTask } from './runTask';

/** Each can hold a large file in memory. Further work waits for its turn. */
const MOST_WORKERS = 3;

/** An idle thread ends, and gives back the memory of its largest file. */
const IDLE_MS = 900_000;

/** The built `sfr` is one file, which its workers load too. Run from source, there is no such file. */
const BUNDLE = __filename.endsWith('.cjs') ? __filename : undefined;

export interface Workers {
  run: (task: Task, onProgress?: (progress: JobProgress) => void) => Promise<unknown>;
  /** Waits for the work in hand. */
  stop: () => Promise<void>;
}

/** A thread does one thing at a time, so that one in a transaction is never held up by another's workbook. */
const inThreads = (filename: string, { db }: Backend): Workers => {
  const pool = new Piscina<ToWorker, Outcome>({
    filename,
    name: 'runTask',
    minThreads: 0,
    maxThreads: MOST_WORKERS,
    idleTimeout: IDLE_MS,
    // An idle thread must still hear its connections close.
    atomics: 'disabled',
  });
  // A thread that dies between tasks is replaced. Unheard, its event would end the process.
  pool.on('error', () => undefined);
  const inHand = new Set<Promise<Outcome>>();

  return {
    run: async (task, onProgress = () => undefined) => {
      const { port1: heard, port2: progressPort } = new MessageChannel();
      heard.on('message', onProgress);
      const work = pool.run({ location: db.location, task, progressPort }, { transferList: [progressPort] });
      inHand.add(work);
      try {
        const outcome = await db.bePatientDuring(work);
        if ('failure' in outcome) throw toError(outcome.failure);
        return outcome.answer;
      } finally {
        inHand.delete(work);
        heard.close();
      }
    },
    stop: async () => {
      await Promise.allSettled(inHand);
      await pool.destroy();
    },
  };
};

/** Runs long work away from the event loop that serves the sellers. */
export const createWorkers = (backend: Backend, bundle = BUNDLE): Workers =>
  bundle === undefined
    ? {
        run: (task, onProgress = () => undefined) => performTask(backend, task, onProgress),
        stop: () => Promise.resolve(),
      }
    : inThreads(bundle, backend);
