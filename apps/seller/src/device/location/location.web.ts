import type { Fix } from '@sfr/domain';

import type * as native from './location';

const ACCESS: Record<PermissionState, native.LocationAccess> = {
  granted: 'granted',
  prompt: 'unasked',
  denied: 'blocked',
};

const toFix = ({ coords }: GeolocationPosition): Fix => ({
  lat: coords.latitude,
  lng: coords.longitude,
  accuracy: coords.accuracy,
});

export const locationAccess: typeof native.locationAccess = async () =>
  ACCESS[(await navigator.permissions.query({ name: 'geolocation' })).state];

/** A browser asks only when a position is wanted. */
export const askLocationAccess: typeof native.askLocationAccess = () =>
  new Promise((resolve) => {
    navigator.geolocation.getCurrentPosition(
      () => resolve('granted'),
      (error) => resolve(error.code === error.PERMISSION_DENIED ? 'blocked' : 'granted'),
      { timeout: 1, maximumAge: Infinity },
    );
  });

export const readFix: typeof native.readFix = () =>
  new Promise((resolve, reject) => {
    navigator.geolocation.getCurrentPosition((position) => resolve(toFix(position)), reject, { maximumAge: 10_000 });
  });

export const watchFixes: typeof native.watchFixes = async (report) => {
  const watch = navigator.geolocation.watchPosition((position) => report(toFix(position)));
  return () => navigator.geolocation.clearWatch(watch);
};
