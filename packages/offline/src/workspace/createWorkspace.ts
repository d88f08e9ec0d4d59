import { ApiError } from '@sfr/client';
import { localDay } from '@sfr/domain';
import pLimit from 'p-limit';

import { newId, newUuid } from '../ids';
import { recordWritten } from '../owned/slice';
import { Refusal } from '../problems';
import type { StoreContext } from '../runtime';
import { sessionChanged } from '../session/slice';
import type { Account } from '../session/types';
import { createCacheStorage } from '../storage/createCacheStorage';
import { workspaceKeys } from '../storage/keys';
import { writeOwned } from '../storage/ownedRecords';
import { writing } from '../storage/records';
import type { KeyValueStorage } from '../storage/types';

import type { Workspace } from './types';

export const createWorkspace = (
  context: StoreContext,
  account: Account,
  companyId: string,
  { whenLoaded, lock }: { whenLoaded: () => Promise<void>; lock: () => Promise<void> },
): Workspace => {
  const { runtime } = context;
  const { storage } = runtime;
  const keys = workspaceKeys(account.id, companyId);
  const requests = new AbortController();
  const turns = pLimit(1);
  const writes = pLimit(1);
  let isOpen = true;

  const whileOpen = <Value>(work: () => Value): Value => {
    if (!isOpen) throw new Refusal({ code: 'no_company' });
    return work();
  };
  const getState = () => whileOpen(context.getState);
  const dispatch: Workspace['dispatch'] = (action) => {
    if (isOpen) context.dispatch(action);
  };

  // A download's chunks share the queue of the owned records, so that closing can wait for the last write of either.
  const queuedStorage: KeyValueStorage = {
    getItem: (key) => whileOpen(() => storage.getItem(key)),
    getAllKeys: () => storage.getAllKeys(),
    multiGet: (storedKeys) => storage.multiGet(storedKeys),
    setItem: (key, value) => writes(() => whileOpen(() => storage.setItem(key, value))),
    removeItem: (key) => writes(() => whileOpen(() => storage.removeItem(key))),
    multiRemove: (storedKeys) => writes(() => whileOpen(() => storage.multiRemove(storedKeys))),
  };

  const change: Workspace['change'] = (collection, id, update) =>
    writes(async () => {
      const current = getState().owned[collection].get(id);
      const record = update(current);
      if (record === current) return record;

      if (record) await writeOwned(storage, keys, collection, record);
      else await writing(storage.removeItem(keys.record(collection, id)));
      dispatch(recordWritten({ collection, id, record }));
      return record;
    });

  const online: Workspace['online'] = async (work) => {
    const { token } = runtime;
    // Signing in again can change the address while the company stays open.
    const { session } = getState();
    if (token === null || session.isExpired) throw new Refusal({ code: 'session_expired' });
    try {
      return await work(
        runtime.connect(session.serverAddress).forCompany({ token, companyId, signal: requests.signal }),
      );
    } catch (error) {
      if (requests.signal.aborted) throw new Refusal({ code: 'sync_stopped' });
      const hasExpired = error instanceof ApiError && error.failure === 'unauthorised' && token === runtime.token;
      if (hasExpired) dispatch(sessionChanged({ isExpired: true }));
      if (error instanceof ApiError && error.failure === 'forbidden') await lock();
      throw error;
    }
  };

  return {
    companyId,
    sellerCode: account.sellerCode,
    getState,
    dispatch,
    now: runtime.now,
    today: () => localDay(runtime.now()),
    newId: () => newId(runtime),
    newUuid: () => newUuid(runtime),
    change,
    inTurn: turns,
    cache: createCacheStorage(queuedStorage, keys),
    pause: runtime.pause,
    whenLoaded,
    online,
    noteError: runtime.errorLog.note,
    close: () => {
      requests.abort();
      return turns(() =>
        writes(async () => {
          isOpen = false;
        }),
      );
    },
  };
};
