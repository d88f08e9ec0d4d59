import { canEditOrder } from '@sfr/domain';
import { selectOrder } from '@sfr/offline';

import { EmptyState, Screen } from '../../components';
import { useAppNavigation, useAppSelector, useT } from '../../hooks';
import type { ScreenProps } from '../../navigation/params';

import { ConfirmedOrder } from './components/ConfirmedOrder';
import { EditableOrder } from './components/EditableOrder';
import { useOpenOrder } from './useOpenOrder';
import { orderWords } from './words';

export const OrderEditorScreen = ({ route: { params } }: ScreenProps<'OrderEditor'>) => {
  const t = useT();
  const navigation = useAppNavigation();
  const { opened, problem } = useOpenOrder(params);
  // An editable order is not selected here, so that an edit draws only the parts that show it.
  const shown = useAppSelector((state) => {
    const order = opened && selectOrder(state, opened.orderId);
    return order && canEditOrder(order) ? 'editor' : order;
  });

  if (!opened && !problem) return null;
  if (!opened || !shown) {
    return (
      <Screen title={t(orderWords.order)}>
        {problem && (
          <EmptyState icon="alert-circle-outline" tone="danger" title={t(orderWords.notStarted)} text={t(problem)} />
        )}
        {opened && <EmptyState icon="delete-outline" title={t(orderWords.gone)} />}
      </Screen>
    );
  }

  // A new order ends its visit, so the next stop is what the seller wants to see.
  const finish = () => ('customerId' in params ? navigation.popToTop() : navigation.goBack());

  return shown === 'editor' ? <EditableOrder {...opened} /> : <ConfirmedOrder order={shown} onDone={finish} />;
};
