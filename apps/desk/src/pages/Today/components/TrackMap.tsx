import { Box, GlobalStyles, Link, Typography } from '@mui/material';
import { type StopToday, todayApi } from '@sfr/contract';
import { VISIT_STATUSES } from '@sfr/domain';
import { control, featureGroup, type Map as LeafletMap, map as createMap, tileLayer } from 'leaflet';
import leafletStyles from 'leaflet/dist/leaflet.css';
import { useEffect, useRef } from 'react';

import { useOfficeQuery } from '../../../api';
import { useT } from '../../../hooks';
import { drawStop, drawTrack, STOP_LOOKS, type Track } from '../drawing';
import { stopStatusWords, todayWords } from '../words';

const TILES = 'https://api.mapbox.com/styles/v1/mapbox/streets-v12/tiles/256/{z}/{x}/{y}?access_token=';

const CREDITS = [
  { label: todayWords.mapbox, href: 'https://www.mapbox.com/about/maps/' },
  { label: todayWords.openStreetMap, href: 'https://www.openstreetmap.org/copyright' },
  { label: todayWords.improveMap, href: 'https://www.mapbox.com/map-feedback/' },
];

interface Props {
  tracks: Track[];
  stops: StopToday[];
}

/** It fits its contents once. After that a refresh redraws them, and leaves the view where the reader has put it. */
const Canvas = ({ tracks, stops, token }: Props & { token: string | null }) => {
  const t = useT();
  const frame = useRef<HTMLDivElement>(null);
  const shown = useRef<{ map: LeafletMap; isFitted: boolean }>(null);

  useEffect(() => {
    const options = {
      preferCanvas: true,
      maxZoom: 19,
      zoomControl: false,
      attributionControl: false,
      scrollWheelZoom: false,
    };
    const map = createMap(frame.current as HTMLElement, options);
    control.zoom({ zoomInTitle: t(todayWords.zoomIn), zoomOutTitle: t(todayWords.zoomOut) }).addTo(map);
    control.scale({ imperial: false }).addTo(map);
    // A token that is limited to our address works only with a referrer.
    if (token) tileLayer(TILES + encodeURIComponent(token), { maxZoom: 19, referrerPolicy: 'origin' }).addTo(map);
    shown.current = { map, isFitted: false };
    return () => void map.remove();
  }, [token, t]);

  useEffect(() => {
    const view = shown.current;
    if (!view) return;
    const drawn = featureGroup([
      ...stops.map((stop) => drawStop(stop, t)),
      ...tracks.flatMap((track, index) => drawTrack(track, index, t)),
    ]);
    if (!view.isFitted) view.map.fitBounds(drawn.getBounds(), { padding: [48, 48], maxZoom: 16, animate: false });
    view.isFitted = true;
    drawn.addTo(view.map);
    return () => void drawn.remove();
  }, [tracks, stops, token, t]);

  return (
    <Box
      ref={frame}
      role="group"
      aria-label={t(todayWords.map)}
      sx={{ height: 480, isolation: 'isolate', '&&': { bgcolor: 'background.default' } }}
    />
  );
};

export const TrackMap = (props: Props) => {
  const t = useT();
  const settings = useOfficeQuery(todayApi.map);
  const token = settings.data?.mapboxToken ?? null;
  if (props.tracks.length + props.stops.length === 0) {
    return (
      <Typography color="textSecondary" sx={{ p: 4, textAlign: 'center' }}>
        {t(todayWords.nothingToDraw)}
      </Typography>
    );
  }

  return (
    <>
      <GlobalStyles styles={leafletStyles} />
      <Canvas {...props} token={token} />
      <Typography variant="body2" component="div" sx={{ display: 'flex', flexWrap: 'wrap', gap: 2, px: 2, py: 1.5 }}>
        {VISIT_STATUSES.map((status) => {
          const { color, weight, fillColor } = STOP_LOOKS[status];
          return (
            <Box key={status} sx={{ display: 'flex', alignItems: 'center', gap: 0.75 }}>
              <Box
                sx={{
                  width: 14,
                  height: 14,
                  borderRadius: '50%',
                  border: weight,
                  borderColor: color,
                  bgcolor: fillColor,
                }}
              />
              {t(stopStatusWords[status])}
            </Box>
          );
        })}
        <Box sx={{ flex: 1 }} />
        {token &&
          CREDITS.map(({ label, href }) => (
            <Link key={href} href={href} target="_blank" rel="noreferrer">
              {t(label)}
            </Link>
          ))}
      </Typography>
    </>
  );
};
