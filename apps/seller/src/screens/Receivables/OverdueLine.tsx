import { standingOf } from '@sfr/domain';
import { selectCollectedAmount, selectCustomerDebt } from '@sfr/offline';

import { Text } from '../../components';
import { useAppSelector, useT, useToday } from '../../hooks';

import { CollectedLine } from './components/CollectedLine';
import { overdueText } from './looks';

/** For a customer's row: what is overdue, and what is collected and not yet in the books. It often draws nothing. */
export const OverdueLine = ({ customerId }: { customerId: string }) => {
  const t = useT();
  const today = useToday();
  const debt = useAppSelector((state) => selectCustomerDebt(state, customerId, today));
  const collected = useAppSelector((state) => selectCollectedAmount(state, customerId));

  return (
    <>
      {debt && standingOf(debt) === 'overdue' && (
        <Text variant="detail" tone="danger">
          {overdueText(debt, t)}
        </Text>
      )}
      <CollectedLine amount={collected} />
    </>
  );
};
