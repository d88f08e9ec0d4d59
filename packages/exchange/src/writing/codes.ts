import {
  CODE_NAMES,
  type CodeName,
  type ExportProfile,
  type FormatCodes,
  formatCodesSchema,
  type SavedProfile,
} from '@sfr/contract';

import type { FormatContext } from './exportFormat';
import type { Codes, CodeUse, Target } from './targets/target';

/** Each code as a field of its own, so that two people can change different ones, and a layout can differ in one. */
export type CodeFields = Partial<Record<string, string>>;

const PREFIXES = { taxCodes: 'tax:', taxAccounts: 'account:', unitCodes: 'unit:', sellerCodes: 'seller:' };

type CodeList = keyof typeof PREFIXES;

const isList = (use: CodeUse): use is CodeList => use in PREFIXES;

const fieldsOfCodes = ({ format, taxCodes, taxAccounts, unitCodes, sellerCodes, ...named }: FormatCodes) =>
  Object.fromEntries([
    ...Object.entries(named),
    ...taxCodes.map(({ rate, code }) => [PREFIXES.taxCodes + rate, code]),
    ...taxAccounts.map(({ rate, code }) => [PREFIXES.taxAccounts + rate, code]),
    ...unitCodes.map(({ unit, code }) => [PREFIXES.unitCodes + unit, code]),
    ...sellerCodes.map(({ seller, code }) => [PREFIXES.sellerCodes + seller, code]),
  ]) as CodeFields;

const filled = (fields: CodeFields): CodeFields =>
  Object.fromEntries(Object.entries(fields).filter(([, code]) => code));

const listIn = (fields: CodeFields, list: CodeList) =>
  Object.entries(filled(fields)).flatMap(([field, code = '']) =>
    field.startsWith(PREFIXES[list]) ? [{ key: field.slice(PREFIXES[list].length), code }] : [],
  );

const storedFields = (format: string | undefined, { codes }: ExportProfile): CodeFields | undefined => {
  // A batch of the first release keeps a copy of its profile as it was then.
  const stored = codes.find((entry) => entry.format === format);
  return stored && fieldsOfCodes(formatCodesSchema.parse(stored));
};

const baseOf = (format: string, { layouts }: ExportProfile) => layouts.find(({ name }) => name === format)?.basedOn;

/** A layout has the codes of the format that it is based on, but for those that it was given itself. */
export const confirmedCodes = (format: string, profile: ExportProfile): CodeFields | undefined => {
  const own = storedFields(format, profile);
  const inherited = storedFields(baseOf(format, profile), profile);
  return inherited ? { ...inherited, ...filled(own ?? {}) } : own;
};

/** What the profile stores for these fields, for its schema to check. A layout keeps no copy of its base's codes. */
export const codesToStore = (format: string, given: CodeFields, profile: ExportProfile) => {
  const inherited = storedFields(baseOf(format, profile), profile) ?? {};
  const fields = Object.fromEntries(Object.entries(given).filter(([field, code]) => code !== inherited[field]));
  const byRate = (list: CodeList) => listIn(fields, list).map(({ key, code }) => ({ rate: Number(key), code }));
  return {
    ...fields,
    format,
    taxCodes: byRate('taxCodes'),
    taxAccounts: byRate('taxAccounts'),
    unitCodes: listIn(fields, 'unitCodes').map(({ key, code }) => ({ unit: key, code })),
    sellerCodes: listIn(fields, 'sellerCodes').map(({ key, code }) => ({ seller: key, code })),
  };
};

/** Once a company has confirmed its codes, no default stands in for a tax code or a seller's ID that it left out. */
export const resolveCodes = (format: string, target: Target, { company, profile }: FormatContext): Codes => {
  const confirmed = confirmedCodes(format, profile);
  const defaults = target.defaults?.(company);
  const entries = CODE_NAMES.map((name) => [name, confirmed?.[name] ?? defaults?.[name] ?? '']);
  const named = Object.fromEntries(entries) as Record<CodeName, string>;
  return {
    ...named,
    format,
    taxCodeOf: (rate) =>
      (confirmed ? confirmed[PREFIXES.taxCodes + rate] : target.taxCodeOf?.(rate, company.taxRate)) ?? '',
    taxAccountOf: (rate) => confirmed?.[PREFIXES.taxAccounts + rate] || named.taxAccount,
    unitCodeOf: (unit) => confirmed?.[PREFIXES.unitCodes + unit] ?? target.unitCodeOf?.(unit) ?? unit,
    sellerCodeOf: (seller) => (confirmed ? (confirmed[PREFIXES.sellerCodes + seller] ?? '') : seller),
    confirmedTaxCodes: listIn(confirmed ?? {}, 'taxCodes').map(({ code }) => code),
  };
};

export interface CodeToConfirm {
  /** Its name in an edit. */
  field: string;
  use: CodeUse;
  /** The rate, unit or seller, for a code of a list. */
  key: string;
  code: string;
}

/** The saved or default codes that a format uses, with a place for each rate, unit and seller that orders can have. */
export const listCodes = (codes: Codes, uses: readonly CodeUse[], saved: SavedProfile): CodeToConfirm[] => {
  const confirmed = confirmedCodes(codes.format, saved.profile) ?? {};
  const rates = saved.taxRates.map(String);
  const keys = {
    taxCodes: rates,
    taxAccounts: rates,
    unitCodes: saved.units,
    sellerCodes: saved.sellers.map(({ code }) => code),
  };
  const codeIn = (list: CodeList, key: string) => {
    if (list === 'taxCodes') return codes.taxCodeOf(Number(key));
    return list === 'sellerCodes' ? codes.sellerCodeOf(key) : (confirmed[PREFIXES[list] + key] ?? '');
  };

  return uses.flatMap((use): CodeToConfirm[] => {
    if (!isList(use)) return [{ field: use, use, key: '', code: codes[use] }];
    const all = new Set([...keys[use], ...listIn(confirmed, use).map(({ key }) => key)]);
    return [...all].map((key) => ({ field: PREFIXES[use] + key, use, key, code: codeIn(use, key) }));
  });
};
