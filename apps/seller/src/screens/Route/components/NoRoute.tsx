import { Button, EmptyState } from '../../../components';
import { kitWords } from '../../../components/words';
import { useAppNavigation, useT } from '../../../hooks';
import { routeWords } from '../words';

export const NoRoute = () => {
  const t = useT();
  const navigation = useAppNavigation();

  return (
    <EmptyState
      icon="map-marker-off-outline"
      title={t(routeWords.noRoute)}
      action={{ label: t(routeWords.pickCustomer), onPress: () => navigation.popTo('Tabs', { screen: 'Customers' }) }}
    >
      <Button
        mode="outlined"
        label={t(kitWords.goToSync)}
        onPress={() => navigation.popTo('Tabs', { screen: 'Sync' })}
      />
    </EmptyState>
  );
};
