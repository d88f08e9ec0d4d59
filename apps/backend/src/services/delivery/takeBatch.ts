import { MAX_ORDERS_TAKEN, type OfficeCompany } from '@sfr/contract';
import { writeFiles } from '@sfr/exchange';

import type { Backend } from '../../backend';
import { conflict } from '../../errors';
import { baseNameOf, type BatchRow } from '../batches/batchRows';
import { type Export, exportOrders } from '../batches/exportOrders';
import { openFrozenBatch } from '../batches/openFrozenBatch';
import { requireFormat } from '../profile/requireFormat';

interface Content {
  customers: unknown[];
  orders: unknown[];
}

/** Made from the frozen orders and not from a file, since an undelivered batch may be in any format. */
const contentOf = async ({ db }: Backend, batch: BatchRow): Promise<Content> => {
  if (batch.orders > MAX_ORDERS_TAKEN) {
    const advice = 'Download its files, or void it to take its orders in smaller batches';
    throw conflict('batch_too_large', `Batch ${batch.number} is undelivered and has ${batch.orders} orders. ${advice}`);
  }
  const { context, changedCustomers, pages } = await openFrozenBatch(db, batch);
  const pieces: Buffer[] = [];
  for await (const { bytes } of writeFiles(requireFormat('orders', 'json', context), pages(), baseNameOf(batch)))
    pieces.push(bytes);
  return { customers: changedCustomers, orders: JSON.parse(Buffer.concat(pieces).toString()).orders };
};

/** The next batch for a program. An answer can be lost, so the batch counts as delivered only once acknowledged. */
export const takeBatch = async (
  backend: Backend,
  company: OfficeCompany,
  request: Omit<Export, 'format' | 'handOver'>,
) => {
  let content: Content = { customers: [], orders: [] };
  const outcome = await exportOrders(backend, company, {
    ...request,
    format: 'json',
    handOver: async (batch) => {
      content = await contentOf(backend, batch);
    },
  });
  return { ...outcome, ...content };
};
