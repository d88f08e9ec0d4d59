import type { DayRange, LossGrouping, NoSaleGrouping, VisitResult } from '@sfr/domain';

export interface Period extends DayRange {
  seller?: string;
}

/** The visits behind a figure that was clicked. */
export interface Selection extends Period {
  title: string;
  result?: VisitResult;
  by?: NoSaleGrouping | LossGrouping;
  key?: string;
}

export interface ViewProps {
  period: Period;
  onOpen: (selection: Selection) => void;
}
