import { VISIT_STATUSES } from '@sfr/domain';
import * as z from 'zod';

import { amountSchema, daySchema, instantSchema } from '../primitives';

import { endpoint } from './endpoint';

const sellerTodaySchema = z.object({
  code: z.string(),
  name: z.string(),
  /** The stops of the route, and those of them that have an outcome. */
  planned: z.number(),
  done: z.number(),
  orders: z.number(),
  /** With tax. */
  sales: amountSchema,
  noSales: z.number(),
  collected: amountSchema,
  lastSyncAt: instantSchema.nullable(),
});

const stopTodaySchema = z.object({
  seller: z.string(),
  name: z.string(),
  status: z.enum(VISIT_STATUSES),
  lat: z.number(),
  lng: z.number(),
});

export const todayApi = {
  get: endpoint({
    method: 'GET',
    path: '/today',
    summary: "Each seller's day so far, and those of its visits whose customers have a position",
    access: 'read',
    answer: z.object({ date: daySchema, sellers: z.array(sellerTodaySchema), stops: z.array(stopTodaySchema) }),
  }),
  map: endpoint({
    method: 'GET',
    path: '/map',
    summary: 'The public token for map tiles, if the server has one',
    access: 'read',
    answer: z.object({ mapboxToken: z.string().nullable() }),
  }),
};

export type SellerToday = z.infer<typeof sellerTodaySchema>;
export type StopToday = z.infer<typeof stopTodaySchema>;
