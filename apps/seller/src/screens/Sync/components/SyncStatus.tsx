import { countOf } from '@sfr/domain';
import { selectHasMasterData, selectPendingCounts } from '@sfr/offline';

import { Badge, Card, Icon, Row, type StatusLook, Text } from '../../../components';
import { useIsConnected } from '../../../device';
import { useAppNavigation, useAppSelector } from '../../../hooks';

const ONLINE: StatusLook = { label: 'Online', icon: 'wifi', tone: 'success' };
const OFFLINE: StatusLook = { label: 'No connection', icon: 'wifi-off', tone: 'warning' };

const listed = (counts: [count: number, noun: string][]) =>
  counts.flatMap(([count, noun]) => (count > 0 ? countOf(count, noun) : [])).join(', ');

export const SyncStatus = () => {
  const navigation = useAppNavigation();
  const isConnected = useIsConnected();
  const hasMasterData = useAppSelector(selectHasMasterData);
  const pending = useAppSelector(selectPendingCounts);

  const alsoWaiting = listed([
    [pending.customers, 'customer'],
    [pending.visits, 'visit outcome'],
    [pending.withdrawals, 'deleted order'],
    [pending.pings, 'position'],
  ]);

  return (
    <>
      {!hasMasterData && (
        <Card tone="warning">
          <Text variant="total">No master data</Text>
          <Text variant="detail">Download it to get your route, customers, products and debts.</Text>
        </Card>
      )}
      <Card tone={pending.orders > 0 ? 'info' : 'success'} onPress={() => navigation.navigate('Orders')}>
        <Text variant="total">{countOf(pending.orders, 'order')} pending upload</Text>
        {alsoWaiting !== '' && <Text variant="detail">Also waiting: {alsoWaiting}</Text>}
        {pending.drafts > 0 && (
          <Text variant="detail">{countOf(pending.drafts, 'draft')} will not go up until confirmed</Text>
        )}
        {pending.rejected > 0 && (
          <Text variant="label" tone="danger">
            {countOf(pending.rejected, 'rejected order')} to correct
          </Text>
        )}
        <Row spread>
          {isConnected === null ? (
            <Text variant="caption">Connection unknown</Text>
          ) : (
            <Badge {...(isConnected ? ONLINE : OFFLINE)} />
          )}
          <Row gap="xs">
            <Text variant="label" tone="primary">
              See orders
            </Text>
            <Icon name="chevron-right" />
          </Row>
        </Row>
      </Card>
    </>
  );
};
