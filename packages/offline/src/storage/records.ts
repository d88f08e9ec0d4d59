import { Refusal } from '../problems';

import type { KeyValueStorage } from './types';

/**
 * iOS keeps values of up to 1,024 characters in one shared file and longer ones in files of their own, and loses a key
 * if the app is killed while its value shrinks across that line. A value that is ever overwritten is padded past it.
 */
const MIN_RECORD_LENGTH = 1_025;

/** Android writes large values that it then cannot read. At three bytes a character, this is under 512 KB. */
export const MAX_VALUE_LENGTH = 170_000;

export const writing = (write: Promise<void>) => write.catch(() => Promise.reject(new Refusal({ code: 'not_saved' })));

/** A read that fails is an error, never an empty state that could then be saved over the real one. */
export const reading = <Value>(read: () => Promise<Value>) =>
  read().catch(() => Promise.reject(new Refusal({ code: 'unreadable_storage' })));

export const writeRecord = async (storage: KeyValueStorage, key: string, record: object) => {
  const json = JSON.stringify(record);
  if (json.length > MAX_VALUE_LENGTH) throw new Refusal({ code: 'too_large' });
  await writing(storage.setItem(key, json.padEnd(MIN_RECORD_LENGTH)));
};

export const readRecord = <Stored>(storage: Pick<KeyValueStorage, 'getItem'>, key: string) =>
  reading(async () => JSON.parse((await storage.getItem(key)) ?? 'null') as Stored | null);
