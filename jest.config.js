const { createNodeProject, createPhoneProject } = require('./test/setup/jestProjects');

const testPathIgnorePatterns = ['/node_modules/', '<rootDir>/test/(e2e|live|recordings)/'];

// *.test.tsx renders components and runs once per platform. *.test.ts has no platform code and runs once.
module.exports = {
  // With a cold cache the first route test includes the transforms of every module.
  testTimeout: 180_000,
  projects: [createPhoneProject('ios'), createPhoneProject('android'), createNodeProject()].map(
    (project) => ({
      ...project,
      testPathIgnorePatterns,
    }),
  ),
};
