import { fileColumnsOf, IMPORT_LIMITS, type ImportKind } from '@sfr/contract';
import { foldText } from '@sfr/domain';

import { type Sheet, textOf, TOP_ROWS } from './sheet';
import { AGEING_HEADINGS, LEADING_HEADINGS, NEGATED_HEADINGS, USUAL_HEADINGS } from './usualHeadings';

/** A heading for each column that the user chose one for; an empty heading leaves the column out. */
export type HeadingChoices = ReadonlyMap<string, string>;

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
  /** How many columns they name. */
  score: number;
}

export const headingKey = (heading: string): string => foldText(heading).replace(/[^\p{L}\p{N}]|[ºª]/gu, '');

const AGEING_KEYS = AGEING_HEADINGS.map(headingKey);

export const isNegatedHeading = (heading: string): boolean => NEGATED_HEADINGS.includes(headingKey(heading));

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

const cellIndexesOf = (kind: ImportKind, names: string[], choices: HeadingChoices): Map<string, number> => {
  const keys = names.map(headingKey);
  const looseKeys = names.map((name) => headingKey(withoutRemark(name)));
  const usual: Partial<Record<string, string[]>> = USUAL_HEADINGS[kind];
  const cellIndexes = new Map<string, number>();

  for (const [column, heading] of choices) {
    const cellIndex = names.includes(heading) ? names.indexOf(heading) : keys.indexOf(headingKey(heading));
    if (heading !== '' && cellIndex >= 0) cellIndexes.set(column, cellIndex);
  }
  const columns = new Map(fileColumnsOf(kind));
  for (const [column, { label, type }] of fileColumnsOf(kind).filter(([name]) => !choices.has(name))) {
    // A heading chosen for one column still fills its usual one, unless both are prose: a name is not also a contact.
    const isRival = (other: string) => !choices.has(other) || (type === 'text' && columns.get(other)?.type === 'text');
    const taken = new Set([...cellIndexes].flatMap(([other, cellIndex]) => (isRival(other) ? cellIndex : [])));
    const cellIndex = [...(LEADING_HEADINGS[`${kind}.${column}`] ?? []), column, label.en, ...(usual[column] ?? [])]
      .concat(label.es)
      .map(headingKey)
      .flatMap((key) => [keys.indexOf(key), looseKeys.indexOf(key)])
      .find((candidate) => candidate >= 0 && !taken.has(candidate));
    if (cellIndex !== undefined) cellIndexes.set(column, cellIndex);
  }
  const isAgeingReport = kind === 'portfolio' && AGEING_KEYS.some((key) => keys.includes(key));
  if (isAgeingReport && !cellIndexes.has('balance') && looseKeys.includes('total')) {
    cellIndexes.set('balance', looseKeys.indexOf('total'));
  }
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
    const signature = names.map(headingKey).join();
    const choices = new Map([...(remembered.get(signature) ?? []), ...chosen]);
    const cellIndexes = cellIndexesOf(kind, names, choices);
    const filled = cells.filter((cell) => textOf(cell) !== '').length;
    // A lone word is a title, even when it reads like a heading.
    const score = filled > 1 ? cellIndexes.size : 0;
    return { index, names, signature, cellIndexes, choices, score, filled };
  });
  return candidates.reduce((best, candidate) => {
    const isFuller = best.score === 0 && candidate.filled > best.filled;
    return candidate.score > best.score || isFuller ? candidate : best;
  });
};
