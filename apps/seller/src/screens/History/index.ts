export { PastOrderRow } from './components/PastOrderRow';
export { HistoryScreen } from './HistoryScreen';
