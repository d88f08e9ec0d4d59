import type { Kysely } from 'kysely';

import { addColumns } from '../addColumns';

export const up = (db: Kysely<unknown>) => addColumns(db, 'companies', { language: ['text', 'en'] });
