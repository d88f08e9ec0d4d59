import { selectSyncLog } from '@sfr/offline';

import { Badge, Group, ListRow, Text } from '../../../components';
import { useAppSelector, useFormats, useT } from '../../../hooks';
import { syncLogWords, syncWords } from '../words';

import { OUTCOME_LOOKS } from './outcomeLooks';

const ENTRIES_SHOWN = 9;

/** The stored log, which outlives a restart. */
export const RecentSyncs = () => {
  const t = useT();
  const formats = useFormats();
  const log = useAppSelector(selectSyncLog);
  if (log.length === 0) return null;

  return (
    <Group title={t(syncWords.recent)}>
      {log.slice(0, ENTRIES_SHOWN).map(({ id, kind, finishedAt, result, steps }) => (
        <ListRow
          key={id}
          title={t(syncLogWords[kind])}
          detail={steps.map((step) => t(step)).join('\n')}
          right={<Badge {...OUTCOME_LOOKS[result]} />}
        >
          <Text variant="caption">{formats.moment(finishedAt)}</Text>
        </ListRow>
      ))}
    </Group>
  );
};
