import { clearCache, DEFAULT_PURGE_DAYS } from '@sfr/offline';
import { useState } from 'react';

import { Group, ListRow } from '../../../components';
import { useAppDispatch, useAppNavigation } from '../../../hooks';

import { ResetDialog } from './ResetDialog';

export const DataSettings = () => {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const [resetting, setResetting] = useState(false);

  // Sync is where a download shows its progress and its result.
  const downloadAgain = () => {
    void dispatch(clearCache());
    navigation.popTo('Tabs', { screen: 'Sync' });
  };

  return (
    <Group title="Data on this phone">
      <ListRow
        mark={{ icon: 'broom', tone: 'primary' }}
        title="Purge uploaded orders"
        detail={`Those older than ${DEFAULT_PURGE_DAYS} days, or as many as you choose.`}
        chevron
        onPress={() => navigation.navigate('Purge')}
      />
      <ListRow
        mark={{ icon: 'cached', tone: 'primary' }}
        title="Clear cache and download again"
        detail="Your orders and visits stay. It needs a connection."
        chevron
        onPress={downloadAgain}
      />
      <ListRow
        mark={{ icon: 'delete-outline', tone: 'danger' }}
        title="Reset company data"
        detail="Erases everything that this phone holds for this company."
        chevron
        onPress={() => setResetting(true)}
      />
      {resetting && <ResetDialog onDismiss={() => setResetting(false)} />}
    </Group>
  );
};
