import { selectSyncProgress } from '@sfr/offline';

import { Column, Progress, Text } from '../../../components';
import { useAppSelector, useT } from '../../../hooks';
import { syncWords } from '../words';

export const SyncProgress = () => {
  const t = useT();
  const progress = useAppSelector(selectSyncProgress);
  if (!progress) return null;

  const { activity, done, total } = progress;
  return (
    <Column gap="xs">
      <Text aria-live="polite" variant="detail">
        {total > 0 ? t(syncWords.doingOf, { activity, done, total }) : t(syncWords.doing, { activity })}
      </Text>
      <Progress label={t(activity)} fraction={total > 0 ? done / total : null} />
    </Column>
  );
};
