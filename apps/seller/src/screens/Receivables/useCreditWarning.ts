import { creditWarningText } from '@sfr/domain';
import { selectCreditWarning } from '@sfr/offline';

import { useAppSelector, useFormats } from '../../hooks';

/** What to tell the seller at Confirm, or null. It never blocks the order. */
export const useCreditWarning = (orderId: string): string | null => {
  const warning = useAppSelector((state) => selectCreditWarning(state, orderId));
  const formats = useFormats();
  return warning && creditWarningText(warning, formats);
};
