import { useCallback, useEffect, useState } from 'react';

import { useIsForeground } from '../useIsForeground';

import { askLocationAccess, type LocationAccess, locationAccess } from './location';

/** The permission, read again whenever the seller comes back from the phone's settings. Null until it is known. */
export const useLocationAccess = ({ askOnce }: { askOnce: boolean }) => {
  const [access, setAccess] = useState<LocationAccess | null>(null);
  const isForeground = useIsForeground();
  const ask = useCallback(() => void askLocationAccess().then(setAccess, () => setAccess('denied')), []);

  useEffect(() => {
    if (isForeground) void locationAccess().then(setAccess, () => setAccess('denied'));
  }, [isForeground]);

  useEffect(() => {
    if (askOnce && access === 'unasked') ask();
  }, [askOnce, access, ask]);

  return { access, ask };
};
