import { Button, EmptyState } from '../../../components';
import { useAppNavigation } from '../../../hooks';

export const NO_ROUTE_TEXT = 'No route for today – sync or pick any customer';

export const NoRoute = () => {
  const navigation = useAppNavigation();

  return (
    <EmptyState
      icon="map-marker-off-outline"
      title={NO_ROUTE_TEXT}
      action={{ label: 'Pick a customer', onPress: () => navigation.popTo('Tabs', { screen: 'Customers' }) }}
    >
      <Button mode="outlined" label="Go to Sync" onPress={() => navigation.popTo('Tabs', { screen: 'Sync' })} />
    </EmptyState>
  );
};
