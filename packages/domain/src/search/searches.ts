import type { Product } from '../catalogue';
import { indexBy } from '../collections';
import { type Customer, shopNameOf, taxIdKey } from '../customers';
import type { Steps } from '../steps';

import { buildBarcodeLookup } from './createBarcodeLookup';
import { buildSearch, type Search } from './createSearch';

/** By name or code. A whole barcode finds its product too, since hardware scanners type into the search field. */
export const buildProductSearch = function* (products: readonly Product[]): Steps<Search<Product>> {
  const byCode = indexBy(products, (product) => product.code.toLowerCase());
  const byBarcode = yield* buildBarcodeLookup(products);
  return yield* buildSearch(products, {
    name: (product) => product.name,
    details: (product) => product.code,
    exact: (query) => byCode.get(query.toLowerCase()) ?? byBarcode(query),
  });
};

/** Inactive customers are on no list. */
export const buildCustomerSearch = (customers: readonly Customer[]): Steps<Search<Customer>> =>
  buildSearch(
    customers.filter(({ status }) => status !== 'inactive'),
    {
      name: shopNameOf,
      details: ({ code, taxId, area, contact, address, name, shopName }) =>
        `${shopName ? name : ''} ${code} ${taxId} ${taxIdKey(taxId)} ${area} ${contact} ${address}`,
    },
  );
