import type { Freshness } from '@sfr/domain';
import { StyleSheet } from 'react-native';

import { Notice, Text } from '../../../components';
import { useT } from '../../../hooks';
import { useRefreshDebts } from '../useRefreshDebts';
import { receivableWords, staleAdviceWords } from '../words';

/** Goes with every figure: accounting's date and the last sync. `flagStale` is for where no `StaleNotice` fits. */
export const DataAge = ({ freshness, flagStale }: { freshness: Freshness; flagStale?: boolean }) => {
  const t = useT();
  const { asOf, syncedAt: at, daysOld } = freshness;
  const age = asOf === null ? t(receivableWords.synced, { at }) : t(receivableWords.booksOf, { asOf, at });
  const isFlagged = flagStale && freshness.staleBecause !== null;

  return (
    <Text variant="caption" tone={isFlagged ? 'warning' : 'muted'} style={styles.age}>
      {isFlagged ? t(receivableWords.oldBooks, { count: daysOld, age }) : age}
    </Text>
  );
};

export const StaleNotice = ({ freshness }: { freshness: Freshness }) => {
  const t = useT();
  const { onPress } = useRefreshDebts();
  if (freshness.staleBecause === null) return null;

  return (
    <Notice
      tone="warning"
      icon="clock-alert-outline"
      title={t(receivableWords.staleTitle, { count: freshness.daysOld })}
      text={t(staleAdviceWords[freshness.staleBecause])}
      action={{ label: t(receivableWords.refresh), onPress }}
    />
  );
};

const styles = StyleSheet.create({
  age: { flexShrink: 1 },
});
