import { type Instant, LIMITS, plainCode } from '@sfr/domain';
import bcrypt from 'bcrypt';

import type { Backend } from '../../backend';
import type { Tables } from '../../db/tables';
import { invalid } from '../../errors';
import { daysFromNow } from '../daysFromNow';

import { randomCode } from './codes';

const STANDARD_COST = 10;
const ONE_TIME_CODE_DAYS = 7;

export type Account = Tables['accounts'];

export const hashSecret = (backend: Backend, secret: string): Promise<string> =>
  bcrypt.hash(secret, backend.passwordCost ?? STANDARD_COST);

const fitsBcrypt = (password: string) => Buffer.byteLength(password) <= LIMITS.passwordMaxBytes;

export const hashPassword = async (backend: Backend, password: string): Promise<string> => {
  if (password.length < LIMITS.passwordMinLength) {
    throw invalid(`A password needs at least ${LIMITS.passwordMinLength} characters`);
  }
  if (!fitsBcrypt(password)) throw invalid(`A password can be ${LIMITS.passwordMaxBytes} bytes long at most`);
  return hashSecret(backend, password);
};

export const isPasswordOf = async ({ passwordHash }: Account, secret: string): Promise<boolean> =>
  passwordHash !== null && fitsBcrypt(secret) && bcrypt.compare(secret, passwordHash);

export const isOneTimeCodeOf = async (account: Account, secret: string, now: Instant): Promise<boolean> =>
  account.oneTimeCodeHash !== null &&
  now < (account.oneTimeCodeExpiresAt ?? now) &&
  bcrypt.compare(plainCode(secret), account.oneTimeCodeHash);

/** A fresh code to show once, and the account's columns that stand for it. */
export const newOneTimeCode = async (backend: Backend) => {
  const oneTimeCode = randomCode();
  const columns = {
    oneTimeCodeHash: await hashSecret(backend, plainCode(oneTimeCode)),
    oneTimeCodeExpiresAt: daysFromNow(backend, ONE_TIME_CODE_DAYS),
  };
  return { oneTimeCode, columns };
};
