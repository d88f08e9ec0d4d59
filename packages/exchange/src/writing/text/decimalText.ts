import { type Amount, AMOUNT_DECIMALS, TAX_RATE_DECIMALS } from '@sfr/domain';

/** Plain digits with a point: no exponent, no thousands marks, and no more trailing zeros than `least` asks for. */
export const decimalText = (value: number, least: number, most: number): string => {
  const text = value.toFixed(most);
  const shortest = text.length - (most - least);
  let end = text.length;
  while (end > shortest && text[end - 1] === '0') end -= 1;
  return text.slice(0, text[end - 1] === '.' ? end - 1 : end);
};

export const amountText = (amount: Amount): string => amount.toFixed(AMOUNT_DECIMALS);

/** A fraction as a percentage without its sign: 0.075 gives "7.5". */
export const percentText = (fraction: number): string => decimalText(fraction * 100, 0, TAX_RATE_DECIMALS - 2);
