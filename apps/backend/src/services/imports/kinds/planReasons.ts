import { foldText, indexBy } from '@sfr/domain';

import { saveReasons } from '../../companies';
import { changedOf, mergeRows, type Merging } from '../planning/mergeRows';
import { withoutRepeats } from '../planning/withoutRepeats';
import { type RecordOf, selectReasons } from '../records/selectRecords';
import type { Planner } from '../types';

type Reason = RecordOf<typeof selectReasons>;

const MERGING: Merging<Reason> = {
  columns: [
    'code',
    'label',
    'category',
    'position',
    'requires_note',
    'asks_follow_up',
    'asks_which',
    'opens_task',
    'visited',
    'active',
  ],
  subjectOf: ({ code, label }) => `${code} ${label}`,
  blanks: { category: '', asks_which: null, opens_task: null },
  defaults: { requires_note: 0, asks_follow_up: 0, visited: 1, active: 1 },
};

const wordsOf = (text: string) => foldText(text).split(/\s+/).join(' ');

/** A category typed in another letter case is the one that other reasons have, and not a second heading on the phone. */
const takeKnownCategories = (rows: { category?: string | null }[], others: Reason[]) => {
  const known = others.map(({ category }) => category);
  for (const row of rows) {
    const { category } = row;
    if (!category || known.includes(category)) continue;
    row.category = known.find((other) => wordsOf(other) === wordsOf(category)) ?? category;
    known.push(row.category);
  }
};

export const planReasons: Planner<'reasons'> = async (planning, table) => {
  const { sql, company } = planning;
  const rows = await withoutRepeats(planning, table.rows, ({ code }) => code);
  const stored = indexBy(await selectReasons(sql, company).execute(), ({ code }) => code);

  let last = [...stored.values(), ...table.rows].reduce((most, { position }) => Math.max(most, position ?? 0), 0);
  for (const row of rows.values()) if (!stored.has(row.code)) row.position ??= ++last;

  const others = [...stored.values()].filter(({ code }) => !rows.has(code));
  takeKnownCategories([...rows.values()], others);
  const merged = await mergeRows(planning, rows, stored, MERGING);

  // A seller could not tell two such reasons apart. A pair that is stored already does not stop other changes.
  const offered = [...others, ...merged.map(({ after }) => after)].filter(({ active }) => active === 1);
  for (const { row, before, after } of merged) {
    if (after.active === 0 || (before?.active === 1 && before.label === after.label)) continue;
    const twin = offered.find(({ code, label }) => code !== after.code && wordsOf(label) === wordsOf(after.label));
    const why = twin && ({ code: 'reason_label_taken', params: { code: twin.code } } as const);
    if (why) planning.problems.add({ row: row.row, column: 'label', value: after.label, why });
  }

  const reasons = changedOf(merged).map((reason) => ({
    companyId: company.id,
    code: reason.code,
    label: reason.label,
    category: reason.category,
    position: reason.position,
    requiresNote: reason.requires_note,
    asksFollowUp: reason.asks_follow_up,
    asksWhich: reason.asks_which,
    opensTask: reason.opens_task,
    countsAsVisited: reason.visited,
    active: reason.active,
  }));
  return { write: () => saveReasons(sql, reasons) };
};
