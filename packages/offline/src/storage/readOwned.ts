import { indexBy } from '@sfr/domain';

import type { Collection, OwnedRecords, OwnedState } from '../owned/types';

import type { WorkspaceKeys } from './keys';
import { reading } from './records';
import type { KeyValueStorage } from './types';

export const readOwned = (storage: KeyValueStorage, keys: WorkspaceKeys): Promise<OwnedState> =>
  reading(async () => {
    const allKeys = await storage.getAllKeys();

    const read = async <Name extends Collection>(collection: Name) => {
      const prefix = keys.collection(collection);
      const recordKeys = allKeys.filter((key) => key.startsWith(prefix));
      const entries = recordKeys.length === 0 ? [] : await storage.multiGet(recordKeys);
      // A listed key with no value is a failed read, and parsing '' throws.
      const records = entries.map(([, json]) => JSON.parse(json ?? '') as OwnedRecords[Name]);
      return indexBy(records, (record) => record.id);
    };

    return {
      orders: await read('orders'),
      customers: await read('customers'),
      visits: await read('visits'),
      noteDrafts: await read('noteDrafts'),
      dayPlans: await read('dayPlans'),
      pings: await read('pings'),
      ledger: await read('ledger'),
    };
  });
