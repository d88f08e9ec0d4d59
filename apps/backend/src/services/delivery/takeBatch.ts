import { MAX_ORDERS_TAKEN, type OfficeCompany } from '@sfr/contract';

import type { Backend } from '../../backend';
import { conflict } from '../../errors';
import { type BatchRow } from '../batches/batchRows';
import { type Export, exportBatch } from '../batches/exportBatch';
import { openFrozenBatch } from '../batches/openFrozenBatch';

interface Content {
  customers: unknown[];
  orders: unknown[];
  payments?: unknown[];
}

/** Made from the frozen orders and not from a file, since an undelivered batch may be in any format. */
const contentOf = async ({ db }: Backend, batch: BatchRow): Promise<Partial<Content>> => {
  if (batch.orders > MAX_ORDERS_TAKEN) {
    const params = { batch: batch.number, count: batch.orders, kind: batch.kind };
    throw conflict('batch_too_large', { code: 'batch_too_large_to_take', params });
  }
  const { changedCustomers, piecesIn } = await openFrozenBatch(db, batch);
  const pieces: Buffer[] = [];
  for await (const { bytes } of piecesIn('json')) pieces.push(bytes);
  // A batch of customers alone has no file of orders.
  return { customers: changedCustomers, ...(pieces.length > 0 && JSON.parse(Buffer.concat(pieces).toString())) };
};

/** The next batch for a program. An answer can be lost, so the batch counts as delivered only once acknowledged. */
export const takeBatch = async (
  backend: Backend,
  company: OfficeCompany,
  request: Omit<Export, 'format' | 'handOver'>,
) => {
  let content: Content = { customers: [], orders: [], ...(request.kind === 'payments' && { payments: [] }) };
  const outcome = await exportBatch(backend, company, {
    ...request,
    format: 'json',
    handOver: async (batch) => {
      content = { ...content, ...(await contentOf(backend, batch)) };
    },
  });
  return { ...outcome, ...content };
};
