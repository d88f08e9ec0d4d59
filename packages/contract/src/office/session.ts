import { LIMITS } from '@sfr/domain';
import * as z from 'zod';

import { passwordRequestSchema } from '../seller/auth';
import { companySchema } from '../seller/entities';

import { endpoint } from './endpoint';
import { ROLES } from './permissions';

export const officeCompanySchema = companySchema.extend({
  defaultPriceListId: z.string(),
  unbilledDays: z.number(),
  holdOverLimit: z.boolean(),
  holdOverdueDays: z.number().nullable(),
  holdNewCustomers: z.boolean(),
  timeZone: z.string(),
  trackingEnabled: z.boolean(),
});

const deskCompanySchema = officeCompanySchema.extend({ role: z.enum(ROLES) });

export const deskSessionSchema = z.object({
  email: z.string(),
  mustSetPassword: z.boolean(),
  companies: z.array(deskCompanySchema),
});

export const sessionApi = {
  signIn: endpoint({
    method: 'POST',
    path: '/session',
    summary: 'Sign in to the desk with a password or a one-time code',
    access: 'anyone',
    body: z.object({ email: z.string().max(LIMITS.nameLength), secret: z.string().max(LIMITS.nameLength) }),
    answer: deskSessionSchema,
  }),
  current: endpoint({
    method: 'GET',
    path: '/session',
    summary: 'The signed-in desk user and their companies, or null',
    access: 'anyone',
    answer: z.object({ session: deskSessionSchema.nullable() }),
  }),
  setPassword: endpoint({
    method: 'PUT',
    path: '/session/password',
    summary: 'Choose a password',
    access: 'user',
    body: passwordRequestSchema,
  }),
  signOut: endpoint({ method: 'DELETE', path: '/session', summary: 'Sign out of the desk', access: 'user' }),
};

export type OfficeCompany = z.infer<typeof officeCompanySchema>;
export type DeskCompany = z.infer<typeof deskCompanySchema>;
export type DeskSession = z.infer<typeof deskSessionSchema>;
