import { DISCOUNT_DECIMALS, hasAtMostDecimals, isTimeZone, LIMITS, TAX_RATE_DECIMALS } from '@sfr/domain';
import { LANGUAGES } from '@sfr/messages';
import * as z from 'zod';

const MAX_AGEING_EDGES = 8;
const MAX_AGEING_DAYS = 3_650;

const TAX_RATE = 'The tax rate is a fraction from 0 to 1, with six decimals at most: 0.19 is 19%';
const DISCOUNT = 'The discount limit is a percentage from 0 to 100, with two decimals at most';
const EDGES = `Give 1 to ${MAX_AGEING_EDGES} whole numbers of days in rising order, such as 30,60,90`;

const requiredText = (what: string, longest: number) =>
  z.string().trim().min(1, `Enter the ${what}`).max(longest, `Use at most ${longest} characters`);

const isRising = (edges: number[]) => edges.every((edge, index) => edge > (edges[index - 1] ?? 0));

/** What the desk's form and `sfr company` may set. */
export const companySettingsSchema = z.object({
  name: requiredText('name', LIMITS.nameLength),
  currency: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^[A-Z]{3}$/, 'The currency is a three-letter code, such as USD'),
  language: z.enum(LANGUAGES),
  taxRate: z
    .number(TAX_RATE)
    .refine((rate) => rate >= 0 && rate <= 1 && hasAtMostDecimals(rate, TAX_RATE_DECIMALS), TAX_RATE),
  maxDiscountPct: z
    .number(DISCOUNT)
    .refine((limit) => limit >= 0 && limit <= 100 && hasAtMostDecimals(limit, DISCOUNT_DECIMALS), DISCOUNT),
  blockOutOfStock: z.boolean(),
  trackingEnabled: z.boolean(),
  timeZone: z.string().max(LIMITS.codeLength).refine(isTimeZone, 'The time zone is a name such as America/Bogota'),
  ageingEdges: z
    .array(z.int(EDGES).max(MAX_AGEING_DAYS, `An edge is ${MAX_AGEING_DAYS} days at most`))
    .min(1, EDGES)
    .max(MAX_AGEING_EDGES, EDGES)
    .refine(isRising, EDGES)
    .readonly(),
  defaultPriceListId: requiredText('default price list', LIMITS.codeLength),
});

export const newCompanySchema = companySettingsSchema
  .partial({
    language: true,
    blockOutOfStock: true,
    trackingEnabled: true,
    ageingEdges: true,
    defaultPriceListId: true,
  })
  .extend({
    // It travels in paths and in a header.
    id: z
      .string()
      .regex(/^[A-Za-z0-9][\w.-]{0,63}$/, 'A company id is up to 64 letters, digits, dots, dashes or underscores'),
  });

export const newSellerSchema = z.object({
  code: requiredText('seller code', LIMITS.codeLength),
  name: requiredText('name', LIMITS.nameLength),
});

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(LIMITS.nameLength)
  .regex(z.regexes.html5Email, 'Enter an email address');

export const apiKeyNameSchema = requiredText('name', LIMITS.nameLength);

export type CompanySettings = z.infer<typeof companySettingsSchema>;
export type NewCompany = z.infer<typeof newCompanySchema>;
export type NewSeller = z.infer<typeof newSellerSchema>;
