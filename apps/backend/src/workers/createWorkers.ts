import { on, once } from 'node:events';
import { Worker } from 'node:worker_threads';

import type { JobProgress } from '@sfr/contract';
import limitTo from 'p-limit';

import type { Backend } from '../backend';
import type { Handler } from '../controllers/office/handle';

import { type FromWorker, type LongRequest, routeOf, toError, type ToWorker } from './messages';

/** Each can hold a large file in memory. Further work waits for its turn. */
const MOST_WORKERS = 3;

/** The built `sfr` is one file, which its workers load too. Run from source, there is no such file. */
const BUNDLE = __filename.endsWith('.cjs') ? __filename : undefined;

type OnProgress = (progress: JobProgress) => void;

export interface Workers {
  run: (handler: Handler, request: LongRequest, onProgress?: OnProgress) => Promise<unknown>;
  /** Waits for the work in hand. */
  stop: () => Promise<void>;
}

const ask = async (worker: Worker, question: ToWorker, onProgress: OnProgress) => {
  // This throws when the worker dies, as it does when it runs out of memory.
  const messages = on(worker, 'message') as AsyncIterable<[FromWorker]>;
  worker.postMessage(question);
  for await (const [message] of messages) {
    if (!('progress' in message)) return message;
    onProgress(message.progress);
  }
  throw new Error('The worker gave no answer');
};

const dismiss = async (worker: Worker) => {
  worker.postMessage(null satisfies ToWorker);
  await once(worker, 'exit');
};

/** A thread does one thing at a time, so that one in a transaction is never held up by another's workbook. */
const inThreads = (bundle: string, { db }: Backend): Workers => {
  const inTurn = limitTo(MOST_WORKERS);
  const idle = new Set<Worker>();
  const inHand = new Set<Promise<unknown>>();

  const start = () => {
    const worker: Worker = new Worker(bundle, { workerData: db.location }).on('error', () => idle.delete(worker));
    return worker;
  };

  const run = async (handler: Handler, request: LongRequest, onProgress: OnProgress) => {
    const [worker = start()] = idle;
    idle.delete(worker);
    const outcome = await ask(worker, { route: routeOf(handler.endpoint), request }, onProgress);
    idle.add(worker);
    if ('failure' in outcome) throw toError(outcome.failure);
    return outcome.answer;
  };

  return {
    run: (handler, request, onProgress = () => undefined) => {
      const work = inTurn(run, handler, request, onProgress).finally(() => inHand.delete(work));
      inHand.add(work);
      return work;
    },
    stop: async () => {
      await Promise.allSettled(inHand);
      await Promise.all([...idle].map(dismiss));
    },
  };
};

const inThisThread = (backend: Backend): Workers => ({
  run: ({ run }, request, onProgress = () => undefined) => run({ ...request, backend, onProgress } as never),
  stop: () => Promise.resolve(),
});

/** Runs the office's long work away from the event loop that serves the sellers. */
export const createWorkers = (backend: Backend): Workers =>
  BUNDLE === undefined ? inThisThread(backend) : inThreads(BUNDLE, backend);
