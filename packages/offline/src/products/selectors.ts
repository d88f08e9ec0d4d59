import { createSelector } from '@reduxjs/toolkit';
import {
  buildBarcodeLookup,
  buildProductSearch,
  createPriceLookup,
  indexBy,
  isAllowed,
  type Pricing,
  type Product,
  type ProductBlock,
  productBlock,
  type ProductOffer,
  quantitiesOrdered,
  taxRateFor,
} from '@sfr/domain';

import { selectDefaultPriceListId, selectMasterStamp } from '../cached/selectors';
import { stepwise } from '../cached/stepwise';
import { selectConfirmedOrders } from '../orders/selectors';
import { selectSellerCode } from '../session/selectors';
import type { SellerState } from '../state';

/** A product as this seller can offer it now. Its stock is the download's, less the orders confirmed since. */
export interface Offer extends ProductOffer, Pricing {
  product: Product | undefined;
  taxRate: number;
  restricted: boolean;
  block: ProductBlock | null;
}

/** A download in which only the stock changed carries it apart from the catalogue. */
const selectProducts = createSelector(
  [(state: SellerState) => state.cached.sections.products, (state: SellerState) => state.cached.sections.stock],
  (products, stocks) =>
    products.map((product, index) => {
      const stock = stocks[index] ?? product.stock;
      return stock === product.stock ? product : { ...product, stock };
    }),
);

export const selectProductsById = createSelector([selectProducts], (products): ReadonlyMap<string, Product> =>
  indexBy(products, (product) => product.id),
);

const selectAllowedIds = createSelector(
  [(state: SellerState) => state.cached.sections.sellerProducts, selectSellerCode],
  (rows, sellerCode) => new Set(rows.filter((row) => row.sellerCode === sellerCode).map((row) => row.productId)),
);

const selectPriceLookup = createSelector(
  [
    (state: SellerState) => state.cached.sections.prices,
    selectDefaultPriceListId,
    (state: SellerState) => state.cached.sections.priceBreaks,
  ],
  createPriceLookup,
);

const selectBarcodeLookup = createSelector([selectProducts], (products) => stepwise(buildBarcodeLookup(products)));

const selectActiveProducts = createSelector([selectProducts], (products) => products.filter(({ active }) => active));

const selectProductSearch = createSelector([selectActiveProducts], (products) =>
  stepwise(buildProductSearch(products)),
);

const selectAllowedSearch = createSelector([selectActiveProducts, selectAllowedIds], (products, allowedIds) =>
  stepwise(buildProductSearch(products.filter((product) => isAllowed(product.id, allowedIds)))),
);

const selectOrderableSearch = (state: SellerState) =>
  selectAllowedIds(state).size === 0 ? selectProductSearch(state) : selectAllowedSearch(state);

const selectOrderedSinceDownload = createSelector([selectConfirmedOrders, selectMasterStamp], (orders, master) =>
  quantitiesOrdered(orders.filter((order) => (order.confirmedAtDownload ?? -1) >= (master?.download ?? 0))),
);

export const selectOffers = createSelector(
  [selectProductsById, selectPriceLookup, selectAllowedIds, selectOrderedSinceDownload, selectMasterStamp],
  (productsById, priceOf, allowedIds, ordered, master) => {
    const policy = { allowedIds, blockOutOfStock: master?.company.blockOutOfStock ?? false };
    const company = master?.company ?? { taxRate: 0 };
    return (productId: string, priceListId: string | null, taxExempt = false): Offer => {
      const product = productsById.get(productId);
      const stock = (product?.stock ?? 0) - (ordered.get(productId) ?? 0);
      const offer = {
        product,
        ...priceOf(productId, priceListId),
        stock,
        taxRate: taxRateFor(product, { taxExempt }, company),
      };
      return { ...offer, restricted: !isAllowed(productId, allowedIds), block: productBlock(offer, policy) };
    };
  },
);

/** The whole catalogue, restricted products included. */
export const selectProductMatches = (state: SellerState, query: string) => selectProductSearch(state).value()(query);

/** Only the products that this seller is allowed. */
export const selectOrderableMatches = (state: SellerState, query: string) =>
  selectOrderableSearch(state).value()(query);

export const selectProductByBarcode = (state: SellerState, barcode: string) =>
  selectBarcodeLookup(state).value()(barcode);

export const PRODUCT_INDEXES = {
  quick: [selectProducts, selectProductsById, selectPriceLookup],
  slow: [selectBarcodeLookup, selectOrderableSearch, selectProductSearch],
};
