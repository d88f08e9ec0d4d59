const { availableParallelism } = require('node:os');

const seller = require('./apps/seller/jest.config');

const onNode = (displayName, roots, options = {}) => ({
  displayName,
  roots,
  testEnvironment: 'node',
  testMatch: ['**/*.test.ts'],
  transform: { '\\.[jt]s$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  // These ship only as ES modules.
  transformIgnorePatterns: ['/node_modules/(?!(nanoid|@noble)/)'],
  setupFiles: ['<rootDir>/test/seedProperties.ts'],
  ...options,
});

module.exports = {
  testTimeout: 120_000,
  // Tests spend much of their time waiting on a browser or a disk, so no core is kept spare.
  maxWorkers: Math.min(4, availableParallelism()),
  projects: [
    onNode('packages', ['<rootDir>/packages']),
    onNode('backend', ['<rootDir>/apps/backend']),
    ...seller.projects,
    onNode('browser', ['<rootDir>/e2e']),
  ],
};
