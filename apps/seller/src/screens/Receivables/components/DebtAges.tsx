import { creditLeftOf, type Debt, standingOf } from '@sfr/domain';
import { selectCreditStanding } from '@sfr/offline';
import { StyleSheet } from 'react-native';

import { Figure, Row } from '../../../components';
import { useAppSelector, useFormats } from '../../../hooks';
import { SPACE } from '../../../theme';
import { creditLeftLook, days } from '../wording';

/** Since when the customer owes, and how much more they can buy. */
export const DebtAges = ({ customerId, debt }: { customerId: string; debt: Debt }) => {
  const formats = useFormats();
  const creditLeft = creditLeftOf(useAppSelector((state) => selectCreditStanding(state, customerId)));
  const credit = creditLeft === null ? { label: 'Credit', value: 'No limit' } : creditLeftLook(creditLeft, formats);
  const { oldestInvoiceDays } = debt;
  const isLate = standingOf(debt) === 'overdue';

  return (
    <Row spread wrap style={styles.figures}>
      {oldestInvoiceDays !== null && <Figure label="Oldest invoice" value={`${days(oldestInvoiceDays)} old`} />}
      {isLate && <Figure label="Worst overdue" value={days(debt.worstDaysOverdue)} tone="danger" />}
      <Figure {...credit} align={isLate || oldestInvoiceDays !== null ? 'right' : undefined} />
    </Row>
  );
};

const styles = StyleSheet.create({
  figures: { rowGap: SPACE.xs },
});
