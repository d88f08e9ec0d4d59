import type { MessagePort } from 'node:worker_threads';

import type { JobProgress } from '@sfr/contract';

import { openBackend } from '../backend';
import { OFFICE_HANDLERS } from '../controllers/office';
import type { DatabaseLocation } from '../db/database';

import { asSent, type FromWorker, routeOf, toFailure, type ToWorker } from './messages';

/** The worker thread's whole life. It has connections of its own, so the database sees it as one more process. */
export const serveAsWorker = async (port: MessagePort, location: DatabaseLocation): Promise<void> => {
  const backend = await openBackend(location);
  const send = (message: FromWorker) => port.postMessage(message);
  const onProgress = (progress: JobProgress) => send({ progress });

  const serve = async (message: ToWorker) => {
    if (message === null) {
      await backend.db.close();
      port.close();
      return;
    }
    const { route, request } = message;
    const handler = OFFICE_HANDLERS.find(({ endpoint }) => routeOf(endpoint) === route);
    try {
      send({ answer: await handler?.run({ ...request, body: asSent(request.body), backend, onProgress } as never) });
    } catch (error) {
      send({ failure: toFailure(error) });
    }
  };
  port.on('message', (message: ToWorker) => void serve(message));
};
