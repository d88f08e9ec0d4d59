import { type Debtor, findByNumber, type Standing, standingOf } from '@sfr/domain';
import { selectCustomerInvoices, selectReductionsByCustomer } from '@sfr/offline';
import { memo, use } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, IsTextLarge, Mark, type MarkLook, Row, Text, Touchable } from '../../../components';
import { useAppNavigation, useAppSelector, useFormats, useT } from '../../../hooks';
import { SPACE, useColors } from '../../../theme';
import { overdueText, totalLook } from '../looks';
import { receivableWords } from '../words';

import { AgeingBar } from './AgeingBar';
import { CollectedLine } from './CollectedLine';

const MARKS: Record<Standing, MarkLook> = {
  overdue: { icon: 'exclamation-thick', tone: 'danger' },
  current: { icon: 'clock-outline', tone: 'primary' },
  settled: { icon: 'check-bold', tone: 'muted' },
  inCredit: { icon: 'plus-thick', tone: 'success' },
};

/** Shorter queries are in too many numbers to mean one. */
const LEAST_NUMBER_LENGTH = 3;

const DebtorRowView = ({
  debtor: { customer, debt, collected, creditLeft },
  query,
}: {
  debtor: Debtor;
  query: string;
}) => {
  const t = useT();
  const navigation = useAppNavigation();
  const colors = useColors();
  const formats = useFormats();
  const invoices = useAppSelector((state) => selectCustomerInvoices(state, customer.id));
  const reductions = useAppSelector((state) => selectReductionsByCustomer(state).get(customer.id));
  const standing = standingOf(debt);
  const total = totalLook(debt, t, formats);
  const isNumber = query.trim().length >= LEAST_NUMBER_LENGTH;
  const [open] = isNumber ? findByNumber(invoices, query) : [];
  const [reduced] = isNumber && !open ? findByNumber(reductions ?? [], query) : [];
  const match =
    (open && t(receivableWords.hasNumber, { number: open.number })) ??
    (reduced && t(receivableWords.reducedNumber, { number: reduced.number }));

  return (
    <Touchable
      testID="debtor"
      onPress={() =>
        navigation.navigate('Portfolio', { customerId: customer.id, find: match && query, isReduced: Boolean(reduced) })
      }
      style={[styles.row, { borderBottomColor: colors.line }]}
    >
      <Mark {...MARKS[standing]} />
      <View style={styles.fill}>
        <Row wrap style={styles.heading}>
          <Text variant="name" numberOfLines={3} style={[styles.name, use(IsTextLarge) && styles.nameAlone]}>
            {customer.name}
          </Text>
          <Text variant="name" tone={total.tone}>
            {total.value}
          </Text>
        </Row>
        <Row>
          <Text variant="detail" numberOfLines={1} style={styles.fill}>
            {[customer.code, match ?? customer.area].filter(Boolean).join(' · ')}
          </Text>
          {standing === 'inCredit' && <Badge tone="success" label={total.label} />}
          {creditLeft !== null && creditLeft < 0 && <Badge tone="warning" label={receivableWords.overLimitBadge} />}
        </Row>
        <CollectedLine amount={collected} />
        {standing === 'overdue' && (
          <View style={styles.lateness}>
            <Text variant="detail" tone="danger">
              {overdueText(debt, t)}
            </Text>
            <AgeingBar thin ageing={debt} />
          </View>
        )}
      </View>
    </Touchable>
  );
};

export const DebtorRow = memo(DebtorRowView);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  fill: { flex: 1 },
  // A long amount takes a line of its own rather than run off the row.
  heading: { alignItems: 'flex-start', rowGap: 0 },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: '45%' },
  nameAlone: { flexBasis: '100%' },
  lateness: { gap: SPACE.xs, paddingBottom: SPACE.xs },
});
