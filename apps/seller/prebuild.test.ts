import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

// Prebuild writes native projects and edits package.json, so it runs on a copy.
const folder = mkdtempSync(path.join(tmpdir(), 'sfr-prebuild-'));
const read = (file) => readFileSync(path.join(folder, file), 'utf8');

beforeAll(() => {
  for (const part of ['app.config.ts', 'package.json', 'index.ts', 'assets', 'plugins']) {
    cpSync(path.join(__dirname, part), path.join(folder, part), { recursive: true });
  }
  symlinkSync(path.resolve(__dirname, '../../node_modules'), path.join(folder, 'node_modules'), 'junction');
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: folder,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', SFR_BUILD_NUMBER: '42' },
  });
});

afterAll(() => rmSync(folder, { recursive: true, force: true }));

test('Android takes the build number, and its last word on a release’s key is the environment’s', () => {
  const gradle = read('android/app/build.gradle');
  expect(gradle).toContain('versionCode 42');
  expect(gradle.match(/signingConfig (= )?signingConfigs\.\w+/g).at(-1)).toContain('signingConfigs.release');
  expect(gradle).toContain('A release needs your own signing key');
});

test('iOS takes the build number, and adopts the scene life cycle', () => {
  const plist = read('ios/SalesForceRoute/Info.plist');
  expect(plist).toMatch(/CFBundleVersion<\/key>\s*<string>42</);
  expect(plist).toContain('UIApplicationSceneManifest');
});

test('iOS gives its reasons in Spanish too', () => {
  expect(read('ios/SalesForceRoute/Supporting/es.lproj/InfoPlist.strings')).toContain('códigos de barras');
});
