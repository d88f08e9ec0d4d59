import type { Position } from '@sfr/domain';
import { useEffect, useState } from 'react';

import { useIsForeground } from '../useIsForeground';

import { followFixes } from './followFixes';
import { useLocationAccess } from './useLocationAccess';

/** Where the phone is, or null. Whoever saves with it takes what is there, and never waits for GPS. */
export const useDevicePosition = ({ enabled = true, askOnce = false } = {}): Position | null => {
  const [position, setPosition] = useState<Position | null>(null);
  const { access } = useLocationAccess({ askOnce: enabled && askOnce });
  const isFollowing = useIsForeground() && enabled && access === 'granted';

  useEffect(() => {
    if (!isFollowing) return undefined;
    const stop = followFixes(({ lat, lng }) => setPosition({ lat, lng }));
    return () => {
      stop();
      setPosition(null);
    };
  }, [isFollowing]);

  return position;
};
