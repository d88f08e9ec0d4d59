import type { Position } from '@sfr/domain';

import { locationAccess } from './location';
import { readFixInTime } from './readFixInTime';

/** Never asks for permission and never fails: without a position in time, it gives null. */
export const positionIfAllowed = async (): Promise<Position | null> => {
  const access = await locationAccess().catch(() => null);
  const fix = access === 'granted' ? await readFixInTime() : null;
  return fix && { lat: fix.lat, lng: fix.lng };
};
