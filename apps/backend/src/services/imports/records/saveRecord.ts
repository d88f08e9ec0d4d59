import type { EditableKind, ImportResult, MasterRecord, OfficeCompany } from '@sfr/contract';
import { readRecords } from '@sfr/exchange';

import type { Backend } from '../../../backend';
import { conflict } from '../../../errors';
import { runImport } from '../runImport';

/** Adds or corrects one record, as an import of one row. */
export const saveRecord = async (
  backend: Backend,
  company: OfficeCompany,
  kind: EditableKind,
  { record, isNew, by }: { record: MasterRecord; isNew: boolean; by: string },
): Promise<ImportResult> => {
  const table = await readRecords(kind, [record], {});
  const options = { by, source: 'Edited by hand', isCorrection: true };
  return runImport({ backend, company, kind, table, options }, async (_sql, { added }) => {
    if (isNew && added === 0)
      throw conflict('already_exists', 'This exists already. Find it in the table to change it.');
  });
};
