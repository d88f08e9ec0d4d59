import { type CountedVisit, type NoSaleDetails, noSaleDetailsOf } from '@sfr/domain';

import type { Workspace } from '../workspace/types';

import { selectVisitLookup } from './selectors';
import type { VisitRef } from './types';
import { visitKey } from './visitKey';

/**
 * Saves a visit's next revision. `revise` sees the visit as it stands when its turn to write comes, and returns null to
 * leave it alone.
 */
export const reviseVisit = async (
  workspace: Workspace,
  { customerId, date }: VisitRef,
  revise: (visit: CountedVisit) => NoSaleDetails | null,
): Promise<void> => {
  const id = visitKey({ customerId, date });
  await workspace.change('visits', id, (current) => {
    const details = revise(selectVisitLookup(workspace.getState())({ customerId, date }));
    if (details === null) return current;
    return {
      id,
      customerId,
      date,
      ...noSaleDetailsOf(details),
      revision: null,
      acknowledgedAtDownload: null,
      rejectReason: null,
    };
  });
};
