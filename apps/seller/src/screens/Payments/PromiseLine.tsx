import { type Day, promiseStatusOf } from '@sfr/domain';
import { selectCustomerPromises } from '@sfr/offline';

import { Text } from '../../components';
import { useAppSelector, useT } from '../../hooks';

import { promiseWords } from './words';

/** For a stop of the route: what was promised for the day, if anything. */
export const PromiseLine = ({ customerId, day }: { customerId: string; day: Day }) => {
  const t = useT();
  const promise = useAppSelector((state) =>
    selectCustomerPromises(state, customerId).find(({ dueOn }) => dueOn === day),
  );
  if (!promise) return null;

  const isKept = promiseStatusOf(promise, day) === 'kept';
  return (
    <Text variant="detail" tone={isKept ? 'success' : 'info'}>
      {isKept ? t(promiseWords.keptToday) : t(promiseWords.dueToday, { amount: promise.amount })}
    </Text>
  );
};
