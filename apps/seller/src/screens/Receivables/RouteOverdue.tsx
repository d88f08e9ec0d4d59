import { selectOverdueOf } from '@sfr/offline';
import { View } from 'react-native';

import { Text } from '../../components';
import { useAppSelector, useToday, useT } from '../../hooks';

import { DataAge } from './components/DataAge';
import { useFreshness } from './useFreshness';
import { receivableWords } from './words';

/** What is overdue on the route, and how old that figure is. Keep `customerIds` the same array between renders. */
export const RouteOverdue = ({ customerIds }: { customerIds: readonly string[] }) => {
  const t = useT();
  const today = useToday();
  const freshness = useFreshness();
  const { amount, customers } = useAppSelector((state) => selectOverdueOf(state, customerIds, today));
  const isOverdue = customers > 0;

  return (
    <View testID="route-overdue">
      {freshness ? (
        <>
          <Text variant="label" tone={isOverdue ? 'danger' : 'success'}>
            {isOverdue
              ? t(receivableWords.routeOverdue, { amount, count: customers })
              : t(receivableWords.routeNotOverdue)}
          </Text>
          <DataAge freshness={freshness} flagStale />
        </>
      ) : (
        <Text variant="label" tone="warning">
          {t(receivableWords.noPortfolioUnknown)}
        </Text>
      )}
    </View>
  );
};
