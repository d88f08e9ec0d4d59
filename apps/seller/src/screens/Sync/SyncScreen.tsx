import {
  downloadMaster,
  fetchHistory,
  selectCacheProblem,
  selectCompany,
  selectLastSync,
  selectSessionExpired,
  selectSyncProgress,
  syncAll,
  uploadWork,
} from '@sfr/offline';

import { Button, Column, Group, ListRow, Notice, ProblemNotice, Screen, useSnackbar } from '../../components';
import { useAppDispatch, useAppNavigation, useAppSelector, useFormats } from '../../hooks';

import { SyncProgress } from './components/SyncProgress';
import { SyncResults } from './components/SyncResults';
import { SyncStatus } from './components/SyncStatus';

const PARTS = [
  { part: 'master', title: 'Download master data', icon: 'arrow-down-bold', sync: downloadMaster },
  { part: 'upload', title: 'Upload orders', icon: 'arrow-up-bold', sync: uploadWork },
  { part: 'history', title: 'Fetch history', icon: 'history', sync: fetchHistory },
] as const;

export const SyncScreen = () => {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const formats = useFormats();
  const showMessage = useSnackbar();
  const company = useAppSelector(selectCompany);
  const lastSync = useAppSelector(selectLastSync);
  const expired = useAppSelector(selectSessionExpired);
  const cacheProblem = useAppSelector(selectCacheProblem);
  const syncing = useAppSelector((state) => selectSyncProgress(state) !== null);

  const start = async (sync: typeof syncAll) => {
    showMessage(null);
    const result = await dispatch(sync());
    showMessage(result.ok ? 'Sync finished' : result.error.message);
  };

  return (
    <Screen
      title="Sync"
      subtitle={company.name}
      scroll
      footer={
        <>
          <SyncProgress />
          <Button icon="sync" label="Sync all" busy={syncing} onPress={() => void start(syncAll)} />
        </>
      }
    >
      <Column padded gap="sm">
        {expired && (
          <Notice
            tone="warning"
            title="Your sign-in has expired"
            text="You can keep working. Sign in again to sync."
            action={{ label: 'Sign in', onPress: () => navigation.navigate('SignInAgain') }}
          />
        )}
        <ProblemNotice problem={cacheProblem} />
        <SyncStatus />
      </Column>
      <Group title="One part at a time">
        {PARTS.map(({ part, title, icon, sync }) => (
          <ListRow
            key={part}
            mark={{ icon, tone: 'primary' }}
            title={title}
            detail={lastSync[part] ? `Last: ${formats.moment(lastSync[part])}` : 'Never done'}
            disabled={syncing}
            chevron
            onPress={() => void start(sync)}
          />
        ))}
      </Group>
      <SyncResults />
    </Screen>
  );
};
