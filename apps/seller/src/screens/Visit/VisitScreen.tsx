import { selectCustomer, selectCustomerOrders, selectVisit } from '@sfr/offline';

import { Button, Column, EmptyState, Row, Screen, Text } from '../../components';
import { useAppNavigation, useAppSelector, useToday, useT } from '../../hooks';
import type { ScreenProps } from '../../navigation/params';
import { useUndoStaysHere } from '../NoSale';
import { VisitCollecting, VisitPayments } from '../Payments';
import { DebtSummary } from '../Receivables';

import { CustomerCard } from './components/CustomerCard';
import { CustomerLinks } from './components/CustomerLinks';
import { LastOutcomes } from './components/LastOutcomes';
import { NoSaleCard } from './components/NoSaleCard';
import { OfficeAnswers } from './components/OfficeAnswers';
import { VisitOrders } from './components/VisitOrders';
import { visitScreenWords } from './words';

export const VisitScreen = ({ route: { params } }: ScreenProps<'Visit'>) => {
  const { customerId } = params;
  const t = useT();
  const navigation = useAppNavigation();
  const today = useToday();
  const customer = useAppSelector((state) => selectCustomer(state, customerId));
  const visit = useAppSelector((state) => selectVisit(state, customerId, today));
  const hasDraft = useAppSelector((state) =>
    selectCustomerOrders(state, customerId).some((order) => order.status === 'draft' && order.lines.length > 0),
  );
  useUndoStaysHere();

  if (!customer) {
    return (
      <Screen title={t(visitScreenWords.title)}>
        <EmptyState
          icon="store-off-outline"
          title={t(visitScreenWords.gone)}
          text={t(visitScreenWords.ordersKept)}
          action={{ label: t(visitScreenWords.seeOrders), onPress: () => navigation.navigate('Orders') }}
        />
      </Screen>
    );
  }

  const footer = (
    <>
      {visit.status === 'ordered' && <Text variant="caption">{t(visitScreenWords.hasOrder)}</Text>}
      <Row wrap>
        <Button
          grow
          mode="outlined"
          label={visit.status === 'no_sale' ? t(visitScreenWords.changeReason) : t(visitScreenWords.noSale)}
          disabled={visit.status === 'ordered'}
          onPress={() => navigation.navigate('NoSale', { customerId })}
        />
        <Button
          grow
          label={hasDraft ? t(visitScreenWords.continueDraft) : t(visitScreenWords.newOrder)}
          onPress={() => navigation.navigate('OrderEditor', { customerId })}
        />
      </Row>
    </>
  );

  return (
    <Screen
      title={t(visitScreenWords.title)}
      subtitle={visit.routeId === null ? t(visitScreenWords.offRoute) : t(visitScreenWords.onRoute)}
      scroll
      footer={footer}
    >
      <Column padded gap="sm">
        <CustomerCard customer={customer} visit={visit} />
        {visit.status === 'no_sale' && <NoSaleCard visit={visit} customer={customer} />}
        <OfficeAnswers customerId={customerId} today={today} />
        <LastOutcomes customerId={customerId} today={today} />
        <DebtSummary customerId={customerId} />
        <VisitCollecting customerId={customerId} />
        <CustomerLinks customerId={customerId} />
      </Column>
      <VisitOrders customerId={customerId} today={today} />
      <VisitPayments customerId={customerId} />
    </Screen>
  );
};
