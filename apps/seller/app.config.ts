import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const NAVY = '#18435A';

const appId = process.env.SFR_APP_ID || 'app.salesforceroute.seller';
const googleMapsKey = process.env.SFR_GOOGLE_MAPS_KEY || undefined;
const mapboxToken = process.env.SFR_MAPBOX_TOKEN || undefined;
const buildNumber = process.env.SFR_BUILD_NUMBER || '1';

if (!/^[1-9]\d{0,8}$/.test(buildNumber)) {
  throw new Error('SFR_BUILD_NUMBER must be a whole number from 1, higher than that of the last release.');
}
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
    buildNumber,
    supportsTablet: true,
    infoPlist: {
      // Plain HTTP only on the local network, for development.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      // To ask whether the device can call.
      LSApplicationQueriesSchemes: ['tel'],
    },
  },
  android: {
    package: appId,
    versionCode: Number(buildNumber),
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
  locales: {
    es: {
      ios: {
        NSCameraUsageDescription: 'La cámara lee los códigos de barras de los productos. No se guardan fotos.',
        NSLocationWhenInUseUsageDescription:
          'Su posición ubica clientes y visitas en el mapa. Si su empresa activó el rastreo, ' +
          'se le envía su recorrido mientras la aplicación está abierta.',
        NSMotionUsageDescription: 'Esta aplicación no lee ni registra su actividad física.',
      },
    },
  },
  web: { output: 'single', bundler: 'metro', favicon: './assets/icon.png' },
  plugins: [
    './plugins/withStorageCap',
    './plugins/withReleaseKey',
    // An app built with the iOS 27 SDK does not launch without the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-localization', { supportedLocales: ['en', 'es'] }],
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
        // It is never asked for, but the library links the motion code, and App Store Connect then wants a reason.
        motionUsagePermission: 'This app does not read or record your motion activity.',
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsKey }],
  ],
  extra: { maps: { mapboxToken, hasGoogleMapsKey: googleMapsKey !== undefined } },
};

export default config;
