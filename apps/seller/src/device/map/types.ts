import type { Position, VisitStatus } from '@sfr/domain';

export interface MapStop {
  id: string;
  /** Its place on the route, shown on the pin. */
  number: number;
  name: string;
  status: VisitStatus;
  position: Position | null;
}

export type PlacedStop = MapStop & { position: Position };

export interface MapProps {
  /** In visit order, and at least one. */
  stops: readonly PlacedStop[];
  device: Position | null;
  onOpen: (id: string) => void;
}
