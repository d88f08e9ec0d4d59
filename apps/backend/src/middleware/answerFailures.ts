import type { Middleware } from 'koa';

import { notFound } from '../errors';
import { type Log, refusalFor } from '../log';

const RETRY_AFTER_SECONDS = 15;

/** The one place where an error becomes `{ code, message }` with a real status. */
export const answerFailures =
  (log: Log): Middleware =>
  async (ctx, next) => {
    try {
      await next();
      if (ctx.status === 404 && ctx.body === undefined) throw notFound({ code: 'no_such_address' });
    } catch (error) {
      const { status, code, message, why, details } = refusalFor(error, log);
      ctx.remove('Content-Disposition');
      if (status === 429) ctx.set('Retry-After', String((details as { retryAfter: number }).retryAfter));
      if (status === 503) ctx.set('Retry-After', String(RETRY_AFTER_SECONDS));
      ctx.status = status;
      ctx.type = 'json';
      ctx.body = { code, message, why, details };
    }
  };
