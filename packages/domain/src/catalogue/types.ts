import type { UnitPrice } from '../money';

export interface Product {
  id: string;
  code: string;
  barcode: string | null;
  name: string;
  supplierId: string;
  supplierName: string;
  packContent: number;
  unit: string;
  stock: number;
  active: boolean;
  // The spec's server leaves these out, as does a download that the first release stored.
  /** A fraction, or null for the company's rate. */
  taxRate?: number | null;
  category?: string | null;
  /** The units in a case. */
  caseQty?: number | null;
}

export interface PriceList {
  id: string;
  name: string;
}

export interface Price {
  productId: string;
  priceListId: string;
  price: UnitPrice;
}

/** The unit price from a quantity on. */
export interface PriceBreak extends Price {
  minQty: number;
}

export interface SellerProduct {
  sellerCode: string;
  productId: string;
}
