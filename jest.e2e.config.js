const { createNodeProject } = require('./test/setup/jestProjects');

module.exports = {
  ...createNodeProject(),
  displayName: 'e2e',
  roots: ['<rootDir>/test/e2e'],
  globalSetup: '<rootDir>/test/setup/startE2eServer.ts',
  globalTeardown: '<rootDir>/test/setup/stopE2eServer.ts',
  // playwright-core is plain CommonJS, and transforming it takes a minute.
  transformIgnorePatterns: ['/node_modules/(?!(d3-|internmap|expo/virtual))'],
  testTimeout: 180_000,
  maxWorkers: 1,
};
