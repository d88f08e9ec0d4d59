import { AMOUNT_DECIMALS, type Amount } from '@sfr/domain';

/** Plain digits with a point: no exponent, no thousands marks, and no more trailing zeros than `least` asks for. */
export const decimalText = (value: number, least: number, most: number): string => {
  const text = value.toFixed(most);
  const shortest = text.length - (most - least);
  let end = text.length;
  while (end > shortest && text[end - 1] === '0') end -= 1;
  return text.slice(0, text[end - 1] === '.' ? end - 1 : end);
};

export const amountText = (amount: Amount): string => amount.toFixed(AMOUNT_DECIMALS);
