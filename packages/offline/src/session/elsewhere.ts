import { COLLECTIONS, kindOf } from '../owned/kinds';
import { countUnsent } from '../owned/unsent';
import type { StoreContext } from '../runtime';
import { createCacheStorage } from '../storage/createCacheStorage';
import { readAccounts } from '../storage/deviceRecord';
import { workspaceKeys } from '../storage/keys';
import { readOwned, writeOwned } from '../storage/ownedRecords';
import { writing } from '../storage/records';
import type { KeyValueStorage } from '../storage/types';

import { everyCompanyOf, isSameSeller } from './accounts';
import { sessionChanged } from './slice';
import type { Account, WorkElsewhere } from './types';

/** The first release began a new account at each new address of a server. This brings its unsent work along. */
export const gatherStrandedWork = async (storage: KeyValueStorage, account: Account, companyId: string) => {
  const keys = workspaceKeys(account.id, companyId);
  for (const earlier of await readAccounts(storage)) {
    if (earlier.id === account.id || !isSameSeller(earlier, account)) continue;
    const strandedKeys = workspaceKeys(earlier.id, companyId);
    const stranded = await readOwned(storage, strandedKeys);
    const stored = await storage.getAllKeys();
    for (const collection of COLLECTIONS) {
      for (const record of stranded[collection].values()) {
        const isMissing = !stored.includes(keys.record(collection, record.id));
        if (isMissing && kindOf(collection).pileOf(record)) await writeOwned(storage, keys, collection, record);
      }
    }
    const left = stored.filter((key) => key.startsWith(strandedKeys.root));
    if (left.length > 0) await writing(storage.multiRemove(left));
  }
};

export const eraseDownloads = async (storage: KeyValueStorage, account: Account, companyId: string) => {
  const keys = workspaceKeys(account.id, companyId);
  const cache = createCacheStorage(storage, keys);
  if ((await storage.getAllKeys()).includes(keys.pointer)) await cache.clear();
  await cache.sweep();
};

/**
 * Goes over the companies that are not open: it counts their unsent work, and erases the downloads of the locked ones.
 * It runs at every start and change of session, so what a kill interrupts is finished later.
 */
export const surveyElsewhere = async ({ dispatch, getState, runtime }: StoreContext) => {
  const { storage, errorLog } = runtime;
  const { account: signedIn, openCompanyId } = getState().session;
  const elsewhere: WorkElsewhere[] = [];

  for (const account of await readAccounts(storage).catch(() => [])) {
    const isOwn = signedIn !== null && isSameSeller(account, signedIn);
    const { companies } = isOwn ? signedIn : account;
    for (const { id, name } of everyCompanyOf(account)) {
      if (account.id === signedIn?.id && id === openCompanyId) continue;
      const isLocked = !companies.some((company) => company.id === id);
      try {
        if (isLocked) await eraseDownloads(storage, account, id);
        const counts = countUnsent(await readOwned(storage, workspaceKeys(account.id, id)));
        if (Object.values(counts).every((count) => count === 0)) continue;
        const { id: accountId, sellerCode } = account;
        elsewhere.push({ accountId, sellerCode, company: { id, name }, isOwn, isLocked, counts });
      } catch (error) {
        // A company that cannot be read says so when it is opened, and must not stop this one.
        errorLog.note('start', error);
      }
    }
  }
  dispatch(sessionChanged({ elsewhere }));
};
