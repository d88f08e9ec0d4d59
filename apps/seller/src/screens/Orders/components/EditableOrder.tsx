import { addByBarcode, type LocalOrder, selectOrder } from '@sfr/offline';
import { useMemo, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { IconButton, Row, Screen, SearchField, SectionTitle, useSnackbar } from '../../../components';
import { useAppDispatch, useAppNavigation, useAppStore, useT } from '../../../hooks';
import { SPACE } from '../../../theme';
import { CatalogueFilters, productWords, useTypedBarcode } from '../../Products';
import { useDeleteOrder } from '../useDeleteOrder';
import type { OpenedOrder } from '../useOpenOrder';
import { usePad } from '../usePad';
import { useReportedEdit } from '../useReportedEdit';
import { detailWords, lineWords, orderWords } from '../words';

import { DraftFooter } from './DraftFooter';
import { DraftLines } from './DraftLines';
import { Pad } from './Pad';
import { PadKeypad } from './PadKeypad';
import { RunningTotal } from './RunningTotal';
import { Starts } from './Starts';
import { WithOrder } from './WithOrder';

const Editor = ({ order, repetition }: Pick<OpenedOrder, 'repetition'> & { order: LocalOrder }) => {
  const { id: orderId } = order;
  const t = useT();
  const navigation = useAppNavigation();
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const showMessage = useSnackbar();
  const report = useReportedEdit();
  const deletion = useDeleteOrder(order);
  const pad = usePad(orderId, order.customerId, order.lines.length === 0 && !repetition);
  const [leftOut, setLeftOut] = useState(repetition?.leftOut ?? []);
  const { view, show, typing, query } = pad;
  const hasUsual = pad.usual.products.length > 0;

  const addTyped = useTypedBarcode(
    () => pad.search(''),
    (_product, barcode) => {
      show('lines');
      report(dispatch(addByBarcode({ orderId, barcode })), ({ productName, qty }) =>
        showMessage(t(lineWords.scanned, { product: productName, qty })),
      );
    },
  );

  const scan = () => {
    show('lines');
    navigation.navigate('Scanner', { orderId });
  };

  const stepBack = () => {
    Keyboard.dismiss();
    const isEmpty = selectOrder(store.getState(), orderId)?.lines.length === 0;
    if (typing) pad.move('hide');
    else if (view === 'results') pad.search('');
    else show(hasUsual && isEmpty ? 'usual' : 'lines');
  };

  const starts = useMemo(
    () => (
      <Starts
        order={order}
        view={view === 'usual' ? 'usual' : 'lines'}
        hasUsual={hasUsual}
        show={show}
        onLeftOut={setLeftOut}
      />
    ),
    [order, view, hasUsual, show],
  );
  const header = useMemo(() => {
    if (view === 'results') return <SectionTitle title={t(orderWords.results, { query })} />;
    return view === 'usual' ? starts : null;
  }, [view, query, starts, t]);

  return (
    <Screen
      title={t(orderWords.title, { number: order.number })}
      subtitle={order.customerName}
      onBack={typing || view === 'catalogue' || view === 'results' ? stepBack : undefined}
      actions={[
        {
          icon: 'note-edit-outline',
          label: t(detailWords.title),
          onPress: () => navigation.navigate('OrderDetails', { orderId }),
        },
        deletion.action,
      ]}
      top={
        <>
          <Row gap="xs" style={styles.search}>
            <SearchField label={t(productWords.search)} value={pad.typed} onChange={pad.search} onSubmit={addTyped} />
            <IconButton icon="barcode-scan" label={t(productWords.scan)} onPress={scan} />
          </Row>
          {view === 'catalogue' && (
            <CatalogueFilters products={pad.matches} filter={pad.filter} onChange={pad.setFilter} />
          )}
        </>
      }
      footer={
        view === 'lines' ? (
          <WithOrder orderId={orderId}>{(current) => <DraftFooter order={current} />}</WithOrder>
        ) : (
          <>
            {typing && <PadKeypad orderId={orderId} product={typing.product} turn={typing} onMove={pad.move} />}
            <RunningTotal orderId={orderId} show={show} />
          </>
        )
      }
    >
      {view === 'lines' ? (
        <WithOrder orderId={orderId}>
          {(current) => <DraftLines order={current} shortcuts={starts} leftOut={leftOut} />}
        </WithOrder>
      ) : (
        <Pad
          orderId={orderId}
          products={pad.products}
          usual={pad.usual.lastQuantities}
          activeId={typing?.product.id}
          actions={pad.actions}
          header={header}
          resetKey={JSON.stringify([view, query, pad.filter])}
        />
      )}
      {deletion.dialog}
    </Screen>
  );
};

/** A draft or a rejected order. It shows the order's lines, or the products while the seller looks for more. */
export const EditableOrder = ({ orderId, repetition }: OpenedOrder) => {
  const store = useAppStore();
  // As it was when opened: the editor itself shows only what no edit changes.
  const [order] = useState(() => selectOrder(store.getState(), orderId));
  return order && <Editor order={order} repetition={repetition} />;
};

const styles = StyleSheet.create({
  search: { paddingLeft: SPACE.md, paddingRight: SPACE.xs, paddingBottom: SPACE.sm },
});
