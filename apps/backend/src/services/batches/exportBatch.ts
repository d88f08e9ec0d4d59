import type { ExportOutcome, JobProgress, OfficeCompany } from '@sfr/contract';
import { type BatchKind } from '@sfr/domain';

import type { Backend } from '../../backend';
import { companyToday } from '../companies';
import { readExportSetup } from '../profile/readExportSetup';

import { getBatchRow, toBatch } from './batchRows';
import { claimBatch } from './claimBatch';
import { type Lease, whileLeased } from './lease';
import { leaseUndelivered } from './leaseUndelivered';
import { planExport, type PlanRequest } from './planExport';
import { renderBatch, type RenderedBatch } from './renderBatch';

export interface Export extends Omit<PlanRequest, 'today'> {
  /** Who asked, for the record. */
  by: string;
  onProgress?: (progress: JobProgress) => void;
  /** Hands the batch over while no other export can. Without it, the batch waits to be downloaded or acknowledged. */
  handOver?: (batch: RenderedBatch, lease: Lease) => Promise<void>;
}

/** The plan is let go of here, so that it is not held in memory while the files are made. */
const leaseNewBatch = async (backend: Backend, company: OfficeCompany, kind: BatchKind, request: Export) => {
  const today = companyToday(backend, company);
  const plan = await backend.db.read((sql) =>
    planExport(sql, company, kind, { ...request, today }, request.onProgress),
  );
  const lease =
    plan.documents.length + plan.carriedIds.length > 0 ? await claimBatch(backend, company, plan, request.by) : null;
  return { lease, blocked: plan.check.blocked };
};

/**
 * Gives the oldest undelivered batch of its kind if there is one, and else makes a batch of what waits and passes the
 * check. The claim is the only step that changes that. Whatever fails after it, the batch is whole and is
 * offered again.
 */
export const exportBatch = async (
  backend: Backend,
  company: OfficeCompany,
  request: Export,
): Promise<ExportOutcome> => {
  const { db } = backend;
  const { kind = 'orders' } = request;
  await db.read((sql) => readExportSetup(sql, company, kind, request));

  const undelivered = await leaseUndelivered(backend, company.id, kind, request.onProgress);
  const { lease, blocked } = undelivered
    ? { lease: undelivered, blocked: [] }
    : await leaseNewBatch(backend, company, kind, request);
  if (!lease) return { batch: null, resumed: false, blocked };

  await whileLeased(backend, lease, async () => {
    const batch = await renderBatch(db, lease, request.onProgress);
    await request.handOver?.(batch, lease);
  });
  const batch = await db.read((sql) => getBatchRow(sql, company.id, lease.number));
  return { batch: toBatch(batch), resumed: undelivered !== null, blocked };
};
