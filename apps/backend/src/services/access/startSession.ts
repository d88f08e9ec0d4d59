import type { Backend } from '../../backend';
import { toFlag } from '../../db/columns';
import { insertRows } from '../../db/insertRows';
import { unauthorised } from '../../errors';
import { daysFromNow } from '../daysFromNow';

import { randomToken, tokenHash } from './codes';
import { type Account, isOneTimeCodeOf, isPasswordOf, NO_ONE_TIME_CODE } from './secrets';

export const wrongCredentials = () => unauthorised('wrong_credentials', { code: 'wrong_credentials' });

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

    if (!byPassword) await sql.updateTable('accounts').set(NO_ONE_TIME_CODE).where('id', '=', account.id).execute();
    await insertRows(sql, 'sessions', [
      {
        tokenHash: tokenHash(session.token),
        accountId: account.id,
        mustSetPassword: toFlag(session.mustSetPassword),
        codeIssuedBy: byPassword ? null : account.oneTimeCodeIssuedBy,
        expiresAt: session.expiresAt,
      },
    ]);
  });
  return session;
};
