import { creditLeftOf } from '@sfr/domain';
import { selectCreditStanding } from '@sfr/offline';

import { Card, Column, Fact } from '../../../components';
import { useAppSelector, useFormats } from '../../../hooks';
import { creditLeftLook } from '../wording';

/** How the credit left comes about, for a customer who asks. */
export const CreditWorking = ({ customerId }: { customerId: string }) => {
  const formats = useFormats();
  const standing = useAppSelector((state) => selectCreditStanding(state, customerId));
  const { creditLimit, totalDue, unseenOrders } = standing;
  const left = creditLeftOf(standing);
  if (left === null && unseenOrders === 0) return null;

  const result = left === null ? null : creditLeftLook(left, formats);
  return (
    <Column padded>
      <Card tone={result?.tone === 'warning' ? 'warning' : 'primary'}>
        <Fact label="Credit limit" value={creditLimit === null ? 'No limit' : formats.money(creditLimit)} />
        <Fact label="Balance of the account" value={formats.money(totalDue)} />
        <Fact label="Orders not invoiced yet" value={formats.money(unseenOrders)} />
        {result && <Fact total {...result} />}
      </Card>
    </Column>
  );
};
