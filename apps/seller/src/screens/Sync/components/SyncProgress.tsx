import { selectSyncProgress } from '@sfr/offline';

import { Column, Progress, Text } from '../../../components';
import { useAppSelector } from '../../../hooks';

export const SyncProgress = () => {
  const progress = useAppSelector(selectSyncProgress);
  if (!progress) return null;

  const { label, done, total } = progress;
  return (
    <Column gap="xs">
      <Text aria-live="polite" variant="detail">
        {total > 0 ? `${label}: ${done} of ${total}` : `${label}…`}
      </Text>
      <Progress label={label} fraction={total > 0 ? done / total : null} />
    </Column>
  );
};
