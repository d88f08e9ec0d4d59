import { type DeskSession, sessionApi } from '@sfr/contract';

import type { Sql } from '../../db/database';
import { setDeskToken } from '../../middleware/deskCookie';
import { deskSession, findDeskSession } from '../../middleware/identifyOffice';
import { refuseCrossSite } from '../../middleware/refuseCrossSite';
import { companiesOfUser, type Session, setPassword, signInDeskUser, signOut } from '../../services/access';

import { handleHere, type Handler } from './handle';

const describeSession = async (
  sql: Sql,
  { account, mustSetPassword }: Pick<Session, 'account' | 'mustSetPassword'>,
): Promise<DeskSession> => ({
  email: account.login,
  mustSetPassword,
  companies: await companiesOfUser(sql, account.id),
});

export const sessionHandlers: Handler[] = [
  handleHere(sessionApi.signIn, async ({ backend, body, ctx }) => {
    refuseCrossSite(ctx);
    const session = await signInDeskUser(backend, body, ctx.ip);
    setDeskToken(ctx, session.token);
    return backend.db.read((sql) => describeSession(sql, session));
  }),

  handleHere(sessionApi.current, ({ backend, ctx }) =>
    backend.db.read(async (sql) => {
      const session = await findDeskSession(backend, sql, ctx);
      return { session: session ? await describeSession(sql, session) : null };
    }),
  ),

  handleHere(sessionApi.setPassword, async ({ backend, body, ctx }) => {
    const session = await backend.db.read((sql) => deskSession(backend, sql, ctx));
    await setPassword(backend, session, body, ctx.ip);
  }),

  handleHere(sessionApi.signOut, async ({ backend, ctx }) => {
    await signOut(backend, await backend.db.read((sql) => deskSession(backend, sql, ctx)));
    setDeskToken(ctx, null);
  }),
];
