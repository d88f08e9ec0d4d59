import type { Fix } from '@sfr/domain';

import { watchFixes } from './location';

/** `watchFixes` for an effect: it can be stopped before it has started, and with location off it reports nothing. */
export const followFixes = (report: (fix: Fix) => void): (() => void) => {
  let isFollowing = true;
  const watching = watchFixes((fix) => {
    if (isFollowing) report(fix);
  }).catch(() => null);

  return () => {
    isFollowing = false;
    void watching.then((stop) => stop?.());
  };
};
