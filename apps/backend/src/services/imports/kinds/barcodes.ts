import { someOf } from '@sfr/exchange';

import { forEachStored, ROWS_PER_STEP } from '../planning/loadInSteps';
import type { Planning } from '../types';

/** As it is printed under the bars, or as a program wrote the number. */
const TYPED_BARCODE = /^\d[\d ]*(?:[.,]0+)?$/;
const SHARERS_NAMED = 5;

interface Carrier {
  code: string;
  barcode: string | null;
  active: number;
}

type FileRowOf = (code: string) => { barcode?: string | null; active?: number | null } | undefined;

export const tidyBarcode = (barcode: string): string =>
  TYPED_BARCODE.test(barcode) ? barcode.replace(/ |[.,]0+$/g, '') : barcode;

/** Sees the barcodes that an import gives out, and says which of them another active product has too. */
export const createBarcodeWatch = ({ sql, company, notices }: Planning) => {
  const owners = new Map<string, string>();
  const shared = new Map<string, string[]>();

  const see = ({ code, barcode, active }: Carrier) => {
    if (!barcode || !active) return;
    const owner = owners.get(barcode);
    if (owner === undefined) owners.set(barcode, code);
    else shared.set(barcode, [...(shared.get(barcode) ?? [owner]), code].slice(0, SHARERS_NAMED));
  };

  const noteShared = async (rowOf: FileRowOf) => {
    if (owners.size === 0) return;
    await forEachStored<Carrier>(
      (last) =>
        sql
          .selectFrom('products')
          .select(['code', 'barcode', 'active'])
          .where('companyId', '=', company.id)
          .where('barcode', 'is not', null)
          .where('code', '>', last?.code ?? '')
          .orderBy('code')
          .limit(ROWS_PER_STEP)
          .execute(),
      (product) => {
        if (!owners.has(product.barcode ?? '')) return;
        const { barcode = product.barcode, active } = rowOf(product.code) ?? {};
        if (barcode === product.barcode) see({ ...product, active: active ?? product.active });
      },
    );
    const barcodes = [...shared].map(([barcode, codes]) => `${barcode} (${codes.sort().join(', ')})`);
    if (shared.size > 0)
      notices.push({ code: 'import_shared_barcodes', params: { count: shared.size, barcodes: someOf(barcodes) } });
  };

  return { see, noteShared };
};
