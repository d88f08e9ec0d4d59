import { type Day, foldText } from '@sfr/domain';

import type { Evidence } from '../conventions';
import { parseDay } from '../parseDay';
import { Spelled } from '../reading';
import { filledTextsOf, type Sheet } from '../sheet';

const AS_OF =
  /^.*\b(?:as of|as at|as on|report date|(?:fecha de )?corte(?: al?)?|a fecha(?: de)?|al?)\b:?\s+(.{6,40})$/;
const LONGEST_TITLE = 300;
const TITLE = 'title';

/** The day in a title such as "As of January 6, 2027", written in the same order as the file's other dates. */
export const asOfInTitles = (titles: Sheet, dates: Evidence): Day | null => {
  for (const cells of titles) {
    const title = foldText(filledTextsOf(cells).join(' ').slice(0, LONGEST_TITLE));
    const reading = parseDay(AS_OF.exec(title)?.[1] ?? '');
    const day = reading instanceof Spelled ? (dates.read(TITLE, reading) ?? dates.settle(TITLE, reading)) : reading;
    if (typeof day === 'string') return day;
  }
  return null;
};
