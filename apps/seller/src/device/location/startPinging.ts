import { type Fix, isPingDue, isPingTime, type LastPing } from '@sfr/domain';

import { followFixes } from './followFixes';
import { readFixInTime } from './readFixInTime';

const CHECK_EVERY_MS = 5_000;

/** Calls `record` whenever a ping is due, until the function that it returns is called. */
export const startPinging = (lastRecorded: LastPing, record: (fix: Fix) => void): (() => void) => {
  let last = lastRecorded;
  let isReading = false;
  let isStopped = false;

  const consider = (fix: Fix) => {
    const now = new Date();
    if (isStopped || !isPingDue(last, fix, now)) return;
    last = { ...fix, at: now.toISOString() };
    record(fix);
  };

  // A phone that stands still reports nothing, so it is asked. An old fix is never passed off as a new one.
  const checkClock = async () => {
    if (isReading || !isPingTime(last, new Date())) return;
    isReading = true;
    const fix = await readFixInTime();
    isReading = false;
    if (fix) consider(fix);
  };

  const stopFollowing = followFixes(consider);
  const clock = setInterval(() => void checkClock(), CHECK_EVERY_MS);
  return () => {
    isStopped = true;
    clearInterval(clock);
    stopFollowing();
  };
};
