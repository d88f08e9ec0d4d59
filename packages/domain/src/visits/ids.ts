import type { Day } from '../days';

// The phone and the backend work these out apart, so a visit has the same id everywhere and in every download.

export const visitIdFor = (sellerCode: string, day: Day, customerId: string): string =>
  `${sellerCode}:${day}:${customerId}`;

export const routeIdFor = (sellerCode: string, day: Day): string => `${sellerCode}:${day}`;
