import type { Day, Instant } from '@sfr/domain';

import { blankRow, saveVisitRows } from '../visits/visitRows';

import type { Arrival } from './defineIntake';

interface MadeAtVisit {
  id: string;
  date: Day;
  createdAt: Instant;
}

/** The columns that payments, promises and disputes share. A clock that is ahead dates nothing in the future. */
export const arrivalColumns = (
  { backend, scope, writeNumber }: Arrival,
  { id, date, createdAt }: MadeAtVisit,
  customerId: string,
) => {
  const { companyId, sellerCode, today } = scope;
  const now = backend.now();
  return {
    companyId,
    id,
    sellerCode,
    customerId,
    date: date > today ? today : date,
    createdAt: new Date(Math.min(Date.parse(createdAt), now.getTime())).toISOString(),
    receivedAt: now.toISOString(),
    writeNumber,
  };
};

/** The write of the last portfolio import up to that moment: what the books show later may be this record's doing. */
export const booksWriteNumberAt = async ({ sql, scope }: Arrival, moment: Instant): Promise<number> => {
  const last = await sql
    .selectFrom('imports')
    .select('writeNumber')
    .where((eb) => eb.and({ companyId: scope.companyId, kind: 'portfolio' }))
    .where('importedAt', '<=', moment)
    .orderBy('writeNumber', 'desc')
    .limit(1)
    .executeTakeFirst();
  return last?.writeNumber ?? 0;
};

/** Notes on the day's visit that the seller was there. */
export const markVisitMade = (
  { sql }: Arrival,
  { companyId, sellerCode, date, customerId, createdAt, writeNumber }: ReturnType<typeof arrivalColumns>,
) =>
  saveVisitRows(
    sql,
    [{ ...blankRow(companyId, { sellerCode, date, customerId }), collectedAt: createdAt, writeNumber }],
    ['collectedAt'],
  );
