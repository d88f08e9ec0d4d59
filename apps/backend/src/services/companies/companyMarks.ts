import type { Sql } from '../../db/database';

/** Moves one of the company's numberings. */
export const setLastNumber = (
  sql: Sql,
  companyId: string,
  series: 'lastDocument' | 'lastPayment' | 'lastBatch',
  last: number,
) => sql.updateTable('companies').set(series, last).where('id', '=', companyId).execute();

export const setCurrentPortfolio = (sql: Sql, companyId: string, portfolioId: string | null) =>
  sql.updateTable('companies').set({ portfolioId }).where('id', '=', companyId).execute();

export const noteCatalogueChange = async (sql: Sql, companyId: string): Promise<void> => {
  await sql
    .updateTable('companies')
    .set((eb) => ({ revision: eb('revision', '+', 1) }))
    .where('id', '=', companyId)
    .execute();
};
