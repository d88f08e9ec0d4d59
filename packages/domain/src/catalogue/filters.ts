import { compareKeys, foldText } from '../text';

import type { Product } from './types';

/** Null lets every product through. */
export interface CatalogueFilter {
  category: string | null;
  supplier: string | null;
}

export const NO_FILTER: CatalogueFilter = { category: null, supplier: null };

export const filterProducts = (
  products: readonly Product[],
  { category, supplier }: CatalogueFilter,
): readonly Product[] =>
  category === null && supplier === null
    ? products
    : products.filter(
        (product) =>
          (category === null || product.category === category) &&
          (supplier === null || product.supplierName === supplier),
      );

/** What one part of a filter can be set to, beside the other as it stands, and still find a product. */
export const filterChoices = (
  products: readonly Product[],
  filter: CatalogueFilter,
  part: keyof CatalogueFilter,
): string[] => {
  const names = filterProducts(products, { ...filter, [part]: null }).map((product) =>
    part === 'category' ? (product.category ?? '') : product.supplierName,
  );
  return [...new Set(names)].filter(Boolean).sort((a, b) => compareKeys(foldText(a), foldText(b)));
};
