import type { Middleware } from 'koa';

import type { Log } from '../log';

const levelOf = (status: number) => (status >= 400 && status !== 404 ? 'info' : 'http');

/** Logs refusals, and at the `http` level every request. The query string is left out, since it holds users' text. */
export const logRequests =
  (log: Log): Middleware =>
  async (ctx, next) => {
    const started = performance.now();
    await next();
    const level = levelOf(ctx.status);
    if (!log.isLevelEnabled(level)) return;
    const ms = Math.round(performance.now() - started);
    log.log(level, `${ctx.method} ${ctx.path}`, { status: ctx.status, ms, address: ctx.ip });
  };
