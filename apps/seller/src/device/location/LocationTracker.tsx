import { Notice } from '../../components';
import { useT } from '../../hooks';
import { openSystemSettings } from '../openSystemSettings';
import { locationWords } from '../words';

import { useLocationTracking } from './useLocationTracking';

/** Mounted once. It draws nothing but the banner for a denied permission. */
export const LocationTracker = () => {
  const t = useT();
  const { access, ask } = useLocationTracking();
  if (access !== 'denied' && access !== 'blocked') return null;

  const settings = openSystemSettings ? { label: t(locationWords.settings), onPress: openSystemSettings } : undefined;
  return (
    <Notice
      tone="warning"
      icon="map-marker-off-outline"
      text={t(locationWords.notTracked)}
      action={access === 'denied' ? { label: t(locationWords.allow), onPress: ask } : settings}
    />
  );
};
