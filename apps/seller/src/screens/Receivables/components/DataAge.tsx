import type { Freshness } from '@sfr/domain';
import { StyleSheet } from 'react-native';

import { Notice, Text } from '../../../components';
import { useFormats } from '../../../hooks';
import { useRefreshDebts } from '../useRefreshDebts';
import { ageText, days } from '../wording';

/** Goes with every figure: accounting's date and the last sync. `flagStale` is for where no `StaleNotice` fits. */
export const DataAge = ({ freshness, flagStale }: { freshness: Freshness; flagStale?: boolean }) => {
  const text = ageText(freshness, useFormats());
  const isFlagged = flagStale && freshness.staleBecause !== null;

  return (
    <Text variant="caption" tone={isFlagged ? 'warning' : 'muted'} style={styles.age}>
      {isFlagged ? `${days(freshness.daysOld)} old. ${text}` : text}
    </Text>
  );
};

const STALE_ADVICE = {
  notSynced: 'Payments since then are missing.',
  notImported: 'At the last sync the office had loaded nothing newer.',
};

export const StaleNotice = ({ freshness }: { freshness: Freshness }) => {
  const { onPress } = useRefreshDebts();
  if (freshness.staleBecause === null) return null;

  return (
    <Notice
      tone="warning"
      icon="clock-alert-outline"
      title={`These debts are ${days(freshness.daysOld)} old`}
      text={STALE_ADVICE[freshness.staleBecause]}
      action={{ label: 'Refresh', onPress }}
    />
  );
};

const styles = StyleSheet.create({
  age: { flexShrink: 1 },
});
