import { CommonActions } from '@react-navigation/native';
import { filterProducts, NO_FILTER, type Product } from '@sfr/domain';
import { selectHasMasterData, selectProductMatches } from '@sfr/offline';
import { useCallback, useMemo, useState } from 'react';

import { List, NoMasterData, Screen } from '../../components';
import { useAppNavigation, useAppSelector, useSettledQuery, useT } from '../../hooks';
import type { ScreenProps } from '../../navigation/params';

import { CatalogueFilters } from './components/CatalogueFilters';
import { NoProductFound } from './components/NoProductFound';
import { PriceListChips } from './components/PriceListChips';
import { ProductRow } from './components/ProductRow';
import { useTypedBarcode } from './useTypedBarcode';
import { productWords } from './words';

export const ProductsScreen = ({ route }: ScreenProps<'Products'>) => {
  const navigation = useAppNavigation();
  const t = useT();
  const [query, setQuery] = useState('');
  const [priceListId, setPriceListId] = useState<string | null>(null);
  const [filter, setFilter] = useState(NO_FILTER);
  const listedQuery = useSettledQuery(query);
  const catalogue = useAppSelector((state) => selectProductMatches(state, ''));
  const matches = useAppSelector((state) => selectProductMatches(state, listedQuery));
  const products = useMemo(() => filterProducts(matches, filter), [matches, filter]);
  const hasMasterData = useAppSelector(selectHasMasterData);

  const open = useCallback(
    (product: Product) => navigation.navigate('ProductDetail', { productId: product.id, priceListId }),
    [navigation, priceListId],
  );

  const openByBarcode = useTypedBarcode(() => setQuery(''), open);

  return (
    <Screen
      title={t(productWords.products)}
      subtitle={hasMasterData ? t(productWords.inCatalogue, { count: products.length }) : undefined}
      search={{
        label: t(productWords.search),
        value: query,
        onChange: setQuery,
        onSubmit: openByBarcode,
        opened: route.params?.search,
        onClose: () => navigation.dispatch(CommonActions.setParams({ search: false })),
      }}
      actions={[
        {
          icon: 'barcode-scan',
          label: t(productWords.scan),
          onPress: () => navigation.navigate('Scanner', { priceListId }),
        },
      ]}
      top={
        <>
          <PriceListChips value={priceListId} onChange={setPriceListId} />
          <CatalogueFilters products={catalogue} filter={filter} onChange={setFilter} />
        </>
      }
    >
      <List
        items={products}
        keyOf={(product) => product.id}
        renderItem={(product) => <ProductRow product={product} priceListId={priceListId} onPress={open} />}
        resetKey={JSON.stringify([listedQuery, filter])}
        empty={hasMasterData ? <NoProductFound /> : <NoMasterData missing="products" />}
      />
    </Screen>
  );
};
