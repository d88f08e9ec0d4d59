import { Platform } from 'react-native';

/** Where a new install looks for its server. The seller can type another. */
export const defaultServerAddress: string = process.env.EXPO_PUBLIC_SERVER_URL ?? '';

export const needsHttps = !__DEV__;

export const system = `${Platform.OS} ${Platform.Version}`;
