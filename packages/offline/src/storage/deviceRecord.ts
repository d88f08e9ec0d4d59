import { Refusal } from '../problems';
import type { Account } from '../session/types';

import { DEVICE_KEY } from './keys';
import { readRecord, writeRecord } from './records';
import type { KeyValueStorage } from './types';

/** The version of everything that is stored. A release that raises it must upgrade older data as it starts. */
export const FORMAT_VERSION = 1;

export interface DeviceRecord {
  /** The one that was last signed in to. */
  serverAddress: string;
  accounts: Account[];
}

/** Null on a fresh install. It is read before anything else, so data from a newer release is never touched. */
export const readDeviceRecord = async (storage: KeyValueStorage): Promise<DeviceRecord | null> => {
  const record = await readRecord<DeviceRecord & { format: number }>(storage, DEVICE_KEY);
  if (record && record.format > FORMAT_VERSION) throw new Refusal({ code: 'newer_format' });
  return record;
};

export const saveAccount = async (storage: KeyValueStorage, account: Account) => {
  const others = (await readDeviceRecord(storage))?.accounts.filter(({ id }) => id !== account.id) ?? [];
  const record: DeviceRecord = { serverAddress: account.serverAddress, accounts: [account, ...others] };
  await writeRecord(storage, DEVICE_KEY, { format: FORMAT_VERSION, ...record });
};
