export { statementPage, statementTitle } from './statementPage';
export { usePrinting } from './usePrinting';
export { useReceipt } from './useReceipt';
