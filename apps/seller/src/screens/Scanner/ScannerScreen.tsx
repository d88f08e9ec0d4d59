import { useIsFocused } from '@react-navigation/native';
import { addByBarcode, selectProductByBarcode } from '@sfr/offline';
import { useState } from 'react';

import { Button, Notice, Screen } from '../../components';
import { BarcodeCamera } from '../../device';
import { useAppDispatch, useAppNavigation, useAppStore, useT } from '../../hooks';
import type { ScreenProps } from '../../navigation/params';

import { scannerWords } from './words';

interface Outcome {
  tone: 'success' | 'danger';
  title: string;
  text: string;
}

/** For an order it keeps adding; from the catalogue it opens the first product that it finds. */
export const ScannerScreen = ({ route: { params } }: ScreenProps<'Scanner'>) => {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const t = useT();
  const store = useAppStore();
  const isFocused = useIsFocused();
  const [outcome, setOutcome] = useState<Outcome | null>(null);

  const refuse = (barcode: string, title: string) =>
    setOutcome({ tone: 'danger', title, text: t(scannerWords.barcode, { barcode }) });

  const addToOrder = async (orderId: string, barcode: string) => {
    const result = await dispatch(addByBarcode({ orderId, barcode }));
    if (!result.ok) return refuse(barcode, t(result.error));
    setOutcome({
      tone: 'success',
      title: result.value.productName,
      text: t(scannerWords.inOrder, { qty: result.value.qty }),
    });
  };

  const lookUp = (priceListId: string | null, barcode: string) => {
    const product = selectProductByBarcode(store.getState(), barcode);
    if (product) navigation.replace('ProductDetail', { productId: product.id, priceListId });
    else refuse(barcode, t({ code: 'unknown_barcode' }));
  };

  const handleScan = (barcode: string) =>
    'orderId' in params ? void addToOrder(params.orderId, barcode) : lookUp(params.priceListId, barcode);

  // The editor's search field is always in view; the catalogue's opens on request.
  const searchInstead = () =>
    'orderId' in params
      ? navigation.goBack()
      : navigation.popTo('Tabs', { screen: 'Products', params: { search: true } });

  return (
    <Screen
      title={t(scannerWords.title)}
      subtitle={t(scannerWords.hint)}
      footer={
        <>
          {outcome && <Notice icon="barcode-scan" {...outcome} />}
          <Button label={t(scannerWords.done)} onPress={() => navigation.goBack()} />
        </>
      }
    >
      <BarcodeCamera active={isFocused} onScan={handleScan} onSearch={searchInstead} />
    </Screen>
  );
};
