import { exceedsStock, lineTotalOf } from '@sfr/domain';
import {
  removeLine,
  selectCompany,
  selectCustomer,
  selectLineNotices,
  selectOffers,
  selectOrder,
  setLine,
} from '@sfr/offline';
import { StyleSheet } from 'react-native';

import { Button, Card, Column, Figure, Notice, ProblemNotice, Row, Screen, Text } from '../../components';
import { useAppDispatch, useAppNavigation, useAppSelector, useFormats, useT, useTask } from '../../hooks';
import type { ScreenProps } from '../../navigation/params';

import { EntryBox } from './components/EntryBox';
import { Keypad } from './components/Keypad';
import { type LineField, useLineEntry } from './useLineEntry';

export const OrderLineScreen = ({ route: { params } }: ScreenProps<'OrderLine'>) => {
  const { orderId, productId } = params;
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const t = useT();
  const formats = useFormats();
  const { maxDiscountPct } = useAppSelector(selectCompany);
  const order = useAppSelector((state) => selectOrder(state, orderId));
  const customer = useAppSelector((state) => order && selectCustomer(state, order.customerId));
  const flag = useAppSelector((state) => selectLineNotices(state, orderId).get(productId)?.flag);
  const { product, price, stock } = useAppSelector(selectOffers)(productId, customer?.priceListId ?? null);
  const line = order?.lines.find((each) => each.productId === productId);
  const entry = useLineEntry(line ?? { qty: 1, discountPct: 0 }, maxDiscountPct);
  const { run, busy, problem } = useTask();

  const unitPrice = line?.unitPrice ?? price ?? 0;
  const mistake = entry.problems.qty ?? entry.problems.discountPct;
  const isShort = product !== undefined && exceedsStock(entry.values.qty, stock);
  const leave = () => navigation.goBack();
  const save = () => void run(() => dispatch(setLine({ ...params, ...entry.values })), leave);
  const remove = () => void run(() => dispatch(removeLine(params)), leave);

  const box = (field: LineField, label: string) => (
    <EntryBox
      label={label}
      entry={entry.entries[field]}
      active={entry.field === field}
      invalid={entry.problems[field] !== null}
      onPress={() => entry.select(field)}
    />
  );

  return (
    <Screen
      title="Quantity"
      subtitle={order?.customerName}
      actions={[line !== undefined && { icon: 'delete-outline', label: 'Remove line', onPress: remove }]}
      scroll
      footer={
        <>
          <ProblemNotice problem={problem} />
          <Row spread wrap>
            <Figure
              total
              label="Line total"
              value={mistake ? '–' : formats.money(lineTotalOf({ ...entry.values, unitPrice }))}
            />
            <Button
              label={line ? 'Save line' : 'Add to order'}
              disabled={mistake !== null}
              busy={busy}
              onPress={save}
            />
          </Row>
        </>
      }
    >
      <Column padded gap="sm" style={styles.page}>
        <Card tone="mark">
          <Text variant="name" numberOfLines={2}>
            {line?.productName ?? product?.name}
          </Text>
          <Text variant="detail">
            {formats.price(unitPrice)}
            {product && ` a ${product.unit || 'pack'} of ${formats.number(product.packContent)}`}
            {product && ` · Stock ${formats.number(stock)}`}
          </Text>
        </Card>
        {flag && <Notice tone="danger" text={t(flag)} action={{ label: 'Remove', onPress: remove }} />}
        <Row role="radiogroup" aria-label="Type into">
          {box('qty', 'Quantity')}
          {(maxDiscountPct > 0 || Boolean(line?.discountPct)) &&
            box('discountPct', `Discount, up to ${formats.number(maxDiscountPct)}%`)}
        </Row>
        {/* The line is always there, so that the keys do not move under the thumb. */}
        <Text aria-live="polite" variant="label" tone={mistake ? 'danger' : 'warning'}>
          {mistake ? t(mistake) : isShort ? `Above the stock of ${formats.number(stock)}` : ' '}
        </Text>
        <Keypad decimals={entry.field === 'discountPct'} onKey={entry.press} />
      </Column>
    </Screen>
  );
};

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
});
