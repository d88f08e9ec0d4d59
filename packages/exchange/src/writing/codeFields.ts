import type { FormatCodes, SavedProfile } from '@sfr/contract';

import { codesOf } from './listFormats';

const TAX = 'tax:';
const UNIT = 'unit:';

export const taxCodeField = (rate: number): string => TAX + rate;

export const unitCodeField = (unit: string): string => UNIT + unit;

/** The saved or default codes of a format, with a place for each rate and unit that orders can have. */
export const codesToConfirm = (format: string, { profile, taxRates, units }: SavedProfile): FormatCodes => {
  const codes = codesOf(format, profile, taxRates[0] ?? 0);
  const taxCodeOf = (rate: number) => codesOf(format, profile, rate).taxCodes.find((tax) => tax.rate === rate)?.code;
  const rates = new Set([...taxRates, ...codes.taxCodes.map((tax) => tax.rate)]);
  const unitCodes = new Map(codes.unitCodes.map(({ unit, code }) => [unit, code]));
  return {
    ...codes,
    taxCodes: [...rates].map((rate) => ({ rate, code: taxCodeOf(rate) ?? '' })),
    unitCodes: [...new Set([...units, ...unitCodes.keys()])].map((unit) => ({ unit, code: unitCodes.get(unit) ?? '' })),
  };
};

/** Each code as a field of its own, so that two people can change different ones at once. */
export const codeFieldsOf = ({ format, taxCodes, unitCodes, ...accounts }: FormatCodes): Record<string, string> => ({
  ...accounts,
  ...Object.fromEntries(taxCodes.map(({ rate, code }) => [taxCodeField(rate), code])),
  ...Object.fromEntries(unitCodes.map(({ unit, code }) => [unitCodeField(unit), code])),
});

/** The fields back in the shape of FormatCodes, for its schema to check. */
export const codesOfFields = (format: string, fields: Partial<Record<string, string>>) => {
  const under = (prefix: string) =>
    Object.entries(fields).flatMap(([field, code]) =>
      field.startsWith(prefix) ? [{ key: field.slice(prefix.length), code }] : [],
    );
  return {
    ...fields,
    format,
    taxCodes: under(TAX).map(({ key, code }) => ({ rate: Number(key), code })),
    unitCodes: under(UNIT).flatMap(({ key, code }) => (code ? [{ unit: key, code }] : [])),
  };
};
