import { useAppNavigation } from '../hooks';

import { EmptyState } from './EmptyState';

/** For any list that is empty only because nothing has been downloaded. */
export const NoMasterData = ({ missing }: { missing: string }) => {
  const navigation = useAppNavigation();

  return (
    <EmptyState
      icon="cloud-download-outline"
      title={`No ${missing} yet`}
      text="Download master data once, and it stays on this phone."
      action={{ label: 'Go to Sync', onPress: () => navigation.popTo('Tabs', { screen: 'Sync' }) }}
    />
  );
};
