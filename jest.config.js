const expoPreset = require('jest-expo/jest-preset');

// Packages that ship ES modules or JSX, in addition to those that jest-expo transforms.
const UNTRANSPILED_PACKAGES = [
  '@gorhom',
  '@reduxjs',
  'flatbush',
  'flatqueue',
  'immer',
  'nativewind',
  'react-redux',
  'sonner-native',
  'suncalc',
];

function createProject(platform) {
  const [packagePattern, ...otherPatterns] = expoPreset.transformIgnorePatterns;
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/tests', '<rootDir>/dev'],
    testMatch: ['**/*.test.ts?(x)'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setUpJest.ts'],
    resolver: 'react-native-worklets/jest/resolver',
    moduleNameMapper: {
      '\\.css$': '<rootDir>/tests/support/emptyModule.ts',
      '^@/(.*)$': '<rootDir>/src/$1',
      // The CommonJS build crashes under Jest.
      '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src/index.ts',
      // Only the Node build can make real HTTP calls to the fake API.
      '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs',
    },
    transformIgnorePatterns: [
      packagePattern.replace('(?!(', `(?!(${UNTRANSPILED_PACKAGES.join('|')}|`),
      ...otherPatterns,
    ],
  };
}

module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 60_000 };
