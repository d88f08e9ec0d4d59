import Constants from 'expo-constants';

interface MapSettings {
  mapboxToken?: string;
  hasGoogleMapsKey?: boolean;
}

/** What app.config.ts was given when the app was built. */
export const mapSettings = (): MapSettings => Constants.expoConfig?.extra?.maps ?? {};
