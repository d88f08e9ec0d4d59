import { createSelector } from '@reduxjs/toolkit';
import { canEditOrder, type LineNotice, lineNoticesOf } from '@sfr/domain';

import { selectCompanyOrNull } from '../session/selectors';

import { selectOrderOffers } from './orderOffers';
import { selectOrder } from './selectors';

/** By product id. An order that can no longer be edited has none. */
export const selectLineNotices = createSelector(
  [selectOrder, selectOrderOffers, selectCompanyOrNull],
  (order, offerOf, company): ReadonlyMap<string, LineNotice> =>
    order && company && canEditOrder(order) ? lineNoticesOf(order, offerOf, company.maxDiscountPct) : new Map(),
);
