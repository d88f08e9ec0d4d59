import { dictionaryOf } from '../headingKey';

const CODES = new Set(Intl.supportedValuesOf('currency'));
const MARK = /[A-Z]{0,3}\p{Sc}|\b[A-Z]{3}\b/u;
const SIGNS = new Map(Object.entries({ '€': 'EUR', '£': 'GBP', '₹': 'INR', US$: 'USD', U$: 'USD', R$: 'BRL' }));

/** A balance under one of these is in the company's own currency, whatever the document's is. */
const CONVERTED_BALANCE = /\b(signed|lcy|local|home|base|company currency)\b/i;

const currencyNamed = dictionaryOf(
  ['USD', 'us dollar, us dollars, dólar, dólares, dólar estadounidense, dólares americanos'],
  ['EUR', 'euro, euros'],
  ['GBP', 'pound, pounds, sterling, pound sterling'],
  ['PEN', 'sol, soles'],
  ['COP', 'peso colombiano, pesos colombianos'],
  ['MXN', 'peso mexicano, pesos mexicanos'],
  ['', 'peso, pesos, local, moneda local, nacional, moneda nacional, mn'],
);

/** The currency in a figure or a heading, as its code. A bare "$" could be any dollar or peso, and stays as it is. */
export const currencyMarkIn = (text: string): string => {
  const [mark = ''] = MARK.exec(text) ?? [];
  return SIGNS.get(mark) ?? (CODES.has(mark) || /\p{Sc}/u.test(mark) ? mark : '');
};

/** A currency column's word as a code; empty for one that only says "ours". */
export const currencyCodeOf = (written: string): string =>
  currencyNamed(written) ?? (currencyMarkIn(written.toUpperCase()) || written);

export const isConvertedBalance = (heading: string): boolean => CONVERTED_BALANCE.test(heading);
