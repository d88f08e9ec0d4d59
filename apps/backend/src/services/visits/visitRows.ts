import { type CountedVisit, type Day, isMade, routeIdFor, visitIdFor, type Which } from '@sfr/domain';

import type { Sql } from '../../db/database';
import { insertRows } from '../../db/insertRows';
import type { Tables } from '../../db/tables';

export type VisitRow = Tables['visits'];

export interface VisitKey {
  sellerCode: string;
  date: Day;
  customerId: string;
}

export type PlannedStop = VisitKey & { routeName: string; sequence: number };

/** A visit as the office knows it. */
export interface OfficeVisit extends CountedVisit {
  sellerCode: string;
  routeName: string | null;
  distance: number | null;
}

export const NO_ANSWER = { answer: null, answeredAt: null, answeredBy: null } as const satisfies Partial<VisitRow>;

export const NO_OUTCOME = {
  reasonCode: null,
  reasonLabel: null,
  countsAsVisited: 0,
  whichKind: null,
  whichId: null,
  whichLabel: null,
  note: null,
  visitedAt: null,
  lat: null,
  lng: null,
  distance: null,
  followUpOn: null,
  task: null,
  ...NO_ANSWER,
} as const satisfies Partial<VisitRow>;

export const OUTCOME_COLUMNS = Object.keys(NO_OUTCOME) as (keyof typeof NO_OUTCOME)[];

/** A stop that leaves the plan keeps its row, so that the feed tells of it. */
export const DROPPED = { routeName: null, sequence: 0, dropped: 1 } as const satisfies Partial<VisitRow>;

export const PLAN_COLUMNS = ['routeName', 'sequence', 'dropped'] as const;

export const idOf = ({ sellerCode, date, customerId }: VisitKey): string => visitIdFor(sellerCode, date, customerId);

export const blankRow = (companyId: string, { sellerCode, date, customerId }: VisitKey): VisitRow => ({
  companyId,
  sellerCode,
  date,
  customerId,
  routeName: null,
  sequence: 0,
  dropped: 0,
  ...NO_OUTCOME,
  collectedAt: null,
  writeNumber: 0,
});

export const whichOf = (row: Pick<VisitRow, 'whichKind' | 'whichId' | 'whichLabel'>): Which | null =>
  row.whichKind && { kind: row.whichKind, id: row.whichId ?? '', label: row.whichLabel ?? '' };

export const toOfficeVisit = (row: VisitRow): OfficeVisit => {
  const status = row.reasonCode === null ? 'pending' : 'no_sale';
  const countsAsVisited = status === 'no_sale' ? row.countsAsVisited === 1 : null;
  return {
    id: idOf(row),
    sellerCode: row.sellerCode,
    routeId: row.routeName === null ? null : routeIdFor(row.sellerCode, row.date),
    routeName: row.routeName,
    customerId: row.customerId,
    date: row.date,
    sequence: row.sequence,
    status,
    made: isMade({ status, countsAsVisited, collectedAt: row.collectedAt }),
    nonSaleReasonId: row.reasonCode,
    reasonLabel: row.reasonLabel,
    countsAsVisited,
    which: whichOf(row),
    note: row.note,
    visitedAt: row.visitedAt,
    lat: row.lat,
    lng: row.lng,
    distance: row.distance,
    followUpOn: row.followUpOn,
    collectedAt: row.collectedAt,
  };
};

/** Adds the rows. Where the visit is there already, only the named columns and the write number change. */
export const saveVisitRows = (sql: Sql, rows: readonly VisitRow[], columns: readonly (keyof VisitRow)[]) =>
  insertRows(sql, 'visits', rows, {
    key: ['companyId', 'sellerCode', 'date', 'customerId'],
    update: [...columns, 'writeNumber'],
  });
