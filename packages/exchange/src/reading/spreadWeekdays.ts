import { IMPORT_COLUMNS } from '@sfr/contract';

import { writtenIn } from './cellText';
import { headingKey } from './headingKey';
import { parseFlag, parseWeekday } from './parseChoices';
import type { Field, Line } from './readLines';
import { refuseLargeSheet } from './sheet';

/** Initials name their days only in a row, Monday first. */
const WEEKS_OF_INITIALS = /lm[mxw]jv(?:sd?)?|mtw[tr]f(?:ss?)?/;
const BETWEEN_DAYS = /\s*[,;/&+]\s*|\s+(?:y|and)\s+/i;

const WEEKDAY: Field = {
  name: 'weekday',
  column: IMPORT_COLUMNS.routes.weekday,
  cellIndex: -1,
  derive: ({ across }) => across?.label,
};

/** The weekday over each column, by its index. */
const gridOf = (names: string[]): Map<number, number> => {
  const initials = names.map((name) => /^([a-z])(?: \[.*)?$/i.exec(name)?.[1]?.toLowerCase() ?? '-').join('');
  const week = WEEKS_OF_INITIALS.exec(initials);
  if (week) return new Map([...week[0]].map((_, offset) => [week.index + offset, offset + 1]));

  const weekdays = names.map(
    (name, cellIndex) => [cellIndex, /\d/.test(name) ? null : parseWeekday(headingKey(name))] as const,
  );
  return new Map(
    weekdays.flatMap(([cellIndex, weekday]) => (typeof weekday === 'number' ? [[cellIndex, weekday]] : [])),
  );
};

const spread = (lines: Line[], acrossOf: (line: Line) => NonNullable<Line['across']>[]): Line[] => {
  const stops: Line[] = [];
  for (const line of lines) {
    for (const across of acrossOf(line)) stops.push({ ...line, across });
    refuseLargeSheet(stops.length, 0);
  }
  return stops;
};

/** A mark puts the stop on that day, and a number also says where. Anything else is passed on, to be refused. */
const fromGrid = (grid: Map<number, number>, lines: Line[], fields: Field[]) => {
  const stops = spread(lines, ({ cells }) =>
    [...grid].flatMap(([cellIndex, weekday]) => {
      const cell = writtenIn(cells[cellIndex]);
      if (/^-?$/.test(cell) || parseFlag(cell) === 0) return [];
      return { label: parseFlag(cell) === 1 || /^\d+$/.test(cell) ? String(weekday) : `${cell}?`, cell };
    }),
  );
  const isNumbered = stops.some(({ across }) => Number(across?.cell) > 1);
  const derive = ({ across }: Line) => Number(across?.cell) || null;
  const sequence: Field = { name: 'sequence', column: IMPORT_COLUMNS.routes.sequence, cellIndex: -1, derive };
  const others = fields.filter(({ name }) => !isNumbered || name !== 'sequence');
  return { lines: stops, fields: [...others, WEEKDAY, ...(isNumbered ? [sequence] : [])], alsoRead: [...grid.keys()] };
};

/** A line for each day of a stop, where a route has a column for each weekday or names several in one cell. */
export const spreadWeekdays = (names: string[], lines: Line[], fields: Field[]) => {
  const weekday = fields.find(({ name }) => name === 'weekday');
  if (!weekday) {
    const grid = gridOf(names);
    return grid.size > 1 ? fromGrid(grid, lines, fields) : { lines, fields, alsoRead: [] };
  }
  const stops = spread(lines, ({ cells }) => {
    const written = writtenIn(cells[weekday.cellIndex]);
    return (/\d[,.]0/.test(written) ? [written] : written.split(BETWEEN_DAYS)).map((label) => ({ label, cell: label }));
  });
  return {
    lines: stops,
    fields: fields.map((field) => (field === weekday ? { ...field, derive: WEEKDAY.derive } : field)),
    alsoRead: [],
  };
};
