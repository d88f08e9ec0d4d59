import type Koa from 'koa';
import { createSession } from 'koa-session';

import { DESK_SIGN_IN_DAYS } from '../services/access';

interface DeskCookie {
  token?: string;
}

/** The cookie holds only a random token, which the database can revoke; so it needs no signature. */
export const deskCookie = (app: Koa): Koa.Middleware =>
  createSession(
    {
      key: 'sfr.desk',
      maxAge: DESK_SIGN_IN_DAYS * 86_400_000,
      httpOnly: true,
      sameSite: 'strict',
      signed: false,
      encode: ({ token = '' }: DeskCookie) => token,
      decode: (token): DeskCookie => ({ token }),
    },
    app,
  );

export const deskToken = (ctx: Koa.Context): string | undefined => (ctx.session as DeskCookie | null)?.token;

/** Believing a caller who claims HTTPS only makes their own cookie stricter, so this needs no trusted proxy. */
const pageCameOverHttps = (ctx: Koa.Context): boolean =>
  ctx.secure ||
  ['Origin', 'Referer', 'X-Forwarded-Proto'].some((header) => /^https\b/i.test(ctx.get(header))) ||
  /\bproto="?https/i.test(ctx.get('Forwarded'));

export const setDeskToken = (ctx: Koa.Context, token: string | null): void => {
  ctx.cookies.secure = pageCameOverHttps(ctx);
  ctx.session = token === null ? null : ({ token } satisfies DeskCookie);
};
