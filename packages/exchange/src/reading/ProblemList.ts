import type { ImportProblem } from '@sfr/contract';
import { inEnglish, type Message } from '@sfr/messages';

const PROBLEMS_KEPT = 1_000;
const LONGEST_VALUE = 100;

type Found = Partial<Omit<ImportProblem, 'message' | 'why'>> & { why: Message };

/** Counts every problem, and keeps as many as a person could work through. */
export class ProblemList {
  count = 0;
  private readonly kept: ImportProblem[] = [];

  add({ row = null, column = null, value = null, setting, why }: Found): void {
    this.count += 1;
    if (this.kept.length >= PROBLEMS_KEPT) return;
    const shown = value !== null && value.length > LONGEST_VALUE ? `${value.slice(0, LONGEST_VALUE)}…` : value;
    this.kept.push({ row, column, value: shown, message: inEnglish(why), why, setting });
  }

  byRow(): ImportProblem[] {
    return [...this.kept].sort((a, b) => (a.row ?? 0) - (b.row ?? 0));
  }
}
