import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

const NO_SETTINGS = { SFR_APP_ID: '', SFR_BUILD_NUMBER: '', SFR_GOOGLE_MAPS_KEY: '', SFR_MAPBOX_TOKEN: '' };

/** What Expo's config plugins would write into the native projects. */
const introspect = (settings = {}) =>
  spawnSync(process.execPath, [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'], {
    cwd: __dirname,
    encoding: 'utf8',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_DOTENV: '1',
      ...NO_SETTINGS,
      ...settings,
    },
  });

const nativeOf = (settings?: object) => {
  const config = JSON.parse(introspect(settings).stdout);
  const { android, ios } = config._internal.modResults;
  const { manifest } = android.manifest;
  return {
    config,
    manifest,
    application: manifest.application[0],
    gradle: android.gradleProperties,
    plist: ios.infoPlist,
  };
};

const mapsKeyOf = (application) =>
  application['meta-data'].find(({ $ }) => $['android:name'] === 'com.google.android.geo.API_KEY')?.$['android:value'];

describe('with no settings', () => {
  const { config, manifest, application, gradle, plist } = nativeOf();

  test('Android asks only for the network, the camera and the position in the foreground', () => {
    const asked = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
    expect(asked.map(({ $ }) => $['android:name'].replace('android.permission.', '')).sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'INTERNET',
    ]);
  });

  test('iOS has a reason for the camera, the position in use, and the motion code that is linked with it', () => {
    const reasons = Object.entries(plist).filter(([key]) => key.endsWith('UsageDescription'));
    expect(Object.fromEntries(reasons)).toEqual({
      NSCameraUsageDescription: expect.stringContaining('barcodes'),
      NSLocationWhenInUseUsageDescription: expect.stringContaining('tracking'),
      NSMotionUsageDescription: expect.stringContaining('does not read'),
    });
    expect(plist.UIBackgroundModes).toBeUndefined();
  });

  test('neither system may use plain HTTP on the internet', () => {
    expect(plist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
    expect(application.$['android:usesCleartextTraffic']).toBeUndefined();
  });

  test('Android’s store is large and is not backed up', () => {
    expect(gradle).toContainEqual({ type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '512' });
    expect(application.$['android:allowBackup']).toBe('false');
    expect(application.$['android:dataExtractionRules']).toBe('@xml/secure_store_data_extraction_rules');
  });

  test('the app has its name and pictures, and no map keys', () => {
    expect(plist.CFBundleDisplayName).toBe('Sales Force Route');
    const pictures = [config.icon, config.android.adaptiveIcon.foregroundImage];
    expect(pictures.filter((file) => !existsSync(path.join(__dirname, file)))).toEqual([]);
    expect(config.extra.maps).toEqual({ hasGoogleMapsKey: false });
    expect(mapsKeyOf(application)).toBeUndefined();
  });
});

test('a company’s identifier and map keys reach the build', () => {
  const { config, application } = nativeOf({
    SFR_APP_ID: 'com.example.sales',
    SFR_GOOGLE_MAPS_KEY: 'google-key',
    SFR_MAPBOX_TOKEN: 'pk.public',
  });
  expect([config.android.package, config.ios.bundleIdentifier]).toEqual(['com.example.sales', 'com.example.sales']);
  expect(mapsKeyOf(application)).toBe('google-key');
  expect(config.extra.maps).toEqual({ hasGoogleMapsKey: true, mapboxToken: 'pk.public' });
});

test('a secret Mapbox token stops the build, and is not printed', () => {
  const { status, stderr } = introspect({ SFR_MAPBOX_TOKEN: 'sk.secret' });
  expect(status).not.toBe(0);
  expect(stderr).toContain('must be a public token');
  expect(stderr).not.toContain('sk.secret');
});
