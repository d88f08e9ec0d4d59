/** A time as text. A plain string can become one, but the compiler refuses a day for a moment, and the reverse. */
type TimeAs<Kind> = string & { readonly timeAs?: Kind };

/** A calendar day, `YYYY-MM-DD`. Days compare and sort as strings. */
export type Day = TimeAs<'day'>;

/** A moment in ISO 8601. */
export type Instant = TimeAs<'instant'>;

/** Monday is 1 and Sunday is 7. */
export type Weekday = 1 | 2 | 3 | 4 | 5 | 6 | 7;

export interface DayRange {
  from: Day;
  to: Day;
}

const MS_PER_DAY = 86_400_000;

/** Days since 1970-01-01. */
export const dayNumber = (day: Day): number => Date.parse(day) / MS_PER_DAY;

const dayFromNumber = (number: number): Day => new Date(number * MS_PER_DAY).toISOString().slice(0, 10);

export const isDay = (text: string): boolean =>
  /^\d{4}-\d{2}-\d{2}$/.test(text) && !Number.isNaN(dayNumber(text)) && dayFromNumber(dayNumber(text)) === text;

export const addDays = (day: Day, count: number): Day => dayFromNumber(dayNumber(day) + count);

/** Positive when `to` is later than `from`. */
export const daysBetween = (from: Day, to: Day): number => dayNumber(to) - dayNumber(from);

export const weekdayOf = (day: Day): Weekday => (new Date(day).getUTCDay() || 7) as Weekday;

export const isWithin = (day: Day, { from, to }: DayRange): boolean => day >= from && day <= to;

export const daysIn = ({ from, to }: DayRange): Day[] =>
  Array.from({ length: Math.max(0, daysBetween(from, to) + 1) }, (_, offset) => addDays(from, offset));

export const firstOfMonth = (day: Day): Day => `${day.slice(0, 8)}01`;

/** The day on this device's own calendar. */
export const localDay = (moment: Date): Day =>
  dayFromNumber(Date.UTC(moment.getFullYear(), moment.getMonth(), moment.getDate()) / MS_PER_DAY);

/** Noon on this device's calendar, which no clock change can push into another day. */
export const localNoon = (day: Day): Date => new Date(`${day}T12:00:00`);

const zoneCalendars = new Map<string, Intl.DateTimeFormat>();

const calendarOf = (timeZone: string): Intl.DateTimeFormat => {
  const calendar =
    zoneCalendars.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' });
  zoneCalendars.set(timeZone, calendar);
  return calendar;
};

/** The day in a named time zone. Not for the phone, where Hermes can refuse valid zone names. */
export const dayInZone = (moment: Date, timeZone: string): Day => {
  const [month, day, year = ''] = calendarOf(timeZone).format(moment).split('/');
  return `${year.padStart(4, '0')}-${month}-${day}`;
};

export const isTimeZone = (name: string): boolean => {
  try {
    calendarOf(name);
    return true;
  } catch {
    return false;
  }
};

export const mondayOf = (day: Day): Day => addDays(day, 1 - weekdayOf(day));
