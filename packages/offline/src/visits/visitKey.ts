import type { NoteRef, VisitRef } from './types';

/** The id of a visit's record on this phone. */
export const visitKey = ({ date, customerId }: VisitRef): string => `${date}:${customerId}`;

export const noteKey = (ref: NoteRef): string => (ref.reasonId ? `${visitKey(ref)}:${ref.reasonId}` : visitKey(ref));
