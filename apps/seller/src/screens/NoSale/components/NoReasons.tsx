import { EmptyState } from '../../../components';
import { useAppNavigation } from '../../../hooks';

export const NoReasons = () => {
  const navigation = useAppNavigation();

  return (
    <EmptyState
      icon="playlist-remove"
      title="No reasons are set up"
      text="Ask the office to add non-sale reasons, then download master data. The visit stays pending until then."
      action={{ label: 'Go to Sync', onPress: () => navigation.popTo('Tabs', { screen: 'Sync' }) }}
    />
  );
};
