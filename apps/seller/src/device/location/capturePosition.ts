import type { Position } from '@sfr/domain';

import { askLocationAccess } from './location';
import { readFixInTime } from './readFixInTime';

export type Capture = { position: Position; problem: null } | { position: null; problem: string };

/** For a button: asks for permission if it must, and says in the seller's words why there is no position. */
export const capturePosition = async (): Promise<Capture> => {
  if ((await askLocationAccess()) !== 'granted') {
    return { position: null, problem: 'Location is not allowed for this app. Allow it in the phone’s settings.' };
  }
  const fix = await readFixInTime();
  return fix
    ? { position: { lat: fix.lat, lng: fix.lng }, problem: null }
    : { position: null, problem: 'No GPS position. Check that location is on, and try again outside.' };
};
