import { MessageChannel } from 'node:worker_threads';

import type { JobProgress } from '@sfr/contract';
import { Piscina } from 'piscina';

import type { Backend } from '../backend';

import { type Outcome, type Task, toError, type ToWorker } from './messages';
import { performTask } from './runTask';

/** Each can hold a large file in memory. Further work waits for its turn. */
const MOST_WORKERS = 3;

/** The desk's pages share one more thread, where they wait for no import or report. */
const READS_AT_A_TIME = 16;
/** An idle thread ends, and gives back the memory of its largest file. */
const IDLE_MS = 900_000;

/** The built `sfr` is one file, which its workers load too. Run from source, there is no such file. */
const BUNDLE = __filename.endsWith('.cjs') ? __filename : undefined;

export interface Workers {
  run: (task: Task, onProgress?: (progress: JobProgress) => void) => Promise<unknown>;
  /** For short work that takes no lock. */
  read: (task: Task) => Promise<unknown>;
  /** Waits for the work in hand. */
  stop: () => Promise<void>;
}

const createPool = (filename: string, { db }: Backend, maxThreads: number, concurrentTasksPerWorker: number) => {
  const pool = new Piscina<ToWorker, Outcome>({
    filename,
    name: 'runTask',
    minThreads: 0,
    maxThreads,
    concurrentTasksPerWorker,
    idleTimeout: IDLE_MS,
    // An idle thread must still hear its connections close.
    atomics: 'disabled',
  });
  // A thread that dies between tasks is replaced. Unheard, its event would end the process.
  pool.on('error', () => undefined);
  const inHand = new Set<Promise<Outcome>>();

  return {
    run: async (task: Task, onProgress: (progress: JobProgress) => void = () => undefined) => {
      const { port1: heard, port2: progressPort } = new MessageChannel();
      heard.on('message', onProgress);
      const work = pool.run({ location: db.location, task, progressPort }, { transferList: [progressPort] });
      inHand.add(work);
      try {
        const outcome = await work;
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

const inThreads = (filename: string, backend: Backend): Workers => {
  // A thread does one long thing at a time, so that one in a transaction is never held up by another's workbook.
  const long = createPool(filename, backend, MOST_WORKERS, 1);
  const reading = createPool(filename, backend, 1, READS_AT_A_TIME);
  return {
    run: (task, onProgress) => backend.db.bePatientDuring(long.run(task, onProgress)),
    read: reading.run,
    stop: async () => void (await Promise.all([long.stop(), reading.stop()])),
  };
};

/** Runs the office's work away from the event loop that serves the sellers. */
export const createWorkers = (backend: Backend, bundle = BUNDLE): Workers =>
  bundle === undefined
    ? {
        run: (task, onProgress = () => undefined) => performTask(backend, task, onProgress),
        read: (task) => performTask(backend, task, () => undefined),
        stop: () => Promise.resolve(),
      }
    : inThreads(bundle, backend);
