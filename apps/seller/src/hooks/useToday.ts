import { type Day, localDay } from '@sfr/domain';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const CHECK_EVERY_MS = 20_000;

// Timers stand still while the app sleeps, so waking up is checked too.
const watchCalendar = (onChange: () => void) => {
  const timer = setInterval(onChange, CHECK_EVERY_MS);
  const waking = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(timer);
    waking.remove();
  };
};

/** The phone's calendar day, which rolls over at midnight. */
export const useToday = (): Day => useSyncExternalStore(watchCalendar, () => localDay(new Date()));
