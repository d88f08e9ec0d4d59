import { type Day, promiseStatusOf, sumOf } from '@sfr/domain';
import { selectCustomerPayments, selectCustomerPromises } from '@sfr/offline';

import { Text } from '../../components';
import { useAppSelector, useT } from '../../hooks';

import { promiseWords } from './words';

/** Lines for a stop of the route: what was promised for the day, and what was collected on it. */
export const CollectingLines = ({ customerId, day }: { customerId: string; day: Day }) => {
  const t = useT();
  const promise = useAppSelector((state) =>
    selectCustomerPromises(state, customerId).find(({ dueOn }) => dueOn === day),
  );
  const collected = useAppSelector((state) =>
    sumOf(selectCustomerPayments(state, customerId), (payment) =>
      payment.date === day && payment.state !== 'voided' ? payment.amount : 0,
    ),
  );
  const isKept = promise && promiseStatusOf(promise, day) === 'kept';

  return (
    <>
      {promise && (
        <Text variant="detail" tone={isKept ? 'success' : 'info'}>
          {isKept ? t(promiseWords.keptToday) : t(promiseWords.dueToday, { amount: promise.amount })}
        </Text>
      )}
      {collected > 0 && (
        <Text variant="detail" tone="success">
          {t(promiseWords.collectedToday, { amount: collected })}
        </Text>
      )}
    </>
  );
};
