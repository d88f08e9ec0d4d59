import { metresBetween } from '@sfr/domain';
import { Platform } from 'react-native';

import { createPermission } from './permission';

export const permission = createPermission();
export const PermissionStatus = { GRANTED: 'granted', DENIED: 'denied', UNDETERMINED: 'undetermined' };
export const Accuracy = { High: 4 };

const watchers = new Set();

const reading = () => ({ coords: { latitude: gps.position.lat, longitude: gps.position.lng, accuracy: null } });

// Android reports only when both the time and the distance have passed. iOS ignores the time.
const isReported = ({ options, last }) =>
  !last ||
  (metresBetween(last, gps.position) >= options.distanceInterval &&
    (Platform.OS === 'ios' || Date.now() - last.at >= options.timeInterval));

export const gps = {
  position: { lat: 4.6, lng: -74.08 },
  /** `lost` never answers, and `off` refuses. */
  signal: 'good' as 'good' | 'lost' | 'off',
  watcherCount: () => watchers.size,
  moveTo: (position) => {
    gps.position = position;
    for (const watcher of watchers) {
      if (gps.signal !== 'good' || !isReported(watcher)) continue;
      watcher.last = { ...position, at: Date.now() };
      watcher.report(reading());
    }
  },
  reset: () => {
    permission.reset();
    Object.assign(gps, { position: { lat: 4.6, lng: -74.08 }, signal: 'good' });
  },
};

const checkUsable = () => {
  if (permission.status !== 'granted') throw new Error('Not authorized to use location services');
  if (gps.signal === 'off') throw new Error('Location services are disabled');
};

export const getForegroundPermissionsAsync = permission.get;
export const requestForegroundPermissionsAsync = permission.request;

export const getCurrentPositionAsync = async () => {
  checkUsable();
  return gps.signal === 'lost' ? new Promise(() => {}) : reading();
};

export const watchPositionAsync = async (options, report) => {
  checkUsable();
  const watcher = { options, report, last: null };
  watchers.add(watcher);
  gps.moveTo(gps.position);
  return { remove: () => watchers.delete(watcher) };
};
