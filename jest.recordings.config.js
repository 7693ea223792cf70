const { createNodeProject, createPhoneProject } = require('./test/setup/jestProjects');

if (!process.env.RECORDINGS_DIRECTORY) {
  throw new Error('RECORDINGS_DIRECTORY must name the directory of recorded provider responses.');
}

module.exports = {
  testTimeout: 180_000,
  projects: [createPhoneProject('ios'), createNodeProject()].map((project) => ({
    ...project,
    roots: ['<rootDir>/test/recordings'],
  })),
};
