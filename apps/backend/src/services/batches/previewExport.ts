import type { ExportRequest, OfficeCompany } from '@sfr/contract';

import type { Backend } from '../../backend';
import { companyToday } from '../companies';

import { toBatch, undeliveredBatches } from './batchRows';
import { CONTENTS, namesOf } from './contents';
import { planExport } from './planExport';

/** The check before export, with what else stands in the way. Nothing changes. */
export const previewExport = (backend: Backend, company: OfficeCompany, request: ExportRequest) =>
  backend.db.read(async (sql) => {
    const { kind = 'orders' } = request;
    const { check } = await planExport(sql, company, kind, { ...request, today: companyToday(backend, company) });
    const [undelivered] = await undeliveredBatches(sql, company.id, kind);
    const { held } = await sql
      .selectFrom(CONTENTS[kind].table)
      .select((eb) => eb.fn.countAll<number>().as('held'))
      .where('companyId', '=', company.id)
      .where(CONTENTS[kind].isHeld)
      .executeTakeFirstOrThrow();
    const names = await namesOf(
      sql,
      kind,
      company.id,
      check.items.flatMap((item) => item.documents),
    );
    return { ...check, undelivered: undelivered ? toBatch(undelivered) : null, held, names };
  });
