import { PRODUCT_BLOCK_MESSAGES } from '@sfr/domain';
import { selectMasterStamp, selectOffers } from '@sfr/offline';
import { useState } from 'react';

import { Card, Column, EmptyState, Fact, Figure, Notice, Row, Screen, Text } from '../../components';
import { useAppSelector, useFormats, useT } from '../../hooks';
import type { ScreenProps } from '../../navigation/params';

import { BlockBadge } from './components/BlockBadge';
import { PriceListChips } from './components/PriceListChips';
import { useProductTexts } from './useProductTexts';
import { productWords } from './words';

export const ProductDetailScreen = ({ route: { params } }: ScreenProps<'ProductDetail'>) => {
  const t = useT();
  const formats = useFormats();
  const texts = useProductTexts();
  const [priceListId, setPriceListId] = useState(params.priceListId ?? null);
  const { product, price, breaks, taxRate, stock, block } = useAppSelector(selectOffers)(params.productId, priceListId);
  const master = useAppSelector(selectMasterStamp);

  if (!product || !master) {
    return (
      <Screen title={t(productWords.product)}>
        <EmptyState icon="package-variant-remove" title={t({ code: 'unknown_barcode' })} />
      </Screen>
    );
  }

  const none = t(productWords.none);

  return (
    <Screen
      title={t(productWords.product)}
      top={<PriceListChips value={priceListId} onChange={setPriceListId} />}
      scroll
    >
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
              <Figure
                total
                label={t(texts.withTax ? productWords.shelfPrice : productWords.netPrice)}
                value={price === null ? none : texts.price(price, taxRate)}
              />
              <Figure
                total
                label={t(productWords.stock)}
                value={formats.number(stock)}
                tone={stock > 0 ? 'text' : 'warning'}
                align="right"
              />
            </Row>
            {breaks.map((priceBreak) => (
              <Text key={priceBreak.minQty} variant="label" tone="info">
                {texts.priceBreak(priceBreak, taxRate)}
              </Text>
            ))}
          </Column>
        </Card>
        {block && <Notice tone="warning" text={t(productWords.cannotOrder, { why: PRODUCT_BLOCK_MESSAGES[block] })} />}
        <Card>
          <Column>
            <Fact label={t(productWords.code)} value={product.code} />
            <Fact label={t(productWords.barcode)} value={product.barcode ?? none} />
            <Fact label={t(productWords.supplier)} value={product.supplierName || none} />
            {product.category ? <Fact label={t(productWords.category)} value={product.category} /> : null}
            {product.unit ? <Fact label={t(productWords.unit)} value={product.unit} /> : null}
            <Fact label={t(productWords.packContent)} value={formats.number(product.packContent)} />
            {product.caseQty ? <Fact label={t(productWords.caseQty)} value={formats.number(product.caseQty)} /> : null}
            <Fact label={t(productWords.tax)} value={formats.percent(taxRate)} />
          </Column>
        </Card>
        <Text variant="caption">{t(productWords.stockAsOf, { at: master.syncedAt })}</Text>
      </Column>
    </Screen>
  );
};
