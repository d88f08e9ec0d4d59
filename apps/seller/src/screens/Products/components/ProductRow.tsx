import type { Product } from '@sfr/domain';
import { selectOffers } from '@sfr/offline';
import { memo } from 'react';

import { ListRow, type MarkLook, Text } from '../../../components';
import { useAppSelector, useFormats } from '../../../hooks';

import { BlockBadge } from './BlockBadge';

interface Props {
  product: Product;
  priceListId: string | null;
  /** How many the open order has of it. */
  orderedQty?: number;
  onPress: (product: Product) => void;
}

export const ProductRow = memo(({ product, priceListId, orderedQty, onPress }: Props) => {
  const formats = useFormats();
  const { price, stock, block } = useAppSelector(selectOffers)(product.id, priceListId);
  const productMark: MarkLook = { icon: 'package-variant-closed', tone: block ? 'muted' : 'mark' };

  return (
    <ListRow
      mark={orderedQty === undefined ? productMark : { icon: 'cart-check', tone: 'success' }}
      title={product.name}
      detail={`${product.code} · ${formats.number(product.packContent)} per ${product.unit || 'pack'}`}
      right={
        <>
          {price !== null && <Text variant="name">{formats.price(price)}</Text>}
          {block ? (
            <BlockBadge block={block} />
          ) : (
            <Text variant="detail" tone={stock > 0 ? 'muted' : 'warning'}>
              Stock {formats.number(stock)}
            </Text>
          )}
        </>
      }
      onPress={() => onPress(product)}
    >
      {orderedQty !== undefined && (
        <Text variant="label" tone="success">
          {formats.number(orderedQty)} in this order
        </Text>
      )}
    </ListRow>
  );
});
