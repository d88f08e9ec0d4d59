export * from './noSaleThunks';
export * from './selectCustomerTimeline';
export { selectCustomerVisits } from './selectCustomerVisits';
export { selectDailySummaries } from './selectDailySummaries';
export { selectNoteDraft, selectVisit, selectVisitRejection } from './selectors';
export * from './selectRouteDay';
export type { VisitRef } from './types';
