import { randomUUID } from 'node:crypto';

import type { Instant } from '@sfr/domain';

import type { Backend } from '../../backend';
import type { Sql } from '../../db/database';
import { conflict } from '../../errors';

// An export leases the batch that it works on, so that another does not mistake it for one left undelivered. The
// lease of an export that crashed runs out by itself.

export const LEASE_MS = 20_000;
const RENEWAL_MS = 3_000;

export interface Lease {
  companyId: string;
  number: number;
  leaseId: string;
}

const endOfLease = (backend: Backend): Instant => new Date(backend.now().getTime() + LEASE_MS).toISOString();

export const newLeaseColumns = (backend: Backend) => ({ leaseId: randomUUID(), leasedUntil: endOfLease(backend) });

export const isLeased = (backend: Backend, batch: { leasedUntil: Instant | null }): boolean =>
  batch.leasedUntil !== null && batch.leasedUntil > backend.now().toISOString();

const updateLease = (backend: Backend, lease: Lease, columns: { leaseId?: null; leasedUntil: Instant | null }) => {
  const update = (sql: Sql) =>
    sql
      .updateTable('batches')
      .set(columns)
      .where((eb) => eb.and({ ...lease }))
      .executeTakeFirstOrThrow();
  return backend.db.write(lease.companyId, update);
};

/** Refuses when this export stalled for so long that another took the batch over, or the office voided it. */
export const renewLease = async (backend: Backend, lease: Lease): Promise<void> => {
  const { numUpdatedRows } = await updateLease(backend, lease, { leasedUntil: endOfLease(backend) });
  if (numUpdatedRows === 0n) {
    throw conflict('batch_taken_over', { code: 'batch_taken_over', params: { batch: lease.number } });
  }
};

export const whileLeased = async <Result>(backend: Backend, lease: Lease, work: () => Promise<Result>) => {
  // A failed renewal is no reason to stop: the lease is checked again before anything is delivered.
  const timer = setInterval(() => void renewLease(backend, lease).catch(() => undefined), RENEWAL_MS);
  try {
    return await work();
  } finally {
    clearInterval(timer);
    await updateLease(backend, lease, { leaseId: null, leasedUntil: null });
  }
};
