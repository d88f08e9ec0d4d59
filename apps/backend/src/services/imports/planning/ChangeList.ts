import type { Cell, ImportChange } from '@sfr/contract';
import { inEnglish, type Message, plainText } from '@sfr/messages';

const EXAMPLES_OF_EACH = 100;

export type Fields = Partial<Record<string, Cell>>;

/** How records of one kind are compared and named. */
export interface Comparison<Item> {
  columns: readonly (keyof Item & string)[];
  /** A text is the record's own code and name, which read the same in any language. */
  subjectOf: (item: Item) => Message | string;
}

/** Counts what an import adds, changes and removes, and keeps the first of each for the preview. */
export class ChangeList {
  readonly counts = { added: 0, changed: 0, removed: 0 };
  readonly examples: ImportChange[] = [];

  /** Notes the difference, and says whether there is one. */
  compare<Item extends object>(before: Item | undefined, after: Item | undefined, how: Comparison<Item>): boolean {
    const item = after ?? before;
    if (!item || (before && after && how.columns.every((column) => before[column] === after[column]))) return false;

    const action = actionOf(before, after);
    this.counts[action] += 1;
    if (this.counts[action] <= EXAMPLES_OF_EACH) {
      const fields = how.columns
        .map((column) => ({ column, before: valueOf(before, column), after: valueOf(after, column) }))
        .filter((field) => field.before !== field.after);
      const subject = how.subjectOf(item);
      const about = typeof subject === 'string' ? plainText(subject) : subject;
      this.examples.push({ action, subject: inEnglish(about), about, fields });
    }
    return true;
  }
}

const actionOf = (before: object | undefined, after: object | undefined): ImportChange['action'] => {
  if (!before) return 'added';
  return after ? 'changed' : 'removed';
};

const valueOf = (item: object | undefined, column: string): Cell => {
  const value = (item as Fields | undefined)?.[column];
  return value === undefined || value === '' ? null : value;
};
