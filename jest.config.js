const transformed = [
  '@?react-native',
  '@react-navigation',
  '@shopify/flash-list',
  '@reduxjs',
  'immer',
  'react-redux',
  'react-error-boundary',
  'jose',
  'p-queue',
  'p-timeout',
];
const shared = {
  transformIgnorePatterns: [`node_modules/(?!(${transformed.join('|')}))`],
  modulePathIgnorePatterns: ['<rootDir>/dist'],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...shared,
      displayName: 'rules',
      testMatch: ['<rootDir>/{src,server,scripts}/**/__tests__/**/*.test.ts'],
      setupFiles: ['<rootDir>/test/seed.js'],
    },
    {
      ...shared,
      displayName: 'app',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/src/**/__tests__/**/*.test.tsx'],
      transform: { '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js' },
      setupFilesAfterEnv: ['<rootDir>/test/seed.js', '<rootDir>/test/setup.js'],
    },
  ],
  collectCoverageFrom: ['{src,server}/**/*.{ts,tsx}', '!**/__tests__/**', '!**/*.d.ts'],
  coverageReporters: ['text-summary'],
  coverageThreshold: {
    global: { statements: 70, branches: 70, functions: 70, lines: 70 },
  },
};
