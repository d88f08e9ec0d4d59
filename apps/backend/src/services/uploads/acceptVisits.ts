import { type OfficeCompany, type UploadResult, type VisitUpload, visitUploadSchema } from '@sfr/contract';
import { cleanNote, followUpProblem, indexBy, metresBetween, positionOf } from '@sfr/domain';

import type { Backend } from '../../backend';
import type { Sql } from '../../db/database';
import { isAnyOf } from '../../db/isAnyOf';
import type { Tables } from '../../db/tables';
import { companyToday } from '../companies/companyToday';
import { markSynced } from '../sellers/markSynced';
import type { SellerDay } from '../visits';
import { blankRow, idOf, NO_OUTCOME, OUTCOME_COLUMNS, saveVisitRows, type VisitRow } from '../visits/visitRows';

import { findCustomers } from './findCustomers';
import { parseRecords, readableRecords, resultOf } from './parseRecords';

const INSTALLS_REMEMBERED = 20;

/** What the uploads of one batch refer to. */
const loadReferences = async (sql: Sql, scope: SellerDay, uploads: VisitUpload[]) => {
  const { companyId, sellerCode } = scope;
  const sentIds = uploads.map((upload) => upload.customerId);
  const { customerOf } = await findCustomers(sql, scope, sentIds);
  const customerIds = sentIds.flatMap((id) => customerOf(id)?.id ?? []);
  const days = new Set(uploads.map((upload) => upload.date));

  const reasons = await sql.selectFrom('reasons').selectAll().where('companyId', '=', companyId).execute();
  const rows = await sql
    .selectFrom('visits')
    .selectAll()
    .where((eb) => eb.and({ companyId, sellerCode }))
    .where(isAnyOf(sql, 'date', days))
    .where(isAnyOf(sql, 'customerId', customerIds))
    .execute();
  return { customerOf, reasonByCode: indexBy(reasons, (reason) => reason.code), rowById: indexBy(rows, idOf) };
};

/** The reason may have been retired or changed since the seller chose it, so none of its demands is checked again. */
const noSaleColumns = (upload: VisitUpload, reason: Tables['reasons'], customer: Tables['customers']) => {
  const seller = positionOf(upload);
  const shop = positionOf(customer);
  return {
    reasonCode: reason.code,
    reasonLabel: upload.reasonLabel || reason.label,
    countsAsVisited: reason.countsAsVisited,
    note: cleanNote(upload.note),
    visitedAt: upload.visitedAt && new Date(upload.visitedAt).toISOString(),
    lat: seller?.lat ?? null,
    lng: seller?.lng ?? null,
    distance: seller && shop ? Math.round(metresBetween(seller, shop)) : null,
    followUpOn: upload.followUpOn,
  };
};

/** The row's revisions with this upload's added, or null when that phone has sent this or a later one before. */
const revisionsWith = (row: VisitRow, { installId, revision }: VisitUpload): string | null => {
  const revisions = JSON.parse(row.revisions) as [installId: string, revision: number][];
  if (revisions.some(([install, highest]) => install === installId && highest >= revision)) return null;
  const others = revisions.filter(([install]) => install !== installId);
  return JSON.stringify([[installId, revision], ...others].slice(0, INSTALLS_REMEMBERED));
};

/** Within one install a visit's highest revision wins; between installs, the last to arrive. */
export const acceptVisits = (
  backend: Backend,
  company: OfficeCompany,
  sellerCode: string,
  records: readonly unknown[],
): Promise<UploadResult[]> =>
  backend.db.write(
    company.id,
    async (sql, writeNumber) => {
      const parsed = parseRecords(records, visitUploadSchema);
      const scope = { companyId: company.id, sellerCode, today: companyToday(backend, company) };
      const { customerOf, reasonByCode, rowById } = await loadReferences(sql, scope, readableRecords(parsed));
      const changed = new Map<string, VisitRow>();

      /** Returns why the upload is refused, or null. */
      const take = (upload: VisitUpload): string | null => {
        const customer = customerOf(upload.customerId);
        if (!customer) return 'The office does not have this customer. Upload the customer first';

        const isNoSale = upload.status === 'no_sale';
        const reason = isNoSale ? reasonByCode.get(upload.nonSaleReasonId ?? '') : undefined;
        if (isNoSale && !reason) return 'The office does not have this reason. Download master data and choose again';
        const problem = isNoSale ? followUpProblem(upload.followUpOn, upload.date) : null;
        if (problem) return problem;

        const key = { sellerCode, date: upload.date, customerId: customer.id };
        const row = changed.get(idOf(key)) ?? rowById.get(idOf(key)) ?? blankRow(company.id, key);
        const revisions = revisionsWith(row, upload);
        const outcome = reason ? noSaleColumns(upload, reason, customer) : NO_OUTCOME;
        if (revisions !== null) changed.set(idOf(key), { ...row, ...outcome, revisions, writeNumber });
        return null;
      };

      const results = parsed.map((entry) =>
        'record' in entry ? resultOf(entry.record.id, take(entry.record)) : entry,
      );
      await saveVisitRows(sql, [...changed.values()], OUTCOME_COLUMNS);
      await markSynced(sql, company.id, sellerCode, backend.now());
      return results;
    },
    { routine: true },
  );
