import { selectCustomer, selectCustomerOrders, selectVisit } from '@sfr/offline';

import { Button, Column, EmptyState, Row, Screen, Text } from '../../components';
import { useAppNavigation, useAppSelector, useToday } from '../../hooks';
import type { ScreenProps } from '../../navigation/params';
import { DebtSummary } from '../Receivables';

import { CustomerCard } from './components/CustomerCard';
import { CustomerLinks } from './components/CustomerLinks';
import { LastOutcomes } from './components/LastOutcomes';
import { NoSaleCard } from './components/NoSaleCard';
import { VisitOrders } from './components/VisitOrders';

export const VisitScreen = ({ route: { params } }: ScreenProps<'Visit'>) => {
  const { customerId } = params;
  const navigation = useAppNavigation();
  const today = useToday();
  const customer = useAppSelector((state) => selectCustomer(state, customerId));
  const visit = useAppSelector((state) => selectVisit(state, customerId, today));
  const hasDraft = useAppSelector((state) =>
    selectCustomerOrders(state, customerId).some((order) => order.status === 'draft' && order.lines.length > 0),
  );

  if (!customer) {
    return (
      <Screen title="Visit">
        <EmptyState
          icon="store-off-outline"
          title="This customer is no longer on your list"
          text="Orders that you took for them are kept."
          action={{ label: 'See orders', onPress: () => navigation.navigate('Orders') }}
        />
      </Screen>
    );
  }

  const footer = (
    <>
      {visit.status === 'ordered' && (
        <Text variant="caption">A visit with a confirmed order cannot take a no-sale.</Text>
      )}
      <Row>
        <Button
          grow
          mode="outlined"
          label={visit.status === 'no_sale' ? 'Change reason' : 'No sale'}
          disabled={visit.status === 'ordered'}
          onPress={() => navigation.navigate('NoSale', { customerId })}
        />
        <Button
          grow
          label={hasDraft ? 'Continue draft' : 'New order'}
          onPress={() => navigation.navigate('OrderEditor', { customerId })}
        />
      </Row>
    </>
  );

  return (
    <Screen title="Visit" subtitle={visit.routeId === null ? 'Off route' : 'On today’s route'} scroll footer={footer}>
      <Column padded gap="sm">
        <CustomerCard customer={customer} visit={visit} />
        {visit.status === 'no_sale' && <NoSaleCard visit={visit} customer={customer} />}
        <LastOutcomes customerId={customerId} today={today} />
        <DebtSummary customerId={customerId} />
        <CustomerLinks customerId={customerId} />
      </Column>
      <VisitOrders customerId={customerId} today={today} />
    </Screen>
  );
};
