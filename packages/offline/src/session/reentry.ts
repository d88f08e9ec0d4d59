import { pbkdf2Async } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { plainCode } from '@sfr/domain';
import type { Message } from '@sfr/messages';

import { Refusal } from '../problems';
import type { Device } from '../runtime';
import { readAccounts } from '../storage/deviceRecord';

import { type CredentialCheck, readSecret, writeSecret } from './secrets';
import type { Account } from './types';

/** They share one keychain value, which has to stay under 2 KB. */
const CHECKS_KEPT = 4;
const FREE_TRIES = 3;
const FIRST_WAIT_SECONDS = 15;
const LONGEST_WAIT_SECONDS = 3_600;

export interface Credentials {
  serverAddress: string;
  accessCode: string;
  secret: string;
}

const hashOf = async (password: string, { salt, rounds }: Pick<CredentialCheck, 'salt' | 'rounds'>) =>
  bytesToHex(await pbkdf2Async(sha256, password, salt, { c: rounds, dkLen: 32 }));

const replaceCheck = async ({ secrets }: Device, accountId: string, check: CredentialCheck | null) => {
  const others = (await readSecret(secrets, 'checks'))?.filter((other) => other.accountId !== accountId) ?? [];
  await writeSecret(secrets, 'checks', (check ? [check, ...others] : others).slice(0, CHECKS_KEPT));
};

export const rememberPassword = async (device: Device, accountId: string, accessCode: string, password: string) => {
  const settings = { salt: bytesToHex(device.randomBytes(16)), rounds: device.hashRounds };
  const hash = await hashOf(password, settings);
  const check = { accountId, accessCode: plainCode(accessCode), ...settings, hash, failures: 0, lastFailureAt: 0 };
  await replaceCheck(device, accountId, check);
};

export const forgetPassword = (device: Device, accountId: string) => replaceCheck(device, accountId, null);

/** The wait doubles with each wrong try. Moving the clock back does not shorten it, nor make it endless. */
const secondsToWait = ({ failures, lastFailureAt }: CredentialCheck, now: Date) => {
  if (failures < FREE_TRIES) return 0;
  const wait = Math.min(LONGEST_WAIT_SECONDS, FIRST_WAIT_SECONDS * 2 ** (failures - FREE_TRIES));
  return Math.ceil(wait - Math.abs(now.getTime() - lastFailureAt) / 1_000);
};

const waitMessage = (seconds: number): Message =>
  seconds > 90
    ? { code: 'reentry_wait_minutes', params: { count: Math.ceil(seconds / 60) } }
    : { code: 'reentry_wait_seconds', params: { count: seconds } };

/** The accounts that this access code has opened on this phone, at any address, each with its password's check. */
export const accountsOpenedBy = async (device: Device, accessCode: string) => {
  const accounts = await readAccounts(device.storage);
  return ((await readSecret(device.secrets, 'checks')) ?? []).flatMap((check) => {
    const account = accounts.find(({ id }) => id === check.accountId);
    return account && check.accessCode === plainCode(accessCode) ? [{ account, check }] : [];
  });
};

/** The account that these credentials opened on this phone before, or null when they never did. */
export const reenter = async (device: Device, credentials: Credentials): Promise<Account | null> => {
  const known = await accountsOpenedBy(device, credentials.accessCode);
  const { account, check } = known.find((one) => one.account.serverAddress === credentials.serverAddress) ?? {};
  if (!account || !check) return null;
  if (account.companies.length === 0 && account.lockedCompanies.length > 0) {
    throw new Refusal({ code: 'seller_disabled' });
  }

  const wait = secondsToWait(check, device.now());
  if (wait > 0) throw new Refusal(waitMessage(wait));

  // Counted before it is checked, so that closing the app meanwhile does not take the try back.
  const tried = { ...check, failures: check.failures + 1, lastFailureAt: device.now().getTime() };
  await replaceCheck(device, check.accountId, tried);
  if ((await hashOf(credentials.secret, check)) !== check.hash) throw new Refusal({ code: 'wrong_credentials' });
  await replaceCheck(device, check.accountId, { ...check, failures: 0 });
  return account;
};
