import { loginRequestSchema, passwordRequestSchema } from '@sfr/contract';
import type { Context } from 'koa';

import { sellerSession } from '../../middleware/identifySeller';
import { BODY_LIMITS, readJson } from '../../middleware/readBody';
import { parseInput } from '../../parseInput';
import { setPassword, signInSeller, signOut } from '../../services/access';
import type { Serving } from '../../serving';

export const authController = ({ backend, settings }: Serving) => {
  const sessionOf = (ctx: Context) => backend.db.read((sql) => sellerSession(backend, sql, ctx));

  return {
    login: async (ctx: Context) => {
      const request = parseInput(loginRequestSchema, await readJson(ctx, BODY_LIMITS.account));
      ctx.body = await signInSeller(backend, request, { address: ctx.ip, days: settings.signInDays });
    },

    password: async (ctx: Context) => {
      const session = await sessionOf(ctx);
      const request = parseInput(passwordRequestSchema, await readJson(ctx, BODY_LIMITS.account));
      await setPassword(backend, session, request, ctx.ip);
      ctx.status = 204;
    },

    logout: async (ctx: Context) => {
      await signOut(backend, await sessionOf(ctx));
      ctx.status = 204;
    },
  };
};
