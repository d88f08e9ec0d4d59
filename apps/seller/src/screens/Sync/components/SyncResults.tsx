import { selectSyncResults, type SyncResult } from '@sfr/offline';
import { Fragment } from 'react';

import { Badge, Group, ListRow, Text } from '../../../components';
import { useAppNavigation, useAppSelector } from '../../../hooks';

import { OUTCOME_LOOKS } from './outcomeLooks';
import { RecentSyncs } from './RecentSyncs';

/** What came of the last sync. After a restart only the log is left of it. */
export const SyncResults = () => {
  const navigation = useAppNavigation();
  const results = useAppSelector(selectSyncResults);
  if (results.length === 0) return <RecentSyncs />;

  const wayToFix = ({ orderId, customerId }: SyncResult['problems'][number]) => {
    if (orderId !== undefined) return () => navigation.navigate('OrderEditor', { orderId });
    if (customerId !== undefined) return () => navigation.navigate('Visit', { customerId });
    return undefined;
  };

  return (
    <Group title="Results of the last sync">
      {results.map(({ part, label, outcome, message, problems }) => (
        <Fragment key={part}>
          <ListRow title={label} detail={message} right={<Badge {...OUTCOME_LOOKS[outcome]} />} />
          {problems.map((problem, index) => {
            const fix = wayToFix(problem);
            return (
              <ListRow
                key={index}
                mark={{ icon: 'alert', tone: 'danger' }}
                title={problem.subject}
                chevron={fix !== undefined}
                onPress={fix}
              >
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
