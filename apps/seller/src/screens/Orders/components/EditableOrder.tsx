import { countOf } from '@sfr/domain';
import { addByBarcode, type LocalOrder, selectProductByBarcode } from '@sfr/offline';
import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { Button, Figure, IconButton, Row, Screen, SearchField, useSnackbar } from '../../../components';
import { useAppDispatch, useAppNavigation, useAppStore, useFormats, useSettledQuery } from '../../../hooks';
import { SPACE } from '../../../theme';
import { useDeleteOrder } from '../useDeleteOrder';

import { DraftFooter } from './DraftFooter';
import { DraftLines } from './DraftLines';
import { ProductPicker } from './ProductPicker';

/** A draft or a rejected order. It shows the order's lines, or the products while the seller looks for more. */
export const EditableOrder = ({ order }: { order: LocalOrder }) => {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const formats = useFormats();
  const showMessage = useSnackbar();
  const deletion = useDeleteOrder(order);
  const [query, setQuery] = useState('');
  const [browsing, setBrowsing] = useState(false);
  const listedQuery = useSettledQuery(query);
  const picking = browsing || listedQuery !== '';

  const showLines = () => {
    Keyboard.dismiss();
    setQuery('');
    setBrowsing(false);
  };

  const addIfBarcode = async (barcode: string) => {
    if (!selectProductByBarcode(store.getState(), barcode)) return Keyboard.dismiss();
    setQuery('');
    const result = await dispatch(addByBarcode({ orderId: order.id, barcode }));
    showMessage(result.ok ? `${result.value.productName}: ${result.value.qty} in this order` : result.error.message);
  };

  return (
    <Screen
      title={`Order ${order.number}`}
      subtitle={order.customerName}
      onBack={picking ? showLines : undefined}
      actions={[deletion.action]}
      top={
        <Row gap="xs" style={styles.search}>
          <SearchField
            label="Search products"
            value={query}
            onChange={setQuery}
            onSubmit={(typed) => void addIfBarcode(typed)}
          />
          <IconButton
            icon="barcode-scan"
            label="Scan a barcode"
            onPress={() => navigation.navigate('Scanner', { orderId: order.id })}
          />
        </Row>
      }
      footer={
        picking ? (
          <Row spread wrap>
            <Figure
              total
              label={`Total of ${countOf(order.lines.length, 'line')}`}
              value={formats.money(order.total)}
            />
            <Button label="View order" onPress={showLines} />
          </Row>
        ) : (
          <DraftFooter order={order} />
        )
      }
    >
      {picking ? (
        <ProductPicker order={order} query={listedQuery} />
      ) : (
        <DraftLines order={order} onBrowse={() => setBrowsing(true)} />
      )}
      {deletion.dialog}
    </Screen>
  );
};

const styles = StyleSheet.create({
  search: { paddingLeft: SPACE.md, paddingRight: SPACE.xs, paddingBottom: SPACE.sm },
});
