import { createSelector } from '@reduxjs/toolkit';

import { kindOf } from '../owned/kinds';
import type { OwnedState } from '../owned/types';
import type { SellerState } from '../state';
import { selectSyncNotes } from '../syncNotes/selectors';

import { resultOfStep } from './resultOfStep';
import type { SyncProblem } from './types';

export const selectSyncProgress = (state: SellerState) => state.sync.progress;

const stillStands = ({ record: about }: SyncProblem, owned: OwnedState) => {
  if (!about) return true;
  const record = owned[about.collection].get(about.id);
  return record !== undefined && kindOf(about.collection).pileOf(record) === about.pile;
};

/** What came of the last sync, less the problems that the seller has seen to since. */
export const selectSyncResults = createSelector(
  [(state: SellerState) => state.sync.reports, (state: SellerState) => state.owned],
  (reports, owned) =>
    reports.map((report) =>
      resultOfStep(
        report,
        report.problems.filter((problem) => stillStands(problem, owned)),
      ),
    ),
);

export const selectLastSync = createSelector(
  [(state: SellerState) => state.cached.stamps, (state: SellerState) => selectSyncNotes(state).lastUploadAt],
  ({ master, history, portfolio }, upload) => ({
    master: master?.syncedAt ?? null,
    upload,
    history: history?.syncedAt ?? null,
    debts: portfolio?.syncedAt ?? null,
  }),
);
