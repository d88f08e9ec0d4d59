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

export interface SellerProduct {
  sellerCode: string;
  productId: string;
}
