import type { Message } from '@sfr/messages';

import type { UnitPrice } from '../money';

import type { Product } from './types';

/** Why a product cannot go on an order. */
export type ProductBlock = 'discontinued' | 'restricted' | 'no_price' | 'out_of_stock';

export const PRODUCT_BLOCK_MESSAGES: Record<ProductBlock, Message> = {
  discontinued: { code: 'product_discontinued' },
  restricted: { code: 'product_restricted' },
  no_price: { code: 'product_has_no_price' },
  out_of_stock: { code: 'product_out_of_stock' },
};

/** An empty allowed list allows every product. */
export const isAllowed = (productId: string, allowedIds: ReadonlySet<string>): boolean =>
  allowedIds.size === 0 || allowedIds.has(productId);

export interface ProductOffer {
  /** Undefined when the catalogue no longer has it. */
  product: Pick<Product, 'id' | 'active'> | undefined;
  price: UnitPrice | null;
  stock: number;
}

export interface SellingPolicy {
  allowedIds: ReadonlySet<string>;
  blockOutOfStock: boolean;
}

export const productBlock = ({ product, price, stock }: ProductOffer, policy: SellingPolicy): ProductBlock | null => {
  if (!product?.active) return 'discontinued';
  if (!isAllowed(product.id, policy.allowedIds)) return 'restricted';
  if (price === null) return 'no_price';
  return policy.blockOutOfStock && stock <= 0 ? 'out_of_stock' : null;
};
