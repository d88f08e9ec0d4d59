import { LIMITS } from '@sfr/domain';
import * as z from 'zod';

import { daySchema } from '../primitives';

import { baseSchema } from './edits';
import { endpoint, FILE, flagParam, pageOf, pageQuery, wholeNumberParam } from './endpoint';
import {
  importKindSchema,
  importLogEntrySchema,
  importResultSchema,
  portfolioAccountSchema,
  recordSchema,
} from './importResults';
import { jobStartedSchema } from './jobs';

export * from './importColumns';
export * from './importResults';

const MEGABYTE = 1024 * 1024;

export const IMPORT_LIMITS = {
  fileBytes: 50 * MEGABYTE,
  unpackedBytes: 250 * MEGABYTE,
  rows: 500_000,
  columns: 200,
  /** A blank one counts as a quarter. */
  cells: 5_000_000,
  /** From a sheet's first cell to its farthest value. */
  workbookArea: 30_000_000,
  pushedRows: 50_000,
} as const;

/** The kinds whose single records the desk can add and correct, and those that it can also remove. */
export const EDITABLE_KINDS = ['customers', 'products', 'prices', 'stock', 'allowed', 'routes'] as const;
export const REMOVABLE_KINDS = ['prices', 'allowed', 'routes'] as const;

/** The columns that tell a record from the others. They cannot be changed. */
export const RECORD_KEYS: Record<EditableKind, string[]> = {
  customers: ['code'],
  products: ['code'],
  prices: ['product', 'price_list', 'min_qty'],
  stock: ['product'],
  allowed: ['seller', 'product'],
  routes: ['seller', 'customer', 'weekday', 'date'],
};

export const importSettingsSchema = z.object({
  dateOrder: z.enum(['dmy', 'mdy']).optional(),
  decimalMark: z.enum(['point', 'comma']).optional(),
  asOf: daySchema.optional(),
  throughBatch: z.union([z.literal('last'), wholeNumberParam]).optional(),
  pricesIncludeTax: flagParam.optional(),
  add: flagParam.optional().describe('For routes: add these stops, and leave the others of their days'),
  priceList: z
    .string()
    .trim()
    .min(1)
    .max(LIMITS.codeLength)
    .optional()
    .describe('The list of prices that name none; where all name theirs, the one that becomes the default'),
  parkUnknown: flagParam.optional().describe('Set unknown portfolio accounts aside, and load the rest'),
  repeats: z.enum(['once', 'each']).optional().describe('How to count a document that stands on several rows'),
  force: flagParam.optional(),
});

export const fileSettingsSchema = importSettingsSchema.extend({
  separator: z.enum(['comma', 'semicolon', 'tab', 'bar']).optional(),
  blankTax: z.enum(['company', 'zero']).optional().describe("Whether a blank tax is the company's rate or none"),
  sheet: z.string().max(LIMITS.nameLength).optional(),
  map: z
    .union([z.string(), z.array(z.string())])
    .optional()
    .describe('COLUMN=HEADING, once for each column. With no heading, the column is not read.'),
});

const accountChoiceSchema = z.object({
  account: z.string().trim().min(1).max(LIMITS.nameLength),
  action: z.enum(['match', 'create', 'ignore']),
  customer: z.string().max(LIMITS.codeLength).optional().describe('The code of the customer to match'),
});

/** Adding sellers and renaming records for accounting are more than loading data. */
const IMPORTING = {
  access: 'import',
  accessByKind: { routes: 'routes' },
  onlyByKind: { sellers: 'manage', accounting_codes: 'manage' },
} as const;

const kindParams = z.object({ kind: importKindSchema });
const fileQuery = fileSettingsSchema.extend({ name: z.string().max(LIMITS.addressLength).optional() });
const accountingPackageSchema = z.object({ id: z.string().max(LIMITS.codeLength).nullable() });
const downloadQuery = z.object({ format: z.enum(['csv', 'xlsx']).default('csv') });

