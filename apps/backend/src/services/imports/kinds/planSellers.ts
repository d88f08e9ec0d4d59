import { indexBy } from '@sfr/domain';

import { enrolSeller, renameSeller } from '../../sellers';
import { respell } from '../planning/knownSpellings';
import { mergeRows, type Merging } from '../planning/mergeRows';
import { withoutRepeats } from '../planning/withoutRepeats';
import { type RecordOf, selectSellers } from '../records/selectRecords';
import type { Planner } from '../types';

const MERGING: Merging<RecordOf<typeof selectSellers>> = {
  columns: ['code', 'name'],
  subjectOf: ({ code, name }) => `${code} ${name}`,
  blanks: {},
  defaults: {},
};

export const planSellers: Planner<'sellers'> = async (planning, table) => {
  const { sql, company, today, now, notices } = planning;
  const stored = indexBy(await selectSellers(sql, company).execute(), ({ code }) => code);
  respell(table.rows, 'code', [...stored.keys()]);
  const rows = await withoutRepeats(planning, table.rows, ({ code }) => code);
  const changed = (await mergeRows(planning, rows, stored, MERGING)).filter(({ isChanged }) => isChanged);
  const count = changed.filter(({ before }) => !before).length;
  if (count > 0) notices.push({ code: 'import_sellers_need_codes', params: { count } });

  const write = async (writeNumber: number) => {
    for (const { before, after: seller } of changed) {
      if (before) await renameSeller(sql, company.id, seller);
      else await enrolSeller(sql, { companyId: company.id, today, now, writeNumber }, seller);
    }
  };
  return { write };
};
