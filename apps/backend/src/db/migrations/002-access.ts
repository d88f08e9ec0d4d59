import type { Kysely } from 'kysely';

import { createTable } from '../columns';

export const up = async (db: Kysely<unknown>): Promise<void> => {
  await createTable(db, 'accounts', {
    columns: {
      id: 'text',
      kind: 'text',
      login: 'text',
      passwordHash: 'text?',
      oneTimeCodeHash: 'text?',
      oneTimeCodeExpiresAt: 'text?',
      createdAt: 'text',
    },
    key: ['id'],
    unique: [['kind', 'login']],
  });

  await createTable(db, 'companyUsers', {
    columns: { companyId: 'text', userId: 'text' },
    key: ['companyId', 'userId'],
    indexes: [['userId']],
  });

  await createTable(db, 'sessions', {
    columns: { tokenHash: 'text', accountId: 'text', mustSetPassword: 'int', expiresAt: 'text' },
    key: ['tokenHash'],
    indexes: [['accountId']],
  });

  await createTable(db, 'apiKeys', {
    columns: {
      companyId: 'text',
      id: 'text',
      name: 'text',
      keyHash: 'text',
      prefix: 'text',
      createdAt: 'text',
      createdBy: 'text',
    },
    key: ['companyId', 'id'],
    unique: [['keyHash']],
  });

  await createTable(db, 'signInAttempts', { columns: { key: 'text', points: 'int', expiresAt: 'text' }, key: ['key'] });

  await createTable(db, 'jobs', {
    columns: { companyId: 'text', id: 'text', status: 'text', updatedAt: 'text' },
    key: ['companyId', 'id'],
  });
};
