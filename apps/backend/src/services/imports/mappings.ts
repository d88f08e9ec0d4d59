import { createHash } from 'node:crypto';

import type { ImportKind } from '@sfr/contract';
import type { HeadingChoices } from '@sfr/exchange';

import type { Sql } from '../../db/database';
import { insertRows } from '../../db/insertRows';

/** The headings chosen for earlier files of this kind, by the signature of each file's headings. */
export const rememberedMappings = async (sql: Sql, companyId: string, kind: ImportKind) => {
  const mappings = await sql
    .selectFrom('importMappings')
    .select(['signature', 'choices'])
    .where('companyId', '=', companyId)
    .where('kind', '=', kind)
    .execute();
  return new Map<string, HeadingChoices>(
    mappings.map(({ signature, choices }) => [signature, new Map(JSON.parse(choices) as [string, string][])]),
  );
};

export const rememberMapping = (
  sql: Sql,
  { companyId, kind, signature }: { companyId: string; kind: ImportKind; signature: string },
  choices: HeadingChoices,
): Promise<void> => {
  // A signature can be longer than PostgreSQL lets a key be.
  const fingerprint = createHash('sha256').update(signature).digest('base64url');
  const mapping = { companyId, kind, fingerprint, signature, choices: JSON.stringify([...choices]) };
  return insertRows(sql, 'importMappings', [mapping], {
    key: ['companyId', 'kind', 'fingerprint'],
    update: ['choices'],
  });
};
