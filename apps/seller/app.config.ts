import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Sales Force Route',
  slug: 'sales-force-route',
  version: '0.1.0',
  userInterfaceStyle: 'automatic',
  web: { output: 'single', bundler: 'metro' },
};

export default config;
