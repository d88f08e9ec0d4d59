import { clearCache, DEFAULT_PURGE_DAYS } from '@sfr/offline';
import { useState } from 'react';

import { Group, ListRow } from '../../../components';
import { useAppDispatch, useAppNavigation, useT } from '../../../hooks';
import { settingsWords } from '../words';

import { ResetDialog } from './ResetDialog';

export const DataSettings = () => {
  const t = useT();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const [resetting, setResetting] = useState(false);

  // Sync is where a download shows its progress and its result.
  const downloadAgain = () => {
    void dispatch(clearCache());
    navigation.popTo('Tabs', { screen: 'Sync' });
  };

  return (
    <Group title={t(settingsWords.data)}>
      <ListRow
        mark={{ icon: 'broom', tone: 'primary' }}
        title={t(settingsWords.purge)}
        detail={t(settingsWords.purgeDetail, { days: DEFAULT_PURGE_DAYS })}
        chevron
        onPress={() => navigation.navigate('Purge')}
      />
      <ListRow
        mark={{ icon: 'cached', tone: 'primary' }}
        title={t(settingsWords.clearCache)}
        detail={t(settingsWords.clearCacheDetail)}
        chevron
        onPress={downloadAgain}
      />
      <ListRow
        mark={{ icon: 'delete-outline', tone: 'danger' }}
        title={t(settingsWords.reset)}
        detail={t(settingsWords.resetDetail)}
        chevron
        onPress={() => setResetting(true)}
      />
      {resetting && <ResetDialog onDismiss={() => setResetting(false)} />}
    </Group>
  );
};
