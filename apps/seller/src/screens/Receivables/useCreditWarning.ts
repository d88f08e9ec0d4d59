import { creditWarningMessage, oldDebtMessage } from '@sfr/domain';
import { selectAgeingEdges, selectCollecting, selectCreditWarning, selectOrder } from '@sfr/offline';

import { useAppSelector, useT, useToday } from '../../hooks';

/** What to tell the seller at Confirm, or null. It never blocks the order. */
export const useCreditWarning = (orderId: string): string | null => {
  const t = useT();
  const today = useToday();
  const warning = useAppSelector((state) => selectCreditWarning(state, orderId));
  const edges = useAppSelector(selectAgeingEdges);
  const { payables, toCollect } = useAppSelector((state) =>
    selectCollecting(state, selectOrder(state, orderId)?.customerId ?? '', today),
  );

  const messages = [warning && creditWarningMessage(warning), oldDebtMessage(payables, toCollect.total, edges)];
  return messages.flatMap((message) => (message ? t(message) : [])).join(' ') || null;
};
