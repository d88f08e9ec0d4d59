import type { PasswordRequest } from '@sfr/contract/seller';
import { type Company, LIMITS } from '@sfr/domain';

import { problemOf, Refusal } from '../problems';
import type { StoreContext } from '../runtime';
import { readDeviceRecord } from '../storage/deviceRecord';
import { closeWorkspace } from '../workspace/closeWorkspace';
import { openWorkspace } from '../workspace/openWorkspace';

import { changeAccount, signedInAccount } from './accounts';
import { surveyElsewhere } from './elsewhere';
import { followCompanies } from './followCompanies';
import { rememberPassword } from './reentry';
import { readSecret, removeSecret } from './secrets';
import { sessionThunk } from './sessionThunk';
import { sessionChanged, startBegan, startEnded } from './slice';

/** Shows the starting stage while `open` runs in place of the open company, and the failed stage if it throws. */
const starting = async (context: StoreContext, open: () => Promise<void>) => {
  context.dispatch(startBegan());
  try {
    await closeWorkspace(context);
    await open();
    context.dispatch(startEnded(null));
  } catch (error) {
    context.dispatch(startEnded(problemOf(error)));
    throw error;
  }
  await surveyElsewhere(context);
};

/** Reads the phone's storage, and goes on where the seller left off. */
export const start = sessionThunk((context) =>
  starting(context, async () => {
    const { dispatch, runtime } = context;
    const device = await readDeviceRecord(runtime.storage);
    if (!device) {
      // iOS keeps the keychain of an app that was uninstalled.
      await removeSecret(runtime.secrets, 'session');
      await removeSecret(runtime.secrets, 'checks');
    }

    const session = await readSecret(runtime.secrets, 'session');
    const stored = device?.accounts.find(({ id }) => id === session?.accountId);
    const account = stored && session ? { ...stored, accessCode: session.accessCode } : null;
    const serverAddress = device?.serverAddress ?? runtime.defaultServerAddress;
    runtime.token = session?.token ?? null;
    dispatch(sessionChanged({ serverAddress, account, isExpired: runtime.token === null }));
    const active = account?.companies.find(({ id }) => id === account.activeCompanyId);
    if (account && active) await openWorkspace(context, account, active.id);
  }),
);

const open = async (context: StoreContext, companyId: string) => {
  const account = signedInAccount(context);
  if (!account.companies.some(({ id }) => id === companyId)) throw new Refusal({ code: 'forbidden' });
  if (context.runtime.workspace?.companyId === companyId) return;

  await changeAccount(context, { activeCompanyId: companyId });
  await starting(context, () => openWorkspace(context, account, companyId));
};

/** A sync that is running stops. What it has not sent stays with its own company. */
export const chooseCompany = sessionThunk(open);

/** Asks whether the office has let the seller back into any locked company, and opens this one if it is among them. */
export const tryLockedCompany = sessionThunk(async (context, companyId: string) => {
  const { runtime } = context;
  const { token } = runtime;
  const account = signedInAccount(context);
  if (token === null) throw new Refusal({ code: 'session_expired' });

  const regained: Company[] = [];
  for (const company of account.lockedCompanies) {
    try {
      // Every server takes an upload of nothing, from a seller who has access.
      await runtime.connect(account.serverAddress).forCompany({ token, companyId: company.id }).upload('orders', []);
      regained.push(company);
    } catch (error) {
      if (problemOf(error).code !== 'forbidden') throw error;
    }
  }
  await followCompanies(context, account.id, (known) => [...known, ...regained]);
  await open(context, companyId);
});

export const setPassword = sessionThunk(async (context, passwords: PasswordRequest) => {
  const { runtime } = context;
  const { id, serverAddress, accessCode } = signedInAccount(context);
  if (passwords.password.length < LIMITS.passwordMinLength) {
    throw new Refusal({ code: 'weak_password', params: { count: LIMITS.passwordMinLength } });
  }
  if (runtime.token === null) throw new Refusal({ code: 'session_expired' });

  await runtime.connect(serverAddress).setPassword(runtime.token, passwords);
  await rememberPassword(runtime, id, accessCode, passwords.password);
  await changeAccount(context, { mustSetPassword: false });
});

/** Unsent work stays on the phone for the seller's next sign-in. */
export const signOut = sessionThunk(async (context) => {
  const { dispatch, getState, runtime } = context;
  const { token } = runtime;
  const { serverAddress } = getState().session;
  await removeSecret(runtime.secrets, 'session');
  await starting(context, async () => {
    runtime.token = null;
    dispatch(sessionChanged({ account: null, isExpired: false }));
  });

  // Signing out works with no connection too: the token is gone from the phone, and expires on the server.
  if (token === null) return;
  runtime
    .connect(serverAddress)
    .signOut(token)
    .catch(() => undefined);
});
