import { Linking } from 'react-native';

/** Opens this app's page in the phone's settings. Null where there is none. */
export const openSystemSettings: (() => void) | null = () => void Linking.openSettings();
