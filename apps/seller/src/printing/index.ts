export { statementPage, statementTitle } from './statementPage';
export { usePrinting } from './usePrinting';
export { usePrintReceipt } from './usePrintReceipt';
