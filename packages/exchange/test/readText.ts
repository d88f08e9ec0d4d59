import type { FileSettings, ImportKind } from '@sfr/contract';

import { readFile } from '../src/reading';

/** Reads these lines as a CSV file of one kind. */
export const readText = async <Kind extends ImportKind>(kind: Kind, lines: string[], settings: FileSettings = {}) => {
  const table = await readFile(kind, Buffer.from(lines.join('\n')), { settings });
  return { ...table, problems: table.problems.byRow() };
};
