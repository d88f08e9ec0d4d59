import type { BatchDetail, BatchFile } from '@sfr/contract';
import { fromCents } from '@sfr/domain';
import { inEnglish, plainText } from '@sfr/messages';

import type { Sql } from '../../db/database';
import { DOCUMENTS_NAMED } from '../exportCheck/createCheckList';
import { requireFormat } from '../profile/requireFormat';

import { type BatchRow, getBatchRow, readBatchSettings, readCheckItems, toBatch, holdersOf } from './batchRows';
import { CONTENTS, namesOf } from './contents';

const filesOf = async (sql: Sql, { companyId, kind, number: batch }: BatchRow): Promise<BatchFile[]> => {
  const carried = await sql
    .selectFrom('batchCustomers')
    .select('customerId')
    .where((eb) => eb.and({ companyId, batch, carried: 1 }))
    .limit(1)
    .executeTakeFirst();
  const rows = await sql
    .selectFrom('batchFiles as file')
    .select(['number', 'kind', 'name', 'size', 'sha256', 'orders', 'firstDocument', 'lastDocument'])
    .select((eb) =>
      eb
        .selectFrom(`${CONTENTS[kind].taken} as taken`)
        .select((inner) => inner.fn.countAll<number>().as('count'))
        .where((inner) => inner.and({ 'taken.companyId': companyId, 'taken.batch': batch }))
        .whereRef('taken.document', '>=', 'file.firstDocument')
        .whereRef('taken.document', '<=', 'file.lastDocument')
        .where('taken.voiding', 'is', null)
        .as('standing'),
    )
    .where((eb) => eb.and({ companyId, batch }))
    .orderBy('number')
    .execute();
  return rows.map(({ standing, ...file }) => ({
    ...file,
    isVoided: file.kind === 'customers' ? carried === undefined : standing === 0,
  }));
};

const voidsOf = async (sql: Sql, { companyId, kind, number: batch }: BatchRow): Promise<BatchDetail['voids']> => {
  const rows = await sql
    .selectFrom('batchVoids')
    .select(['number', 'at', 'by', 'reason', 'why', 'orders', 'totalCents'])
    .where((eb) => eb.and({ companyId, batch }))
    .orderBy('number')
    .execute();
  const voids: BatchDetail['voids'] = [];
  for (const { totalCents, ...row } of rows) {
    const freed = await sql
      .selectFrom(CONTENTS[kind].taken)
      .select('document')
      .where((eb) => eb.and({ companyId, batch, voiding: row.number }))
      .orderBy('document')
      .limit(DOCUMENTS_NAMED)
      .execute();
    voids.push({
      ...row,
      why: row.why === null ? plainText(row.reason) : JSON.parse(row.why),
      total: fromCents(totalCents),
      documents: freed.map((order) => order.document),
    });
  }
  return voids;
};

export const getBatchDetail = async (sql: Sql, companyId: string, number: number): Promise<BatchDetail> => {
  const batch = await getBatchRow(sql, companyId, number);
  const settings = await readBatchSettings(sql, batch);
  const { label, secondImport } = requireFormat(batch.kind, batch.format, settings);
  const files = await filesOf(sql, batch);
  const voids = await voidsOf(sql, batch);
  const checkItems = await readCheckItems(sql, batch);
  const mentioned = [
    ...files.flatMap(({ firstDocument, lastDocument }) => [firstDocument ?? [], lastDocument ?? []].flat()),
    ...[...voids, ...checkItems].flatMap(({ documents }) => documents),
  ];
  return {
    ...toBatch(batch),
    formatLabel: inEnglish(label),
    documentPrefix: settings.profile.documentPrefix,
    secondImport: inEnglish(secondImport),
    secondImportWhy: secondImport,
    files,
    voids,
    checkItems,
    holders: await holdersOf(sql, batch),
    names: await namesOf(sql, batch.kind, companyId, mentioned),
  };
};
