// Dates in tests read the same on every machine.
process.env.TZ = 'UTC';

const SHIPPED_AS_SOURCE = [
  '[^/]*react-native[^/]*',
  '@[^/]+/[^/]*react-native[^/]*',
  '@gorhom',
  '@react-navigation',
  '@reduxjs',
  'immer',
  'react-freeze',
  'react-redux',
  'standard-navigation',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: './dev/testing/resolver.js',
  // Looking up a global is slow inside Jest's sandbox.
  sandboxInjectedGlobals: [
    'Array',
    'Error',
    'JSON',
    'Math',
    'Number',
    'Object',
  ],
  setupFilesAfterEnv: ['./dev/testing/setup.js'],
  testMatch: ['**/__tests__/**/*.test.{ts,tsx}'],
  testPathIgnorePatterns: ['/node_modules/', '/dev/native/'],
  testTimeout: 120_000,
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!(${SHIPPED_AS_SOURCE.join('|')})/)`,
  ],
};
