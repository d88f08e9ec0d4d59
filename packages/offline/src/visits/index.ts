export {
  closeDay,
  everyStopOn,
  type NoSaleInput,
  recordNoSale,
  removeNoSale,
  restoreVisits,
  saveNoteDraft,
  stampVisitPosition,
  type VisitChange,
} from './noSaleThunks';
export { selectCustomerTimeline, type TimelineEntry, type TimelineOrder } from './selectCustomerTimeline';
export { selectCurrentTasks, selectCustomerVisits } from './selectCustomerVisits';
export { selectDailySummaries } from './selectDailySummaries';
export { selectNoteDraft, selectVisit, selectVisitRejection } from './selectors';
export { pendingStopsOf, type RouteDay, type RouteStop, selectRouteDay } from './selectRouteDay';
export type { NoteRef, VisitRef } from './types';
