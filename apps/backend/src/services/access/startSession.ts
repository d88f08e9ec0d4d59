import type { Backend } from '../../backend';
import { toFlag } from '../../db/columns';
import { insertRows } from '../../db/insertRows';
import { unauthorised } from '../../errors';
import { daysFromNow } from '../daysFromNow';

import { randomToken, tokenHash } from './codes';
import { type Account, isOneTimeCodeOf, isPasswordOf } from './secrets';

export const wrongCredentials = () => unauthorised('wrong_credentials', 'Wrong password or one-time code');

/** Checks the password or one-time code and opens a session. A one-time code is spent by it. */
export const startSession = async (backend: Backend, account: Account, secret: string, days: number) => {
  const [byPassword, byCode] = await Promise.all([
    isPasswordOf(account, secret),
    isOneTimeCodeOf(account, secret, backend.now().toISOString()),
  ]);
  if (!byPassword && !byCode) throw wrongCredentials();

  const session = { token: randomToken(), expiresAt: daysFromNow(backend, days), mustSetPassword: !byPassword };
  await backend.db.writeShared(async (sql) => {
    // The secret may have been spent or changed while it was being checked.
    const used = byPassword ? 'passwordHash' : 'oneTimeCodeHash';
    const current = await sql.selectFrom('accounts').select(used).where('id', '=', account.id).executeTakeFirst();
    if (current?.[used] !== account[used]) throw wrongCredentials();

    if (!byPassword) {
      const spent = { oneTimeCodeHash: null, oneTimeCodeExpiresAt: null };
      await sql.updateTable('accounts').set(spent).where('id', '=', account.id).execute();
    }
    await insertRows(sql, 'sessions', [
      {
        tokenHash: tokenHash(session.token),
        accountId: account.id,
        mustSetPassword: toFlag(session.mustSetPassword),
        expiresAt: session.expiresAt,
      },
    ]);
  });
  return session;
};
