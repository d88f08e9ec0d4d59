import type { ImportSettings } from '@sfr/contract';

import { BadCell, type Convention, type Spelled } from './reading';

/** A choice that a file makes once: how it writes dates, or how it writes numbers. */
export interface Question {
  setting: 'dateOrder' | 'decimalMark';
  answers: readonly [Convention, Convention];
}

export const DATE_ORDER: Question = { setting: 'dateOrder', answers: ['dmy', 'mdy'] };
export const DECIMAL_MARK: Question = { setting: 'decimalMark', answers: ['point', 'comma'] };

const DESCRIPTIONS: Record<Convention, string> = {
  dmy: 'the day first',
  mdy: 'the month first',
  point: 'a decimal point',
  comma: 'a decimal comma',
};

const SETTING_NAMES = { dateOrder: 'date order', decimalMark: 'decimal mark' };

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
    if (chosen) return values[chosen] ?? new BadCell(`This is not written with ${DESCRIPTIONS[chosen]}`);

    const [first, second] = this.question.answers;
    if (values[first] !== undefined && values[second] !== undefined) return undefined;

    const convention = values[first] === undefined ? second : first;
    const inColumn = this.shown.get(column);
    if (inColumn) inColumn.add(convention);
    else this.shown.set(column, new Set([convention]));
    return values[convention];
  }

  /** Goes by the cell's own column, or by the whole file when that column shows nothing. */
  settle<Value extends string | number>(column: string, { values }: Spelled<Value>): Value | BadCell {
    const shown = this.shown.get(column) ?? new Set([...this.shown.values()].flatMap((inColumn) => [...inColumn]));
    const [convention] = shown;
    const value = convention && shown.size === 1 ? values[convention] : undefined;
    if (value !== undefined) return value;

    const readings = this.question.answers.map((answer) => `${values[answer]} with ${DESCRIPTIONS[answer]}`);
    const cause = shown.size === 0 ? 'nothing else in the file says which' : 'the file mixes both';
    return new BadCell(
      `This is ${readings.join(' or ')}, and ${cause}. Set the ${SETTING_NAMES[this.question.setting]}`,
    );
  }
}
