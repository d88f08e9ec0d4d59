import { canEditOrder } from '@sfr/domain';
import { selectOrder } from '@sfr/offline';

import { EmptyState, Screen } from '../../components';
import { useAppNavigation, useAppSelector } from '../../hooks';
import type { ScreenProps } from '../../navigation/params';

import { ConfirmedOrder } from './components/ConfirmedOrder';
import { EditableOrder } from './components/EditableOrder';
import { useOpenOrder } from './useOpenOrder';

export const OrderEditorScreen = ({ route: { params } }: ScreenProps<'OrderEditor'>) => {
  const navigation = useAppNavigation();
  const { orderId, problem } = useOpenOrder(params);
  const order = useAppSelector((state) => (orderId === null ? undefined : selectOrder(state, orderId)));

  if (!order) {
    return (
      <Screen title="Order">
        {problem && (
          <EmptyState icon="alert-circle-outline" tone="danger" title="No order was started" text={problem.message} />
        )}
        {orderId !== null && <EmptyState icon="delete-outline" title="This order is no longer on the phone" />}
      </Screen>
    );
  }

  // A new order ends its visit, so the next stop is what the seller wants to see.
  const finish = () => ('customerId' in params ? navigation.popToTop() : navigation.goBack());

  return canEditOrder(order) ? <EditableOrder order={order} /> : <ConfirmedOrder order={order} onDone={finish} />;
};
