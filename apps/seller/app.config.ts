import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const NAVY = '#18435A';

const appId = process.env.SFR_APP_ID || 'app.salesforceroute.seller';
const googleMapsKey = process.env.SFR_GOOGLE_MAPS_KEY || undefined;
const mapboxToken = process.env.SFR_MAPBOX_TOKEN || undefined;

if (mapboxToken && !mapboxToken.startsWith('pk.')) {
  throw new Error('SFR_MAPBOX_TOKEN must be a public token, starting with "pk.": anyone with the app can read it.');
}

const config: ExpoConfig = {
  name: 'Sales Force Route',
  slug: 'sales-force-route',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    // Plain HTTP only on the local network, for development.
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true } },
  },
  android: {
    package: appId,
    adaptiveIcon: { foregroundImage: './assets/mark.png', monochromeImage: './assets/mark.png', backgroundColor: NAVY },
    // A backup restored to another phone would bring back orders that were sent or deleted since.
    allowBackup: false,
    // Expo's template and its file module ask for these. Shared files stay in the app's own cache.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
      'android.permission.RECORD_AUDIO',
    ],
  },
  web: { output: 'single', bundler: 'metro', favicon: './assets/icon.png' },
  plugins: [
    './plugins/withStorageCap',
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 200, backgroundColor: NAVY }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-camera',
      {
        cameraPermission: 'The camera reads product barcodes. No pictures are kept.',
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Your position places customers and visits on the map. If your company has turned tracking on, ' +
          'your route is sent to it while the app is open.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsKey }],
  ],
  extra: { maps: { mapboxToken, hasGoogleMapsKey: googleMapsKey !== undefined } },
};

export default config;
