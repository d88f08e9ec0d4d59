import { countOf } from '@sfr/domain';
import { selectOverdueOf } from '@sfr/offline';
import { View } from 'react-native';

import { Text } from '../../components';
import { useAppSelector, useFormats, useToday } from '../../hooks';

import { DataAge } from './components/DataAge';
import { useFreshness } from './useFreshness';
import { NO_PORTFOLIO } from './wording';

/** What is overdue on the route, and how old that figure is. Keep `customerIds` the same array between renders. */
export const RouteOverdue = ({ customerIds }: { customerIds: readonly string[] }) => {
  const today = useToday();
  const { money } = useFormats();
  const freshness = useFreshness();
  const { amount, customers } = useAppSelector((state) => selectOverdueOf(state, customerIds, today));
  const isOverdue = customers > 0;

  return (
    <View testID="route-overdue">
      {freshness ? (
        <>
          <Text variant="label" tone={isOverdue ? 'danger' : 'success'}>
            {isOverdue ? `${money(amount)} overdue at ${countOf(customers, 'stop')}` : 'Nothing overdue on this route'}
          </Text>
          <DataAge freshness={freshness} flagStale />
        </>
      ) : (
        <Text variant="label" tone="warning">
          {NO_PORTFOLIO}: debts are unknown
        </Text>
      )}
    </View>
  );
};
