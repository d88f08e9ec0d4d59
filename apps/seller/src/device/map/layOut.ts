import type { Position } from '@sfr/domain';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

const MARGIN = 36;
const PIN_SPACING = 36;
const SPREADING_ROUNDS = 40;

export const boundsOf = (positions: readonly Position[]) => {
  const lats = positions.map(({ lat }) => lat);
  const lngs = positions.map(({ lng }) => lng);
  const [south, north, west, east] = [Math.min(...lats), Math.max(...lats), Math.min(...lngs), Math.max(...lngs)];
  return { centre: { lat: (south + north) / 2, lng: (west + east) / 2 }, latSpan: north - south, lngSpan: east - west };
};

/** Fits positions into a box with north up and one scale both ways. */
const project = (positions: readonly Position[], { width, height }: Size): Point[] => {
  const { centre, latSpan, lngSpan } = boundsOf(positions);
  const narrowing = Math.cos((centre.lat * Math.PI) / 180);
  const fit = Math.min((width - 2 * MARGIN) / (lngSpan * narrowing), (height - 2 * MARGIN) / latSpan);
  const scale = Number.isFinite(fit) ? fit : 0;
  return positions.map(({ lat, lng }) => ({
    x: width / 2 + (lng - centre.lng) * narrowing * scale,
    y: height / 2 - (lat - centre.lat) * scale,
  }));
};

/** Moves two pins apart if they overlap, and says whether they did. `angle` parts pins at the very same place. */
const separate = (a: Point, b: Point, angle: number): boolean => {
  const distance = Math.hypot(b.x - a.x, b.y - a.y);
  if (distance >= PIN_SPACING) return false;
  const direction = distance === 0 ? angle : Math.atan2(b.y - a.y, b.x - a.x);
  const push = (PIN_SPACING - distance) / 2 + 0.5;
  const [x, y] = [Math.cos(direction) * push, Math.sin(direction) * push];
  Object.assign(a, { x: a.x - x, y: a.y - y });
  Object.assign(b, { x: b.x + x, y: b.y + y });
  return true;
};

const keepInside = (value: number, length: number) => Math.min(Math.max(value, MARGIN / 2), length - MARGIN / 2);

/** Where each pin goes in a diagram that cannot be zoomed: neighbours are nudged apart so that each can be read. */
export const layOut = (positions: readonly Position[], size: Size): Point[] => {
  const points = project(positions, size);
  for (let round = 0, isCrowded = true; isCrowded && round < SPREADING_ROUNDS; round += 1) {
    isCrowded = false;
    for (const [index, point] of points.entries()) {
      for (const earlier of points.slice(0, index)) isCrowded = separate(earlier, point, index) || isCrowded;
    }
    for (const point of points) {
      Object.assign(point, { x: keepInside(point.x, size.width), y: keepInside(point.y, size.height) });
    }
  }
  return points;
};
