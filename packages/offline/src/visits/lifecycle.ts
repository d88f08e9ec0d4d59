import { groupBy, isPlanned, noSaleDetailsOf, NOTHING_RECORDED } from '@sfr/domain';

import { selectDownloadedVisits, selectMasterStamp } from '../cached/selectors';
import { selectCustomerOrders } from '../orders/selectors';
import { isInDownload } from '../owned/isInDownload';
import type { Workspace } from '../workspace/types';

import { reviseVisit } from './reviseVisit';
import { selectDownloadedByKey, selectFirstOrderByKey, selectRecordedVisit, selectOutcomes } from './selectors';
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
