import type { FormatCodes } from '@sfr/contract';

import type { Codes, Target } from './target';

/** Once a company has confirmed its codes, no default account or tax code stands in for one that it left out. */
export const resolveCodes = (format: string, target: Partial<Target>, confirmed?: FormatCodes): Codes => {
  const {
    receivableAccount = '',
    salesAccount = '',
    discountAccount = '',
    taxAccount = '',
  } = confirmed ?? target.accounts ?? {};
  const taxCodes = new Map(confirmed?.taxCodes.map(({ rate, code }) => [rate, code]));
  const unitCodes = new Map(confirmed?.unitCodes.map(({ unit, code }) => [unit, code]));
  return {
    format,
    receivableAccount,
    salesAccount,
    discountAccount,
    taxAccount,
    taxCodeOf: (rate) => (confirmed ? taxCodes.get(rate) : target.taxCodeOf?.(rate)) ?? '',
    unitCodeOf: (unit) => unitCodes.get(unit) ?? target.unitCodeOf?.(unit) ?? unit,
  };
};
