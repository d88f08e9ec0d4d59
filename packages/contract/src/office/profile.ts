import { LIMITS, MAX_DOCUMENT_START } from '@sfr/domain';
import { saying } from '@sfr/messages';
import * as z from 'zod';

import { baseSchema, editSchemaOf } from './edits';
import { endpoint, flagParam, pageOf, pageQuery } from './endpoint';
import { exportProfileSchema, formatCodesSchema } from './layouts';

const { format, paymentFormat, documentPrefix, closedThrough, dateOrder } = exportProfileSchema.shape;

const oneLine = (maxLength: number) =>
  z
    .string()
    .trim()
    .max(maxLength)
    .regex(/^\P{Cc}*$/u, saying({ code: 'field_not_one_line' }));

/** What is left out stays as it is. */
export const profileChangeSchema = editSchemaOf(
  z.object({
    format: format.unwrap(),
    paymentFormat: paymentFormat.unwrap(),
    documentPrefix: documentPrefix.unwrap(),
    closedThrough: closedThrough.unwrap(),
    dateOrder: dateOrder.unwrap(),
    /** The number that the next accepted order gets. It must be above every number that is used. */
    nextDocument: z.int().min(1).max(MAX_DOCUMENT_START),
    /** Confirms one format's account and tax codes. */
    codes: formatCodesSchema,
  }),
);

export const savedProfileSchema = z.object({
  profile: exportProfileSchema,
  nextDocument: z.number(),
  /** The company's rate and those of its unexported orders, each of which needs a tax code. */
  taxRates: z.array(z.number()),
  units: z.array(z.string()),
  sellers: z.array(z.object({ code: z.string(), name: z.string() })),
});

export const ACCOUNTING_NAME_KINDS = ['customer', 'product'] as const;

const ownCodeSchema = z.string().min(1).max(LIMITS.codeLength);

/** What accounting calls the customer or product with our `code`. A blank keeps ours, and what is left out stays. */
export const accountingNameChangeSchema = z.object({
  kind: z.enum(ACCOUNTING_NAME_KINDS),
  code: ownCodeSchema,
  accountingCode: oneLine(LIMITS.codeLength).optional(),
  accountingName: oneLine(LIMITS.nameLength).optional(),
  base: baseSchema,
});

const accountingRecordSchema = z.object({
  code: z.string(),
  name: z.string(),
  accountingCode: z.string(),
  accountingName: z.string(),
  /** The seller who created a customer on a phone. */
  createdBy: z.string().nullable(),
  /** The codes that a customer had before. */
  aliases: z.array(z.string()),
});

export const codeReplacementSchema = z.object({
  code: ownCodeSchema,
  newCode: oneLine(LIMITS.codeLength).min(1, saying({ code: 'enter_new_code' })),
  /** Confirms a merge. Without it, a code that another customer has answers 409 `code_in_use`. */
  merge: z.boolean().default(false),
});

export const profileApi = {
  get: endpoint({
    method: 'GET',
    path: '/profile',
    summary: 'The export profile',
    access: 'read',
    answer: savedProfileSchema,
  }),
  change: endpoint({
    method: 'PATCH',
    path: '/profile',
    summary: 'Change the export profile. Batches already made keep their files',
    access: 'manage',
    body: profileChangeSchema,
    answer: savedProfileSchema,
  }),
  changeCodes: endpoint({
    method: 'PATCH',
    path: '/profile/codes/:format',
    summary:
      "Confirm a format's codes, changing some. They are named as in the profile, or `tax:RATE`, `account:RATE`, `unit:UNIT`, `seller:CODE`",
    access: 'manage',
    params: formatCodesSchema.pick({ format: true }),
    body: z.object({ codes: z.record(z.string(), oneLine(LIMITS.nameLength)), base: baseSchema }),
  }),
  names: endpoint({
    method: 'GET',
    path: '/accounting-names',
    summary: 'Customers or products, with the codes and names that they have in accounting',
    access: 'read',
    query: z.object({
      kind: z.enum(ACCOUNTING_NAME_KINDS),
      search: z.string().max(LIMITS.nameLength).default(''),
      onlyDiffering: flagParam.default(false),
      ...pageQuery,
    }),
    answer: pageOf(accountingRecordSchema),
  }),
  setName: endpoint({
    method: 'PUT',
    path: '/accounting-names',
    summary: 'Set the code and name that a customer or product has in accounting',
    access: 'manage',
    body: accountingNameChangeSchema,
  }),
  replaceCustomerCode: endpoint({
    method: 'POST',
    path: '/customer-code-replacements',
    summary: "Replace a customer's code, keeping the old one as an alias. An existing code merges the two customers",
    access: 'office',
    body: codeReplacementSchema,
    answer: z.object({ code: z.string(), merged: z.boolean() }),
  }),
};

export type ProfileChange = z.infer<typeof profileChangeSchema>;
export type SavedProfile = z.infer<typeof savedProfileSchema>;
export type AccountingNameKind = (typeof ACCOUNTING_NAME_KINDS)[number];
export type AccountingNameChange = z.infer<typeof accountingNameChangeSchema>;
export type AccountingRecord = z.infer<typeof accountingRecordSchema>;
export type CodeReplacement = z.infer<typeof codeReplacementSchema>;
