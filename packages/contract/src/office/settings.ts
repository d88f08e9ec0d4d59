import {
  BILLING_WINDOW_DAYS,
  DISCOUNT_DECIMALS,
  hasAtMostDecimals,
  isTimeZone,
  LIMITS,
  ORDER_DECIMALS,
  TAX_RATE_DECIMALS,
} from '@sfr/domain';
import { LANGUAGES, type Message, saying } from '@sfr/messages';
import * as z from 'zod';

const MAX_AGEING_EDGES = 8;
const MAX_AGEING_DAYS = 3_650;

const TAX_RATE = saying({ code: 'bad_tax_rate' });
const DISCOUNT = saying({ code: 'bad_discount_limit' });
const UNBILLED_DAYS = saying({ code: 'bad_unbilled_days', params: { most: BILLING_WINDOW_DAYS } });
const EDGES = saying({ code: 'bad_ageing_edges', params: { most: MAX_AGEING_EDGES } });

const requiredText = (whenEmpty: Message, longest: number) => z.string().trim().min(1, saying(whenEmpty)).max(longest);

const isRising = (edges: number[]) => edges.every((edge, index) => edge > (edges[index - 1] ?? 0));

/** What the desk's form and `sfr company` may set. */
export const companySettingsSchema = z.object({
  name: requiredText({ code: 'enter_name' }, LIMITS.nameLength),
  currency: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^[A-Z]{3}$/, saying({ code: 'bad_currency' })),
  language: z.enum(LANGUAGES),
  taxRate: z
    .number(TAX_RATE)
    .refine((rate) => rate >= 0 && rate <= 1 && hasAtMostDecimals(rate, TAX_RATE_DECIMALS), TAX_RATE),
  decimals: z.literal(ORDER_DECIMALS, saying({ code: 'bad_decimals' })),
  showPricesWithTax: z.boolean(),
  maxDiscountPct: z
    .number(DISCOUNT)
    .refine((limit) => limit >= 0 && limit <= 100 && hasAtMostDecimals(limit, DISCOUNT_DECIMALS), DISCOUNT),
  blockOutOfStock: z.boolean(),
  collecting: z.boolean(),
  trackingEnabled: z.boolean(),
  timeZone: z
    .string()
    .max(LIMITS.codeLength)
    .refine(isTimeZone, saying({ code: 'bad_time_zone' })),
  ageingEdges: z
    .array(
      z.int(EDGES).max(MAX_AGEING_DAYS, saying({ code: 'ageing_edge_too_far', params: { most: MAX_AGEING_DAYS } })),
    )
    .min(1, EDGES)
    .max(MAX_AGEING_EDGES, EDGES)
    .refine(isRising, EDGES)
    .readonly(),
  holdOverLimit: z.boolean(),
  holdOverdueDays: z.int().min(0).max(MAX_AGEING_DAYS).nullable(),
  holdNewCustomers: z.boolean(),
  unbilledDays: z.int(UNBILLED_DAYS).min(1, UNBILLED_DAYS).max(BILLING_WINDOW_DAYS, UNBILLED_DAYS),
  defaultPriceListId: requiredText({ code: 'enter_default_list' }, LIMITS.codeLength),
});

export const newCompanySchema = companySettingsSchema
  .partial({
    language: true,
    decimals: true,
    showPricesWithTax: true,
    blockOutOfStock: true,
    collecting: true,
    trackingEnabled: true,
    ageingEdges: true,
    unbilledDays: true,
    holdOverLimit: true,
    holdOverdueDays: true,
    holdNewCustomers: true,
    defaultPriceListId: true,
  })
  .extend({
    // It travels in paths and in a header.
    id: z.string().regex(/^[A-Za-z0-9][\w.-]{0,63}$/, saying({ code: 'bad_company_id' })),
  });

export const newSellerSchema = z.object({
  code: requiredText({ code: 'enter_seller_code' }, LIMITS.codeLength),
  name: requiredText({ code: 'enter_name' }, LIMITS.nameLength),
});

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(LIMITS.nameLength)
  .regex(z.regexes.html5Email, saying({ code: 'field_not_email' }));

export const apiKeyNameSchema = requiredText({ code: 'enter_name' }, LIMITS.nameLength);

export type CompanySettings = z.infer<typeof companySettingsSchema>;
export type NewCompany = z.infer<typeof newCompanySchema>;
export type NewSeller = z.infer<typeof newSellerSchema>;
