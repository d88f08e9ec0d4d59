import type { PasswordRequest } from '@sfr/contract';

import type { Backend } from '../../backend';
import { Refusal, sessionExpired } from '../../errors';

import { limitAttempts } from './attempts';
import { hashPassword, isPasswordOf, NO_ONE_TIME_CODE } from './secrets';
import type { Session } from './sessions';

/** Ends the account's other sessions and any unused code, since a password is often changed because it leaked. */
export const setPassword = async (
  backend: Backend,
  { account, mustSetPassword, tokenHash }: Session,
  { password, current = '' }: PasswordRequest,
  address: string,
): Promise<void> => {
  if (!mustSetPassword) {
    await limitAttempts(backend, { login: account.id, address }, async () => {
      // Not 401, which would tell the phone that its sign-in has ended.
      if (!(await isPasswordOf(account, current)))
        throw new Refusal(403, 'wrong_credentials', { code: 'wrong_current_password' });
    });
  }
  const secrets = { passwordHash: await hashPassword(backend, password), ...NO_ONE_TIME_CODE };

  await backend.db.writeShared(async (sql) => {
    const { numUpdatedRows } = await sql
      .updateTable('sessions')
      .set({ mustSetPassword: 0, codeIssuedBy: null })
      .where('tokenHash', '=', tokenHash)
      .executeTakeFirstOrThrow();
    if (numUpdatedRows === 0n) throw sessionExpired();
    await sql.deleteFrom('sessions').where('accountId', '=', account.id).where('tokenHash', '!=', tokenHash).execute();
    await sql.updateTable('accounts').set(secrets).where('id', '=', account.id).execute();
  });
};