export const importsApi = {
  preview: endpoint({
    method: 'POST',
    path: '/imports/:kind/preview',
    summary: "Start reading a CSV or XLSX file, changing nothing. The job's result says what importing it would do",
    ...IMPORTING,
    params: kindParams,
    query: fileQuery,
    body: FILE,
    answer: jobStartedSchema,
  }),
  importFile: endpoint({
    method: 'POST',
    path: '/imports/:kind/file',
    summary: 'Start importing a CSV or XLSX file, all of it or nothing',
    ...IMPORTING,
    params: kindParams,
    query: fileQuery,
    body: FILE,
    answer: jobStartedSchema,
  }),
  push: endpoint({
    method: 'POST',
    path: '/imports/:kind',
    summary: 'Import master data as JSON rows under the names of the import columns, all of them or none',
    ...IMPORTING,
    params: kindParams,
    body: importSettingsSchema.extend({
      rows: z.array(recordSchema).max(IMPORT_LIMITS.pushedRows),
      accounts: z.array(accountChoiceSchema).optional(),
      dryRun: z.boolean().optional(),
    }),
    answer: importResultSchema,
  }),
  template: endpoint({
    method: 'GET',
    path: '/imports/:kind/template',
    summary: 'An empty file with the columns of one kind',
    access: ['read', 'import'],
    params: kindParams,
    query: downloadQuery,
    answer: FILE,
  }),
  log: endpoint({
    method: 'GET',
    path: '/imports',
    summary: 'The log of imports, newest first',
    access: ['read', 'import'],
    query: z.object(pageQuery),
    answer: pageOf(importLogEntrySchema),
  }),
  chooseAccounts: endpoint({
    method: 'PUT',
    path: '/portfolio-accounts',
    summary: 'Say what portfolio imports do with accounts that name no single customer',
    access: 'import',
    body: z.object({ accounts: z.array(accountChoiceSchema).max(IMPORT_LIMITS.pushedRows) }),
  }),
  parkedAccounts: endpoint({
    method: 'GET',
    path: '/portfolio-accounts/parked',
    summary: 'The unknown accounts that the current portfolio left aside, with what has been chosen for them since',
    access: ['read', 'import'],
    answer: z.object({ accounts: z.array(portfolioAccountSchema) }),
  }),
  accountingPackage: endpoint({
    method: 'GET',
    path: '/accounting-package',
    summary: "The company's accounting package",
    access: ['read', 'import'],
    answer: accountingPackageSchema,
  }),
  chooseAccountingPackage: endpoint({
    method: 'PUT',
    path: '/accounting-package',
    summary: "Name the company's accounting package, whose steps the desk then shows",
    access: 'import',
    body: accountingPackageSchema,
  }),
  undoPortfolio: endpoint({
    method: 'DELETE',
    path: '/imports/portfolio/:position',
    summary: 'Undo the last portfolio import, named by its position in the log',
    access: 'import',
    params: z.object({ position: wholeNumberParam }),
  }),
};

export const masterDataApi = {
  list: endpoint({
    method: 'GET',
    path: '/data/:kind',
    summary: 'A page of master data, under the names of the import columns',
    access: 'read',
    params: kindParams,
    query: z.object({
      ...pageQuery,
      search: z.string().max(LIMITS.nameLength).default(''),
      createdBySellers: flagParam.default(false),
    }),
    answer: pageOf(recordSchema),
  }),
  download: endpoint({
    method: 'GET',
    path: '/data/:kind/file',
    summary: 'All of one kind of master data, in the shape that its import reads',
    access: 'read',
    params: kindParams,
    query: downloadQuery,
    answer: FILE,
  }),
  save: endpoint({
    method: 'PUT',
    path: '/data/:kind',
    summary: 'Add or correct one record, leaving the rest of its list or route as it is',
    access: 'office',
    accessByKind: { routes: 'routes' },
    params: z.object({ kind: z.enum(EDITABLE_KINDS) }),
    body: z.object({ record: recordSchema, isNew: z.boolean(), base: baseSchema }),
    answer: importResultSchema,
  }),
  remove: endpoint({
    method: 'POST',
    path: '/data/:kind/removals',
    summary: 'Remove one price, allowed product or route stop',
    access: 'import',
    accessByKind: { routes: 'routes' },
    params: z.object({ kind: z.enum(REMOVABLE_KINDS) }),
    body: z.object({ record: recordSchema }),
  }),
};

export type EditableKind = (typeof EDITABLE_KINDS)[number];
export type RemovableKind = (typeof REMOVABLE_KINDS)[number];
export type ImportSettings = z.output<typeof importSettingsSchema>;
export type FileSettings = z.output<typeof fileSettingsSchema>;
export type AccountChoice = z.output<typeof accountChoiceSchema>;
