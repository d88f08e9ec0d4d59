const onPlatform = (platform, ...otherTests) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir: __dirname,
  testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}', ...otherTests],
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'jest', platform } },
    ],
  },
  // These ship as ES modules or with Flow types.
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|@react-navigation|@shopify|@reduxjs|immer|nanoid|@noble|react-redux))',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/useDoubles.ts'],
});

// Each native module is tested as Android and as iOS, since the libraries behave differently on the two.
module.exports = { projects: [onPlatform('android', '<rootDir>/*.test.ts'), onPlatform('ios')] };
