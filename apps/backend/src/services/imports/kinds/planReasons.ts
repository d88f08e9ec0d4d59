import { indexBy } from '@sfr/domain';

import { insertRows } from '../../../db/insertRows';
import { changedOf, mergeRows, type Merging } from '../planning/mergeRows';
import { withoutRepeats } from '../planning/withoutRepeats';
import { type RecordOf, selectReasons } from '../records/selectRecords';
import type { Planner } from '../types';

const MERGING: Merging<RecordOf<typeof selectReasons>> = {
  columns: ['code', 'label', 'category', 'position', 'requires_note', 'asks_follow_up', 'visited', 'active'],
  subjectOf: ({ code, label }) => `${code} ${label}`,
  blanks: { category: '' },
  defaults: { requires_note: 0, asks_follow_up: 0, visited: 1, active: 1 },
};

export const planReasons: Planner<'reasons'> = async (planning, table) => {
  const { sql, company } = planning;
  const rows = await withoutRepeats(planning, table.rows, ({ code }) => code);
  const stored = indexBy(await selectReasons(sql, company).execute(), ({ code }) => code);

  let last = [...stored.values(), ...table.rows].reduce((most, { position }) => Math.max(most, position ?? 0), 0);
  for (const row of rows.values()) if (!stored.has(row.code)) row.position ??= ++last;

  const reasons = changedOf(await mergeRows(planning, rows, stored, MERGING)).map((reason) => ({
    companyId: company.id,
    code: reason.code,
    label: reason.label,
    category: reason.category,
    position: reason.position,
    requiresNote: reason.requires_note,
    asksFollowUp: reason.asks_follow_up,
    countsAsVisited: reason.visited,
    active: reason.active,
  }));
  return {
    write: () =>
      insertRows(sql, 'reasons', reasons, {
        key: ['companyId', 'code'],
        update: ['label', 'category', 'position', 'requiresNote', 'asksFollowUp', 'countsAsVisited', 'active'],
      }),
  };
};
