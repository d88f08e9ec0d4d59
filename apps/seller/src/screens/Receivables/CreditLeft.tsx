import { creditLeftOf } from '@sfr/domain';
import { selectCreditStanding, selectOrder } from '@sfr/offline';
import { StyleSheet, View } from 'react-native';

import { Row, Text } from '../../components';
import { useAppSelector, useFormats, useT } from '../../hooks';

import { DataAge } from './components/DataAge';
import { creditLeftLook } from './looks';
import { useFreshness } from './useFreshness';
import { receivableWords } from './words';

/** The credit left once this order is counted. It draws nothing for a customer with no limit. */
export const CreditLeft = ({ customerId, orderId }: { customerId: string; orderId: string }) => {
  const t = useT();
  const formats = useFormats();
  const freshness = useFreshness();
  const standing = useAppSelector((state) => selectCreditStanding(state, customerId, orderId));
  const total = useAppSelector((state) => selectOrder(state, orderId)?.total ?? 0);
  const left = creditLeftOf(standing, total);
  if (left === null) return null;

  const isCashSale = standing.creditLimit === 0 && left < 0 && Math.abs(left) <= total;
  const { label, value, tone } = {
    ...creditLeftLook(left, t, formats),
    ...(isCashSale && { label: t(receivableWords.cashSale), tone: 'text' as const }),
  };
  return (
    <View testID="credit-left">
      <Row spread accessible role="group" aria-label={`${label}: ${value}`}>
        <Text variant="detail" tone={tone} style={styles.label}>
          {isCashSale ? label : t(left < 0 ? receivableWords.overLimitWithOrder : receivableWords.creditLeftWithOrder)}
        </Text>
        <Text variant="label" tone={tone}>
          {value}
        </Text>
      </Row>
      {left < 0 && standing.unseenOrders > 0 && (
        <Text variant="caption">{t(receivableWords.withUnseenOrders, { amount: standing.unseenOrders })}</Text>
      )}
      {freshness ? (
        <DataAge freshness={freshness} flagStale />
      ) : (
        <Text variant="caption" tone="warning">
          {t(receivableWords.noPortfolioUncounted)}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  label: { flexShrink: 1 },
});
