export { selectCreditStanding, selectCreditWarning } from './creditSelectors';
export {
  type DebtView,
  selectDebtCounts,
  selectDebtList,
  selectDebtsCollected,
  selectDebtTotals,
} from './debtListSelectors';
export {
  selectAgeingEdges,
  selectCustomerDebt,
  selectCustomerInvoices,
  selectCustomerReductions,
  selectFreshness,
  selectReductionsByCustomer,
} from './portfolioSelectors';
export { selectOverdueOf } from './selectOverdueOf';
export { selectStatement, type Statement } from './selectStatement';
