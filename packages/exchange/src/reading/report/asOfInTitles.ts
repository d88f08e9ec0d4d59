import { type Day, foldText } from '@sfr/domain';

import { parseDay } from '../parseDay';
import { type DateOrder, Spelled } from '../reading';
import { filledTextsOf, type Sheet } from '../sheet';

const AS_OF = /\b(?:as of|as at|as on|report date|(?:fecha de )?corte(?: al?)?|al)\b:?\s+(.{6,40})$/;

/** The day in a title such as "As of January 6, 2027". */
export const asOfInTitles = (titles: Sheet, dateOrder: DateOrder | undefined): Day | null => {
  for (const cells of titles) {
    const written = AS_OF.exec(foldText(filledTextsOf(cells).join(' ').slice(0, 300)))?.[1];
    const day = written === undefined ? null : parseDay(written);
    if (typeof day === 'string') return day;
    if (day instanceof Spelled) {
      const { dmy, mdy } = day.values;
      if (dmy && mdy) return (dateOrder && day.values[dateOrder]) ?? null;
      return dmy ?? mdy ?? null;
    }
  }
  return null;
};
