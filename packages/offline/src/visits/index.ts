export * from './noSaleThunks';
export * from './selectCustomerTimeline';
export { selectCurrentTasks, selectCustomerVisits } from './selectCustomerVisits';
export { selectDailySummaries } from './selectDailySummaries';
export { selectNoteDraft, selectVisit, selectVisitRejection } from './selectors';
export * from './selectRouteDay';
export type { NoteRef, VisitRef } from './types';
