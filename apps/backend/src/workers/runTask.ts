import type { JobProgress } from '@sfr/contract';

import { type Backend, openBackend } from '../backend';
import { OFFICE_HANDLERS } from '../controllers/office';
import { answerOf } from '../controllers/office/handle';
import { makeDailyBackup } from '../services/maintenance';

import { asSent, type Outcome, routeOf, type Task, toFailure, type ToWorker } from './messages';

/** The office can wait longer for a lock than a phone: most often for another worker's import. */
const PATIENCE_MS = 30_000;

export const performTask = async (backend: Backend, task: Task, onProgress: (progress: JobProgress) => void) => {
  if ('backups' in task) return makeDailyBackup(backend, task.backups);
  const { route, request } = task;
  const handler = OFFICE_HANDLERS.find(({ endpoint }) => routeOf(endpoint) === route);
  return handler && answerOf(handler, { ...request, body: asSent(request.body), backend, onProgress });
};

let opening: Promise<Backend> | undefined;

/** Tasks that start together share one backend, and one that failed to open is tried again. */
const ownBackend = (location: ToWorker['location']) =>
  (opening ??= openBackend(location, undefined, PATIENCE_MS).catch((error: unknown) => {
    opening = undefined;
    throw error;
  }));

/** What the pool calls in a worker thread. The thread has connections of its own, like one more process. */
export const runTask = async ({ location, task, progressPort }: ToWorker): Promise<Outcome> => {
  try {
    const backend = await ownBackend(location);
    return { answer: await performTask(backend, task, (progress) => progressPort.postMessage(progress)) };
  } catch (error) {
    return { failure: toFailure(error) };
  }
};
