import type { BatchKind } from '@sfr/domain';
import type { FrozenByKind } from '@sfr/exchange';

import type { Sql } from '../../../db/database';
import { type CentTotals } from '../../orders/controlTotals';

import type { BatchContents } from './BatchContents';
import { orderContents } from './orderContents';
import { paymentContents } from './paymentContents';

export type * from './BatchContents';

export const CONTENTS: { [Kind in BatchKind]: BatchContents<FrozenByKind[Kind]> } = {
  orders: orderContents,
  payments: paymentContents,
};

/** The documents that one write claimed or freed. No other write has its number. */
export const selectWritten = (sql: Sql, kind: BatchKind, companyId: string, writeNumber: number) =>
  sql.selectFrom(CONTENTS[kind].table).where('companyId', '=', companyId).where('writeNumber', '=', writeNumber);

export const sumWritten = (sql: Sql, kind: BatchKind, companyId: string, writeNumber: number) =>
  selectWritten(sql, kind, companyId, writeNumber)
    .select(CONTENTS[kind].summed)
    .$castTo<CentTotals>()
    .executeTakeFirstOrThrow();

export const namesOf = async (sql: Sql, kind: BatchKind, companyId: string, documents: Iterable<number>) =>
  Object.fromEntries(await CONTENTS[kind].namesOf(sql, companyId, [...new Set(documents)]));
