import { onAccountOf, type Payment } from '@sfr/domain';
import { paymentMethodWords } from '@sfr/messages';

import { Column, Fact } from '../../../components';
import { useFormats, useT } from '../../../hooks';
import { collectWords } from '../words';

export const PaymentFacts = ({
  payment,
}: {
  payment: Pick<Payment, 'amount' | 'method' | 'reference' | 'allocations'>;
}) => {
  const t = useT();
  const { money } = useFormats();
  const onAccount = onAccountOf(payment);

  return (
    <Column gap="xs">
      <Fact label={t(collectWords.method)} value={t(paymentMethodWords[payment.method])} />
      {payment.reference !== '' && <Fact label={t(collectWords.reference)} value={payment.reference} />}
      {payment.allocations.map(({ invoiceId, number, amount }) => (
        <Fact key={invoiceId} label={number || t(collectWords.noNumber)} value={money(amount)} />
      ))}
      {onAccount > 0 && <Fact label={t(collectWords.onAccount)} value={money(onAccount)} />}
    </Column>
  );
};
