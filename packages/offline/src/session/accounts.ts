import type { Company } from '@sfr/domain';

import { Refusal } from '../problems';
import type { StoreContext } from '../runtime';
import { saveAccount } from '../storage/deviceRecord';

import { sessionChanged } from './slice';
import type { Account } from './types';

const UUID = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;

export const sellerKeyOf = (accountId: string) => accountId.slice(accountId.indexOf('/') + 1);

/** A seller's UUID names one backend, whatever its address. Any other id names a seller only at one address. */
export const isSameSeller = (a: Pick<Account, 'id' | 'serverAddress'>, b: Pick<Account, 'id' | 'serverAddress'>) =>
  sellerKeyOf(a.id) === sellerKeyOf(b.id) && (a.serverAddress === b.serverAddress || UUID.test(sellerKeyOf(a.id)));

export const everyCompanyOf = (account: Account): Company[] => [...account.companies, ...account.lockedCompanies];

/** The account once the server has listed its companies. One that has left the list is locked. */
export const withCompanies = <Kept extends Account>(account: Kept, companies: Company[]): Kept => ({
  ...account,
  companies,
  lockedCompanies: everyCompanyOf(account).filter((known) => !companies.some(({ id }) => id === known.id)),
});

export const signedInAccount = ({ getState }: StoreContext) => {
  const { account } = getState().session;
  if (!account) throw new Refusal({ code: 'no_company' });
  return account;
};

export const changeAccount = async (context: StoreContext, changes: Partial<Account>) => {
  const { accessCode, ...account } = { ...signedInAccount(context), ...changes };
  await saveAccount(context.runtime.storage, account);
  context.dispatch(sessionChanged({ account: { ...account, accessCode } }));
};
