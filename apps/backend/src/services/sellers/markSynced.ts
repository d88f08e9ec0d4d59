import type { Sql } from '../../db/database';

export const markSynced = async (sql: Sql, companyId: string, sellerCode: string, now: Date): Promise<void> => {
  await sql
    .updateTable('companySellers')
    .set({ lastSyncAt: now.toISOString() })
    .where('companyId', '=', companyId)
    .where('code', '=', sellerCode)
    .execute();
};
