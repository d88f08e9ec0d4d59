import type { ImportKind, OfficeCompany } from '@sfr/contract';
import { UnreadableFile } from '@sfr/exchange';
import { inEnglish } from '@sfr/messages';

import type { Backend } from '../../backend';
import type { Sql } from '../../db/database';
import type { Tables } from '../../db/tables';
import { invalid, Refusal, tooLarge } from '../../errors';
import { noteCatalogueChange } from '../companies';

import type { ImportOptions } from './types';

type Entry = Omit<Tables['imports'], 'importedAt' | 'undoneAt' | 'source' | 'sourceCode' | 'refusal'> &
  Pick<ImportOptions, 'source'> & { refusal?: string };

const NOTHING_IMPORTED = { rows: 0, added: 0, changed: 0, removed: 0, forced: 0 } as const;

/** These come every day, and change no product or price. */
const DAILY_KINDS: readonly string[] = ['stock', 'portfolio'] satisfies ImportKind[];

/** Every change to master data ends here, by file or by hand. */
export const logImport = async (backend: Backend, sql: Sql, { source, ...entry }: Entry): Promise<void> => {
  const from = typeof source === 'string' ? { source } : { source: inEnglish(source), sourceCode: source.code };
  await sql
    .insertInto('imports')
    .values({ ...entry, ...from, importedAt: backend.now().toISOString() })
    .execute();
  if (!DAILY_KINDS.includes(entry.kind)) await noteCatalogueChange(sql, entry.companyId);
};

export const asRefusal = (error: unknown): unknown => {
  if (!(error instanceof UnreadableFile)) return error;
  return error.isTooLarge ? tooLarge(error.why) : invalid(error.why);
};

/** Nobody watches a scheduled import, so its refusal goes on record before it is thrown on. */
export const loggingRefusal =
  (backend: Backend, company: OfficeCompany, kind: ImportKind, { by, source, dryRun }: ImportOptions) =>
  async (error: unknown): Promise<never> => {
    const refusal = asRefusal(error);
    if (refusal instanceof Refusal && refusal.status < 500 && !dryRun) {
      const entry = { companyId: company.id, kind, source, importedBy: by, refusal: JSON.stringify(refusal.why) };
      await backend.db.write(company.id, (sql, writeNumber) =>
        logImport(backend, sql, { ...entry, ...NOTHING_IMPORTED, writeNumber }),
      );
    }
    throw refusal;
  };
