import type { Backend } from '../../backend';
import type { Sql } from '../../db/database';
import type { AccountKind } from '../../db/tables/access';

import { tokenHash } from './codes';
import type { Account } from './secrets';

export interface Session {
  tokenHash: string;
  account: Account;
  mustSetPassword: boolean;
}

export const findAccount = (sql: Sql, kind: AccountKind, login: string): Promise<Account | undefined> =>
  sql.selectFrom('accounts').selectAll().where('kind', '=', kind).where('login', '=', login).executeTakeFirst();

/** The live session behind a token. A seller's token opens no desk session, and the reverse. */
export const findSession = async (
  { now }: Backend,
  sql: Sql,
  kind: AccountKind,
  token: string,
): Promise<Session | undefined> => {
  const hash = tokenHash(token);
  const row = await sql
    .selectFrom('sessions')
    .innerJoin('accounts', 'accounts.id', 'sessions.accountId')
    .selectAll('accounts')
    .select('mustSetPassword')
    .where('tokenHash', '=', hash)
    .where('expiresAt', '>', now().toISOString())
    .where('kind', '=', kind)
    .executeTakeFirst();
  if (!row) return undefined;
  const { mustSetPassword, ...account } = row;
  return { tokenHash: hash, account, mustSetPassword: mustSetPassword === 1 };
};

export const endSessions = async (sql: Sql, accountId: string): Promise<void> => {
  await sql.deleteFrom('sessions').where('accountId', '=', accountId).execute();
};

export const signOut = async (backend: Backend, session: Session): Promise<void> => {
  await backend.db.writeShared((sql) =>
    sql.deleteFrom('sessions').where('tokenHash', '=', session.tokenHash).execute(),
  );
};
