import type { Freshness } from '@sfr/domain';
import { selectFreshness } from '@sfr/offline';

import { useAppSelector, useToday } from '../../hooks';

/** Null when no portfolio is loaded. */
export const useFreshness = (): Freshness | null => {
  const today = useToday();
  return useAppSelector((state) => selectFreshness(state, today));
};
