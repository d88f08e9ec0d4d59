import { useEffect, useState } from 'react';

const PAUSE_MS = 80;

/**
 * The query to list by: it follows the typed one after a short pause, so keys never wait for a list. React's own
 * `useDeferredValue` does not suit FlashList, which changes its layout during a render that may never be shown.
 */
export const useSettledQuery = (typed: string): string => {
  const [settled, setSettled] = useState(typed);
  if (typed === '' && settled !== '') setSettled('');

  useEffect(() => {
    const timer = setTimeout(() => setSettled(typed), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);

  return settled;
};
