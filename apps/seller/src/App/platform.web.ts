import { Animated } from 'react-native';

/** The backend serves the web build, so the page's own origin is the server. */
export const defaultServerAddress: string = process.env.EXPO_PUBLIC_SERVER_URL ?? window.location.origin;

// Paper asks for the native animation driver and has no setting against it. A browser has none, and warns of that.
const { timing } = Animated;
const timingInScript: typeof timing = (value, config) => timing(value, { ...config, useNativeDriver: false });
Object.assign(Animated, { timing: timingInScript });
