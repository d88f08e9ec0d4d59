export { type Collecting, selectCollecting } from './selectCollecting';
export {
  type Handover,
  type OwnPayment,
  selectCollectedAmount,
  selectCustomerDisputes,
  selectCustomerPayments,
  selectCustomerPromises,
  selectHandover,
  selectIsCollecting,
  selectOwnPayment,
  selectOwnPayments,
} from './selectors';
export { collectPayment, disputeInvoice, type NewPayment, recordPromise, voidPayment, withdrawPromise } from './thunks';
