import NetInfo from '@react-native-community/netinfo';

// The reachability probe would poll a Google host. Without it, only `isConnected` means anything.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Reports now and at each change; null is "unknown". A hint only, and never a reason to refuse a sync. */
export const watchConnection = (report: (isConnected: boolean | null) => void): (() => void) =>
  NetInfo.addEventListener(({ isConnected }) => report(isConnected));
