import { addDays, type Day, foldText, isDay } from '@sfr/domain';

import { monthNamed, weekdayNamed } from './calendarWords';
import { BadCell, Spelled } from './reading';

const TIME = /(?:t|,?\s+)\d{1,2}:\d{2}.*$/;
const FILLERS = new Set(['de', 'del', 'of', 'st', 'nd', 'rd', 'th']);
const LONGEST_DATE = 60;
const FIRST_DAY = '1900-01-01';
const LAST_DAY = '2199-12-31';

/** A workbook counts days from here. Only counts that land between 1970 and 2099 are taken for dates. */
const WORKBOOK_EPOCH = '1899-12-30';
const SERIALS = { min: 25_569, max: 73_050 };

const NOT_A_DATE = new BadCell({ code: 'cell_not_a_date' });

const fullYearOf = (year: string): string => {
  if (year.length !== 2) return year;
  return Number(year) < 70 ? `20${year}` : `19${year}`;
};

const dayOf = (year: string, month: string | number | null, date: string): Day | undefined => {
  const day = `${fullYearOf(year)}-${String(month).padStart(2, '0')}-${date.padStart(2, '0')}`;
  return isDay(day) && day >= FIRST_DAY && day <= LAST_DAY ? day : undefined;
};

const fromDigits = (digits: string): Day | undefined => {
  if (digits.length === 8) return dayOf(digits.slice(0, 4), digits.slice(4, 6), digits.slice(6));
  const serial = Math.floor(Number(digits));
  return serial >= SERIALS.min && serial <= SERIALS.max ? addDays(WORKBOOK_EPOCH, serial) : undefined;
};

const isWord = (part: string) => /^[a-z]/.test(part);

/** Reads a date in figures or with its month's name. A weekday before it and a time after it are passed over. */
export const parseDay = (text: string): Day | Spelled<Day> | BadCell => {
  if (text.length > LONGEST_DATE) return NOT_A_DATE;
  if (/^(\d{8}|\d{5}([.,]\d+)?)$/.test(text)) return fromDigits(text.replace(',', '.')) ?? NOT_A_DATE;

  const written = foldText(text).replace(TIME, '');
  const parts = (written.match(/\d+|[a-z]+/g) ?? []).filter((part) => !FILLERS.has(part));
  if (parts.length === 4 && weekdayNamed(parts[0] ?? '') !== null) parts.shift();
  if (parts.length !== 3) return NOT_A_DATE;

  const [first = '', second = '', third = ''] = parts;
  const month = isWord(second) ? monthNamed(second) : second;
  if (isWord(first)) return dayOf(third, monthNamed(first), second) ?? NOT_A_DATE;
  if (first.length === 4) return dayOf(first, month, third) ?? NOT_A_DATE;
  if (isWord(second)) return dayOf(third, month, first) ?? NOT_A_DATE;

  const dmy = dayOf(third, second, first);
  const mdy = dayOf(third, first, second);
  if (dmy === mdy) return dmy ?? NOT_A_DATE;
  return new Spelled({ dmy, mdy });
};
