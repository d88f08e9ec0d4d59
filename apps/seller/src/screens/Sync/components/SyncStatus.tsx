import { countsInWords, selectHasMasterData, selectUnsentEverywhere } from '@sfr/offline';

import { Badge, Card, Icon, Row, type StatusLook, Text, UnsentElsewhere } from '../../../components';
import { useIsConnected } from '../../../device';
import { useAppNavigation, useAppSelector, useT } from '../../../hooks';
import { syncWords } from '../words';

const ONLINE: StatusLook = { label: syncWords.online, icon: 'wifi', tone: 'success' };
const OFFLINE: StatusLook = { label: syncWords.offline, icon: 'wifi-off', tone: 'warning' };

export const SyncStatus = () => {
  const t = useT();
  const navigation = useAppNavigation();
  const isConnected = useIsConnected();
  const hasMasterData = useAppSelector(selectHasMasterData);
  const pending = useAppSelector(selectUnsentEverywhere);

  const listed = (picks: Parameters<typeof countsInWords>[1]) =>
    countsInWords(pending, picks)
      .map((count) => t(count))
      .join(', ');
  const alsoWaiting = listed(
    ({ name, upload, isRefused, counted }) => name !== 'orders' && !!upload && !isRefused && counted,
  );
  const toCorrect = listed(({ isRefused = false, counted }) => isRefused && counted);

  return (
    <>
      {!hasMasterData && (
        <Card tone="warning">
          <Text variant="total">{t(syncWords.noMasterData)}</Text>
          <Text variant="detail">{t(syncWords.noMasterDataAdvice)}</Text>
        </Card>
      )}
      <Card tone={pending.orders > 0 ? 'info' : 'success'} onPress={() => navigation.navigate('Orders')}>
        <Text variant="total">{t(syncWords.pending, { count: pending.orders })}</Text>
        {alsoWaiting !== '' && <Text variant="detail">{t(syncWords.alsoWaiting, { work: alsoWaiting })}</Text>}
        {pending.drafts > 0 && <Text variant="detail">{t(syncWords.drafts, { count: pending.drafts })}</Text>}
        {toCorrect !== '' && (
          <Text variant="label" tone="danger">
            {t(syncWords.toCorrect, { work: toCorrect })}
          </Text>
        )}
        <Row spread>
          {isConnected === null ? (
            <Text variant="caption">{t(syncWords.connectionUnknown)}</Text>
          ) : (
            <Badge {...(isConnected ? ONLINE : OFFLINE)} />
          )}
          <Row gap="xs">
            <Text variant="label" tone="primary">
              {t(syncWords.seeOrders)}
            </Text>
            <Icon name="chevron-right" />
          </Row>
        </Row>
      </Card>
      <UnsentElsewhere />
    </>
  );
};
