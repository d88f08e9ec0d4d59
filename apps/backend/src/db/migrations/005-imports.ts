import type { Kysely } from 'kysely';

import { createTable } from '../columns';

export const up = async (db: Kysely<unknown>): Promise<void> => {
  await createTable(db, 'imports', {
    columns: {
      companyId: 'text',
      position: 'int',
      kind: 'text',
      source: 'text',
      importedBy: 'text',
      importedAt: 'text',
      rows: 'int',
      added: 'int',
      changed: 'int',
      removed: 'int',
      forced: 'int',
      undoneAt: 'text?',
    },
    key: ['companyId', 'position'],
  });

  await createTable(db, 'importMappings', {
    columns: { companyId: 'text', kind: 'text', fingerprint: 'text', signature: 'text', choices: 'text' },
    key: ['companyId', 'kind', 'fingerprint'],
  });

  await createTable(db, 'portfolioAccounts', {
    columns: { companyId: 'text', accountKey: 'text', action: 'text', customerCode: 'text?' },
    key: ['companyId', 'accountKey'],
  });
};
