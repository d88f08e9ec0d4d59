import { LIMITS } from '@sfr/domain';
import { saying } from '@sfr/messages';
import * as z from 'zod';

import { amountSchema, daySchema, messageSchema } from '../primitives';

import { baseSchema } from './edits';
import { endpoint } from './endpoint';
import { BUILT_IN_FORMATS, layoutSchema } from './layoutSchema';

export * from './layoutSchema';

const MAX_LAYOUTS = 50;

const nameSchema = z
  .string()
  .trim()
  .max(LIMITS.nameLength)
  .regex(/^\P{Cc}*$/u, saying({ code: 'field_not_one_line' }));

export const ACCOUNTS = ['receivableAccount', 'salesAccount', 'discountAccount', 'taxAccount'] as const;

/** Codes that came after the first release. One that a company has never confirmed keeps its default. */
const LATER_CODES = [
  'cashAccount',
  'bankAccount',
  'companyName',
  'warehouse',
  'branch',
  'voucherType',
  'receiptVoucherType',
  'cashTerms',
  'creditTerms',
  'cashMethod',
  'transferMethod',
  'chequeMethod',
  'cardMethod',
] as const;

export const CODE_NAMES = [...ACCOUNTS, ...LATER_CODES] as const;

const codesFor = <Name extends string, Schema extends z.ZodType>(names: readonly Name[], schema: Schema) =>
  Object.fromEntries(names.map((name) => [name, schema])) as Record<Name, Schema>;

/** One for each rate, since an order keeps the rate that it was taken at. */
const codesByRateSchema = z
  .array(z.object({ rate: z.number().min(0).max(1), code: nameSchema }))
  .max(100)
  .default([]);

/**
 * The codes that a company has confirmed for one format. A format without an entry works on its defaults. A layout's
 * entry holds only what differs from the format that it is based on.
 */
export const formatCodesSchema = z.object({
  format: nameSchema.min(1),
  ...codesFor(ACCOUNTS, nameSchema.default('')),
  ...codesFor(LATER_CODES, nameSchema.optional()),
  taxCodes: codesByRateSchema,
  /** For a rate that is not booked to `taxAccount`. */
  taxAccounts: codesByRateSchema,
  unitCodes: z
    .array(z.object({ unit: nameSchema, code: nameSchema.min(1) }))
    .max(500)
    .default([]),
  sellerCodes: z
    .array(z.object({ seller: nameSchema, code: nameSchema.min(1) }))
    .max(5_000)
    .default([]),
});

export const exportProfileSchema = z.object({
  /** A built-in format, or the name of one of `layouts`. */
  format: nameSchema.min(1).default('csv'),
  /** Null follows `format` where that takes payments, and is `csv` otherwise. */
  paymentFormat: nameSchema.min(1).nullable().default(null),
  documentPrefix: z
    .string()
    .regex(/^([A-Za-z0-9][A-Za-z0-9._/-]{0,15})?$/, saying({ code: 'bad_document_prefix' }))
    .default(''),
  closedThrough: daySchema.nullable().default(null),
  /** For Xero and QuickBooks Online, whose editions differ. */
  dateOrder: z.enum(['dmy', 'mdy']).default('dmy'),
  codes: z
    .array(formatCodesSchema)
    .max(MAX_LAYOUTS + BUILT_IN_FORMATS.length)
    .default([]),
  layouts: z.array(layoutSchema).max(MAX_LAYOUTS).default([]),
});

/** One thing that a format would refuse or distort. */
export const formatFindingSchema = z.object({
  kind: z.enum([
    'default_codes',
    'missing_value',
    'too_long',
    'too_many_rows',
    'not_allowed',
    'encoding',
    'formula',
    'rounding',
    'ambiguous',
  ]),
  /** The order waits until this is fixed. Otherwise it is a note. */
  blocking: z.boolean(),
  /** `why` in English. */
  message: z.string(),
  why: messageSchema,
  /** Where it is put right. `key` is our own code of the customer or product, or the format's name. */
  fix: z
    .object({
      place: z.enum(['customer', 'customer_record', 'product', 'codes', 'numbering', 'layout']),
      key: z.string(),
    })
    .nullable(),
  /** For `rounding`: the target's figure less ours. */
  difference: z.object({ net: amountSchema, tax: amountSchema, total: amountSchema }).optional(),
});

const layoutParams = z.object({ name: nameSchema.min(1) });

export const layoutsApi = {
  list: endpoint({
    method: 'GET',
    path: '/layouts',
    summary: "The company's own layouts, and the built-in ones that a new layout can start from",
    access: 'read',
    answer: z.object({
      own: z.array(layoutSchema),
      builtIn: z.array(layoutSchema),
      forPayments: z.array(layoutSchema),
    }),
  }),
  create: endpoint({
    method: 'POST',
    path: '/layouts',
    summary: 'Add a layout',
    access: 'office',
    body: layoutSchema,
    answer: layoutSchema,
  }),
  update: endpoint({
    method: 'PUT',
    path: '/layouts/:name',
    summary: 'Change or rename a layout. Batches already made keep their files',
    access: 'office',
    params: layoutParams,
    body: layoutSchema,
    answer: layoutSchema,
  }),
  change: endpoint({
    method: 'PATCH',
    path: '/layouts/:name',
    summary: "Change some of a layout's fields, and leave the others as they are",
    access: 'office',
    params: layoutParams,
    body: z.looseObject({ base: baseSchema }),
    answer: layoutSchema,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/layouts/:name',
    summary: 'Remove a layout that the profile does not use',
    access: 'office',
    params: layoutParams,
  }),
  preview: endpoint({
    method: 'POST',
    path: '/layout-previews',
    summary: 'Show the latest orders or payments in a layout, with what its check finds. Nothing is saved',
    access: 'read',
    body: layoutSchema,
    answer: z.object({
      /** The company has no orders yet, so these are made up. */
      isExample: z.boolean(),
      rows: z.array(z.array(z.string())),
      /** Null for a workbook. */
      text: z.string().nullable(),
      findings: z.array(formatFindingSchema),
    }),
  }),
};

export type CodeName = (typeof CODE_NAMES)[number];
export type FormatCodes = z.infer<typeof formatCodesSchema>;
export type ExportProfile = z.infer<typeof exportProfileSchema>;
export type FormatFinding = z.infer<typeof formatFindingSchema>;
