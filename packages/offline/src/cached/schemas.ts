import { companySchema, daySchema, historyAnswerSchema, masterAnswerSchema } from '@sfr/contract/seller';
import * as z from 'zod';

import type { SectionName, Stamps } from './types';

// A download of an earlier format is read through these, so that it has today's fields until the next one replaces it.

const stampSchema = z.object({ download: z.int(), syncedAt: z.string() });

export const stampsSchema: z.ZodType<Stamps> = z.object({
  master: stampSchema
    .extend({
      company: companySchema,
      trackingEnabled: z.boolean(),
      lastOrderSequence: z.number(),
      lastPaymentSequence: z.number().default(0),
    })
    .nullable(),
  portfolio: stampSchema.extend({ loaded: z.boolean(), asOf: daySchema.nullable() }).nullable(),
  history: stampSchema.nullable(),
});

export const SECTION_SCHEMAS: Record<SectionName, z.ZodType<unknown[] | undefined>> = {
  ...masterAnswerSchema.shape,
  routeInvoices: masterAnswerSchema.shape.invoices,
  history: historyAnswerSchema.shape.history,
  pastVisits: historyAnswerSchema.shape.visits,
};
