import { ApiError, type ApiFailure, parseServerAddress } from '@sfr/client';
import type { LoginAnswer } from '@sfr/contract/seller';
import { plainCode } from '@sfr/domain';

import { Refusal } from '../problems';
import type { Device, StoreContext } from '../runtime';
import { readAccounts, saveAccount } from '../storage/deviceRecord';
import { accountIdOf } from '../storage/keys';
import { closeWorkspace } from '../workspace/closeWorkspace';

import { isSameSeller, sellerKeyOf, withCompanies } from './accounts';
import { surveyElsewhere } from './elsewhere';
import { followCompanies } from './followCompanies';
import { accountsOpenedBy, type Credentials, forgetPassword, reenter, rememberPassword } from './reentry';
import { writeSecret } from './secrets';
import { sessionThunk } from './sessionThunk';
import { sessionChanged, startBegan, startEnded } from './slice';
import type { Account } from './types';

/** The server has not judged the credentials. Any other failure is its refusal, and stands. */
const UNREACHABLE: readonly ApiFailure[] = ['no_answer', 'unreadable_answer', 'server_error'];

/** The seller keeps the account that they have on this phone, and so their work, also when the server has moved. */
const accountFrom = async (runtime: Device, { serverAddress, accessCode }: Credentials, answer: LoginAnswer) => {
  const id = accountIdOf(serverAddress, answer.userId ?? answer.sellerCode);
  const sameCode = (await accountsOpenedBy(runtime, accessCode)).map(({ account }) => account);
  const known =
    (await readAccounts(runtime.storage)).find((account) => isSameSeller(account, { id, serverAddress })) ??
    sameCode.find((account) => sellerKeyOf(account.id) === sellerKeyOf(id));

  const { sellerCode, trackingEnabled, mustSetPassword } = answer;
  const said = { serverAddress, sellerCode, trackingEnabled, mustSetPassword, activeCompanyId: null };
  return withCompanies({ id, companies: [], lockedCompanies: [], ...known, ...said }, answer.companies);
};

/** Signing in again after an expiry leaves the seller's company open. */
const enter = async (context: StoreContext, found: Account, accessCode: string, newToken: string | null) => {
  const { dispatch, getState, runtime } = context;
  const isSignedIn = getState().session.account?.id === found.id;
  const openCompany = found.companies.find(({ id }) => isSignedIn && id === runtime.workspace?.companyId);
  const account = { ...found, activeCompanyId: openCompany?.id ?? null };
  const token = newToken ?? (isSignedIn ? runtime.token : null);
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
  await surveyElsewhere(context);
};

const signInOnline = async (context: StoreContext, credentials: Credentials) => {
  const { serverAddress, accessCode, secret } = credentials;
  const { runtime } = context;
  const answer = await runtime.connect(serverAddress).signIn({ accessCode, secret });
  const account = await accountFrom(runtime, credentials, answer);
  // A one-time code must not open the phone a second time, and the password before it no longer holds.
  if (answer.mustSetPassword) await forgetPassword(runtime, account.id);
  else await rememberPassword(runtime, account.id, accessCode, secret);
  await enter(context, account, accessCode, answer.token);
};

/** The server has said that this access code opens no company any more. */
const lockOut = async (context: StoreContext, { serverAddress, accessCode }: Credentials) => {
  const { getState, runtime } = context;
  const signedIn = getState().session.account;
  if (signedIn?.serverAddress === serverAddress && plainCode(signedIn.accessCode) === plainCode(accessCode)) {
    return followCompanies(context, signedIn.id, () => []);
  }
  for (const { account } of await accountsOpenedBy(runtime, accessCode)) {
    if (account.serverAddress === serverAddress) await saveAccount(runtime.storage, withCompanies(account, []));
  }
  await surveyElsewhere(context);
};

const unreachable = ({ needsHttps }: Device, serverAddress: string) =>
  new Refusal(
    needsHttps && serverAddress.startsWith('http://') ? { code: 'needs_https' } : { code: 'needs_connection' },
  );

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
    if (error.body?.code === 'seller_disabled') await lockOut(context, credentials);
    if (!UNREACHABLE.includes(error.failure)) throw error;

    const account = await reenter(context.runtime, credentials);
    if (!account) throw error.failure === 'no_answer' ? unreachable(context.runtime, serverAddress) : error;
    await enter(context, account, credentials.accessCode, null);
    return { offline: true };
  }
});
