import { importRows } from '../src/services/imports';

import type { World } from './openWorld';

/** Replaces the company's portfolio with rows of import columns, whatever doubts the importer has. */
export const loadPortfolio = (world: World, rows: object[], options: { asOf?: string; throughBatch?: number } = {}) =>
  importRows(world.backend, world.company, 'portfolio', rows, { by: 'test', source: 'test', force: true, ...options });
