import { useEffect, useRef, useState } from 'react';

const PAUSE_MS = 120;

/**
 * The query to list by. It follows a key as soon as the field has shown it, but keys that come in a rush wait for their
 * end, so typing never waits for a list. React's own `useDeferredValue` does not suit FlashList, which changes its
 * layout during a render that may never be shown.
 */
export const useSettledQuery = (typed: string): string => {
  const [settled, setSettled] = useState(typed);
  const lastKeyAt = useRef(-Infinity);
  if (typed === '' && settled !== '') setSettled('');

  useEffect(() => {
    const isRush = performance.now() - lastKeyAt.current < PAUSE_MS;
    lastKeyAt.current = performance.now();
    const timer = setTimeout(() => setSettled(typed), isRush ? PAUSE_MS : 0);
    return () => clearTimeout(timer);
  }, [typed]);

  return settled;
};
