import { isUntouched } from '@sfr/domain';
import type { RouteDay } from '@sfr/offline';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Progress, Row, Text } from '../../../components';
import { useT } from '../../../hooks';
import { SPACE } from '../../../theme';
import { RouteOverdue } from '../../Receivables';
import { routeWords } from '../words';

export const RouteProgress = ({ day: { routeName, planned, followUps } }: { day: RouteDay }) => {
  const t = useT();
  const done = planned.filter(({ visit }) => !isUntouched(visit)).length;
  const waiting = followUps.filter(({ visit }) => isUntouched(visit)).length;
  const customerIds = useMemo(() => planned.map(({ customer }) => customer.id), [planned]);

  return (
    <Column gap="xs" style={styles.block}>
      <Row spread>
        <Text variant="name" numberOfLines={1} style={styles.name}>
          {routeName || t(routeWords.unnamed)}
        </Text>
        {waiting > 0 && (
          <Text variant="detail" tone="info">
            {t(routeWords.followUpCount, { count: waiting })}
          </Text>
        )}
        <Text variant="detail">{t(routeWords.done, { done, planned: planned.length })}</Text>
      </Row>
      <Progress
        label={t(routeWords.progress)}
        fraction={done / planned.length}
        tone={done === planned.length ? 'success' : 'primary'}
      />
      <RouteOverdue customerIds={customerIds} />
    </Column>
  );
};

const styles = StyleSheet.create({
  block: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.xs },
  name: { flex: 1 },
});
