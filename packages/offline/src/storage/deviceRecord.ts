import { companySchema } from '@sfr/contract/seller';
import * as z from 'zod';

import { Refusal } from '../problems';
import type { Account } from '../session/types';

import { DEVICE_KEY } from './keys';
import { FORMAT } from './migrations';
import { reading, readRecord, writeRecord } from './records';
import type { KeyValueStorage } from './types';

export interface DeviceRecord {
  /** The one that was last signed in to. */
  serverAddress: string;
  accounts: Account[];
}

const schema = (): z.ZodType<DeviceRecord> =>
  z.object({
    serverAddress: z.string(),
    accounts: z.array(
      z.object({
        id: z.string(),
        serverAddress: z.string(),
        sellerCode: z.string(),
        companies: z.array(companySchema),
        lockedCompanies: z.array(companySchema).default([]),
        activeCompanyId: z.string().nullable(),
        trackingEnabled: z.boolean(),
        mustSetPassword: z.boolean(),
      }),
    ),
  });

const writeDeviceRecord = (storage: KeyValueStorage, record: DeviceRecord) =>
  writeRecord(storage, DEVICE_KEY, { ...record, format: FORMAT });

/**
 * Null on a fresh install. It is read before anything else, so data from a newer release is never touched, and it is
 * the first to take a new format, so that an older release keeps off what follows.
 */
export const readDeviceRecord = async (storage: KeyValueStorage): Promise<DeviceRecord | null> => {
  const stored = await readRecord<DeviceRecord & { format: number }>(storage, DEVICE_KEY);
  if (!stored || stored.format === FORMAT) return stored;
  if (stored.format > FORMAT) throw new Refusal({ code: 'newer_format' });

  const record = await reading(() => schema().parseAsync(stored));
  // A full disk must not keep the seller from their work.
  await writeDeviceRecord(storage, record).catch(() => undefined);
  return record;
};

/** Makes it the one that was last signed in to. */
export const saveAccount = async (storage: KeyValueStorage, account: Account) => {
  const others = (await readAccounts(storage)).filter(({ id }) => id !== account.id);
  await writeDeviceRecord(storage, { serverAddress: account.serverAddress, accounts: [account, ...others] });
};

export const readAccounts = async (storage: KeyValueStorage) => (await readDeviceRecord(storage))?.accounts ?? [];
