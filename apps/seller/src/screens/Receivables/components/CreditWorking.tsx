import { creditLeftOf } from '@sfr/domain';
import { debtWords } from '@sfr/messages';
import { selectCreditStanding } from '@sfr/offline';

import { Card, Column, Fact } from '../../../components';
import { useAppSelector, useFormats, useT } from '../../../hooks';
import { creditLeftLook } from '../looks';
import { receivableWords } from '../words';

/** How the credit left comes about, for a customer who asks. */
export const CreditWorking = ({ customerId }: { customerId: string }) => {
  const t = useT();
  const formats = useFormats();
  const standing = useAppSelector((state) => selectCreditStanding(state, customerId));
  const { creditLimit, totalDue, unseenOrders, collected = 0 } = standing;
  const left = creditLeftOf(standing);
  if (left === null && unseenOrders === 0) return null;

  const result = left === null ? null : creditLeftLook(left, t, formats);
  return (
    <Column padded>
      <Card tone={result?.tone === 'warning' ? 'warning' : 'primary'}>
        <Fact
          label={t(receivableWords.creditLimit)}
          value={creditLimit === null ? t(receivableWords.noLimit) : formats.money(creditLimit)}
        />
        <Fact label={t(debtWords.accountBalance)} value={formats.money(totalDue)} />
        {collected > 0 && <Fact label={t(debtWords.collected)} value={formats.money(collected)} />}
        <Fact label={t(receivableWords.unseenOrders)} value={formats.money(unseenOrders)} />
        {result && <Fact total {...result} />}
      </Card>
    </Column>
  );
};
