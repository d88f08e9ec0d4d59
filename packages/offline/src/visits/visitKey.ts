import type { VisitRef } from './types';

/** The id of a visit's record and note draft on this phone. */
export const visitKey = ({ date, customerId }: VisitRef): string => `${date}:${customerId}`;
