import { createTranslator } from './createTranslator';

/** For programs, logs and `sfr`: English, with figures as they are on the wire. */
export const inEnglish = createTranslator('en', {
  number: String,
  money: (amount) => amount.toFixed(2),
  price: String,
  percent: (fraction) => `${Number((fraction * 100).toFixed(4))}%`,
  day: String,
  longDay: String,
  time: String,
  moment: String,
});
