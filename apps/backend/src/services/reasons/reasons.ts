import type { OfficeCompany, ReasonInput, ReasonUse } from '@sfr/contract';
import { compareReasons, indexBy } from '@sfr/domain';

import type { Backend } from '../../backend';
import { toReason } from '../../db/entities';
import { importRows } from '../imports';
import { standingNoSales } from '../visits/loadVisits';

export const listReasons = (backend: Backend, company: OfficeCompany): Promise<ReasonUse[]> =>
  backend.db.read(async (sql) => {
    const rows = await sql.selectFrom('reasons').selectAll().where('companyId', '=', company.id).execute();
    const uses = await standingNoSales(sql, company.id)
      .select(({ fn }) => ['reasonCode', fn.countAll<number>().as('uses'), fn.max('date').as('lastUsedOn')])
      .groupBy('reasonCode')
      .execute();
    const useByCode = indexBy(uses, (use) => use.reasonCode);

    return rows
      .map(toReason)
      .sort(compareReasons)
      .map((reason) => {
        const use = useByCode.get(reason.code);
        return { ...reason, uses: use?.uses ?? 0, lastUsedOn: use?.lastUsedOn ?? null };
      });
  });

const toImportRow = ({ requiresNote, asksFollowUp, countsAsVisited, ...sameNames }: ReasonInput) => ({
  ...sameNames,
  requires_note: requiresNote,
  asks_follow_up: asksFollowUp,
  visited: countsAsVisited,
});

/** An edit on the desk is a small import, with the same checks and the same log. */
export const saveReasons = (backend: Backend, company: OfficeCompany, reasons: ReasonInput[], by: string) =>
  importRows(backend, company, 'reasons', reasons.map(toImportRow), { by, source: 'Reasons page' });
