import { LIMITS } from '@sfr/domain';
import * as z from 'zod';

import { amountSchema, daySchema, idSchema, instantSchema } from '../primitives';
import { checkInSchema } from '../seller/checkIn';

import { collectionsAttentionSchema } from './collections';
import { editSchemaOf } from './edits';
import { endpoint, flagParam } from './endpoint';
import { importLogEntrySchema } from './importResults';
import { DEFAULT_SCOPES, ROLES, SCOPES } from './permissions';
import { officeCompanySchema } from './session';
import { apiKeyNameSchema, companySettingsSchema, emailSchema, newSellerSchema } from './settings';

const byCode = z.object({ code: z.string().max(LIMITS.codeLength) });
const byId = z.object({ id: idSchema });

const sellerSchema = z.object({
  code: z.string(),
  name: z.string(),
  disabled: z.boolean(),
  lastSyncAt: instantSchema.nullable(),
  companyIds: z.array(z.string()),
  hasPassword: z.boolean(),
  signIns: z.number(),
});
const phoneSchema = checkInSchema
  .omit({ clock: true })
  .extend({ sellerCode: z.string(), sellerName: z.string(), lastSyncAt: instantSchema });
const sellerCodesSchema = z.object({ accessCode: z.string(), oneTimeCode: z.string() });
const userCodeSchema = z.object({ email: z.string(), oneTimeCode: z.string() });
const userSchema = z.object({ id: z.string(), email: z.string(), role: z.enum(ROLES), hasPassword: z.boolean() });
const apiKeySchema = z.object({
  id: z.string(),
  name: z.string(),
  prefix: z.string(),
  createdAt: instantSchema,
  createdBy: z.string(),
  scopes: z.array(z.enum(SCOPES)),
  /** By a restore that could not tell whether it had been revoked. */
  switchedOff: z.boolean(),
  /** Somebody who is no longer an administrator has seen it. */
  makerHasLeft: z.boolean(),
});

const tallySchema = z.object({ orders: z.number(), total: amountSchema });
const overviewSchema = z.object({
  loaded: z.object({
    customers: z.boolean(),
    products: z.boolean(),
    prices: z.boolean(),
    sellers: z.boolean(),
    routes: z.boolean(),
    portfolio: z.boolean(),
  }),
  today: tallySchema,
  waiting: tallySchema,
  held: tallySchema,
  undeliveredBatches: z.number(),
  openTasks: z.number(),
  /** Delivered days ago, and the portfolio shows nothing of them. */
  unbilledBatches: z.array(z.object({ batch: z.number(), deliveredOn: daySchema })),
  portfolioAsOf: daySchema.nullable(),
  /** The debts of unknown accounts, which the portfolio leaves out. */
  parked: z.object({ accounts: z.number(), total: amountSchema }),
  /** Of each kind, the last import if it was refused this week. */
  refusedImports: z.array(importLogEntrySchema),
  unsyncedSellers: z.array(sellerSchema.pick({ code: true, name: true, lastSyncAt: true })),
  /** Seller codes that customers or routes name, whose seller is not added or is disabled. */
  missingSellers: z.array(z.string()),
  newCustomers: z.number(),
  collections: collectionsAttentionSchema,
});

export const companyApi = {
  get: endpoint({
    method: 'GET',
    path: '',
    summary: "The company's settings",
    access: 'read',
    answer: officeCompanySchema,
  }),
  change: endpoint({
    method: 'PATCH',
    path: '',
    summary: "Change the company's settings",
    access: 'administer',
    body: editSchemaOf(companySettingsSchema),
    answer: officeCompanySchema,
  }),
  overview: endpoint({
    method: 'GET',
    path: '/overview',
    summary: 'What is still to be loaded, and what needs attention',
    access: 'read',
    answer: overviewSchema,
  }),
};

