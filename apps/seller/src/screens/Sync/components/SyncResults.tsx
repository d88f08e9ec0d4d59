import { selectSyncResults, type SyncNotice } from '@sfr/offline';
import { Fragment } from 'react';

import { Badge, Group, ListRow, Text } from '../../../components';
import { useAppNavigation, useAppSelector, useT } from '../../../hooks';
import { syncWords } from '../words';

import { OUTCOME_LOOKS } from './outcomeLooks';
import { RecentSyncs } from './RecentSyncs';

const NoticeRow = ({ notice, isProblem }: { notice: SyncNotice; isProblem: boolean }) => {
  const t = useT();
  const navigation = useAppNavigation();
  const { subject, reason, orderId, customerId } = notice;

  const wayToOpen = () => {
    if (orderId !== undefined) return () => navigation.navigate('OrderEditor', { orderId });
    if (customerId !== undefined) return () => navigation.navigate('Visit', { customerId });
    return undefined;
  };
  const open = wayToOpen();

  return (
    <ListRow
      mark={isProblem ? { icon: 'alert', tone: 'danger' } : { icon: 'information-variant', tone: 'info' }}
      title={t(subject)}
      chevron={open !== undefined}
      onPress={open}
    >
      <Text variant="detail" tone={isProblem ? 'danger' : undefined}>
        {t(reason)}
      </Text>
    </ListRow>
  );
};

/** What came of the last sync. After a restart only the log is left of it. */
export const SyncResults = () => {
  const t = useT();
  const results = useAppSelector(selectSyncResults);
  if (results.length === 0) return <RecentSyncs />;

  return (
    <Group title={t(syncWords.results)}>
      {results.map(({ label, outcome, message, problems, notices }, step) => (
        <Fragment key={step}>
          <ListRow title={t(label)} detail={t(message)} right={<Badge {...OUTCOME_LOOKS[outcome]} />} />
          {[...problems, ...notices].map((notice, index) => (
            <NoticeRow key={index} notice={notice} isProblem={index < problems.length} />
          ))}
        </Fragment>
      ))}
    </Group>
  );
};
