import { type Day, type Instant, localNoon } from './days';
import { type Amount, AMOUNT_DECIMALS, decimalsOf, PRICE_DECIMALS, type UnitPrice } from './money';

/** How figures read on screens and on paper. */
export interface Formats {
  money: (amount: Amount) => string;
  price: (price: UnitPrice) => string;
  number: (value: number) => string;
  /** Takes a fraction: 0.19 reads "19%". */
  percent: (fraction: number) => string;
  day: (day: Day) => string;
  longDay: (day: Day) => string;
  time: (instant: Instant) => string;
  moment: (instant: Instant) => string;
}

const onFirstUse = <Made>(make: () => Made): (() => Made) => {
  let made: Made | undefined;
  return () => (made ??= make());
};

/** Colombia's “6 de ene de 2027” is too long for a table or a phone, so it reads “6 ene 2027”, as in Mexico. */
const terse = (date: string) => date.replaceAll(' de ', ' ');

/** Formatters are slow to make, so keep the result. Without a locale or a time zone, they are the device's own. */
export const createFormats = (currency: string, locale?: string, timeZone?: string): Formats => {
  const inCurrency = (minimumFractionDigits: number, maximumFractionDigits: number) =>
    new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      minimumFractionDigits,
      maximumFractionDigits,
    });
  const date = { year: 'numeric', month: 'short', day: 'numeric' } as const;
  const clock = { hour: 'numeric', minute: '2-digit', timeZone } as const;

  const money = onFirstUse(() => inCurrency(AMOUNT_DECIMALS, AMOUNT_DECIMALS));
  const price = onFirstUse(() => inCurrency(AMOUNT_DECIMALS, PRICE_DECIMALS));
  const wholeMoney = onFirstUse(() => inCurrency(0, 0));
  const number = onFirstUse(() => new Intl.NumberFormat(locale, { maximumFractionDigits: PRICE_DECIMALS }));
  const percent = onFirstUse(() => new Intl.NumberFormat(locale, { style: 'percent', maximumFractionDigits: 2 }));
  const day = onFirstUse(() => new Intl.DateTimeFormat(locale, date));
  const longDay = onFirstUse(() => new Intl.DateTimeFormat(locale, { weekday: 'long', month: 'long', day: 'numeric' }));
  const time = onFirstUse(() => new Intl.DateTimeFormat(locale, clock));
  const moment = onFirstUse(() => new Intl.DateTimeFormat(locale, { ...date, ...clock }));

  // The Colombian peso has cents on paper, and nobody writes them.
  const hidesZeroCents = decimalsOf(currency) === 0 || currency.toUpperCase() === 'COP';
  const isWhole = (value: number) => hidesZeroCents && Number.isInteger(value);

  return {
    money: (value) => (isWhole(value) ? wholeMoney : money)().format(value),
    price: (value) => (isWhole(value) ? wholeMoney : price)().format(value),
    number: (value) => number().format(value),
    percent: (value) => percent().format(value),
    day: (value) => terse(day().format(localNoon(value))),
    longDay: (value) => longDay().format(localNoon(value)),
    time: (value) => time().format(new Date(value)),
    moment: (value) => terse(moment().format(new Date(value))),
  };
};

/** Reads a small number typed with a decimal point or comma, and no thousands marks. Null when it is not one. */
export const parseTypedDecimal = (text: string): number | null =>
  /^(\d+[.,]?\d*|[.,]\d+)$/.test(text.trim()) ? Number(text.trim().replace(',', '.')) : null;
