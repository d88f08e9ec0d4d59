import { AppState } from 'react-native';

const TYPING_PAUSE_MS = 400;

/**
 * Calls `store` once typing has paused, unless the function that it returns is called first. Leaving the app counts as
 * a pause: timers then stop, and the system may kill the app before they run again.
 */
export const atTypingPause = (store: () => void): (() => void) => {
  const cancel = () => {
    clearTimeout(timer);
    leaving.remove();
  };
  const storeNow = () => {
    cancel();
    store();
  };
  const timer = setTimeout(storeNow, TYPING_PAUSE_MS);
  const leaving = AppState.addEventListener('change', storeNow);
  return cancel;
};
