import {
  downloadMaster,
  fetchHistory,
  selectCacheProblem,
  selectCompany,
  selectLastSync,
  selectSessionExpired,
  selectSyncProgress,
  selectSyncResults,
  syncAll,
  type SyncResult,
  uploadWork,
} from '@sfr/offline';

import { Button, Column, Group, Icon, ListRow, Notice, ProblemNotice, Screen, useSnackbar } from '../../components';
import { useAppDispatch, useAppNavigation, useAppSelector, useFormats } from '../../hooks';

import { SyncProgress } from './components/SyncProgress';
import { SyncResults } from './components/SyncResults';
import { SyncStatus } from './components/SyncStatus';

const PARTS = [
  { part: 'master', title: 'Download master data', icon: 'arrow-down-bold', sync: downloadMaster },
  { part: 'upload', title: 'Upload orders', icon: 'arrow-up-bold', sync: uploadWork },
  { part: 'history', title: 'Fetch history', icon: 'history', sync: fetchHistory },
] as const;

const hasProblems = ({ problems }: SyncResult) => problems.length > 0;
const wentWrong = ({ outcome }: SyncResult) => outcome === 'failed' || outcome === 'partial';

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
  // Results that need the seller move up, where a small screen shows them.
  const needsAttention = useAppSelector((state) => selectSyncResults(state).some(wentWrong));

  const start = async (sync: typeof syncAll) => {
    const result = await dispatch(sync());
    if (!result.ok) return showMessage(result.error.message);
    showMessage(result.value.some(hasProblems) ? 'Some records did not go up. See the results.' : 'Sync finished');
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
      {needsAttention && <SyncResults />}
      <Group title="One part at a time">
        {PARTS.map(({ part, title, icon, sync }) => (
          <ListRow
            key={part}
            mark={{ icon, tone: 'primary' }}
            title={title}
            detail={lastSync[part] ? `Last: ${formats.moment(lastSync[part])}` : 'Never done'}
            disabled={syncing}
            right={<Icon name="play-circle-outline" />}
            onPress={() => void start(sync)}
          />
        ))}
      </Group>
      {!needsAttention && <SyncResults />}
    </Screen>
  );
};
