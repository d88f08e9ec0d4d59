import path from 'node:path';

import { type CheckItem, type ExportOutcome, type OfficeCompany, type Batch } from '@sfr/contract';
import { plainText } from '@sfr/messages';

import type { Backend } from '../../backend';
import { conflict } from '../../errors';
import { getBatchRow, readCheckItems, toBatch } from '../batches/batchRows';
import { type Export, exportBatch } from '../batches/exportBatch';
import { renewLease } from '../batches/lease';
import { markDelivered } from '../batches/markDelivered';
import { renderBatch, type RenderedBatch } from '../batches/renderBatch';
import { storedFiles } from '../batchFiles/storedFiles';
import { writeToFolder } from '../batchFiles/writeToFolder';

export interface Destination {
  folder: string;
  by: string;
}

export interface Written {
  /** The files of orders or payments. */
  files: string[];
  customersFile: string | null;
  /** What the check said about the orders in them. */
  checkItems: CheckItem[];
}

export type FolderOutcome = ExportOutcome & Written;

export const NOTHING_WRITTEN: Written = { files: [], customersFile: null, checkItems: [] };

const deliverToFolder = async (
  backend: Backend,
  batch: RenderedBatch,
  { folder, by }: Destination,
  beforeShowing?: () => Promise<void>,
): Promise<Written> => {
  const files = await storedFiles(backend.db, batch);
  await writeToFolder(folder, files, beforeShowing).catch((error: Error) => {
    const next = batch.deliveredAt === null ? ' The batch is kept, and the next export gives it first.' : '';
    throw conflict('not_written', plainText(`Batch ${batch.number} could not be written: ${error.message}.${next}`));
  });
  await markDelivered(backend, batch, by);
  const pathsOf = (kind: string) =>
    files.filter((file) => file.kind === kind).map((file) => path.resolve(folder, file.name));
  const checkItems = await backend.db.read((sql) => readCheckItems(sql, batch));
  return { files: pathsOf(batch.kind), customersFile: pathsOf('customers')[0] ?? null, checkItems };
};

export const exportToFolder = async (
  backend: Backend,
  company: OfficeCompany,
  request: Omit<Export, 'handOver'> & Destination,
): Promise<FolderOutcome> => {
  let written = NOTHING_WRITTEN;
  const outcome = await exportBatch(backend, company, {
    ...request,
    handOver: async (batch, lease) => {
      written = await deliverToFolder(backend, batch, request, () => renewLease(backend, lease));
    },
  });
  return { ...outcome, ...written };
};

/** Writes an earlier batch again, byte for byte. */
export const writeBatchAgain = async (
  backend: Backend,
  company: OfficeCompany,
  number: number,
  destination: Destination,
): Promise<FolderOutcome & { batch: Batch }> => {
  const rendered = await renderBatch(backend.db, { companyId: company.id, number });
  const written = await deliverToFolder(backend, rendered, destination);
  const batch = await backend.db.read((sql) => getBatchRow(sql, company.id, number));
  return { batch: toBatch(batch), resumed: false, blocked: [], ...written };
};
