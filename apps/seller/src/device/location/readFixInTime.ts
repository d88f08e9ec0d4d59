import type { Fix } from '@sfr/domain';

import { readFix } from './location';

export const FIX_DEADLINE_MS = 15_000;

/** Null when location is switched off, or gives nothing before the deadline. */
export const readFixInTime = (): Promise<Fix | null> =>
  new Promise((resolve) => {
    const deadline = setTimeout(() => resolve(null), FIX_DEADLINE_MS);
    void readFix()
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(deadline));
  });
