export { CollectScreen } from './CollectScreen';
export { DisputeScreen } from './DisputeScreen';
export { HandoverScreen } from './HandoverScreen';
export { PromiseLine } from './PromiseLine';
export { PromiseScreen } from './PromiseScreen';
export { ReceiptScreen } from './ReceiptScreen';
export { VisitCollecting, VisitPayments } from './VisitCollecting';
export { VoidPaymentScreen } from './VoidPaymentScreen';
