import { type Debtor, findByNumber, type Standing, standingOf } from '@sfr/domain';
import { selectCustomerInvoices } from '@sfr/offline';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, Mark, type MarkLook, Row, Text, Touchable } from '../../../components';
import { useAppNavigation, useAppSelector, useFormats } from '../../../hooks';
import { SPACE, useColors } from '../../../theme';
import { overdueText, totalLook } from '../wording';

import { AgeingBar } from './AgeingBar';

const MARKS: Record<Standing, MarkLook> = {
  overdue: { icon: 'exclamation-thick', tone: 'danger' },
  current: { icon: 'clock-outline', tone: 'primary' },
  settled: { icon: 'check-bold', tone: 'muted' },
  inCredit: { icon: 'plus-thick', tone: 'success' },
};

/** Shorter queries are in too many numbers to mean one. */
const LEAST_NUMBER_LENGTH = 3;

const DebtorRowView = ({ debtor: { customer, debt, creditLeft }, query }: { debtor: Debtor; query: string }) => {
  const navigation = useAppNavigation();
  const colors = useColors();
  const formats = useFormats();
  const invoices = useAppSelector((state) => selectCustomerInvoices(state, customer.id));
  const standing = standingOf(debt);
  const total = totalLook(debt, formats);
  const [match] = query.trim().length >= LEAST_NUMBER_LENGTH ? findByNumber(invoices, query) : [];

  return (
    <Touchable
      testID="debtor"
      onPress={() => navigation.navigate('Portfolio', { customerId: customer.id, find: match && query })}
      style={[styles.row, { borderBottomColor: colors.line }]}
    >
      <Mark {...MARKS[standing]} />
      <View style={styles.fill}>
        <Row style={styles.heading}>
          <Text variant="name" numberOfLines={2} style={styles.fill}>
            {customer.name}
          </Text>
          <Text variant="name" tone={total.tone}>
            {total.value}
          </Text>
        </Row>
        <Row>
          <Text variant="detail" numberOfLines={1} style={styles.fill}>
            {[customer.code, match ? `has ${match.number}` : customer.area].filter(Boolean).join(' · ')}
          </Text>
          {standing === 'inCredit' && <Badge tone="success" label={total.label} />}
          {creditLeft !== null && creditLeft < 0 && <Badge tone="warning" label="Over limit" />}
        </Row>
        {standing === 'overdue' && (
          <View style={styles.lateness}>
            <Text variant="detail" tone="danger">
              {overdueText(debt, formats)}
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
  heading: { alignItems: 'flex-start' },
  lateness: { gap: SPACE.xs, paddingBottom: SPACE.xs },
});
