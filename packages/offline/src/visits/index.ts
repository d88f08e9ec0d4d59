export * from './noSaleThunks';
export * from './selectCustomerTimeline';
export { selectCustomerVisits } from './selectCustomerVisits';
export { selectDailySummaries } from './selectDailySummaries';
export { selectNoteDraft, selectOwnVisits, selectVisit, selectVisitRejection } from './selectors';
export * from './selectRouteDay';
export type { VisitRef } from './types';
