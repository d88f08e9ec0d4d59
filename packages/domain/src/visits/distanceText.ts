import type { Formats } from '../formats';

/** Beyond this, GPS error no longer explains why a no-sale was recorded away from the customer. */
export const FAR_FROM_CUSTOMER_METRES = 300;

/** "40 m", "2.3 km". */
export const distanceText = (metres: number, formats: Pick<Formats, 'number'>): string =>
  Math.round(metres) < 1_000
    ? `${formats.number(Math.round(metres))} m`
    : `${formats.number(Math.round(metres / 100) / 10)} km`;
