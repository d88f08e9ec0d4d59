import { randomUUID } from 'node:crypto';

import type { Backend } from '../../backend';

import { type Account, hashPassword, newOneTimeCode } from './secrets';

/** For the demo and for tests. Real accounts start with a random code and no password. */
export interface KnownSecrets {
  accessCode?: string;
  password: string;
}

/** The row of a new account. Hashing is slow, so this comes before the transaction that stores it. */
export const newAccount = async (backend: Backend, identity: Pick<Account, 'kind' | 'login'>, known?: KnownSecrets) => {
  const { oneTimeCode, columns } = await newOneTimeCode(backend);
  const account: Account = {
    id: randomUUID(),
    ...identity,
    passwordHash: known ? await hashPassword(backend, known.password) : null,
    ...columns,
    createdAt: backend.now().toISOString(),
  };
  return { account, oneTimeCode };
};
