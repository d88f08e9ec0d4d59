import { createSelector } from '@reduxjs/toolkit';
import { createFormats, type Formats } from '@sfr/domain';
import { selectCompany, type SellerState } from '@sfr/offline';

import { useAppSelector } from './store';

const selectFormats = createSelector([(state: SellerState) => selectCompany(state).currency], (currency) =>
  createFormats(currency),
);

/** Figures in the reader's locale and the company's currency. One set is shared by every row. */
export const useFormats = (): Formats => useAppSelector(selectFormats);
