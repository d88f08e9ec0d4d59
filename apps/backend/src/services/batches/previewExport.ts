import type { ExportRequest, OfficeCompany } from '@sfr/contract';

import type { Backend } from '../../backend';

import { toBatch, undeliveredBatches } from './batchRows';
import { planExport } from './planExport';

/** The check before export, with what else stands in the way. Nothing changes. */
export const previewExport = ({ db }: Backend, company: OfficeCompany, request: ExportRequest) =>
  db.read(async (sql) => {
    const { check } = await planExport(sql, company, request);
    const [undelivered] = await undeliveredBatches(sql, company.id);
    const { held } = await sql
      .selectFrom('orders')
      .select((eb) => eb.fn.countAll<number>().as('held'))
      .where((eb) => eb.and({ companyId: company.id, state: 'held' }))
      .executeTakeFirstOrThrow();
    return { ...check, undelivered: undelivered ? toBatch(undelivered) : null, held };
  });
