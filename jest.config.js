const { availableParallelism } = require('node:os');

const ESM_PACKAGES = ['d3-.*', 'internmap', 'immer', 'jose', 'three'];
const REACT_NATIVE_PACKAGES = [
  '(jest-)?react-native.*',
  '@react-native.*',
  '@react-navigation',
  'standard-navigation',
  '@shopify',
  '@?expo.*',
  'lucide-react-native',
  'react-error-boundary',
];

const SWC_TRANSFORM = ['@swc/jest', { jsc: { target: 'es2022' } }];

function createTransformIgnorePatterns(transformedPackages) {
  return [`/node_modules/(?!(${transformedPackages.join('|')})/)`];
}

function createNodeProject(displayName, testMatch) {
  return {
    displayName,
    testMatch,
    testEnvironment: 'node',
    // three.js has deprecated its CommonJS entry point.
    moduleNameMapper: { '^three$': '<rootDir>/node_modules/three/build/three.module.js' },
    transform: { '\\.[cm]?[jt]s$': SWC_TRANSFORM },
    transformIgnorePatterns: createTransformIgnorePatterns(ESM_PACKAGES),
    setupFiles: ['<rootDir>/test/setup/seedPropertyTests.ts'],
  };
}

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [
      '<rootDir>/apps/mobile/src/**/*.test.tsx',
      '<rootDir>/apps/mobile/src/adapters/**/*.test.ts',
      '<rootDir>/test/**/*.test.tsx',
    ],
    transformIgnorePatterns: createTransformIgnorePatterns([
      ...ESM_PACKAGES,
      ...REACT_NATIVE_PACKAGES,
    ]),
    transform: {
      // Code without React Native syntax or worklets skips Babel, which is much slower.
      [`/(packages/core|node_modules/(${ESM_PACKAGES.join('|')}))/.*\\.[cm]?[jt]s$`]: SWC_TRANSFORM,
      '\\.mjs$': 'babel-jest',
    },
    setupFilesAfterEnv: ['<rootDir>/test/setup/configureQueries.ts'],
    setupFiles: [
      '<rootDir>/test/setup/seedPropertyTests.ts',
      '<rootDir>/test/setup/mockNativeLibraries.ts',
      '<rootDir>/test/setup/removeNodeNavigator.ts',
    ],
  };
}

module.exports = {
  // The first render in a file also transforms the modules that React Native loads lazily.
  testTimeout: 120_000,
  // The default leaves a core idle, which halves the speed of a two-core machine.
  maxWorkers: Math.min(availableParallelism(), 4),
  projects: [
    createNodeProject('unit', [
      '<rootDir>/packages/core/**/*.test.ts',
      '<rootDir>/apps/mobile/**/*.test.ts',
      '<rootDir>/test/(lessons|simulation|conformance)/**/*.test.ts',
      '!**/adapters/**',
    ]),
    createNodeProject('server', [
      '<rootDir>/apps/server/**/*.test.ts',
      '<rootDir>/test/contract/**/*.test.ts',
    ]),
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
