import { readFileSync } from 'node:fs';
import path from 'node:path';

import Papa from 'papaparse';

import type { Product } from '../support/product';

/** Exports every order that waits at the backend, and gives the rows of the CSV file. */
export const exportedLines = (product: Product, company: string) => {
  const out = path.join(product.folder, 'exports');
  const batch = product.sfr('export', 'orders', '--company', company, '--format', 'csv', '--out', out);

  return (batch.files as string[]).flatMap((file) => {
    const text = readFileSync(path.resolve(product.folder, file), 'utf8');
    return Papa.parse<Record<string, string>>(text, { header: true, skipEmptyLines: true }).data;
  });
};
