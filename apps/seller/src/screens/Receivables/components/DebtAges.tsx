import { creditLeftOf, type Debt, standingOf } from '@sfr/domain';
import { selectCreditStanding } from '@sfr/offline';
import { StyleSheet } from 'react-native';

import { Figure, Row } from '../../../components';
import { useAppSelector, useFormats, useT } from '../../../hooks';
import { SPACE } from '../../../theme';
import { creditLeftLook } from '../looks';
import { receivableWords } from '../words';

/** Since when the customer owes, and how much more they can buy. */
export const DebtAges = ({ customerId, debt }: { customerId: string; debt: Debt }) => {
  const t = useT();
  const formats = useFormats();
  const creditLeft = creditLeftOf(useAppSelector((state) => selectCreditStanding(state, customerId)));
  const credit =
    creditLeft === null
      ? { label: t(receivableWords.credit), value: t(receivableWords.noLimit) }
      : creditLeftLook(creditLeft, t, formats);
  const { oldestInvoiceDays } = debt;
  const isLate = standingOf(debt) === 'overdue';

  return (
    <Row spread wrap style={styles.figures}>
      {oldestInvoiceDays !== null && (
        <Figure
          label={t(receivableWords.oldestInvoice)}
          value={t(receivableWords.daysOld, { count: oldestInvoiceDays })}
        />
      )}
      {isLate && (
        <Figure
          label={t(receivableWords.worstOverdue)}
          value={t(receivableWords.days, { count: debt.worstDaysOverdue })}
          tone="danger"
        />
      )}
      <Figure {...credit} align={isLate || oldestInvoiceDays !== null ? 'right' : undefined} />
    </Row>
  );
};

const styles = StyleSheet.create({
  figures: { rowGap: SPACE.xs },
});
