import type * as native from './connectivity';

// netinfo's web version listens for a change of network type, and so misses going offline in Chromium.
export const watchConnection: typeof native.watchConnection = (report) => {
  const listening = new AbortController();
  const reportNow = () => report(navigator.onLine);
  window.addEventListener('online', reportNow, { signal: listening.signal });
  window.addEventListener('offline', reportNow, { signal: listening.signal });
  reportNow();
  return () => listening.abort();
};
