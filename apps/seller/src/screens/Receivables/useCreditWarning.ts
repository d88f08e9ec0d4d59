import { creditWarningMessage } from '@sfr/domain';
import { selectCreditWarning } from '@sfr/offline';

import { useAppSelector, useT } from '../../hooks';

/** What to tell the seller at Confirm, or null. It never blocks the order. */
export const useCreditWarning = (orderId: string): string | null => {
  const t = useT();
  const warning = useAppSelector((state) => selectCreditWarning(state, orderId));
  return warning && t(creditWarningMessage(warning));
};
