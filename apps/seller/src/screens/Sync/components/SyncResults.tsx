import { selectSyncResults, type SyncResult } from '@sfr/offline';
import { Fragment } from 'react';

import { Group, ListRow, type MarkLook, Text } from '../../../components';
import { useAppNavigation, useAppSelector } from '../../../hooks';

const MARKS: Record<SyncResult['outcome'], MarkLook> = {
  ok: { icon: 'check-bold', tone: 'success' },
  partial: { icon: 'alert', tone: 'warning' },
  failed: { icon: 'close-thick', tone: 'danger' },
  unsupported: { icon: 'minus-thick', tone: 'muted' },
};

export const SyncResults = () => {
  const navigation = useAppNavigation();
  const results = useAppSelector(selectSyncResults);
  if (results.length === 0) return null;

  const wayToFix = ({ orderId, customerId }: SyncResult['problems'][number]) => {
    if (orderId !== undefined) return () => navigation.navigate('OrderEditor', { orderId });
    if (customerId !== undefined) return () => navigation.navigate('Visit', { customerId });
    return undefined;
  };

  return (
    <Group title="Results">
      {results.map(({ part, label, outcome, message, problems }) => (
        <Fragment key={part}>
          <ListRow mark={MARKS[outcome]} title={label} detail={message} />
          {problems.map((problem, index) => {
            const fix = wayToFix(problem);
            return (
              <ListRow key={index} title={problem.subject} chevron={fix !== undefined} onPress={fix}>
                <Text variant="detail" tone="danger">
                  {problem.reason}
                </Text>
              </ListRow>
            );
          })}
        </Fragment>
      ))}
    </Group>
  );
};
