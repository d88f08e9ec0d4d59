import * as z from 'zod';

import { daySchema, messageSchema, orNull } from '../primitives';

import {
  companySchema,
  competitorSchema,
  customerSchema,
  followUpSchema,
  historyOrderSchema,
  invoiceSchema,
  pastPlanSchema,
  priceBreakSchema,
  priceListSchema,
  priceSchema,
  productSchema,
  reasonSchema,
  reductionSchema,
  routeSchema,
  sellerProductSchema,
  taskSchema,
  uninvoicedOrderSchema,
  visitSchema,
} from './entities';
import { collectionSections } from './payments';

const portfolioSections = {
  invoices: z.array(invoiceSchema),
  reductions: z.array(reductionSchema),
  uninvoiced: z.array(uninvoicedOrderSchema),
  /** The ids of the seller's recent orders that the portfolio already reflects. */
  invoiced: z.array(z.string()),
};

/** Null: no portfolio has been imported. Missing: the server does not date its portfolio. */
const portfolioAsOf = daySchema.nullable().optional();

const sectionsSchema = z.object({
  priceLists: z.array(priceListSchema),
  customers: z.array(customerSchema),
  products: z.array(productSchema),
  /** Each product's stock, in the order of `products`. Sent only when `products` is left out. */
  stock: z.array(z.number()),
  prices: z.array(priceSchema),
  sellerProducts: z.array(sellerProductSchema),
  routes: z.array(routeSchema),
  visits: z.array(visitSchema),
  reasons: z.array(reasonSchema),
  ...portfolioSections,
});

export const MASTER_SECTIONS = sectionsSchema.keyof().options;

/**
 * `GET master` sends every section. With `?known=customers.V,products.V`, naming the `versions` that the phone holds,
 * it leaves out those that have not changed. The version of `products` ignores their stock.
 */
export const masterAnswerSchema = sectionsSchema.partial().extend({
  company: companySchema.optional(),
  /** Sent whenever `prices` is, under its version: the first release's phones refuse a version that they do not know. */
  priceBreaks: z.array(priceBreakSchema).optional(),
  /** These three are sent whenever `visits` is. */
  followUps: z.array(followUpSchema).optional(),
  tasks: z.array(taskSchema).optional(),
  pastPlans: z.array(pastPlanSchema).optional(),
  /** Sent whenever `reasons` is. */
  competitors: z.array(competitorSchema).optional(),
  epoch: orNull(z.string()),
  trackingEnabled: z.boolean().optional(),
  lastOrderSequence: z.number().default(0),
  lastPaymentSequence: z.number().default(0),
  ...collectionSections,
  portfolioAsOf,
  versions: z.partialRecord(z.enum(MASTER_SECTIONS), z.string()).default({}),
});

export const portfolioAnswerSchema = z.object({
  ...portfolioSections,
  reductions: portfolioSections.reductions.default([]),
  invoiced: portfolioSections.invoiced.default([]),
  ...collectionSections,
  portfolioAsOf,
});

export const historyAnswerSchema = z.object({
  history: z.array(historyOrderSchema),
  visits: z.array(visitSchema).default([]),
  cancelled: z.array(z.object({ id: z.string(), reason: z.string() })).default([]),
  /** All of the seller's orders that wait for the office to release them. */
  held: z.array(z.object({ id: z.string(), why: messageSchema })).default([]),
});

export type MasterSections = z.infer<typeof sectionsSchema>;
export type MasterSection = keyof MasterSections;
export type MasterAnswer = z.infer<typeof masterAnswerSchema>;
export type PortfolioAnswer = z.infer<typeof portfolioAnswerSchema>;
export type HistoryAnswer = z.infer<typeof historyAnswerSchema>;