export const sellersApi = {
  list: endpoint({
    method: 'GET',
    path: '/sellers',
    summary: 'The sellers, with their last sync',
    access: 'read',
    answer: z.array(sellerSchema),
  }),
  phones: endpoint({
    method: 'GET',
    path: '/phones',
    summary: "The sellers' phones, each with its version, unsent work and latest errors",
    access: 'read',
    answer: z.array(phoneSchema),
  }),
  add: endpoint({
    method: 'POST',
    path: '/sellers',
    summary: 'Add a seller; the codes are shown only in this answer',
    access: 'office',
    body: newSellerSchema,
    answer: sellerCodesSchema,
  }),
  change: endpoint({
    method: 'PATCH',
    path: '/sellers/:code',
    summary: 'Rename, disable or enable a seller in this company. The code can change until an order or receipt has it',
    access: 'office',
    params: byCode,
    body: editSchemaOf(newSellerSchema.extend({ disabled: z.boolean() })),
  }),
  link: endpoint({
    method: 'POST',
    path: '/sellers/:code/companies',
    summary: 'Let a seller work for another of your companies',
    access: 'office',
    params: byCode,
    body: z.object({ companyId: idSchema }),
  }),
  issueCode: endpoint({
    method: 'POST',
    path: '/sellers/:code/one-time-code',
    summary: 'Issue a new one-time code',
    access: 'office',
    params: byCode,
    answer: sellerCodesSchema,
  }),
  endSignIns: endpoint({
    method: 'DELETE',
    path: '/sellers/:code/sign-ins',
    summary: "End a seller's sign-in on every phone",
    access: 'office',
    params: byCode,
  }),
};

export const usersApi = {
  list: endpoint({
    method: 'GET',
    path: '/users',
    summary: 'The desk users',
    access: 'administer',
    answer: z.array(userSchema),
  }),
  add: endpoint({
    method: 'POST',
    path: '/users',
    summary: 'Add a desk user',
    access: 'administer',
    body: z.object({ email: emailSchema, role: z.enum(ROLES).default('office') }),
    answer: userCodeSchema,
  }),
  change: endpoint({
    method: 'PATCH',
    path: '/users/:id',
    summary: "Change a desk user's role in this company",
    access: 'administer',
    params: byId,
    body: editSchemaOf(z.object({ role: z.enum(ROLES) })),
  }),
  issueCode: endpoint({
    method: 'POST',
    path: '/users/:id/one-time-code',
    summary: 'Issue a one-time code for a forgotten password',
    access: 'administer',
    params: byId,
    answer: userCodeSchema,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/users/:id',
    summary: 'Remove a desk user from this company, and revoke the keys that they made',
    access: 'administer',
    params: byId,
    query: z.object({ keepKeys: flagParam.default(false) }),
  }),
};

export const apiKeysApi = {
  list: endpoint({
    method: 'GET',
    path: '/api-keys',
    summary: 'The API keys',
    access: 'administer',
    answer: z.array(apiKeySchema),
  }),
  add: endpoint({
    method: 'POST',
    path: '/api-keys',
    summary: 'Make an API key; it is shown only in this answer',
    access: 'administer',
    body: z.object({
      name: apiKeyNameSchema,
      scopes: z
        .array(z.enum(SCOPES))
        .min(1)
        .default([...DEFAULT_SCOPES]),
    }),
    answer: apiKeySchema.extend({ key: z.string() }),
  }),
  switchOn: endpoint({
    method: 'POST',
    path: '/api-keys/:id/switch-on',
    summary: 'Switch on an API key that a restore switched off',
    access: 'administer',
    params: byId,
  }),
  revoke: endpoint({
    method: 'DELETE',
    path: '/api-keys/:id',
    summary: 'Revoke an API key',
    access: 'administer',
    params: byId,
  }),
};

export const openApiEndpoint = endpoint({
  method: 'GET',
  path: '/openapi.json',
  summary: 'This document',
  access: 'anyone',
  answer: z.looseObject({}),
});

export type OfficeSeller = z.infer<typeof sellerSchema>;
export type SellerCodes = z.infer<typeof sellerCodesSchema>;
export type OfficeUser = z.infer<typeof userSchema>;
export type OfficeApiKey = z.infer<typeof apiKeySchema>;
export type CompanyOverview = z.infer<typeof overviewSchema>;
export type OfficePhone = z.infer<typeof phoneSchema>;
