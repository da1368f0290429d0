// For the tests that need the release bundles, which `npm run check:phone` builds.

module.exports = {
  ...require('../../jest.config'),
  rootDir: '../..',
  roots: ['<rootDir>/dev/native'],
  setupFilesAfterEnv: [],
  testPathIgnorePatterns: [],
};
