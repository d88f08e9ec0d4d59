import { Notice } from '../../components';
import { openSystemSettings } from '../openSystemSettings';

import { useLocationTracking } from './useLocationTracking';

/** Mounted once. It draws nothing but the banner for a denied permission. */
export const LocationTracker = () => {
  const { access, ask } = useLocationTracking();
  if (access !== 'denied' && access !== 'blocked') return null;

  const settings = openSystemSettings ? { label: 'Settings', onPress: openSystemSettings } : undefined;
  return (
    <Notice
      tone="warning"
      icon="map-marker-off-outline"
      text="Location permission is denied, so your route is not tracked. You can still take orders."
      action={access === 'denied' ? { label: 'Allow', onPress: ask } : settings}
    />
  );
};
