const iosPreset = require('jest-expo/ios/jest-preset');

const SOURCE_PATTERN = '\\.[jt]sx?$';

// Packages that ship untranspiled or ESM-only code, besides those that the preset lists.
const APP_ESM_PACKAGES = [
  '@noble',
  '@point-of-sale',
  '@reduxjs/toolkit',
  '@shopify/flash-list',
  'color',
  'immer',
  'react-error-boundary',
  'react-redux',
].join('|');

// Node can require ESM-only packages, but Jest cannot.
const NODE_ESM_PACKAGES = ['@noble', '@peculiar', '@point-of-sale', 'asn1js'].join('|');

// Looking up a global is slow in Jest's sandbox. These are passed to each module instead.
const sandboxInjectedGlobals = ['Array', 'JSON', 'Math', 'Number', 'Object', 'String'];
const ignoredPaths = ['/node_modules/', '/dist/'];

const nodeProject = {
  testEnvironment: 'node',
  testPathIgnorePatterns: ignoredPaths,
  sandboxInjectedGlobals,
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transform: { [SOURCE_PATTERN]: '<rootDir>/tests/support/esbuild-transformer.js' },
  transformIgnorePatterns: [`/node_modules/(?!${NODE_ESM_PACKAGES})`],
};

/** Tests of the native component tree (`*.test.tsx`), compiled as for the phone. */
function createAppProject(platform, testMatch) {
  const caller = { name: 'metro', bundler: 'metro', platform, engine: 'hermes' };
  const [presetAllowlist, ...otherPatterns] = iosPreset.transformIgnorePatterns;
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    testPathIgnorePatterns: ignoredPaths,
    sandboxInjectedGlobals,
    testEnvironment: '<rootDir>/tests/support/app-environment.js',
    setupFilesAfterEnv: ['<rootDir>/tests/support/app-setup.js'],
    transform: {
      // Like Metro, apply the React Compiler to the project's files only.
      [`/node_modules/.+${SOURCE_PATTERN}`]: [
        'babel-jest',
        { caller: { ...caller, isNodeModule: true }, inputSourceMap: false },
      ],
      [SOURCE_PATTERN]: ['babel-jest', { caller: { ...caller, supportsReactCompiler: true } }],
    },
    transformIgnorePatterns: [
      presetAllowlist.replace('(?!(', `(?!(${APP_ESM_PACKAGES}|`),
      ...otherPatterns,
      // These builds are compiled already.
      '/node_modules/.+/lib/commonjs/.+\\.js$',
    ],
    // The build for React Native needs XMLHttpRequest, which Jest lacks.
    moduleNameMapper: { '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs' },
  };
}

module.exports = {
  // With an empty cache, the first component test also compiles React Native.
  testTimeout: 180_000,
  // Each worker runs a server with its own connection pool.
  maxWorkers: Math.min(require('node:os').availableParallelism(), 4),
  projects: [
    {
      ...nodeProject,
      displayName: 'node',
      testMatch: ['<rootDir>/**/*.test.ts', '!**/tests/browser/**'],
    },
    {
      ...nodeProject,
      displayName: 'browser',
      testMatch: ['<rootDir>/tests/browser/*.test.ts'],
      globalSetup: '<rootDir>/tests/support/browser-setup.js',
      globalTeardown: '<rootDir>/tests/support/browser-teardown.js',
    },
    createAppProject('ios', ['<rootDir>/**/*.test.tsx']),
    // The acceptance checks run once; every other component test runs on both platforms.
    createAppProject('android', ['<rootDir>/**/*.test.tsx', '!**/tests/acceptance/**']),
  ],
};
