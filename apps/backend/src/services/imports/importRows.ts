import type { ImportKind, ImportResult, MasterRecord, OfficeCompany } from '@sfr/contract';
import { readRecords } from '@sfr/exchange';

import type { Backend } from '../../backend';

import { loggingRefusal } from './logImport';
import { runImport } from './runImport';
import type { ImportOptions } from './types';

/** Imports records under the names of the import columns, all of them or none. */
export const importRows = async (
  backend: Backend,
  company: OfficeCompany,
  kind: ImportKind,
  records: readonly Partial<MasterRecord>[],
  options: ImportOptions,
): Promise<ImportResult> =>
  runImport({ backend, company, kind, options, table: await readRecords(kind, records, options) }).catch(
    loggingRefusal(backend, company, kind, options),
  );
