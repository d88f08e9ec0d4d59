import { RateLimiterRes } from 'rate-limiter-flexible';

import type { Backend } from '../../backend';
import { insertRows } from '../../db/insertRows';
import { Refusal } from '../../errors';
import { daysFromNow } from '../daysFromNow';

import { AttemptLimiter } from './AttemptLimiter';
import { tokenHash } from './codes';

const QUARTER_HOUR = 900;
const KNOWN_ADDRESS_DAYS = 90;

/**
 * An office shares one address, so no limit on an address ever stops a right sign-in to another account. The wider limit
 * on an account is out of reach of a single address, and spares the addresses that its owner has signed in from.
 */
const ATTEMPT_LIMITS = {
  accountAtAddress: { keyPrefix: 'pair', points: 10, duration: QUARTER_HOUR },
  account: { keyPrefix: 'account', points: 50, duration: QUARTER_HOUR },
  unknownCodesAtAddress: { keyPrefix: 'address', points: 20, duration: QUARTER_HOUR },
};

type Limit = keyof typeof ATTEMPT_LIMITS;

/** People type passwords into the wrong field, so what they typed is not stored. */
const keyOf = (...parts: string[]) => tokenHash(JSON.stringify(parts));

const limiter = (backend: Backend, limit: Limit) => new AttemptLimiter(backend, ATTEMPT_LIMITS[limit]);

const count = async (backend: Backend, limit: Limit, key: string) => {
  try {
    await limiter(backend, limit).consume(key);
  } catch (error) {
    if (!(error instanceof RateLimiterRes)) throw error;
    const retryAfter = Math.ceil(error.msBeforeNext / 1_000);
    const why = { code: 'reentry_wait_minutes', params: { count: Math.ceil(retryAfter / 60) } } as const;
    throw new Refusal(429, 'too_many_attempts', why, { retryAfter });
  }
};

export const countUnknownCode = (backend: Backend, address: string): Promise<void> =>
  count(backend, 'unknownCodesAtAddress', keyOf(address));

const isKnownAddress = async (backend: Backend, pair: string): Promise<boolean> => {
  const known = await backend.db.read((sql) =>
    sql
      .selectFrom('signInAttempts')
      .select('key')
      .where('key', '=', `known:${pair}`)
      .where('expiresAt', '>', backend.now().toISOString())
      .executeTakeFirst(),
  );
  return known !== undefined;
};

const rememberAddress = (backend: Backend, pair: string) => {
  const known = { key: `known:${pair}`, points: 0, expiresAt: daysFromNow(backend, KNOWN_ADDRESS_DAYS) };
  return backend.db.writeShared((sql) =>
    insertRows(sql, 'signInAttempts', [known], { key: ['key'], update: ['expiresAt'] }),
  );
};

/** Counts the attempt before it is judged, so that guesses sent all at once are limited too. A right one clears the count. */
export const limitAttempts = async <Result>(
  backend: Backend,
  { login, address }: { login: string; address: string },
  attempt: () => Promise<Result>,
): Promise<Result> => {
  const pair = keyOf(login, address);
  await count(backend, 'accountAtAddress', pair);
  if (!(await isKnownAddress(backend, pair))) await count(backend, 'account', keyOf(login));

  const result = await attempt();

  await limiter(backend, 'accountAtAddress').delete(pair);
  await limiter(backend, 'account').delete(keyOf(login));
  await rememberAddress(backend, pair);
  return result;
};
