import { addDays, type Day, firstOfMonth, foldText } from '@sfr/domain';

import type { Evidence } from '../conventions';
import { parseDay } from '../parseDay';
import type { ProblemList } from '../ProblemList';
import { BadCell, type DateOrder, Spelled } from '../reading';
import type { Line } from '../readLines';
import { filledTextsOf } from '../sheet';

const LONGEST_TITLE = 300;
const TITLE = 'title';

const DATES = new RegExp(
  [
    String.raw`\b\d{1,4}[-/.](?:\d{1,2}|[a-z]{3,10})[-/.]\d{1,4}\b`,
    String.raw`\b\d{1,2}(?:st|nd|rd|th)? (?:de |of )?[a-z]{3,10}\.?,? (?:del? )?\d{4}\b`,
    String.raw`\b[a-z]{3,10}\.?[ /-]\d{1,2}(?:st|nd|rd|th)?(?:,? (?:del? )?|[/-])\d{4}\b`,
    String.raw`\b[a-z]{3,10}\.?,? (?:del? )?\d{4}\b`,
    String.raw`\b20\d{6}\b`,
  ].join('|'),
  'g',
);

/** These can only be the day of the balances, so one that cannot be read is a problem. */
const SURE = String.raw`as (?:of|at|on)|(?:report|age?ing|aged|cut-?off|balance) date|corte(?: al?)?|a fecha(?: de)?`;
const SURE_WORDS = new RegExp(String.raw`\b(?:${SURE})\b\W*(?=.*\d)`);
const DAY_OF_BALANCES = new RegExp(
  String.raw`(?:\b(?:${SURE}|al?|to|through|hasta(?: el)?)\W*|\d - )(?:[a-z]+day,? |(?:lunes|martes|miercoles|jueves|viernes|sabado|domingo),? )?$`,
);
const START_OF_PERIOD = /\b(?:from|since|desde(?: el)?)\W*$/;

interface Mention {
  row: number;
  written: string;
  isOfBalances: boolean;
  reading: ReturnType<typeof parseDay>;
}

/** "December 2026" is that month's last day. */
const parseDayOrMonth = (written: string): Mention['reading'] => {
  const first = /^[a-z][^\d]*\d{4}$/.test(written) ? parseDay(`1 ${written}`) : undefined;
  return typeof first === 'string' ? addDays(firstOfMonth(addDays(first, 31)), -1) : parseDay(written);
};

const mentionsIn = ({ row, cells }: Line): Mention[] => {
  const written = filledTextsOf(cells).join(' ').slice(0, LONGEST_TITLE);
  const title = foldText(written);
  const mentions = [...title.matchAll(DATES)].flatMap(({ 0: date, index }) => {
    const before = title.slice(0, index);
    const reading = parseDayOrMonth(date);
    if (reading instanceof BadCell || START_OF_PERIOD.test(before)) return [];
    return { row, written: date, isOfBalances: DAY_OF_BALANCES.test(before), reading };
  });
  if (mentions.length > 0 || !SURE_WORDS.test(title)) return mentions;
  return [{ row, written, isOfBalances: true, reading: new BadCell({ code: 'report_day_unread' }, 'asOf') }];
};

interface Stating {
  titles: Line[];
  footer: Line[];
  /** What the documents show of the file's date order. */
  dates: Evidence;
  usualDateOrder: DateOrder | undefined;
  earliestPrinting: Day;
  problems: ProblemList;
}

/** The day of a report's balances: the one that a title names as such, or else the day on which it was printed. */
export const statedDayOf = ({
  titles,
  footer,
  dates,
  usualDateOrder,
  earliestPrinting,
  problems,
}: Stating): Day | null => {
  const dayOf = ({ reading }: Mention) =>
    reading instanceof Spelled ? (dates.read(TITLE, reading) ?? dates.settle(TITLE, reading, usualDateOrder)) : reading;
  // A date with no label may be part of a name or an address.
  const couldBePrinted = ({ reading }: Mention) =>
    (reading instanceof Spelled ? Object.values(reading.values) : [reading]).some(
      (day) => typeof day === 'string' && day >= earliestPrinting,
    );

  const inTitles = titles.flatMap(mentionsIn);
  const mention =
    inTitles.find(({ isOfBalances }) => isOfBalances) ??
    [...inTitles, ...footer.flatMap(mentionsIn)].find(couldBePrinted);
  if (!mention) return null;

  const day = dayOf(mention);
  if (typeof day === 'string') return day;
  problems.add({ row: mention.row, column: 'as_of', value: mention.written, why: day.why, setting: day.setting });
  return null;
};
