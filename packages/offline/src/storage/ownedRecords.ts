import { weakMapMemoize } from '@reduxjs/toolkit';

import { COLLECTIONS, kindOf } from '../owned/kinds';
import { ownedStateOf } from '../owned/slice';
import type { Collection, OwnedRecord, OwnedState } from '../owned/types';

import type { WorkspaceKeys } from './keys';
import { FORMAT, type Loose, migrated } from './migrations';
import { reading, writeRecord } from './records';
import type { KeyValueStorage } from './types';

/** The first one takes as long to build as a screen does to draw. */
export const schemaOf = weakMapMemoize((collection: Collection) => kindOf(collection).schema());

/** A record is checked as it is written, so a start need check only those of an earlier format. */
export const writeOwned = async (
  storage: KeyValueStorage,
  keys: WorkspaceKeys,
  collection: Collection,
  record: OwnedRecord,
) => {
  schemaOf(collection).parse(record);
  await writeRecord(storage, keys.record(collection, record.id), { storedFormat: FORMAT, ...record });
};

const readRecords = (storage: KeyValueStorage, keys: WorkspaceKeys) =>
  reading(async () => {
    const recordKeys = (await storage.getAllKeys()).filter((key) => key.startsWith(keys.owned));
    const entries = recordKeys.length === 0 ? [] : await storage.multiGet(recordKeys);
    return entries.map(([key, json]) => {
      // A listed key with no value is a failed read, and parsing '' throws.
      const { storedFormat = 1, ...stored } = JSON.parse(json ?? '') as Loose & { storedFormat?: number };
      const isOld = storedFormat < FORMAT;
      const found = migrated({ collection: keys.collectionOf(key), record: stored }, storedFormat);
      const collection = COLLECTIONS.find((name) => name === found.collection);
      if (!collection) throw new Error(`No kind of record is named ${found.collection}`);
      const record = isOld ? schemaOf(collection).parse(found.record) : (found.record as unknown as OwnedRecord);
      return { key, isOld, collection, record };
    });
  });

/**
 * Reads a workspace's records, and stores those of an earlier format in today's. Nothing is written until all have
 * been read and checked. A record that a kill or a full disk leaves old is migrated again at the next start.
 */
export const readOwned = async (storage: KeyValueStorage, keys: WorkspaceKeys): Promise<OwnedState> => {
  const found = await readRecords(storage, keys);
  const owned = new Map(COLLECTIONS.map((collection) => [collection, new Map<string, OwnedRecord>()]));
  for (const { isOld, collection, record } of found) if (!isOld) owned.get(collection)?.set(record.id, record);

  for (const { key, collection, record } of found.filter(({ isOld }) => isOld)) {
    // A record that moves is under both keys for a moment, and the new one is the later word.
    const current = owned.get(collection)?.get(record.id) ?? record;
    owned.get(collection)?.set(record.id, current);
    await writeOwned(storage, keys, collection, current)
      .then(() => (key === keys.record(collection, record.id) ? undefined : storage.removeItem(key)))
      .catch(() => undefined);
  }
  return ownedStateOf((collection) => owned.get(collection) ?? new Map());
};
