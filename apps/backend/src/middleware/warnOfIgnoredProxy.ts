import type { Middleware } from 'koa';

import type { Log } from '../log';

const FORWARDED_HEADERS = ['Forwarded', 'X-Forwarded-For', 'X-Forwarded-Host', 'X-Forwarded-Proto'];

/** Says once, at the first such request, that a proxy stands in front and is not trusted. */
export const warnOfIgnoredProxy = (log: Log): Middleware => {
  let hasWarned = false;
  return (ctx, next) => {
    if (!hasWarned && !ctx.app.proxy && FORWARDED_HEADERS.some((header) => ctx.get(header) !== '')) {
      hasWarned = true;
      log.warn(
        'Forwarded headers arrive and are ignored, so the sign-in limits see every caller as one address. ' +
          'If a reverse proxy stands in front, set SFR_PROXIES=1.',
      );
    }
    return next();
  };
};
