import type { VisitUpload } from '@sfr/contract';
import { addDays, arrivingNoSaleProblem, cleanNote, indexBy, metresBetween, positionOf } from '@sfr/domain';

import { toFlag } from '../../db/columns';
import type { Sql } from '../../db/database';
import { isAnyOf } from '../../db/isAnyOf';
import type { Tables } from '../../db/tables';
import type { SellerDay } from '../visits';
import { orderedVisits } from '../visits/loadVisits';
import {
  blankRow,
  idOf,
  NO_ANSWER,
  NO_OUTCOME,
  OUTCOME_COLUMNS,
  saveVisitRows,
  type VisitRow,
} from '../visits/visitRows';

import { defineIntake } from './defineIntake';
import { findCustomers } from './findCustomers';
import { ACCEPTED, rejected, type Verdict } from './verdicts';

/** Work at a shop that has just changed hands is still taken, if the shop was a stop of the seller this lately. */
const LATELY_DAYS = 28;

/** What the uploads of one batch refer to. */
const loadReferences = async (sql: Sql, scope: SellerDay, uploads: VisitUpload[]) => {
  const { companyId, sellerCode } = scope;
  const sentIds = uploads.map((upload) => upload.customerId);
  const { customerOf, isSellers } = await findCustomers(sql, scope, sentIds);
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
  const ordered = await orderedVisits(sql, companyId)
    .where('sellerCode', '=', sellerCode)
    .where(isAnyOf(sql, 'date', days))
    .where(isAnyOf(sql, 'customerId', customerIds))
    .execute();
  const lateStops = await sql
    .selectFrom('visits')
    .select('customerId')
    .where((eb) => eb.and({ companyId, sellerCode }))
    .where('date', '>=', addDays(scope.today, -LATELY_DAYS))
    .where(
      isAnyOf(
        sql,
        'customerId',
        customerIds.filter((id) => !isSellers(id)),
      ),
    )
    .where((eb) => eb('routeName', 'is not', null).or('dropped', '=', 1))
    .execute();

  return {
    customerOf,
    isSellers: (id: string) => isSellers(id) || lateStops.some((stop) => stop.customerId === id),
    reasonByCode: indexBy(reasons, (reason) => reason.code),
    rowById: indexBy(rows, idOf),
    orderedIds: new Set(ordered.map(idOf)),
  };
};

/** The reason stands as the seller saw it. A correction under the same reason keeps the task and its answer. */
const noSaleColumns = (
  upload: VisitUpload,
  reason: Tables['reasons'],
  customer: Tables['customers'],
  row: VisitRow,
) => {
  const isSameReason = row.reasonCode === reason.code;
  const seller = positionOf(upload);
  const shop = positionOf(customer);
  return {
    reasonCode: reason.code,
    reasonLabel: upload.reasonLabel || reason.label,
    countsAsVisited: toFlag(upload.countsAsVisited ?? (isSameReason ? row : reason).countsAsVisited === 1),
    whichKind: upload.which?.kind ?? null,
    whichId: upload.which?.id ?? null,
    whichLabel: upload.which?.label ?? null,
    note: cleanNote(upload.note),
    visitedAt: upload.visitedAt && new Date(upload.visitedAt).toISOString(),
    lat: seller?.lat ?? null,
    lng: seller?.lng ?? null,
    distance: seller && shop ? Math.round(metresBetween(seller, shop)) : null,
    followUpOn: upload.followUpOn,
    ...(!isSameReason && { task: reason.opensTask, ...NO_ANSWER }),
  };
};

/** Within one install a visit's highest revision wins; between installs, the last to arrive. */
export const acceptVisits = defineIntake({
  name: 'visits',
  extras: {},
  revised: 'perChange',
  open: async ({ sql, scope, writeNumber }, uploads) => {
    const { companyId, sellerCode, today } = scope;
    const { customerOf, isSellers, reasonByCode, rowById, orderedIds } = await loadReferences(sql, scope, uploads);
    const changed = new Map<string, VisitRow>();

    const take = (upload: VisitUpload): Verdict => {
      const customer = customerOf(upload.customerId);
      if (!customer) return rejected({ code: 'upload_customer_first' });

      const key = { sellerCode, date: upload.date, customerId: customer.id };
      const id = idOf(key);
      const stored = changed.get(id) ?? rowById.get(id);

      if (upload.status !== 'no_sale') {
        // An order that was refused must not take the visit's no-sale with it.
        const ends = upload.status === 'pending' || orderedIds.has(id);
        if (stored && ends) changed.set(id, { ...stored, ...NO_OUTCOME, writeNumber });
        return ACCEPTED;
      }

      const reason = reasonByCode.get(upload.nonSaleReasonId ?? '');
      if (!reason) return rejected({ code: 'upload_unknown_reason' });
      const isSellersCustomer = stored !== undefined || isSellers(customer.id);
      const problem = arrivingNoSaleProblem(upload, { today, isSellersCustomer });
      if (problem) return rejected(problem);

      const row = stored ?? blankRow(companyId, key);
      changed.set(id, { ...row, ...noSaleColumns(upload, reason, customer, row), writeNumber });
      return ACCEPTED;
    };

    return {
      keyOf: ({ date, customerId }) => `${date}:${customerOf(customerId)?.id ?? customerId}`,
      take,
      store: () => saveVisitRows(sql, [...changed.values()], OUTCOME_COLUMNS),
    };
  },
});
