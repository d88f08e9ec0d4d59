import { checkInSchema, idSchema, type UploadName, UPLOADS } from '@sfr/contract';
import { LIMITS } from '@sfr/domain';
import type { Context } from 'koa';

import { storable } from '../../db/storable';
import { invalid, tooLarge } from '../../errors';
import { BODY_LIMITS, readJson } from '../../middleware/readBody';
import { parseInput } from '../../parseInput';
import { withdrawOrder } from '../../services/orders/withdrawOrder';
import { checkInPhone } from '../../services/sellers';
import { acceptPings, INTAKES } from '../../services/uploads';

import type { SellerCall } from './SellerCall';

/** The records are left unparsed, so that a bad one is rejected alone. */
const readBatch = async (ctx: Context, name: string, most: number): Promise<unknown[]> => {
  const bytes = name === 'orders' ? BODY_LIMITS.orders : BODY_LIMITS.records;
  const records = ((await readJson(ctx, bytes)) as Record<string, unknown> | undefined)?.[name];
  if (!Array.isArray(records)) throw invalid({ code: 'upload_needs_list', params: { name } });
  if (records.length > most) throw tooLarge({ code: 'upload_too_many', params: { name, most } });
  return records as unknown[];
};

export const uploadsController = {
  checkIn: async ({ backend, company, sellerCode, ctx }: SellerCall) =>
    checkInPhone(backend, company, sellerCode, parseInput(checkInSchema, await readJson(ctx, BODY_LIMITS.records))),

  records:
    (name: UploadName) =>
    async ({ backend, company, sellerCode, ctx }: SellerCall) => ({
      results: await INTAKES[name](backend, company, sellerCode, await readBatch(ctx, name, UPLOADS[name].perBatch)),
    }),

  withdrawal: ({ backend, company, sellerCode, ctx }: SellerCall) =>
    withdrawOrder(backend, company, sellerCode, parseInput(idSchema, storable(ctx.params.orderId))),

  locations: async ({ backend, company, sellerCode, ctx }: SellerCall) => ({
    accepted: await acceptPings(backend, company, sellerCode, await readBatch(ctx, 'pings', LIMITS.pingsPerBatch)),
  }),
};
