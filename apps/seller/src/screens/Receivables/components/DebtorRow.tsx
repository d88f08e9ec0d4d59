import { type Debtor, findByNumber, standingOf } from '@sfr/domain';
import { selectCustomerInvoices } from '@sfr/offline';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, ListRow, type MarkLook, Row, Text } from '../../../components';
import { useAppNavigation, useAppSelector, useFormats } from '../../../hooks';
import { SPACE } from '../../../theme';
import { days } from '../wording';

import { AgeingBar } from './AgeingBar';

const MARKS: Record<ReturnType<typeof standingOf>, MarkLook> = {
  overdue: { icon: 'exclamation-thick', tone: 'danger' },
  current: { icon: 'clock-outline', tone: 'primary' },
  settled: { icon: 'check-bold', tone: 'muted' },
  inCredit: { icon: 'plus-thick', tone: 'success' },
};

/** Shorter queries are in too many numbers to mean one. */
const LEAST_NUMBER_LENGTH = 3;

const DebtorRowView = ({ debtor: { customer, debt, creditLeft }, query }: { debtor: Debtor; query: string }) => {
  const navigation = useAppNavigation();
  const { money } = useFormats();
  const invoices = useAppSelector((state) => selectCustomerInvoices(state, customer.id));
  const standing = standingOf(debt);
  const [match] = query.trim().length >= LEAST_NUMBER_LENGTH ? findByNumber(invoices, query) : [];

  return (
    <ListRow
      testID="debtor"
      mark={MARKS[standing]}
      title={customer.name}
      onPress={() => navigation.navigate('Portfolio', { customerId: customer.id, find: match && query })}
    >
      <Row spread wrap style={styles.line}>
        <Text variant="detail" numberOfLines={1} style={styles.place}>
          {[customer.code, match ? `has ${match.number}` : customer.area].filter(Boolean).join(' · ')}
        </Text>
        <Text variant="name" tone={standing === 'inCredit' ? 'success' : 'text'}>
          {standing === 'inCredit' ? `In credit ${money(Math.abs(debt.total))}` : money(debt.total)}
        </Text>
      </Row>
      <Row spread wrap style={styles.line}>
        {standing === 'overdue' && (
          <Text variant="detail" tone="danger">
            {money(debt.overdue)} overdue · {days(debt.worstDaysOverdue)}
          </Text>
        )}
        {creditLeft !== null && creditLeft < 0 && <Badge tone="warning" label="Over limit" />}
      </Row>
      {debt.total > 0 && (
        <View style={styles.bar}>
          <AgeingBar thin ageing={debt} />
        </View>
      )}
    </ListRow>
  );
};

export const DebtorRow = memo(DebtorRowView);

const styles = StyleSheet.create({
  line: { rowGap: 0 },
  place: { flex: 1 },
  bar: { marginVertical: SPACE.xs },
});
