export {
  selectCacheProblem,
  selectCompetitors,
  selectDefaultPriceListId,
  selectDownloadedVisits,
  selectHasMasterData,
  selectHistoryStamp,
  selectInvoices,
  selectInvoicesByCustomer,
  selectIsLoadingCache,
  selectMasterStamp,
  selectPortfolioStamp,
  selectPriceLists,
  selectReasons,
} from './cached/selectors';
export type * from './cached/types';
export { createSellerStore, type SellerDispatch, type SellerStore } from './createSellerStore';
export {
  selectCustomer,
  selectCustomerChanges,
  selectCustomerDraft,
  selectCustomerMatches,
  selectCustomerRejection,
  selectCustomersById,
  selectCustomerWithTaxId,
  waitingNoticeOf,
} from './customers/selectors';
export { discardCustomerChange, saveCustomer, saveCustomerDraft } from './customers/thunks';
export type * from './customers/types';
export { selectSyncLog, selectWasPurged } from './syncNotes/selectors';
export type * from './syncNotes/types';
export { selectResetBlockers, selectResetLosses } from './maintenance/selectors';
export { DEFAULT_PURGE_DAYS, purgeSentOrders, resetCompanyData } from './maintenance/thunks';
export {
  addByBarcode,
  applySuggestion,
  removeLine,
  repeatOrder,
  type Repetition,
  setLine,
  stepLine,
} from './orders/lineThunks';
export { selectOrderOffers } from './orders/orderOffers';
export {
  confirmOrder,
  deleteOrder,
  discardEmptyDraft,
  markPrinted,
  refreshPrices,
  reopenOrder,
  setOrderDetails,
  startOrder,
} from './orders/orderThunks';
export { selectPastOrders, selectUsualProducts } from './orders/pastOrders';
export { selectLineNotices } from './orders/selectLineNotices';
export {
  canReopen,
  selectConfirmedOrders,
  selectCustomerOrders,
  selectLine,
  selectOrder,
  selectOrders,
  selectUnsentOrders,
} from './orders/selectors';
export type * from './orders/types';
export { countsInWords, selectPendingCounts, selectUnsentEverywhere, type UnsentCounts } from './owned/unsent';
export {
  type Collecting,
  collectPayment,
  disputeInvoice,
  type Handover,
  type NewPayment,
  type OwnPayment,
  recordPromise,
  selectCollectedAmount,
  selectCollecting,
  selectCustomerDisputes,
  selectCustomerPayments,
  selectCustomerPromises,
  selectHandover,
  selectIsCollecting,
  selectOwnPayment,
  selectOwnPayments,
  voidPayment,
  withdrawPromise,
} from './payments';
export { selectLastPing } from './pings/selectors';
export { recordPing, sendPings } from './pings/thunks';
export type { Problem, Result } from './problems';
export {
  selectOffers,
  selectOrderableMatches,
  selectProductByBarcode,
  selectProductMatches,
} from './products/selectors';
export {
  type DebtView,
  selectAgeingEdges,
  selectCreditStanding,
  selectCreditWarning,
  selectCustomerDebt,
  selectCustomerInvoices,
  selectCustomerReductions,
  selectDebtCounts,
  selectDebtList,
  selectDebtsCollected,
  selectDebtTotals,
  selectFreshness,
  selectOverdueOf,
  selectReductionsByCustomer,
  selectStatement,
  type Statement,
} from './receivables';
export { noteError, type SellerThunk } from './sellerThunk';
export {
  selectAccount,
  selectActiveCompanyId,
  selectCompanies,
  selectCompany,
  selectCompanyOrNull,
  selectLockedCompany,
  selectSellerCode,
  selectServerAddress,
  selectSessionExpired,
  selectStage,
  selectStartProblem,
  selectTrackingEnabled,
  selectWorkElsewhere,
} from './session/selectors';
export { signIn } from './session/signIn';
export { chooseCompany, setPassword, signOut, start, tryLockedCompany } from './session/thunks';
export type * from './session/types';
export type * from './state';
export type * from './storage/types';
export { selectLastSync, selectSyncProgress, selectSyncResults } from './sync/selectors';
export { clearCache, downloadMaster, fetchHistory, refreshDebts, syncAll, uploadWork } from './sync/thunks';
export type { SyncNotice, SyncProgress, SyncResult } from './sync/types';
export {
  closeDay,
  everyStopOn,
  type NoSaleInput,
  type NoteRef,
  pendingStopsOf,
  recordNoSale,
  removeNoSale,
  restoreVisits,
  type RouteDay,
  type RouteStop,
  saveNoteDraft,
  selectCurrentTasks,
  selectCustomerTimeline,
  selectCustomerVisits,
  selectDailySummaries,
  selectNoteDraft,
  selectRouteDay,
  selectVisit,
  selectVisitRejection,
  stampVisitPosition,
  type TimelineEntry,
  type TimelineOrder,
  type VisitChange,
  type VisitRef,
} from './visits';
