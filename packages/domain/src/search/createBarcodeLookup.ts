import type { Product } from '../catalogue';

const GTIN_LENGTH = 14;
const GTIN = /^\d{8,14}$/;

export type BarcodeLookup = (scanned: string) => Product | undefined;

/** Scanners add and drop leading zeros, so a code that has no exact match is tried again padded to a full GTIN. */
export const createBarcodeLookup = (products: readonly Product[]): BarcodeLookup => {
  const exact = new Map<string, Product>();
  const padded = new Map<string, Product>();
  // When products share a barcode, one that is still sold wins.
  const keep = (index: Map<string, Product>, key: string, product: Product) => {
    if (!index.get(key)?.active) index.set(key, product);
  };

  for (const product of products) {
    const { barcode } = product;
    if (!barcode) continue;
    keep(exact, barcode, product);
    if (GTIN.test(barcode)) keep(padded, barcode.padStart(GTIN_LENGTH, '0'), product);
  }

  return (scanned) => {
    const code = scanned.trim();
    return exact.get(code) ?? (GTIN.test(code) ? padded.get(code.padStart(GTIN_LENGTH, '0')) : undefined);
  };
};
