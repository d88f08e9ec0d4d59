import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { ImportKind } from '@sfr/contract';

import { importFile, listRecords } from '../src/services/imports';
import type { FileImportOptions } from '../src/services/imports/importFile';

import type { World } from './openWorld';

export const portfolioFile = (name: string) => path.join(__dirname, 'fixtures/portfolio', `${name}.csv`);

export const portfolioBytes = (name: string) => readFileSync(portfolioFile(name));

/** Importing into a world's company, and reading back what it holds. */
export const importerOf = (world: World) => ({
  load: (kind: ImportKind, file: string[] | string | Buffer, options: Partial<FileImportOptions> = {}) => {
    const bytes = Buffer.isBuffer(file) ? file : Buffer.from([file].flat().join('\n'));
    return importFile(world.backend, world.company, kind, bytes, { by: 'test', source: 'test.csv', ...options });
  },

  records: async (kind: ImportKind) =>
    (await world.backend.db.read((sql) => listRecords(sql, world.company, kind, { page: 0, pageSize: 1_000 }))).rows,

  /** Runs `sfr import` on a file's path, or on lines saved as one. */
  sfrImport: (kind: string, file: string | string[], ...args: string[]) => {
    const saved = typeof file === 'string' ? file : path.join(world.folder, 'import.csv');
    if (typeof file !== 'string') writeFileSync(saved, file.join('\n'));
    return world.sfr('import', kind, saved, '--company', world.company.id, '--json', ...args);
  },
});
