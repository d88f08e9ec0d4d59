import { idSchema } from '@sfr/contract';
import { LIMITS } from '@sfr/domain';
import type { Context } from 'koa';

import { storable } from '../../db/storable';
import { invalid, tooLarge } from '../../errors';
import { BODY_LIMITS, readJson } from '../../middleware/readBody';
import { parseInput } from '../../parseInput';
import { markSynced } from '../../services/sellers';
import { acceptCustomers, acceptOrders, acceptPings, withdrawOrder, acceptVisits } from '../../services/uploads';

import type { SellerCall } from './SellerCall';

const BATCHES = {
  customers: { records: LIMITS.customersPerBatch, bytes: BODY_LIMITS.records },
  orders: { records: LIMITS.ordersPerBatch, bytes: BODY_LIMITS.orders },
  visits: { records: LIMITS.visitsPerBatch, bytes: BODY_LIMITS.records },
  pings: { records: LIMITS.pingsPerBatch, bytes: BODY_LIMITS.records },
};

/** The records are left unparsed, so that a bad one is rejected alone. */
const readBatch = async (ctx: Context, kind: keyof typeof BATCHES): Promise<unknown[]> => {
  const limit = BATCHES[kind];
  const body = (await readJson(ctx, limit.bytes)) as Record<string, unknown> | undefined;
  const records = body?.[kind];
  if (!Array.isArray(records)) throw invalid(`The body needs a list named "${kind}"`);
  if (records.length > limit.records) throw tooLarge(`Send at most ${limit.records} ${kind} at a time`);
  return records as unknown[];
};

export const uploadsController = {
  customers: async ({ backend, company, sellerCode, ctx }: SellerCall) => ({
    results: await acceptCustomers(backend, company, sellerCode, await readBatch(ctx, 'customers')),
  }),

  orders: async ({ backend, company, sellerCode, ctx }: SellerCall) => ({
    results: await acceptOrders(backend, company, sellerCode, await readBatch(ctx, 'orders')),
  }),

  withdrawal: ({ backend, company, sellerCode, ctx }: SellerCall) =>
    withdrawOrder(backend, company, sellerCode, parseInput(idSchema, storable(ctx.params.orderId))),

  visits: async ({ backend, company, sellerCode, ctx }: SellerCall) => {
    const results = await acceptVisits(backend, company, sellerCode, await readBatch(ctx, 'visits'));
    await backend.db.write(company.id, (sql) => markSynced(sql, company.id, sellerCode, backend.now()), {
      routine: true,
    });
    return { results };
  },

  locations: async ({ backend, company, sellerCode, ctx }: SellerCall) => ({
    accepted: await acceptPings(backend, company, sellerCode, await readBatch(ctx, 'pings')),
  }),
};
