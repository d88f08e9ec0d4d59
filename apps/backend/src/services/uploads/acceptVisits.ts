import type { VisitUpload } from '@sfr/contract';
import { cleanNote, followUpProblem, indexBy, metresBetween, positionOf } from '@sfr/domain';
import { plainText } from '@sfr/messages';

import type { Sql } from '../../db/database';
import { isAnyOf } from '../../db/isAnyOf';
import type { Tables } from '../../db/tables';
import type { SellerDay } from '../visits';
import { blankRow, idOf, NO_OUTCOME, OUTCOME_COLUMNS, saveVisitRows, type VisitRow } from '../visits/visitRows';

import { defineIntake } from './defineIntake';
import { findCustomers } from './findCustomers';
import { ACCEPTED, rejected, type Verdict } from './verdicts';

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

/** Within one install a visit's highest revision wins; between installs, the last to arrive. */
export const acceptVisits = defineIntake({
  name: 'visits',
  extras: {},
  revised: 'at every change',
  open: async ({ sql, scope, writeNumber }, uploads) => {
    const { companyId, sellerCode } = scope;
    const { customerOf, reasonByCode, rowById } = await loadReferences(sql, scope, uploads);
    const changed = new Map<string, VisitRow>();

    const take = (upload: VisitUpload): Verdict => {
      const customer = customerOf(upload.customerId);
      if (!customer) return rejected({ code: 'upload_customer_first' });

      const isNoSale = upload.status === 'no_sale';
      const reason = isNoSale ? reasonByCode.get(upload.nonSaleReasonId ?? '') : undefined;
      if (isNoSale && !reason) return rejected({ code: 'upload_unknown_reason' });
      const problem = isNoSale ? followUpProblem(upload.followUpOn, upload.date) : null;
      if (problem) return rejected(plainText(problem));

      const key = { sellerCode, date: upload.date, customerId: customer.id };
      const row = changed.get(idOf(key)) ?? rowById.get(idOf(key)) ?? blankRow(companyId, key);
      const outcome = reason ? noSaleColumns(upload, reason, customer) : NO_OUTCOME;
      changed.set(idOf(key), { ...row, ...outcome, writeNumber });
      return ACCEPTED;
    };

    return {
      keyOf: ({ date, customerId }) => `${date}:${customerOf(customerId)?.id ?? customerId}`,
      take,
      store: () => saveVisitRows(sql, [...changed.values()], OUTCOME_COLUMNS),
    };
  },
});
