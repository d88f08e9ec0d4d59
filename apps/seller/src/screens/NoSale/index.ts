export { CloseDayScreen } from './CloseDayScreen';
export { NoSaleScreen } from './NoSaleScreen';
export { useUndoOffer, useUndoStaysHere } from './useUndoOffer';
