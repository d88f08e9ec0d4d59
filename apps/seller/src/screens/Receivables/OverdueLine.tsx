import { standingOf } from '@sfr/domain';
import { selectCustomerDebt } from '@sfr/offline';

import { Text } from '../../components';
import { useAppSelector, useToday, useT } from '../../hooks';

import { overdueText } from './looks';

/** A line for a customer's row. It draws nothing unless the customer is overdue. */
export const OverdueLine = ({ customerId }: { customerId: string }) => {
  const t = useT();
  const today = useToday();
  const debt = useAppSelector((state) => selectCustomerDebt(state, customerId, today));
  if (!debt || standingOf(debt) !== 'overdue') return null;

  return (
    <Text variant="detail" tone="danger">
      {overdueText(debt, t)}
    </Text>
  );
};
