import { createSelector } from '@reduxjs/toolkit';

import { countsInWords, selectPendingCounts } from '../owned/unsent';
import { selectSyncNotes } from '../syncNotes/selectors';

/** The work that a reset must not lose. What the server cannot take does not count, or it would block for good. */
export const selectResetBlockers = createSelector([selectPendingCounts, selectSyncNotes], (counts, { unsupported }) =>
  countsInWords(
    counts,
    ({ atReset, upload }) => typeof atReset === 'object' && !unsupported.includes(upload?.part ?? '') && atReset.refuse,
  ),
);

/** The work that a reset will lose, once the seller has been told. */
export const selectResetLosses = createSelector([selectPendingCounts, selectSyncNotes], (counts, { unsupported }) =>
  countsInWords(
    counts,
    ({ atReset, upload, counted }) =>
      (atReset === 'warn' || (atReset !== 'drop' && unsupported.includes(upload?.part ?? ''))) && counted,
  ),
);
