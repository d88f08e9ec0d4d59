export { handoverPage } from './handoverPage';
export { paymentPage, paymentTitle } from './paymentPage';
export { statementPage, statementTitle } from './statementPage';
export { usePrinting } from './usePrinting';
export { useReceipt } from './useReceipt';
