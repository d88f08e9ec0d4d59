import { positionOf, shopNameOf } from '@sfr/domain';
import { selectHasMasterData, selectOwnPayments, selectRouteDay, selectUnsentOrders } from '@sfr/offline';
import { useMemo, useState } from 'react';

import { NoMasterData, Screen } from '../../components';
import { RouteMap } from '../../device';
import { useAppNavigation, useAppSelector, useFormats, useToday, useT } from '../../hooks';
import { useUndoStaysHere } from '../NoSale';

import { NoRoute } from './components/NoRoute';
import { RouteProgress } from './components/RouteProgress';
import { StatusChips } from './components/StatusChips';
import { StopList } from './components/StopList';
import { allStopsOf, type StatusFilter } from './routeItems';
import { routeWords } from './words';

export const RouteScreen = () => {
  const t = useT();
  const navigation = useAppNavigation();
  const formats = useFormats();
  const today = useToday();
  const day = useAppSelector((state) => selectRouteDay(state, today));
  const hasMasterData = useAppSelector(selectHasMasterData);
  const unsentOrders = useAppSelector((state) => selectUnsentOrders(state).length);
  const hasPayments = useAppSelector((state) => selectOwnPayments(state).length > 0);
  const [filter, setFilter] = useState<StatusFilter>('all');
  const [wantsMap, setWantsMap] = useState(false);
  useUndoStaysHere();

  const stops = allStopsOf(day);
  const hasPlan = day.planned.length > 0;
  const showsMap = wantsMap && hasPlan;
  const pins = useMemo(
    () =>
      day.planned.map(({ visit, customer }, index) => ({
        id: customer.id,
        number: index + 1,
        name: shopNameOf(customer),
        status: visit.status,
        position: positionOf(customer),
      })),
    [day.planned],
  );
  const openVisit = (customerId: string) => navigation.navigate('Visit', { customerId });

  const content = () => {
    if (showsMap) return <RouteMap stops={pins} onOpen={openVisit} />;
    if (stops.length > 0) return <StopList day={day} filter={filter} onOpen={openVisit} />;
    return hasMasterData ? <NoRoute /> : <NoMasterData missing="route" />;
  };

  return (
    <Screen
      title={t(routeWords.title)}
      subtitle={formats.longDay(today)}
      actions={[
        hasPlan && {
          icon: showsMap ? 'format-list-numbered' : 'map-outline',
          label: t(showsMap ? routeWords.showList : routeWords.showMap),
          onPress: () => setWantsMap(!showsMap),
        },
        hasPayments && {
          icon: 'cash-multiple',
          label: t(routeWords.handover),
          onPress: () => navigation.navigate('Handover'),
        },
        {
          icon: 'clipboard-text-outline',
          label: t(routeWords.orders),
          badge: unsentOrders,
          onPress: () => navigation.navigate('Orders'),
        },
      ]}
      top={
        <>
          {hasPlan && <RouteProgress day={day} />}
          {stops.length > 0 && !showsMap && <StatusChips stops={stops} value={filter} onChange={setFilter} />}
        </>
      }
    >
      {content()}
    </Screen>
  );
};
