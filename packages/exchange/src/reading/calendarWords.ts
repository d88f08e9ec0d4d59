import { foldText, type Weekday } from '@sfr/domain';

const LANGUAGES = ['en', 'es', 'pt', 'fr', 'de', 'it'];
const SHORTEST_NAME = 3;

/** Each name and its abbreviations, leaving out those that could mean two things. */
const numbersByName = (options: Intl.DateTimeFormatOptions, dates: number[]): Map<string, number | null> => {
  const numbers = new Map<string, number | null>();
  for (const language of LANGUAGES) {
    const format = new Intl.DateTimeFormat(language, { ...options, timeZone: 'UTC' });
    dates.forEach((date, index) => {
      const name = foldText(format.format(date));
      for (let length = SHORTEST_NAME; length <= name.length; length += 1) {
        const word = name.slice(0, length);
        numbers.set(word, numbers.has(word) && numbers.get(word) !== index + 1 ? null : index + 1);
      }
    });
  }
  return numbers;
};

const lookUpIn = (options: Intl.DateTimeFormatOptions, dates: number[]) => {
  let numbers: Map<string, number | null> | undefined;
  return (word: string): number | null => {
    numbers ??= numbersByName(options, dates);
    return numbers.get(foldText(word).replace(/\.$/, '')) ?? null;
  };
};

const series = (length: number, dateOf: (index: number) => number) => Array.from({ length }, (_, at) => dateOf(at));

export const monthNamed = lookUpIn(
  { month: 'long' },
  series(12, (month) => Date.UTC(2024, month, 1)),
);

// 2024 began on a Monday.
export const weekdayNamed = lookUpIn(
  { weekday: 'long' },
  series(7, (offset) => Date.UTC(2024, 0, 1 + offset)),
) as (word: string) => Weekday | null;
