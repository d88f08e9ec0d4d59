import { Animated } from 'react-native';

/** The backend serves the web build, so the page's own origin is the server. */
export const defaultServerAddress: string = process.env.EXPO_PUBLIC_SERVER_URL ?? window.location.origin;

/** A browser lets a page that came over HTTPS make no other requests. */
export const needsHttps = window.location.protocol === 'https:';

export const system = 'web';

// Paper asks for the native animation driver and has no setting against it. A browser has none, and warns of that.
const { timing } = Animated;
const timingInScript: typeof timing = (value, config) => timing(value, { ...config, useNativeDriver: false });
Object.assign(Animated, { timing: timingInScript });
