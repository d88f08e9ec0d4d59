import type { Product } from '@sfr/domain';
import { selectOffers } from '@sfr/offline';
import { memo } from 'react';

import { ListRow, Text } from '../../../components';
import { useAppSelector, useT } from '../../../hooks';
import { useProductTexts } from '../useProductTexts';
import { productWords } from '../words';

import { BlockBadge } from './BlockBadge';

interface Props {
  product: Product;
  priceListId: string | null;
  onPress: (product: Product) => void;
}

export const ProductRow = memo(({ product, priceListId, onPress }: Props) => {
  const t = useT();
  const texts = useProductTexts();
  const { price, stock, block, taxRate } = useAppSelector(selectOffers)(product.id, priceListId);

  return (
    <ListRow
      mark={{ icon: 'package-variant-closed', tone: block ? 'muted' : 'mark' }}
      title={product.name}
      detail={[product.code, texts.per(product), texts.content(product), texts.caseOf(product)]
        .filter(Boolean)
        .join(' · ')}
      right={
        <>
          {price !== null && <Text variant="name">{texts.price(price, taxRate)}</Text>}
          {block ? (
            <BlockBadge block={block} />
          ) : (
            <Text variant="detail" tone={stock > 0 ? 'muted' : 'warning'}>
              {t(productWords.inStock, { stock })}
            </Text>
          )}
        </>
      }
      onPress={() => onPress(product)}
    />
  );
});
