import type { OfficeCompany } from '@sfr/contract';

import type { Backend } from '../../../backend';
import type { Sql } from '../../../db/database';
import { conflict } from '../../../errors';
import { currentPortfolio, type Portfolio } from '../../receivables/portfolios';

import { deletePortfolios } from './keptPortfolios';

/** The current portfolio, when the one that it replaced is still kept or there was none. */
export const undoablePortfolio = async (sql: Sql, companyId: string): Promise<Portfolio | undefined> => {
  const current = await currentPortfolio(sql, companyId);
  if (!current?.previousId) return current;
  const previous = await sql
    .selectFrom('portfolios')
    .select('id')
    .where('companyId', '=', companyId)
    .where('id', '=', current.previousId)
    .executeTakeFirst();
  return previous && current;
};

/** Goes back to the portfolio before the last import. With a `writeNumber`, only if that import is still the last. */
export const undoPortfolio = (backend: Backend, { id: companyId }: OfficeCompany, writeNumber?: number) =>
  backend.db.write(companyId, async (sql) => {
    const undone = await undoablePortfolio(sql, companyId);
    if (!undone) throw conflict('cannot_undo', 'There is no portfolio import left to undo');
    if (writeNumber !== undefined && writeNumber !== undone.writeNumber) {
      throw conflict('cannot_undo', 'Only the last portfolio import can be undone');
    }

    await sql.updateTable('companies').set({ portfolioId: undone.previousId }).where('id', '=', companyId).execute();
    await deletePortfolios(sql, companyId, [undone.id]);
    await sql
      .deleteFrom('reductions')
      .where('companyId', '=', companyId)
      .where('portfolioId', '=', undone.id)
      .execute();
    await sql
      .updateTable('orders')
      .set({ invoicedWriteNumber: null })
      .where('companyId', '=', companyId)
      .where('invoicedWriteNumber', '=', undone.writeNumber)
      .execute();
    await sql
      .updateTable('imports')
      .set({ undoneAt: backend.now().toISOString() })
      .where('companyId', '=', companyId)
      .where('writeNumber', '=', undone.writeNumber)
      .execute();

    return { undoneAsOf: undone.asOf, asOf: (await currentPortfolio(sql, companyId))?.asOf ?? null };
  });
