export { CollectingLines } from './CollectingLines';
export { CollectScreen } from './CollectScreen';
export { DisputeScreen } from './DisputeScreen';
export { HandoverScreen } from './HandoverScreen';
export { PromiseScreen } from './PromiseScreen';
export { ReceiptScreen } from './ReceiptScreen';
export { VisitCollecting, VisitPayments } from './VisitCollecting';
export { VoidPaymentScreen } from './VoidPaymentScreen';
