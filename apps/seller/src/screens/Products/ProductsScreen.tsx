import { CommonActions } from '@react-navigation/native';
import type { Product } from '@sfr/domain';
import { selectHasMasterData, selectProductByBarcode, selectProductMatches } from '@sfr/offline';
import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';

import { List, NoMasterData, Screen } from '../../components';
import { useAppNavigation, useAppSelector, useAppStore, useFormats, useSettledQuery } from '../../hooks';
import type { ScreenProps } from '../../navigation/params';

import { NoProductFound } from './components/NoProductFound';
import { PriceListChips } from './components/PriceListChips';
import { ProductRow } from './components/ProductRow';

export const ProductsScreen = ({ route }: ScreenProps<'Products'>) => {
  const navigation = useAppNavigation();
  const store = useAppStore();
  const formats = useFormats();
  const [query, setQuery] = useState('');
  const [priceListId, setPriceListId] = useState<string | null>(null);
  const listedQuery = useSettledQuery(query);
  const products = useAppSelector((state) => selectProductMatches(state, listedQuery));
  const hasMasterData = useAppSelector(selectHasMasterData);

  const open = useCallback(
    (product: Product) => navigation.navigate('ProductDetail', { productId: product.id, priceListId }),
    [navigation, priceListId],
  );

  const openByBarcode = (typed: string) => {
    Keyboard.dismiss();
    const product = selectProductByBarcode(store.getState(), typed);
    if (product) open(product);
  };

  return (
    <Screen
      title="Products"
      subtitle={hasMasterData ? `${formats.number(products.length)} in the catalogue` : undefined}
      search={{
        label: 'Search products',
        value: query,
        onChange: setQuery,
        onSubmit: openByBarcode,
        opened: route.params?.search,
        onClose: () => navigation.dispatch(CommonActions.setParams({ search: false })),
      }}
      actions={[
        {
          icon: 'barcode-scan',
          label: 'Scan a barcode',
          onPress: () => navigation.navigate('Scanner', { priceListId }),
        },
      ]}
      top={<PriceListChips value={priceListId} onChange={setPriceListId} />}
    >
      <List
        items={products}
        keyOf={(product) => product.id}
        renderItem={(product) => <ProductRow product={product} priceListId={priceListId} onPress={open} />}
        resetKey={listedQuery}
        empty={hasMasterData ? <NoProductFound /> : <NoMasterData missing="products" />}
      />
    </Screen>
  );
};
