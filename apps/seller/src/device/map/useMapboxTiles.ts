import { useEffect, useState } from 'react';

import { mapSettings } from './mapSettings';

const PROBE_DEADLINE_MS = 8_000;

const tileAddress = (token: string, tile: string) =>
  `https://api.mapbox.com/styles/v1/mapbox/streets-v12/tiles/256/${tile}?access_token=${token}`;

/**
 * The address pattern of Mapbox's tiles once one of them has loaded, or null for the default tiles. The map reports
 * no tile errors, hence the probe. It is a plain fetch, so that the seller's token never goes to Mapbox.
 */
export const useMapboxTiles = (): string | null => {
  const [pattern, setPattern] = useState<string | null>(null);

  useEffect(() => {
    const { mapboxToken } = mapSettings();
    if (!mapboxToken) return undefined;

    const probe = new AbortController();
    const deadline = setTimeout(() => probe.abort(), PROBE_DEADLINE_MS);
    fetch(tileAddress(mapboxToken, '0/0/0'), { signal: probe.signal }).then(
      ({ ok, headers }) => {
        // A Wi-Fi login page answers 200 too.
        if (ok && headers.get('content-type')?.startsWith('image/'))
          setPattern(tileAddress(mapboxToken, '{z}/{x}/{y}'));
      },
      () => setPattern(null),
    );
    return () => {
      clearTimeout(deadline);
      probe.abort();
    };
  }, []);

  return pattern;
};
