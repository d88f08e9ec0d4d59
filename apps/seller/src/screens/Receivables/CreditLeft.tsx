import { creditLeftOf } from '@sfr/domain';
import { selectCreditStanding, selectOrder } from '@sfr/offline';
import { View } from 'react-native';

import { Row, Text } from '../../components';
import { useAppSelector, useFormats } from '../../hooks';

import { DataAge } from './components/DataAge';
import { useFreshness } from './useFreshness';
import { creditLeftLook, NO_PORTFOLIO } from './wording';

/** The credit left once this order is counted. It draws nothing for a customer with no limit. */
export const CreditLeft = ({ customerId, orderId }: { customerId: string; orderId: string }) => {
  const formats = useFormats();
  const freshness = useFreshness();
  const left = useAppSelector((state) =>
    creditLeftOf(selectCreditStanding(state, customerId, orderId), selectOrder(state, orderId)?.total),
  );
  if (left === null) return null;

  const { label, value, tone } = creditLeftLook(left, formats);
  return (
    <View testID="credit-left">
      <Row spread accessible role="group" aria-label={`${label}: ${value}`}>
        <Text variant="detail" tone={tone}>
          {label} with this order
        </Text>
        <Text variant="label" tone={tone}>
          {value}
        </Text>
      </Row>
      {freshness ? (
        <DataAge freshness={freshness} flagStale />
      ) : (
        <Text variant="caption" tone="warning">
          {NO_PORTFOLIO}, so debts are not counted
        </Text>
      )}
    </View>
  );
};
