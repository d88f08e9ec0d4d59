import type { Instant } from '../days';

export interface Position {
  lat: number;
  lng: number;
}

export interface LocationPing extends Position {
  id: string;
  /** In metres; null when the phone did not say. */
  accuracy: number | null;
  at: Instant;
}
