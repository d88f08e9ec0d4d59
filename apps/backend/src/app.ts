import cors from '@koa/cors';
import Koa from 'koa';
import compress from 'koa-compress';

import { answerFailures } from './middleware/answerFailures';
import { deskCookie } from './middleware/deskCookie';
import { logRequests } from './middleware/logRequests';
import { securityHeaders } from './middleware/securityHeaders';
import { serveWebBuilds } from './middleware/serveWebBuilds';
import { warnOfIgnoredProxy } from './middleware/warnOfIgnoredProxy';
import { officeRouter } from './routes/officeRouter';
import { sellerRouter } from './routes/sellerRouter';
import type { Serving } from './serving';

const SELLER_API = /^\/(auth\/|companies\/|health$)/;

/** Anything smaller goes out in the first round trip either way. */
const COMPRESS_ABOVE_BYTES = 8_192;

/** The seller API takes a token and never a cookie, so any page may call it. The office API is closed to other sites. */
const allowOtherSites = () => cors({ origin: (ctx) => (SELLER_API.test(ctx.path) ? '*' : ''), maxAge: 7_200 });

const forbidCaching: Koa.Middleware = (ctx, next) => {
  ctx.set('Cache-Control', 'no-store');
  return next();
};

export const createApp = (serving: Serving): Koa => {
  const { settings, log, webFolder } = serving;
  const app = new Koa({ proxy: settings.proxies > 0, maxIpsCount: settings.proxies });

  // What reaches this is an answer that broke off, most often because the caller hung up.
  app.on('error', (error: Error) => log.warn(error.message));

  app
    .use(logRequests(log))
    .use(warnOfIgnoredProxy(log))
    .use(answerFailures(log))
    .use(securityHeaders(settings))
    .use(allowOtherSites())
    .use(forbidCaching)
    .use(compress({ br: false, zstd: false, threshold: COMPRESS_ABOVE_BYTES }))
    .use(sellerRouter(serving).routes())
    .use(deskCookie(app))
    .use(officeRouter(serving).routes())
    .use(serveWebBuilds(webFolder));
  return app;
};
