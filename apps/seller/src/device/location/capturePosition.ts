import type { Position } from '@sfr/domain';
import type { Wording } from '@sfr/messages';

import { locationWords } from '../words';

import { askLocationAccess } from './location';
import { readFixInTime } from './readFixInTime';

export type Capture = { position: Position; problem: null } | { position: null; problem: Wording };

/** For a button: asks for permission if it must, and says in the seller's words why there is no position. */
export const capturePosition = async (): Promise<Capture> => {
  if ((await askLocationAccess()) !== 'granted') {
    return { position: null, problem: locationWords.notAllowed };
  }
  const fix = await readFixInTime();
  return fix
    ? { position: { lat: fix.lat, lng: fix.lng }, problem: null }
    : { position: null, problem: locationWords.noFix };
};
