import { ApiError, type ApiFailure, parseServerAddress } from '@sfr/client';
import type { LoginAnswer } from '@sfr/contract';

import { Refusal } from '../problems';
import type { StoreContext } from '../runtime';
import { saveAccount } from '../storage/deviceRecord';
import { accountIdOf } from '../storage/keys';
import { closeWorkspace } from '../workspace/openWorkspace';

import { type Credentials, forgetPassword, reenter, rememberPassword } from './reentry';
import { writeSecret } from './secrets';
import { sessionThunk } from './sessionThunk';
import { sessionChanged, startBegan, startEnded } from './slice';
import type { Account } from './types';

/** The server has not judged the credentials. Any other failure is its refusal, and stands. */
const UNREACHABLE: readonly ApiFailure[] = ['no_answer', 'unreadable_answer', 'server_error'];

const accountFrom = (serverAddress: string, answer: LoginAnswer): Account => ({
  id: accountIdOf(serverAddress, answer.userId ?? answer.sellerCode),
  serverAddress,
  sellerCode: answer.sellerCode,
  companies: answer.companies,
  activeCompanyId: null,
  trackingEnabled: answer.trackingEnabled,
  mustSetPassword: answer.mustSetPassword,
});

/** Signing in again after an expiry leaves the seller's company open. */
const enter = async (context: StoreContext, found: Account, accessCode: string, newToken: string | null) => {
  const { dispatch, getState, runtime } = context;
  const isSameSeller = getState().session.account?.id === found.id;
  const openCompany = found.companies.find(({ id }) => isSameSeller && id === runtime.workspace?.companyId);
  const account = { ...found, activeCompanyId: openCompany?.id ?? null };
  const token = newToken ?? (isSameSeller ? runtime.token : null);
  const isExpired = newToken === null && (token === null || getState().session.isExpired);

  await saveAccount(runtime.storage, account);
  await writeSecret(runtime.secrets, 'session', { accountId: account.id, accessCode, token });
  if (runtime.workspace && !openCompany) {
    dispatch(startBegan());
    await closeWorkspace(context);
  }
  runtime.token = token;
  dispatch(sessionChanged({ serverAddress: account.serverAddress, account: { ...account, accessCode }, isExpired }));
  dispatch(startEnded(null));
};

const signInOnline = async (context: StoreContext, { serverAddress, accessCode, secret }: Credentials) => {
  const { runtime } = context;
  const answer = await runtime.connect(serverAddress).signIn({ accessCode, secret });
  const account = accountFrom(serverAddress, answer);
  // A one-time code must not open the phone a second time, and the password before it no longer holds.
  if (answer.mustSetPassword) await forgetPassword(runtime, account.id);
  else await rememberPassword(runtime, account.id, accessCode, secret);
  await enter(context, account, accessCode, answer.token);
};

export const signIn = sessionThunk(async (context, typed: Credentials) => {
  const serverAddress = parseServerAddress(typed.serverAddress);
  if (serverAddress === null) throw new Refusal({ code: 'bad_server_address' });
  const credentials = { serverAddress, accessCode: typed.accessCode.trim(), secret: typed.secret };

  try {
    await signInOnline(context, credentials);
    return { offline: false };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    if (error.failure === 'not_supported') throw new Refusal({ code: 'bad_server_address' });
    if (error.failure === 'unauthorised' && !error.body) throw new Refusal({ code: 'wrong_credentials' });
    if (!UNREACHABLE.includes(error.failure)) throw error;

    const account = await reenter(context.runtime, credentials);
    if (!account) throw error.failure === 'no_answer' ? new Refusal({ code: 'needs_connection' }) : error;
    await enter(context, account, credentials.accessCode, null);
    return { offline: true };
  }
});
