import type { Backend } from '../../backend';
import { daysFromNow } from '../daysFromNow';

const JOB_DAYS = 1;
/** A phone that has been away longer downloads in full the lists that have changed. */
const ROW_PRINT_DAYS = 14;

/** Removes old pings, ended sign-ins, spent attempt counts and the records of old jobs. */
export const removeExpired = async (backend: Backend, { pingDays }: { pingDays: number }): Promise<void> => {
  const now = backend.now().toISOString();
  await backend.db.writeShared(async (sql) => {
    await sql.deleteFrom('sessions').where('expiresAt', '<=', now).execute();
    await sql.deleteFrom('signInAttempts').where('expiresAt', '<=', now).execute();
    await sql.deleteFrom('jobs').where('updatedAt', '<', daysFromNow(backend, -JOB_DAYS)).execute();
    await sql.deleteFrom('rowPrints').where('usedAt', '<', daysFromNow(backend, -ROW_PRINT_DAYS)).execute();
  });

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
        .where('at', '<', daysFromNow(backend, -pingDays))
        .execute(),
    );
  }
};
