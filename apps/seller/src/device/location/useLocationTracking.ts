import { recordPing, selectActiveCompanyId, selectLastPing, selectTrackingEnabled, sendPings } from '@sfr/offline';
import { useEffect, useEffectEvent } from 'react';

import { useAppSelector, useAppStore } from '../../hooks';
import { useIsConnected } from '../useIsConnected';
import { useIsForeground } from '../useIsForeground';

import { startPinging } from './startPinging';
import { useLocationAccess } from './useLocationAccess';

/** Records pings while the app is in front and the company's policy is on, and sends them when there is a connection. */
export const useLocationTracking = () => {
  const store = useAppStore();
  const companyId = useAppSelector(selectActiveCompanyId);
  const isEnabled = useAppSelector(selectTrackingEnabled);
  const { access, ask } = useLocationAccess({ askOnce: isEnabled });
  const isTracking = useIsForeground() && isEnabled && access === 'granted';
  const mayBeConnected = useIsConnected() !== false;

  const sendIfConnected = useEffectEvent(() => {
    if (mayBeConnected) void store.dispatch(sendPings());
  });

  useEffect(() => {
    if (!isTracking) return undefined;
    return startPinging(selectLastPing(store.getState()) ?? null, (fix) => {
      void store.dispatch(recordPing(fix)).then(() => sendIfConnected());
    });
  }, [isTracking, companyId, store]);

  useEffect(() => {
    if (isEnabled && mayBeConnected) void store.dispatch(sendPings());
  }, [isEnabled, mayBeConnected, store]);

  return { access: isEnabled ? access : null, ask };
};
