/** A number in one unit. A plain number can become one, but the compiler refuses one unit in place of another. */
type In<Unit> = number & { readonly unit?: Unit };

/**
 * A sum of money with at most two decimals, as it appears on the wire. The number only names a decimal: add and
 * subtract amounts with the functions here, which work in whole cents.
 */
export type Amount = In<'amount'>;

/** An amount in whole hundredths, as it is added and stored. */
export type Cents = In<'cents'>;

/** The price of one unit, with at most four decimals. */
export type UnitPrice = In<'unitPrice'>;

export const AMOUNT_DECIMALS = 2;
export const PRICE_DECIMALS = 4;
export const DISCOUNT_DECIMALS = 2;
export const TAX_RATE_DECIMALS = 6;

/** What a company rounds its orders to: whole units, or cents. */
export const ORDER_DECIMALS = [0, AMOUNT_DECIMALS] as const;

export type Decimals = (typeof ORDER_DECIMALS)[number];

/** By ISO 4217. */
const WITHOUT_MINOR_UNIT = new Set('BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX UYI VND VUV XAF XOF XPF'.split(' '));

export const decimalsOf = (currency: string): Decimals =>
  WITHOUT_MINOR_UNIT.has(currency.toUpperCase()) ? 0 : AMOUNT_DECIMALS;

/** The cents in the smallest amount that has these decimals. */
export const stepOf = (decimals: Decimals): Cents => 10 ** (AMOUNT_DECIMALS - decimals);

/** The decimal as a whole number of its smallest unit: `toUnits(1.25, 2)` is 125. Never negative zero. */
export const toUnits = (value: number, decimals: number): number => Math.round(value * 10 ** decimals) + 0;

export const hasAtMostDecimals = (value: number, decimals: number): boolean =>
  Number.isFinite(value) && toUnits(value, decimals) / 10 ** decimals === value;

export const toCents = (amount: Amount): Cents => Math.round(amount * 100) + 0;

export const fromCents = (cents: Cents): Amount => cents / 100;

export const sumOf = <Item>(items: Iterable<Item>, amountOf: (item: Item) => Amount): Amount => {
  let cents = 0;
  for (const item of items) cents += toCents(amountOf(item));
  return fromCents(cents);
};

export const addAmounts = (...amounts: Amount[]): Amount => sumOf(amounts, (amount) => amount);

export const subtractAmounts = (from: Amount, ...amounts: Amount[]): Amount =>
  fromCents(toCents(from) - toCents(addAmounts(...amounts)));

/** `a × b ÷ divisor` for whole numbers that are not negative, exact even when the product outgrows a double. */
const divideProduct = (a: number, b: number, divisor: number): { quotient: number; remainder: number } => {
  const product = a * b;
  if (Number.isSafeInteger(product)) {
    const remainder = product % divisor;
    return { quotient: (product - remainder) / divisor, remainder };
  }
  const wide = BigInt(a) * BigInt(b);
  return { quotient: Number(wide / BigInt(divisor)), remainder: Number(wide % BigInt(divisor)) };
};

/** `value × numerator ÷ denominator` for whole numbers, with halves rounded away from zero. */
export const scaleRounded = (value: number, numerator: number, denominator: number): number => {
  const { quotient, remainder } = divideProduct(Math.abs(value), numerator, denominator);
  const rounded = remainder * 2 >= denominator ? quotient + 1 : quotient;
  return value < 0 ? 0 - rounded : rounded;
};

/** Splits an amount in proportion to the weights by largest remainder, so that the parts add up to it exactly. */
export const shareAmount = (
  amount: Amount,
  weights: readonly Amount[],
  decimals: Decimals = AMOUNT_DECIMALS,
): Amount[] => {
  const steps = toUnits(amount, decimals);
  const totalWeight = toCents(sumOf(weights, (weight) => weight));
  if (totalWeight === 0) return weights.map(() => 0);

  const parts = weights.map((weight, index) => ({ index, ...divideProduct(steps, toCents(weight), totalWeight) }));
  const spareSteps = parts.reduce((left, part) => left - part.quotient, steps);
  const byRemainder = [...parts].sort((a, b) => b.remainder - a.remainder || a.index - b.index);
  for (const part of byRemainder.slice(0, spareSteps)) part.quotient += 1;
  return parts.map((part) => fromCents(part.quotient * stepOf(decimals)));
};
