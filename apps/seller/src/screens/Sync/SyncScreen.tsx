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
import { useAppDispatch, useAppNavigation, useAppSelector, useT } from '../../hooks';

import { SyncProgress } from './components/SyncProgress';
import { SyncResults } from './components/SyncResults';
import { SyncStatus } from './components/SyncStatus';
import { syncWords } from './words';

const PARTS = [
  { part: 'master', title: syncWords.downloadMaster, icon: 'arrow-down-bold', sync: downloadMaster },
  { part: 'upload', title: syncWords.upload, icon: 'arrow-up-bold', sync: uploadWork },
  { part: 'history', title: syncWords.fetchHistory, icon: 'history', sync: fetchHistory },
] as const;

const needsReading = ({ outcome, notices }: SyncResult) =>
  outcome === 'failed' || outcome === 'partial' || notices.length > 0;

const endingOf = (results: SyncResult[]) => {
  if (results.some(({ problems }) => problems.length > 0)) return syncWords.notAllWentUp;
  return results.some(({ notices }) => notices.length > 0) ? syncWords.finishedWithNews : syncWords.finished;
};

export const SyncScreen = () => {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const t = useT();
  const showMessage = useSnackbar();
  const company = useAppSelector(selectCompany);
  const lastSync = useAppSelector(selectLastSync);
  const expired = useAppSelector(selectSessionExpired);
  const cacheProblem = useAppSelector(selectCacheProblem);
  const syncing = useAppSelector((state) => selectSyncProgress(state) !== null);
  // Results that need the seller move up, where a small screen shows them.
  const needsAttention = useAppSelector((state) => selectSyncResults(state).some(needsReading));

  const start = async (sync: typeof syncAll) => {
    const result = await dispatch(sync());
    showMessage(result.ok ? t(endingOf(result.value)) : t(result.error));
  };

  return (
    <Screen
      title={t(syncWords.title)}
      subtitle={company.name}
      scroll
      footer={
        <>
          <SyncProgress />
          <Button icon="sync" label={t(syncWords.syncAll)} busy={syncing} onPress={() => void start(syncAll)} />
        </>
      }
    >
      <Column padded gap="sm">
        {expired && (
          <Notice
            tone="warning"
            title={t(syncWords.expired)}
            text={t(syncWords.expiredAdvice)}
            action={{ label: t(syncWords.signIn), onPress: () => navigation.navigate('SignInAgain') }}
          />
        )}
        <ProblemNotice problem={cacheProblem} />
        <SyncStatus />
      </Column>
      {needsAttention && <SyncResults />}
      <Group title={t(syncWords.parts)}>
        {PARTS.map(({ part, title, icon, sync }) => (
          <ListRow
            key={part}
            mark={{ icon, tone: 'primary' }}
            title={t(title)}
            detail={lastSync[part] ? t(syncWords.last, { at: lastSync[part] }) : t(syncWords.never)}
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
