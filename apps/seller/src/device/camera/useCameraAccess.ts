import { useCallback, useEffect, useRef, useState } from 'react';

import { useIsForeground } from '../useIsForeground';

import { askCameraAccess, cameraAccess } from './camera';
import type { CameraAccess } from './types';

/** Asks when first shown, and afterwards only looks, for the seller may come back from the phone's settings. */
export const useCameraAccess = () => {
  const [access, setAccess] = useState<CameraAccess | null>(null);
  const hasAsked = useRef(false);
  const isForeground = useIsForeground();

  const giveUp = useCallback(() => setAccess('unsupported'), []);
  const ask = useCallback(() => void askCameraAccess().then(setAccess, giveUp), [giveUp]);

  useEffect(() => {
    if (!isForeground) return;
    if (hasAsked.current) void cameraAccess().then(setAccess, giveUp);
    else ask();
    hasAsked.current = true;
  }, [isForeground, ask, giveUp]);

  return { access, ask, giveUp };
};
