import { type Sheet, UNCALCULATED } from '../sheet';

import { type Address, cornersOf } from './addresses';

/** A formula that was saved with no result, or with the 0 that some report writers put in its place. */
export interface Formula extends Address {
  text: string;
}

const RANGE = /(-?)([A-Z]{1,3}\d+(?::[A-Z]{1,3}\d+)?)/g;
/** What is left of a sum once its ranges are taken out. A minus before a bracket is beyond us. */
const SUM_ALONE = /^(?:SUM\(|SUBTOTAL\(|[()+,])*$/;
const MOST_CELLS_ADDED = 30_000_000;
/** A total may stand above the subtotals that it adds. */
const PASSES = 3;

const keyOf = ({ row, column }: Address) => row * 2 ** 14 + column;

const termsOf = (text: string) => {
  const formula = text
    .replace(/^=|[$\s]/g, '')
    .replace(/^ROUND\((.*),[2-9]\)$/, '$1')
    .replace(/SUBTOTAL\((?:9|109),/g, 'SUBTOTAL(');
  if (!SUM_ALONE.test(formula.replace(RANGE, ''))) return undefined;
  return [...formula.matchAll(RANGE)].map(([, minus, range = '']) => ({
    sign: minus ? -1 : 1,
    corners: cornersOf(range),
  }));
};

/** Works out the formulas that only add and subtract, as a report's totals do. The others stay as they were saved. */
export const addUpFormulas = (sheet: Sheet, formulas: Formula[]): void => {
  const subtotals = new Set(formulas.filter(({ text }) => text.includes('SUBTOTAL')).map(keyOf));
  const waiting = new Map(formulas.filter(({ text }) => termsOf(text)).map((formula) => [keyOf(formula), formula]));
  let added = 0;

  const valueOf = (formula: Formula): number | undefined => {
    const skipsSubtotals = subtotals.has(keyOf(formula));
    let sum = 0;
    for (const {
      sign,
      corners: [first, last],
    } of termsOf(formula.text) ?? []) {
      for (let row = first.row; row <= last.row && row < sheet.length; row += 1) {
        for (let column = first.column; column <= last.column; column += 1) {
          const cell = sheet[row]?.[column];
          const key = keyOf({ row, column });
          if (++added > MOST_CELLS_ADDED) return undefined;
          if (skipsSubtotals && subtotals.has(key)) continue;
          if (cell === UNCALCULATED || waiting.has(key)) return undefined;
          if (typeof cell === 'number') sum += sign * cell;
        }
      }
    }
    return Number(sum.toFixed(6)) + 0;
  };

  for (let pass = 0; pass < PASSES; pass += 1) {
    for (const [key, formula] of waiting) {
      const value = valueOf(formula);
      if (value === undefined) continue;
      sheet[formula.row]?.splice(formula.column, 1, value);
      waiting.delete(key);
    }
  }
};
