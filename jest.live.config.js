const { createNodeProject } = require('./test/setup/jestProjects');

module.exports = {
  ...createNodeProject(),
  displayName: 'live',
  roots: ['<rootDir>/test/live'],
  testTimeout: 60_000,
  maxWorkers: 1,
};
