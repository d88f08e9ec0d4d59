import { AMOUNT_DECIMALS, exceedsStock, inCases, lineOf, lineTotalOf, nextBreak, priceAt } from '@sfr/domain';
import { removeLine, selectCompany, selectLineNotices, selectOrder, selectOrderOffers, setLine } from '@sfr/offline';
import { StyleSheet } from 'react-native';

import {
  Button,
  Card,
  Column,
  EntryBox,
  Figure,
  Keypad,
  keysWith,
  Notice,
  ProblemNotice,
  Row,
  Screen,
  Text,
} from '../../components';
import { useAppDispatch, useAppNavigation, useAppSelector, useFormats, useT, useTask } from '../../hooks';
import type { ScreenProps } from '../../navigation/params';
import { productWords, useProductTexts } from '../Products';

import { type LineField, useLineEntry } from './useLineEntry';
import { lineWords } from './words';

export const OrderLineScreen = ({ route: { params } }: ScreenProps<'OrderLine'>) => {
  const { orderId, productId } = params;
  const t = useT();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const formats = useFormats();
  const texts = useProductTexts();
  const { maxDiscountPct } = useAppSelector(selectCompany);
  const order = useAppSelector((state) => selectOrder(state, orderId));
  const flag = useAppSelector((state) => selectLineNotices(state, orderId).get(productId)?.flag);
  const { product, stock, taxRate, ...pricing } = useAppSelector((state) => selectOrderOffers(state, orderId))(
    productId,
  );
  const line = order && lineOf(order, productId);
  const caseQty = product?.caseQty ?? null;
  const entry = useLineEntry(line ?? { qty: 1, discountPct: 0 }, maxDiscountPct, caseQty);
  const { run, busy, problem } = useTask();

  const { qty } = entry.values;
  const unitPrice = priceAt(pricing, qty) ?? line?.unitPrice ?? 0;
  const mistake = entry.problems.qty ?? entry.problems.discountPct;
  const isShort = product !== undefined && exceedsStock(qty, stock);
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

  const status = () => {
    if (mistake) return { tone: 'danger', text: t(mistake) } as const;
    if (isShort) return { tone: 'warning', text: t(lineWords.aboveStock, { stock }) } as const;
    const cases = inCases(qty, caseQty);
    const cheaper = nextBreak(pricing, qty);
    const facts = [cases && `${formats.number(qty)} = ${t(cases)}`, cheaper && texts.priceBreak(cheaper, taxRate)];
    return { tone: 'info', text: facts.filter(Boolean).join(' · ') || ' ' } as const;
  };
  const { tone, text } = status();
  const takesCases = entry.field === 'qty' && caseQty !== null && caseQty > 1;

  return (
    <Screen
      title={t(lineWords.quantity)}
      subtitle={order?.customerName}
      actions={[line !== undefined && { icon: 'delete-outline', label: t(lineWords.removeLine), onPress: remove }]}
      scroll
      footer={
        <>
          <ProblemNotice problem={problem} />
          <Row spread wrap>
            <Figure
              total
              label={t(texts.withTax ? lineWords.netLineTotal : lineWords.lineTotal)}
              value={
                mistake
                  ? '–'
                  : formats.money(lineTotalOf({ ...entry.values, unitPrice }, order?.decimals ?? AMOUNT_DECIMALS))
              }
            />
            <Button
              label={t(line ? lineWords.save : lineWords.add)}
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
          {product && (
            <Text variant="detail">
              {[
                `${texts.price(unitPrice, taxRate)} ${texts.per(product)}`,
                texts.content(product),
                texts.caseOf(product),
                t(productWords.inStock, { stock }),
              ]
                .filter(Boolean)
                .join(' · ')}
            </Text>
          )}
        </Card>
        {flag && <Notice tone="danger" text={t(flag)} action={{ label: t(lineWords.remove), onPress: remove }} />}
        <Row role="radiogroup" aria-label={t(lineWords.typeInto)} style={styles.boxes}>
          {box('qty', t(lineWords.quantity))}
          {(maxDiscountPct > 0 || Boolean(line?.discountPct)) &&
            box('discountPct', t(lineWords.discount, { most: maxDiscountPct }))}
        </Row>
        {/* The line is always there, so that the keys do not move under the thumb. */}
        <Text aria-live="polite" variant="label" tone={tone}>
          {text}
        </Text>
        <Keypad
          rows={keysWith(takesCases ? 'cases' : 'point')}
          isOff={(key) => key === 'point' && entry.field === 'qty'}
          onKey={entry.press}
        />
      </Column>
    </Screen>
  );
};

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  boxes: { alignItems: 'stretch' },
});
