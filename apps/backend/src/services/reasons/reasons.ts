import { type OfficeCompany, type ReasonEdit, type ReasonInput, type ReasonUse } from '@sfr/contract';
import { compareReasons, foldText, indexBy } from '@sfr/domain';
import { readRecords } from '@sfr/exchange';

import type { Backend } from '../../backend';
import { toReason } from '../../db/entities';
import { conflict, notFound } from '../../errors';
import { takeEdit } from '../../takeEdit';
import { importWithin } from '../imports';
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

const toImportRow = ({
  requiresNote,
  asksFollowUp,
  asksWhich,
  opensTask,
  countsAsVisited,
  ...sameNames
}: ReasonInput) => ({
  ...sameNames,
  requires_note: requiresNote,
  asks_follow_up: asksFollowUp,
  visited: countsAsVisited,
  ...(asksWhich !== undefined && { asks_which: asksWhich }),
  ...(opensTask !== undefined && { opens_task: opensTask }),
});

/** An edit on the desk is a small import, with the same checks and the same log. */
const writeReasons = (
  backend: Backend,
  company: OfficeCompany,
  by: string,
  reasonsOver: (stored: ReasonInput[]) => ReasonInput[],
) =>
  backend.db.write(company.id, async (sql, writeNumber) => {
    const rows = await sql.selectFrom('reasons').selectAll().where('companyId', '=', company.id).execute();
    const stored = rows.map((row) => {
      const { id, ...reason } = toReason(row);
      return reason;
    });
    const table = await readRecords('reasons', reasonsOver(stored).map(toImportRow), {});
    await importWithin(sql, writeNumber, {
      backend,
      company,
      kind: 'reasons',
      table,
      options: { by, source: { code: 'import_from_reasons_page' } },
    });
  });

export const saveReasons = (backend: Backend, company: OfficeCompany, reasons: ReasonInput[], by: string) =>
  writeReasons(backend, company, by, () => reasons);

export const addReason = (backend: Backend, company: OfficeCompany, reason: ReasonInput, by: string) =>
  writeReasons(backend, company, by, (stored) => {
    if (stored.some(({ code }) => foldText(code) === foldText(reason.code))) {
      throw conflict('already_exists', { code: 'reason_code_taken' });
    }
    return [reason];
  });

export const changeReasons = (backend: Backend, company: OfficeCompany, edits: ReasonEdit[], by: string) =>
  writeReasons(backend, company, by, (stored) =>
    edits.map(({ base, ...changes }) => {
      const reason = stored.find(({ code }) => code === changes.code);
      if (!reason) throw notFound({ code: 'record_gone' });
      return { ...reason, ...takeEdit(reason, changes, base) };
    }),
  );
