import type { Message } from '@sfr/messages';

/** Quantities are whole units. Cases are only a way to type and read them. */
export const casesIn = (qty: number, caseQty: number | null | undefined): { cases: number; units: number } =>
  caseQty && caseQty > 1 ? { cases: Math.floor(qty / caseQty), units: qty % caseQty } : { cases: 0, units: qty };

/** "2 cases + 3", or null for less than a case. */
export const inCases = (qty: number, caseQty: number | null | undefined): Message | null => {
  const params = casesIn(qty, caseQty);
  return params.cases > 0 ? { code: 'cases_and_units', params } : null;
};
