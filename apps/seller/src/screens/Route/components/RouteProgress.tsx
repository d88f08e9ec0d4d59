import { countOf } from '@sfr/domain';
import type { RouteDay } from '@sfr/offline';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Progress, Row, Text } from '../../../components';
import { SPACE } from '../../../theme';
import { RouteOverdue } from '../../Receivables';

export const RouteProgress = ({ day: { routeName, planned, followUps } }: { day: RouteDay }) => {
  const done = planned.filter(({ visit }) => visit.status !== 'pending').length;
  const waiting = followUps.filter(({ visit }) => visit.status === 'pending').length;
  const customerIds = useMemo(() => planned.map(({ customer }) => customer.id), [planned]);

  return (
    <Column gap="xs" style={styles.block}>
      <Row spread>
        <Text variant="name" numberOfLines={1} style={styles.name}>
          {routeName || 'Today’s route'}
        </Text>
        {waiting > 0 && (
          <Text variant="detail" tone="info">
            {countOf(waiting, 'follow-up')}
          </Text>
        )}
        <Text variant="detail">{`${done} of ${planned.length} done`}</Text>
      </Row>
      <Progress
        label="Stops done"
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
