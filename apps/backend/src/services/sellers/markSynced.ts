import type { Sql } from '../../db/database';

export const markSynced = async (sql: Sql, companyId: string, sellerCode: string, now: Date): Promise<void> => {
  await sql
    .updateTable('companySellers')
    .set({ lastSyncAt: now.toISOString() })
    .where('companyId', '=', companyId)
    .where('code', '=', sellerCode)
    .execute();
};

/** The phone has sent all its work, so its stops of earlier days that have no outcome were missed. */
export const markCaughtUp = async (sql: Sql, companyId: string, sellerCode: string, now: Date): Promise<void> => {
  await sql
    .updateTable('companySellers')
    .set({ caughtUpAt: now.toISOString() })
    .where((eb) => eb.and({ companyId, code: sellerCode }))
    .execute();
};

/** The first release's phones never say what they hold, so for them an upload of work stands for all of it. */
export const markWorkSent = async (sql: Sql, companyId: string, sellerCode: string, now: Date): Promise<void> => {
  const checksIn = await sql
    .selectFrom('phones')
    .select('installId')
    .where((eb) => eb.and({ companyId, sellerCode }))
    .executeTakeFirst();
  if (!checksIn) await markCaughtUp(sql, companyId, sellerCode, now);
};
