import { fileColumnsOf, IMPORT_LIMITS, type ImportKind } from '@sfr/contract';

import { type AccountingPackage, type PackageFile, PACKAGES } from '../packages';

import { headingKey, keysIn } from './headingKey';
import { type Sheet, textOf, TOP_ROWS } from './sheet';
import { AGEING_HEADINGS, LEADING_HEADINGS, USUAL_HEADINGS } from './usualHeadings';

/** A heading for each column that the user chose one for; an empty heading leaves the column out. */
export type HeadingChoices = ReadonlyMap<string, string>;

export interface Recognised extends PackageFile {
  maker: AccountingPackage;
}

export interface Headings {
  /** The index of their row. */
  index: number;
  /** Each is unique and none is empty, so that any can be chosen by name. */
  names: string[];
  /** The same for every file with these headings. */
  signature: string;
  /** Where each column that was found is. */
  cellIndexes: Map<string, number>;
  choices: HeadingChoices;
  /** The package's file that has these headings. */
  recognised: Recognised | undefined;
  /** How many columns they name. */
  score: number;
}

const PACKAGE_FILES = PACKAGES.flatMap((maker) =>
  maker.files.map((file) => ({ ...file, maker, signKeys: keysIn(file.signs) })),
);

/** "Balance (USD)" is a balance. */
const withoutRemark = (heading: string): string => heading.replace(/[([][^()[\]]*[)\]]$/, '');

const namesOf = (cells: Sheet[number]): string[] => {
  const taken = new Set<string>();
  return cells.slice(0, IMPORT_LIMITS.columns).map((cell, cellIndex) => {
    const heading = textOf(cell).slice(0, 100);
    const isUsable = heading !== '' && !taken.has(headingKey(heading));
    taken.add(headingKey(heading));
    return isUsable ? heading : `${heading} [column ${cellIndex + 1}]`.trim();
  });
};

const cellIndexesOf = (kind: ImportKind, names: string[], choices: HeadingChoices, recognised?: Recognised) => {
  const keys = names.map(headingKey);
  const looseKeys = names.map((name) => headingKey(withoutRemark(name)));
  const columns = new Map(fileColumnsOf(kind));
  const cellIndexes = new Map<string, number>();

  for (const [column, heading] of choices) {
    const cellIndex = names.includes(heading) ? names.indexOf(heading) : keys.indexOf(headingKey(heading));
    if (heading !== '' && cellIndex >= 0) cellIndexes.set(column, cellIndex);
  }

  const find = (column: string, wanted: string[]) => {
    if (choices.has(column) || cellIndexes.has(column) || !columns.has(column)) return;
    // A heading chosen for one column still fills its usual one, unless both are prose: a name is not also a contact.
    const isRival = (other: string) =>
      !choices.has(other) || [column, other].every((name) => columns.get(name)?.type === 'text');
    const taken = new Set([...cellIndexes].flatMap(([other, cellIndex]) => (isRival(other) ? cellIndex : [])));
    const cellIndex = wanted
      .flatMap((key) => [keys.indexOf(key), looseKeys.indexOf(key)])
      .find((candidate) => candidate >= 0 && !taken.has(candidate));
    if (cellIndex !== undefined) cellIndexes.set(column, cellIndex);
  };

  for (const [column, headings] of Object.entries(recognised?.headings ?? {})) find(column, keysIn(headings));
  for (const [column, { label }] of columns) {
    const [leading = [], usual = []] = [LEADING_HEADINGS[`${kind}.${column}`], USUAL_HEADINGS[kind][column]];
    find(column, [...leading, ...keysIn(column, label.en), ...usual, ...keysIn(label.es)]);
  }
  if (AGEING_HEADINGS.some((key) => keys.includes(key))) find('balance', ['total']);
  return cellIndexes;
};

/**
 * The headings are the row near the top that names the most columns; with none named, the first of the fullest rows.
 * `remembered` holds earlier choices by signature, and gives way to `chosen`.
 */
export const findHeadings = (
  kind: ImportKind,
  sheet: Sheet,
  chosen: HeadingChoices,
  remembered: ReadonlyMap<string, HeadingChoices>,
): Headings => {
  const candidates = (sheet.length > 0 ? sheet.slice(0, TOP_ROWS) : [[]]).map((cells, index) => {
    const names = namesOf(cells);
    const keys = names.map(headingKey);
    const signature = keys.join();
    const choices = new Map([...(remembered.get(signature) ?? []), ...chosen]);
    const recognised = PACKAGE_FILES.find(
      (file) => file.kind === kind && file.signKeys.every((key) => keys.includes(key)),
    );
    const cellIndexes = cellIndexesOf(kind, names, choices, recognised);
    const filled = cells.filter((cell) => textOf(cell) !== '').length;
    // A lone word is a title, even when it reads like a heading. "Date:" may well label a value, and counts half.
    const named = [...cellIndexes.values()].filter((cellIndex) => !names[cellIndex]?.endsWith(':')).length;
    const score = filled > 1 ? (named + cellIndexes.size) / 2 : 0;
    return { index, names, signature, cellIndexes, choices, recognised, score, filled };
  });
  return candidates.reduce((best, candidate) => {
    const isFuller = best.score === 0 && candidate.filled > best.filled;
    return candidate.score > best.score || isFuller ? candidate : best;
  });
};
