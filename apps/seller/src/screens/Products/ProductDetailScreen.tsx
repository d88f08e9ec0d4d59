import { PRODUCT_BLOCK_MESSAGES } from '@sfr/domain';
import { selectMasterStamp, selectOffers } from '@sfr/offline';
import { useState } from 'react';

import { Card, Column, EmptyState, Fact, Figure, Notice, Row, Screen, Text } from '../../components';
import { useAppSelector, useFormats, useT } from '../../hooks';
import type { ScreenProps } from '../../navigation/params';

import { BlockBadge } from './components/BlockBadge';
import { PriceListChips } from './components/PriceListChips';

export const ProductDetailScreen = ({ route: { params } }: ScreenProps<'ProductDetail'>) => {
  const t = useT();
  const formats = useFormats();
  const [priceListId, setPriceListId] = useState(params.priceListId ?? null);
  const { product, price, stock, block } = useAppSelector(selectOffers)(params.productId, priceListId);
  const master = useAppSelector(selectMasterStamp);

  if (!product || !master) {
    return (
      <Screen title="Product">
        <EmptyState icon="package-variant-remove" title="Product not in catalogue" />
      </Screen>
    );
  }

  return (
    <Screen title="Product" top={<PriceListChips value={priceListId} onChange={setPriceListId} />} scroll>
      <Column padded>
        <Card tone={block ? 'warning' : 'mark'}>
          <Column>
            <Text variant="total">{product.name}</Text>
            {block && (
              <Row>
                <BlockBadge block={block} />
              </Row>
            )}
            <Row spread wrap>
              <Figure total label="Sale price, before tax" value={price === null ? 'None' : formats.price(price)} />
              <Figure
                total
                label="Stock"
                value={formats.number(stock)}
                tone={stock > 0 ? 'text' : 'warning'}
                align="right"
              />
            </Row>
          </Column>
        </Card>
        {block && <Notice tone="warning" text={`It cannot be ordered. ${t(PRODUCT_BLOCK_MESSAGES[block])}.`} />}
        <Card>
          <Column>
            <Fact label="Code" value={product.code} />
            <Fact label="Barcode" value={product.barcode ?? 'None'} />
            <Fact label="Supplier" value={product.supplierName || 'None'} />
            <Fact label="Unit" value={product.unit || 'pack'} />
            <Fact label="Content per pack" value={formats.number(product.packContent)} />
          </Column>
        </Card>
        <Text variant="caption">
          Stock as of {formats.moment(master.syncedAt)}, less the orders that you have confirmed since.
        </Text>
      </Column>
    </Screen>
  );
};
