import type { Product } from '../catalogue';
import { inOneGo, type Steps } from '../steps';

const PRODUCTS_PER_STEP = 4_000;
const GTIN_LENGTH = 14;
const GTIN = /^\d{8,14}$/;
const UPC_E = /^([01])(\d\d)(\d)(\d)(\d)(\d)(\d)$/;

export type BarcodeLookup = (scanned: string) => Product | undefined;

const hasRightCheckDigit = (code: string): boolean =>
  [...code].reverse().reduce((sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 1 : 3), 0) % 10 === 0;

/** A UPC-E label leaves out a run of zeros, and its last digit before the check says where. */
const expandUpcE = (code: string): string | null => {
  const [, system, start, third, fourth, fifth, last = '', check] = UPC_E.exec(code) ?? [];
  if (check === undefined) return null;
  const rest =
    (last <= '2' && `${last}0000${third}${fourth}${fifth}`) ||
    (last === '3' && `${third}00000${fourth}${fifth}`) ||
    (last === '4' && `${third}${fourth}00000${fifth}`) ||
    `${third}${fourth}${fifth}0000${last}`;
  const long = `${system}${start}${rest}${check}`;
  return hasRightCheckDigit(long) ? long : null;
};

/** The full GTINs that a code can stand for. Eight digits are an EAN-8 or a UPC-E, and some could be either. */
const gtinsOf = (code: string): string[] =>
  GTIN.test(code) ? [code, expandUpcE(code)].flatMap((each) => each?.padStart(GTIN_LENGTH, '0') ?? []) : [];

/** Scanners and labels add and drop zeros, so a code that has no exact match is tried again as a full GTIN. */
export const buildBarcodeLookup = function* (products: readonly Product[]): Steps<BarcodeLookup> {
  const exact = new Map<string, Product>();
  const byGtin = new Map<string, Product>();
  // When products share a barcode, one that is still sold wins.
  const keep = (index: Map<string, Product>, key: string, product: Product) => {
    if (!index.get(key)?.active) index.set(key, product);
  };

  for (const [index, product] of products.entries()) {
    if (index % PRODUCTS_PER_STEP === 0) yield;
    const { barcode } = product;
    if (!barcode) continue;
    keep(exact, barcode, product);
    for (const gtin of gtinsOf(barcode)) keep(byGtin, gtin, product);
  }

  return (scanned) => {
    const code = scanned.trim();
    return exact.get(code) ?? gtinsOf(code).flatMap((gtin) => byGtin.get(gtin) ?? [])[0];
  };
};

export const createBarcodeLookup = (products: readonly Product[]) => inOneGo(buildBarcodeLookup(products));
