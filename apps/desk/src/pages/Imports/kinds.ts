import type { ImportKind } from '@sfr/contract';

/** In the order in which a new company loads them. */
export const KINDS: ImportKind[] = [
  'customers',
  'products',
  'prices',
  'stock',
  'sellers',
  'allowed',
  'routes',
  'portfolio',
  'history',
  'reasons',
  'accounting_codes',
];
