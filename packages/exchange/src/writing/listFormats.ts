import {
  type Account,
  ACCOUNTS,
  BUILT_IN_FORMATS,
  type BuiltInFormat,
  type ExportProfile,
  type FormatCodes,
  isBuiltInFormat,
  type Layout,
  type LayoutField,
  TABLE_FORMATS,
} from '@sfr/contract';

import { builtInLayout, followsDateOrder } from './layouts/builtInLayouts';
import { resolveCodes } from './targets/resolveCodes';
import type { Target } from './targets/target';
import { TARGETS } from './targets/targets';

/** Which of the profile's codes a format writes. */
interface CodesUsed {
  accounts: Account[];
  usesTaxCodes: boolean;
  usesUnitCodes: boolean;
}

export interface FormatSummary extends CodesUsed {
  name: string;
  label: string;
  secondImport: string;
  isOwn: boolean;
  usesDateOrder: boolean;
}

/** A format with what it is made from. `layout` is null for those that are not one table. */
export interface FormatSource {
  summary: FormatSummary;
  target: Target;
  layout: Layout | null;
}

const ACCOUNT_FIELDS: Record<Account, LayoutField> = {
  receivableAccount: 'receivable_account',
  salesAccount: 'sales_account',
  discountAccount: 'discount_account',
  taxAccount: 'tax_account',
};

const codesUsedBy = (target: Target, layout: Layout | null): CodesUsed => {
  const has = (field: LayoutField) => layout?.columns.some((column) => column.field === field);
  return {
    accounts: ACCOUNTS.filter((account) => has(ACCOUNT_FIELDS[account]) ?? target.accounts?.[account] !== undefined),
    usesTaxCodes: has('tax_code') ?? target.taxCodeOf !== undefined,
    usesUnitCodes: has('unit_code') ?? target.unitCodeOf !== undefined,
  };
};

const builtInSource = (name: BuiltInFormat, { dateOrder }: ExportProfile): FormatSource => {
  const target = TARGETS[name];
  const table = TABLE_FORMATS.find((format) => format === name);
  const layout = table ? builtInLayout(table, dateOrder) : null;
  const { label, secondImport } = target;
  const summary = { name, label, secondImport, isOwn: false, usesDateOrder: followsDateOrder(name) };
  return { summary: { ...summary, ...codesUsedBy(target, layout) }, target, layout };
};

export const ownSource = (layout: Layout): FormatSource => {
  const { name, basedOn } = layout;
  const target = TARGETS[basedOn];
  const summary = { name, label: name, secondImport: target.secondImport, isOwn: true, usesDateOrder: false };
  return { summary: { ...summary, ...codesUsedBy(target, layout) }, target, layout };
};

export const findSource = (name: string, profile: ExportProfile): FormatSource | undefined => {
  if (isBuiltInFormat(name)) return builtInSource(name, profile);
  const layout = profile.layouts.find((own) => own.name === name);
  return layout && ownSource(layout);
};

export const formatLabel = (format: BuiltInFormat): string => TARGETS[format].label;

/** The built-in formats, then the company's own layouts. */
export const listFormats = (profile: ExportProfile): FormatSummary[] =>
  [...BUILT_IN_FORMATS.map((name) => builtInSource(name, profile)), ...profile.layouts.map(ownSource)].map(
    (source) => source.summary,
  );

export const confirmedCodes = (format: string, profile: ExportProfile): FormatCodes | undefined =>
  profile.codes.find((codes) => codes.format === format);

/** The codes that the company confirmed for a format, or else the defaults for it to confirm. */
export const codesOf = (format: string, profile: ExportProfile, taxRate: number): FormatCodes => {
  const target = findSource(format, profile)?.target ?? TARGETS.csv;
  const { taxCodeOf, unitCodeOf, ...accounts } = resolveCodes(format, target);
  const taxCodes = [{ rate: taxRate, code: taxCodeOf(taxRate) }];
  return confirmedCodes(format, profile) ?? { ...accounts, taxCodes, unitCodes: [] };
};
