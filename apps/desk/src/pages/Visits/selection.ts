import type { DayRange, NoSaleGrouping, VisitResult } from '@sfr/domain';

export interface Period extends DayRange {
  seller?: string;
}

/** The visits behind a figure that was clicked. */
export interface Selection extends Period {
  title: string;
  result?: VisitResult;
  by?: NoSaleGrouping;
  key?: string;
}

export interface ViewProps {
  period: Period;
  onOpen: (selection: Selection) => void;
}

export const GROUPING_LABELS: Record<NoSaleGrouping, string> = {
  reason: 'Reason',
  category: 'Category',
  seller: 'Seller',
  customer: 'Customer',
  area: 'Area',
  date: 'Date',
};
