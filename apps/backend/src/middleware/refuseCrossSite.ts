import type { Context } from 'koa';

import { Refusal } from '../errors';

const comesFromElsewhere = (ctx: Context): boolean => {
  const site = ctx.get('Sec-Fetch-Site');
  if (site !== '') return site !== 'same-origin' && site !== 'none';
  // Browsers send that header only to HTTPS and loopback addresses. Programs send neither.
  const origin = ctx.get('Origin');
  return origin !== '' && !(URL.canParse(origin) && new URL(origin).host === ctx.host);
};

/** Stops another site's page, a sibling subdomain's included, from acting with the desk's cookie. */
export const refuseCrossSite = (ctx: Context): void => {
  if (comesFromElsewhere(ctx)) throw new Refusal(403, 'cross_site', { code: 'cross_site' });
};
