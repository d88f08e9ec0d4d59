import type { OfficeCompany } from '@sfr/contract';

import type { Backend } from '../../../backend';
import type { Sql } from '../../../db/database';
import { conflict } from '../../../errors';
import { companyToday } from '../../companies';
import { undoBilling } from '../../orders/markBilled';
import { undoSettlement } from '../../payments';
import { currentPortfolio, type Portfolio } from '../../receivables/portfolios';
import { dropPortfolio } from '../../receivables/storePortfolio';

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
export const undoPortfolio = (backend: Backend, company: OfficeCompany, writeNumber?: number) =>
  backend.db.write(company.id, async (sql, undoing) => {
    const companyId = company.id;
    const undone = await undoablePortfolio(sql, companyId);
    if (!undone) throw conflict('cannot_undo', { code: 'nothing_to_undo' });
    if (writeNumber !== undefined && writeNumber !== undone.writeNumber) {
      throw conflict('cannot_undo', { code: 'undo_only_last' });
    }

    await dropPortfolio(sql, undone);
    await undoBilling(sql, companyId, undone.writeNumber);
    await undoSettlement(
      sql,
      { companyId, today: companyToday(backend, company), writeNumber: undoing },
      undone.writeNumber,
    );
    await sql
      .updateTable('imports')
      .set({ undoneAt: backend.now().toISOString() })
      .where('companyId', '=', companyId)
      .where('writeNumber', '=', undone.writeNumber)
      .execute();

    return { undoneAsOf: undone.asOf, asOf: (await currentPortfolio(sql, companyId))?.asOf ?? null };
  });
