module.exports = {
  rootDir: '..',
  testMatch: ['<rootDir>/e2e/**/*.e2e.js'],
  modulePathIgnorePatterns: ['<rootDir>/dist'],
  // Functions that run in the page must reach it as written, so only source is compiled.
  transform: { '\\.ts$': 'babel-jest' },
  testTimeout: 240_000,
  maxWorkers: 2,
};
