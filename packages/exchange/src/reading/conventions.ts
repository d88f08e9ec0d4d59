import type { ImportSettings } from '@sfr/contract';

import { BadCell, type Convention, type Spelled } from './reading';

/** A choice that a file makes once: how it writes dates, or how it writes numbers. */
export interface Question {
  setting: 'dateOrder' | 'decimalMark';
  answers: readonly [Convention, Convention];
  /** What is said of a cell that leaves it open. */
  code: 'cell_either_date' | 'cell_either_number';
}

export const DATE_ORDER: Question = { setting: 'dateOrder', answers: ['dmy', 'mdy'], code: 'cell_either_date' };
export const DECIMAL_MARK: Question = {
  setting: 'decimalMark',
  answers: ['point', 'comma'],
  code: 'cell_either_number',
};

/** What the plain cells of each column have shown about a question, which settles the cells that could go either way. */
export class Evidence {
  private readonly shown = new Map<string, Set<Convention>>();

  constructor(
    readonly question: Question,
    private readonly settings: ImportSettings,
  ) {}

  /** The cell's value, or undefined when it has to wait for the rest of the file. */
  read<Value extends string | number>(column: string, { values }: Spelled<Value>): Value | BadCell | undefined {
    const chosen = this.settings[this.question.setting];
    if (chosen)
      return (
        values[chosen] ??
        new BadCell({ code: 'cell_other_convention', params: { convention: chosen } }, this.question.setting)
      );

    const [first, second] = this.question.answers;
    if (values[first] !== undefined && values[second] !== undefined) return undefined;

    const convention = values[first] === undefined ? second : first;
    const inColumn = this.shown.get(column);
    if (inColumn) inColumn.add(convention);
    else this.shown.set(column, new Set([convention]));
    return values[convention];
  }

  /** Goes by the cell's own column, or by the whole file when that column shows nothing, or else by what is `usual`. */
  settle<Value extends string | number>(
    column: string,
    { values }: Spelled<Value>,
    usual?: Convention,
  ): Value | BadCell {
    const shown = this.shown.get(column) ?? new Set([...this.shown.values()].flatMap((inColumn) => [...inColumn]));
    const [convention = usual] = shown;
    const value = convention && shown.size <= 1 ? values[convention] : undefined;
    if (value !== undefined) return value;

    const [first = '', second = ''] = this.question.answers.map((answer) => String(values[answer]));
    const cause = { code: shown.size === 0 ? 'file_shows_neither' : 'file_mixes_both' };
    return new BadCell({ code: this.question.code, params: { first, second, cause } }, this.question.setting);
  }
}
