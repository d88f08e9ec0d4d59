import { type Day, groupBy, isPlanned, noSaleDetailsOf, NOTHING_RECORDED, routeIdFor } from '@sfr/domain';

import { selectDownloadedVisits, selectMasterStamp } from '../cached/selectors';
import { selectCustomerOrders } from '../orders/selectors';
import { isInDownload } from '../owned/isInDownload';
import { selectSellerCode } from '../session/selectors';
import type { Workspace } from '../workspace/types';

import { reviseVisit } from './reviseVisit';
import { selectDownloadedByKey, selectFirstOrderByKey, selectRecordedVisit, selectOutcomes } from './selectors';
import type { DayPlan, VisitRef } from './types';
import { visitKey } from './visitKey';

const isSame = (a: unknown, b: unknown) => JSON.stringify(a) === JSON.stringify(b);

/**
 * Deleting a confirmed order leaves the visit pending, so the no-sale that the order outranked goes with it. An order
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
    if (!selectOutcomes(state).has(id) || visit.status === 'ordered') continue;
    const details = visit.status === 'no_sale' ? noSaleDetailsOf(visit) : NOTHING_RECORDED;
    await workspace.change('visits', id, (record) =>
      record && isInDownload(record, download) && !isSame(noSaleDetailsOf(record), details)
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
  const remember = (day: Day, customerIds: string[], routeId: string) => {
    const plan: DayPlan | undefined = customerIds.length > 0 ? { id: day, routeId, customerIds } : undefined;
    return workspace.change('dayPlans', day, (current) => (isSame(current, plan) ? current : plan));
  };

  for (const day of days) {
    const stops = stopsByDay.get(day) ?? [];
    await remember(
      day,
      stops.map((stop) => stop.customerId),
      stops[0]?.routeId ?? '',
    );
  }
  // Of a day that this phone knows nothing about, the plan alone would say that nobody was visited.
  const workedDays = new Set(
    [...selectOutcomes(state).values(), ...selectFirstOrderByKey(state).values()].map(({ date }) => date),
  );
  for (const { date, customerIds } of state.cached.sections.pastPlans) {
    const isKnown = state.owned.dayPlans.has(date) || workedDays.has(date);
    if (isKnown && date < today) await remember(date, customerIds, routeIdFor(selectSellerCode(state) ?? '', date));
  }
};

/** After a master download has become current. */
export const mergeVisits = async (workspace: Workspace): Promise<void> => {
  await adoptDownloadedOutcomes(workspace);
  await rememberPlans(workspace);
};
