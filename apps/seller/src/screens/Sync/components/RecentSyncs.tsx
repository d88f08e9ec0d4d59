import { selectSyncLog, type SyncLog } from '@sfr/offline';

import { Badge, Group, ListRow, Text } from '../../../components';
import { useAppSelector, useFormats } from '../../../hooks';

import { OUTCOME_LOOKS } from './outcomeLooks';

const ENTRIES_SHOWN = 9;

const TITLES: Record<SyncLog['kind'], string> = {
  master: 'Master data',
  upload: 'Upload',
  history: 'History',
  debts: 'Debts',
};

/** The stored log, which outlives a restart. */
export const RecentSyncs = () => {
  const formats = useFormats();
  const log = useAppSelector(selectSyncLog);
  if (log.length === 0) return null;

  return (
    <Group title="Recent syncs">
      {log.slice(0, ENTRIES_SHOWN).map(({ id, kind, finishedAt, result, message }) => (
        <ListRow key={id} title={TITLES[kind]} detail={message} right={<Badge {...OUTCOME_LOOKS[result]} />}>
          <Text variant="caption">{formats.moment(finishedAt)}</Text>
        </ListRow>
      ))}
    </Group>
  );
};
