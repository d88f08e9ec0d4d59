import type { Backend } from '../../backend';

import { limitAttempts } from './attempts';
import { hashSecret } from './secrets';
import { findAccount } from './sessions';
import { startSession, wrongCredentials } from './startSession';

export const DESK_SIGN_IN_DAYS = 7;

/** An unknown email gets the same answer as a wrong password, after the same work. */
export const signInDeskUser = (backend: Backend, request: { email: string; secret: string }, address: string) => {
  const email = request.email.trim().toLowerCase();
  return limitAttempts(backend, { login: `user ${email}`, address }, async () => {
    const account = await backend.db.read((sql) => findAccount(sql, 'user', email));
    if (account) return { account, ...(await startSession(backend, account, request.secret, DESK_SIGN_IN_DAYS)) };
    await hashSecret(backend, request.secret);
    throw wrongCredentials();
  });
};
