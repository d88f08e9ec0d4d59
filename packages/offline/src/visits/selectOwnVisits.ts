import { createSelector } from '@reduxjs/toolkit';
import { type CountedVisit, groupBy } from '@sfr/domain';

import {
  selectCollectingByKey,
  selectDownloadedByKey,
  selectFirstOrderByKey,
  selectOutcomes,
  selectVisitLookup,
} from './selectors';
import type { VisitRef } from './types';

/** Makes a lookup of the seller's own visits, planned, recorded or ordered, by their day or by their customer. */
const ownVisitsBy = (field: keyof VisitRef) => {
  // Grouped apart from the outcomes, so that saving one does not go over every order again.
  const selectGroups = createSelector(
    [selectDownloadedByKey, selectFirstOrderByKey, selectCollectingByKey],
    (downloaded, orders, collecting) =>
      groupBy(new Map<string, VisitRef>([...downloaded, ...orders, ...collecting]).values(), (ref) => ref[field]),
  );
  const selectOutcomeGroups = createSelector(
    [selectOutcomes, selectDownloadedByKey, selectFirstOrderByKey, selectCollectingByKey],
    (outcomes, downloaded, orders, collecting) => {
      const others = [...outcomes.values()].filter(
        ({ id }) => !downloaded.has(id) && !orders.has(id) && !collecting.has(id),
      );
      return groupBy(others, (outcome) => outcome[field]);
    },
  );
  return createSelector(
    [selectGroups, selectOutcomeGroups, selectVisitLookup],
    (groups, outcomeGroups, visitAt) =>
      (value: string): CountedVisit[] =>
        [...(groups.get(value) ?? []), ...(outcomeGroups.get(value) ?? [])].map(visitAt),
  );
};

export const selectOwnVisitsByDay = ownVisitsBy('date');

export const selectOwnVisitsByCustomer = ownVisitsBy('customerId');
