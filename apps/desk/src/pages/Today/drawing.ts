import type { Positions, StopToday } from '@sfr/contract';
import type { Translator } from '@sfr/messages';
import { circleMarker, type CircleMarkerOptions, type LatLngTuple, type Layer, polyline } from 'leaflet';

import { theme } from '../../theme';

import { stopStatusWords, todayWords } from './words';

export type Track = Positions['features'][number];

const { palette } = theme;

const TRACK_COLORS = [palette.primary.main, palette.secondary.main, palette.info.main, '#6a1b9a', '#00695c', '#37474f'];

/** A state is never told by colour alone: pending is a thin ring, a no-sale a thick one, and an order a disc. */
export const STOP_LOOKS = {
  pending: { color: palette.text.secondary, weight: 1, fillColor: palette.common.white },
  no_sale: { color: palette.warning.main, weight: 4, fillColor: palette.common.white },
  ordered: { color: palette.success.main, weight: 1, fillColor: palette.success.main },
} satisfies Record<StopToday['status'], CircleMarkerOptions>;

/** Leaflet would read a string as HTML. */
const labelOf = (text: string) => Object.assign(document.createElement('span'), { textContent: text });

export const drawStop = ({ name, seller, status, lat, lng }: StopToday, t: Translator): Layer =>
  circleMarker([lat, lng], { ...STOP_LOOKS[status], radius: 6, fillOpacity: 1 }).bindTooltip(
    labelOf([name, seller, t(stopStatusWords[status])].join(' · ')),
  );

/** The line, and a named dot where the seller was last. */
export const drawTrack = ({ geometry, properties }: Track, index: number, t: Translator): Layer[] => {
  const coordinates = geometry.type === 'Point' ? [geometry.coordinates] : geometry.coordinates;
  const points = coordinates.map(([lng, lat]) => [lat, lng] as LatLngTuple);
  const color = TRACK_COLORS[index % TRACK_COLORS.length];
  const label = labelOf(t(todayWords.lastSeen, { name: properties.sellerName, at: properties.at }));
  const dot = { color: palette.common.white, weight: 2, fillColor: color, fillOpacity: 1, radius: 9 };
  return [
    polyline(points, { color, weight: 3, opacity: 0.7, interactive: false }),
    ...points
      .slice(-1)
      .map((last) =>
        circleMarker(last, dot).bindTooltip(label, { permanent: true, direction: 'top', offset: [0, -8] }),
      ),
  ];
};
