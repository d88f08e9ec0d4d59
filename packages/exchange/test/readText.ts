import type { FileSettings, ImportKind } from '@sfr/contract';

import { readSheet, readTable } from '../src/reading';

/** Reads these lines as a CSV file of one kind. */
export const readText = async <Kind extends ImportKind>(kind: Kind, lines: string[], settings: FileSettings = {}) => {
  const table = await readTable(kind, await readSheet(Buffer.from(lines.join('\n')), settings), { settings });
  return { ...table, problems: table.problems.byRow() };
};
