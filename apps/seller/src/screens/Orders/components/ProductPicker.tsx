import { indexBy, type Product, PRODUCT_BLOCK_MESSAGES } from '@sfr/domain';
import { type LocalOrder, selectCustomer, selectOffers, selectOrderableMatches } from '@sfr/offline';
import { memo, useCallback } from 'react';
import { Keyboard } from 'react-native';

import { List, useSnackbar } from '../../../components';
import { useAppNavigation, useAppSelector, useT } from '../../../hooks';
import { NoProductFound, ProductRow } from '../../Products';

export const ProductPicker = memo(({ order, query }: { order: LocalOrder; query: string }) => {
  const navigation = useAppNavigation();
  const t = useT();
  const showMessage = useSnackbar();
  const products = useAppSelector((state) => selectOrderableMatches(state, query));
  const priceListId = useAppSelector((state) => selectCustomer(state, order.customerId)?.priceListId ?? null);
  const offerOf = useAppSelector(selectOffers);
  const lines = indexBy(order.lines, (line) => line.productId);

  const pick = useCallback(
    ({ id: productId, name }: Product) => {
      const { block } = offerOf(productId, priceListId);
      if (block) return showMessage(`${name} cannot be added. ${t(PRODUCT_BLOCK_MESSAGES[block])}.`);
      Keyboard.dismiss();
      navigation.navigate('OrderLine', { orderId: order.id, productId });
    },
    [navigation, offerOf, order.id, priceListId, showMessage, t],
  );

  return (
    <List
      items={products}
      keyOf={(product) => product.id}
      renderItem={(product) => (
        <ProductRow
          product={product}
          priceListId={priceListId}
          orderedQty={lines.get(product.id)?.qty}
          onPress={pick}
        />
      )}
      resetKey={query}
      empty={<NoProductFound />}
    />
  );
});
