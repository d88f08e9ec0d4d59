import type { Fix } from '@sfr/domain';
import * as Location from 'expo-location';

/** `blocked`: the system will not ask again, and only its settings can allow it. */
export type LocationAccess = 'granted' | 'unasked' | 'denied' | 'blocked';

const toAccess = ({ status, canAskAgain }: Location.PermissionResponse): LocationAccess => {
  if (status === Location.PermissionStatus.GRANTED) return 'granted';
  if (status === Location.PermissionStatus.UNDETERMINED) return 'unasked';
  return canAskAgain ? 'denied' : 'blocked';
};

const toFix = ({ coords }: Location.LocationObject): Fix => ({
  lat: coords.latitude,
  lng: coords.longitude,
  accuracy: coords.accuracy,
});

export const locationAccess = async () => toAccess(await Location.getForegroundPermissionsAsync());

export const askLocationAccess = async () => toAccess(await Location.requestForegroundPermissionsAsync());

/** This can hang for good; `readFixInTime` sets a deadline. */
export const readFix = async (): Promise<Fix> =>
  toFix(await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: false }));

/**
 * Reports a fix every few steps. The intervals are not the ping rule: Android needs both to pass and iOS ignores
 * the time, so `isPingDue` decides.
 */
export const watchFixes = async (report: (fix: Fix) => void): Promise<() => void> => {
  const subscription = await Location.watchPositionAsync(
    { accuracy: Location.Accuracy.High, timeInterval: 5_000, distanceInterval: 20, mayShowUserSettingsDialog: false },
    (location) => report(toFix(location)),
  );
  return () => subscription.remove();
};
