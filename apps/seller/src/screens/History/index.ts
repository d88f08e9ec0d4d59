export { NoSaleRow } from './components/NoSaleRow';
export { PastOrderRow } from './components/PastOrderRow';
export { HistoryScreen } from './HistoryScreen';
