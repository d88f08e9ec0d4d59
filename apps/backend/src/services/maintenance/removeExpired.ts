import type { Backend } from '../../backend';
import { daysFromNow } from '../daysFromNow';

const JOB_DAYS = 1;
/** A phone that has been away longer downloads in full the lists that have changed. */
const ROW_PRINT_DAYS = 14;

/**
 * Pings age by the last moment that a sync has borne out, since a clock that jumps ahead would take them all for old. The
 * first release's phones do not tell their time, so with only those it is the last sync.
 */
const lastSureMoment = async (backend: Backend): Promise<Date> => {
  const { sureAt, syncAt } = await backend.db.read((sql) =>
    sql
      .selectNoFrom(({ selectFrom }) => [
        selectFrom('phones')
          .select(({ fn }) => fn.max('sureAt').as('last'))
          .as('sureAt'),
        selectFrom('companySellers')
          .select(({ fn }) => fn.max('lastSyncAt').as('last'))
          .as('syncAt'),
      ])
      .executeTakeFirstOrThrow(),
  );
  return new Date(Math.min(new Date(sureAt ?? syncAt ?? backend.now()).getTime(), backend.now().getTime()));
};

/** Removes old pings, ended sign-ins, spent attempt counts and the records of old jobs. */
export const removeExpired = async (backend: Backend, { pingDays }: { pingDays: number }): Promise<void> => {
  const now = backend.now().toISOString();
  await backend.db.writeShared(async (sql) => {
    await sql.deleteFrom('sessions').where('expiresAt', '<=', now).execute();
    await sql.deleteFrom('signInAttempts').where('expiresAt', '<=', now).execute();
    await sql.deleteFrom('jobs').where('updatedAt', '<', daysFromNow(backend, -JOB_DAYS)).execute();
    await sql.deleteFrom('rowPrints').where('usedAt', '<', daysFromNow(backend, -ROW_PRINT_DAYS)).execute();
  });

  const sureMoment = await lastSureMoment(backend);
  const oldest = daysFromNow({ now: () => sureMoment }, -pingDays);
  // Seller by seller, which the index serves and which keeps each transaction short.
  const sellers = await backend.db.read((sql) =>
    sql.selectFrom('companySellers').select(['companyId', 'code']).execute(),
  );
  for (const { companyId, code } of sellers) {
    await backend.db.writeShared((sql) =>
      sql
        .deleteFrom('pings')
        .where('companyId', '=', companyId)
        .where('sellerCode', '=', code)
        .where('at', '<', oldest)
        .execute(),
    );
  }
};
