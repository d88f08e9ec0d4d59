import { type Day, groupBy, isPlanned, noSaleDetailsOf, NOTHING_RECORDED } from '@sfr/domain';

import { selectDownloadedVisits, selectMasterStamp } from '../cached/selectors';
import { selectCustomerOrders } from '../orders/selectors';
import type { Workspace } from '../workspace/types';

import { reviseVisit } from './reviseVisit';
import {
  isReflectedIn,
  isUnsent,
  selectDownloadedByKey,
  selectFirstOrderByKey,
  selectRecordedVisit,
  selectOutcomes,
} from './selectors';
import type { DayPlan, VisitRef } from './types';
import { visitKey } from './visitKey';

const isSame = (a: unknown, b: unknown) => JSON.stringify(a) === JSON.stringify(b);

/**
 * A confirmed order ends the visit's no-sale for good, so that deleting the order leaves the visit pending. An order
 * whose upload went unanswered needs the same record: until it is withdrawn, downloads may call the visit ordered.
 */
export const clearNoSale = (workspace: Workspace, ref: VisitRef): Promise<void> =>
  reviseVisit(workspace, ref, () => {
    const state = workspace.getState();
    const recorded = selectRecordedVisit(state, ref);
    if (recorded.status === 'no_sale') return selectFirstOrderByKey(state).has(visitKey(ref)) ? NOTHING_RECORDED : null;

    const mayHaveArrived = selectCustomerOrders(state, ref.customerId).some(
      (order) => order.date === ref.date && order.status === 'ready' && order.wasUploaded,
    );
    return mayHaveArrived ? NOTHING_RECORDED : null;
  });

/** Another phone may have changed an outcome since. Its record follows, for when downloads have moved past that day. */
const adoptDownloadedOutcomes = async (workspace: Workspace) => {
  const state = workspace.getState();
  const download = selectMasterStamp(state)?.download ?? 0;
  for (const [id, visit] of selectDownloadedByKey(state)) {
    if (!selectOutcomes(state).has(id)) continue;
    const details = visit.status === 'no_sale' ? noSaleDetailsOf(visit) : NOTHING_RECORDED;
    await workspace.change('visits', id, (record) =>
      record && isReflectedIn(record, download) && !isSame(noSaleDetailsOf(record), details)
        ? { ...record, ...details }
        : record,
    );
  }
};

const rememberPlans = async (workspace: Workspace) => {
  const state = workspace.getState();
  const today = workspace.today();
  const stopsByDay = groupBy(selectDownloadedVisits(state).filter(isPlanned), (visit) => visit.date);
  // An earlier day appears in a download only through its follow-ups, which are not its whole plan.
  const days = [...new Set([...stopsByDay.keys(), ...state.owned.dayPlans.keys()])].filter((day) => day >= today);

  for (const day of days) {
    const stops = stopsByDay.get(day) ?? [];
    const routeId = stops[0]?.routeId;
    const customerIds = stops.map((stop) => stop.customerId);
    const plan: DayPlan | undefined = routeId ? { id: day, routeId, customerIds } : undefined;
    await workspace.change('dayPlans', day, (current) => (isSame(current, plan) ? current : plan));
  }
};

/** After a master download has become current. */
export const mergeVisits = async (workspace: Workspace): Promise<void> => {
  await adoptDownloadedOutcomes(workspace);
  await rememberPlans(workspace);
};

/** The backend was restored from a backup, so nothing that it acknowledged can be counted on. */
export const resendVisits = async (workspace: Workspace): Promise<void> => {
  for (const id of selectOutcomes(workspace.getState()).keys()) {
    await workspace.change('visits', id, (record) =>
      record && !isUnsent(record) ? { ...record, acknowledgedAtDownload: null, rejectReason: null } : record,
    );
  }
};

/** Removes what belongs to earlier days, except outcomes that are still to be uploaded. */
export const purgeVisits = async (workspace: Workspace, beforeDay: Day): Promise<void> => {
  const { visits, noteDrafts, dayPlans } = workspace.getState().owned;
  const isOld = (day: Day) => day < beforeDay && day < workspace.today();

  for (const { id, date } of visits.values()) {
    if (isOld(date))
      await workspace.change('visits', id, (record) => (record && isUnsent(record) ? record : undefined));
  }
  for (const { id, date } of noteDrafts.values()) {
    if (isOld(date)) await workspace.change('noteDrafts', id, () => undefined);
  }
  for (const day of dayPlans.keys()) {
    if (isOld(day)) await workspace.change('dayPlans', day, () => undefined);
  }
};
