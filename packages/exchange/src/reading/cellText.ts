import type { Cell } from '@sfr/contract';

import { guardFormula, unguardFormula } from '../writing/text/csv';

import { textOf } from './sheet';

/** Database exports write a blank as NULL. Text that really says so is guarded like a formula. */
const NULL_WORD = /^'*NULL$/;

/** `="007"` is how exports stop a spreadsheet from dropping zeros. */
const QUOTED_AS_FORMULA = /^="([^"]*)"$/;

/** The text that a file's cell stands for. */
export const writtenIn = (cell: Cell | undefined): string => {
  const text = textOf(cell);
  if (text === 'NULL') return '';
  if (text.startsWith("'")) return NULL_WORD.test(text) ? text.slice(1) : unguardFormula(text).trim();
  return text.startsWith('=') ? text.replace(QUOTED_AS_FORMULA, '$1').trim() : text;
};

/** A CSV cell that no spreadsheet runs, and that reads back as this text. */
export const guardedForCsv = (text: string): string => (NULL_WORD.test(text) ? `'${text}` : guardFormula(text));

/** A workbook never runs its text cells, so only text that would read back otherwise is guarded. */
export const guardedForWorkbook = (text: string): string => (writtenIn(text) === text ? text : guardedForCsv(text));
